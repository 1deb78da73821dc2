import { zipSync } from 'fflate';
import { createWatchDataAccess } from '../../apps/watch/src/companion/watchDataAccess';
import { createFakeCompanionWatch } from '../../dev/fakes/fakeCompanionWatch';
import type { FakeDeviceOptions } from '../../dev/fakes/fakeDevice';
import {
  createFakeTransportPair,
  type FakeTransportPair,
  type RecordedFrame,
} from '../../dev/fakes/fakeFrameTransport';
import { createFakePhone } from '../../dev/fakes/fakePhone';
import type { UserData } from '../../src/core/backup/createBackup';
import { createPhoneCompanion } from '../../src/core/companion/createPhoneCompanion';
import type { FrameTransport } from '../../src/core/link/frameTransport';
import { encodePack } from '../../src/core/packs/encodePack';
import { createPackContents } from './predictionFixtures';

// Both companions without a user interface. The tests must use fake timers.

/** Longer than the back-off and the scan rate limit together. */
const RECONNECTION_TIMEOUT_MS = 45_000;

const PACK_WORDS = Array.from({ length: 4000 }, (_, index) =>
  String(index)
    .replace(/\d/g, digit => 'adgjmptwbe'[Number(digit)])
    .padEnd(36, 'z'),
);

export const POLISH_PACK = encodePack(
  createPackContents(Object.fromEntries(PACK_WORDS.map(text => [text, 3])), {
    languageCode: 'pl',
  }),
);

/** Uncompressed, so that it has several chunks. */
const POLISH_ARCHIVE = zipSync({ 'pl.pack': POLISH_PACK }, { level: 0 });

type DeviceOptions = Partial<FakeDeviceOptions> & {
  frameTransport?: FrameTransport;
};

export async function startWatch(
  transports: FakeTransportPair,
  options: DeviceOptions = {},
) {
  const watch = await createFakeCompanionWatch({
    readAsset: async () => POLISH_ARCHIVE,
    ...options,
    frameTransport:
      options.frameTransport ?? transports.createTransport('watch'),
  });
  const { getUserData, replaceUserData } = createWatchDataAccess(watch);
  return {
    ...watch,
    getUserData,
    setUserData: (changes: Partial<UserData>) =>
      replaceUserData({ ...getUserData(), ...changes }),
    getState: watch.companion.linkState.getValue,
  };
}

export async function startPhone(
  transports: FakeTransportPair,
  options: DeviceOptions = {},
) {
  const phone = createFakePhone({
    readAsset: async () => POLISH_ARCHIVE,
    ...options,
    frameTransport:
      options.frameTransport ?? transports.createTransport('phone'),
  });
  const companion = await createPhoneCompanion(phone.services);
  const getState = companion.state.getValue;
  return {
    ...phone,
    companion,
    getState,
    getJob: (jobId: string) => getState().jobs.find(({ id }) => id === jobId),
  };
}

export async function startDevices(transports = createFakeTransportPair()) {
  return {
    transports,
    watch: await startWatch(transports),
    phone: await startPhone(transports),
  };
}

type TestDevices = Awaited<ReturnType<typeof startDevices>>;

/** Runs everything that needs no timer, which at full link speed includes whole transfers. */
export function flushLink() {
  return jest.advanceTimersByTimeAsync(0);
}

export function waitForReconnection() {
  return jest.advanceTimersByTimeAsync(RECONNECTION_TIMEOUT_MS);
}

/** Advances time until the phone has a result. */
export async function enterCode(phone: TestDevices['phone'], code: string) {
  const result = phone.companion.pair(code);
  await flushLink();
  while (phone.getState().pairingState === 'pending') {
    await jest.advanceTimersByTimeAsync(500);
  }
  return result;
}

export function pairDevices({ watch, phone }: Omit<TestDevices, 'transports'>) {
  return enterCode(phone, watch.companion.startPairing().digits);
}

export async function startPairedDevices(
  transports = createFakeTransportPair(),
) {
  const devices = await startDevices(transports);
  await pairDevices(devices);
  return devices;
}

export function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

export function concatenateFrames(frames: RecordedFrame[]) {
  return Buffer.concat(frames.map(({ bytes }) => bytes));
}
