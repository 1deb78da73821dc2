import { createFakeTransportPair } from '../../../dev/fakes/fakeFrameTransport';
import {
  enterCode,
  flushLink,
  getWrongCode,
  pairDevices,
  startDevices,
  startPairedDevices,
  startPhone,
  startWatch,
  waitForReconnection,
} from '../../../test/support/testCompanions';

const MINUTE_MS = 60_000;
/** The watch's version, the phone's share and the watch's share. */
const FRAMES_BEFORE_CONFIRMATION = 3;

beforeEach(() => jest.useFakeTimers());

async function enterWrongCodes(phone, code, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await enterCode(phone, getWrongCode(code));
  }
}

describe('pairing code', () => {
  test('pairs both devices and exchanges their names', async () => {
    const { watch, phone } = await startDevices();

    expect(await pairDevices({ watch, phone })).toBe('paired');
    expect(phone.getState()).toMatchObject({
      pairingState: 'paired',
      watchName: 'Pixel Watch 3',
    });
    expect(watch.getState()).toMatchObject({
      pairingState: 'paired',
      peerName: 'Pixel 9',
    });
  });

  test('is refused when wrong, and no secret is stored', async () => {
    const { watch, phone } = await startDevices();
    const { digits } = watch.companion.startPairing();

    expect(await enterCode(phone, getWrongCode(digits))).toBe('wrongCode');
    expect([watch.memory.secrets.size, phone.memory.secrets.size]).toEqual([
      0, 0,
    ]);
  });

  test.each([
    [5 * MINUTE_MS - 1000, 'paired'],
    [5 * MINUTE_MS, 'codeExpired'],
  ])('entered after %i ms gives %s', async (delayMs, expectedResult) => {
    const { watch, phone } = await startDevices();
    const { digits } = watch.companion.startPairing();

    await jest.advanceTimersByTimeAsync(delayMs);

    expect(await enterCode(phone, digits)).toBe(expectedResult);
  });

  test('expires by the clock while timers are paused', async () => {
    const { watch, phone } = await startDevices();
    const { digits } = watch.companion.startPairing();

    jest.setSystemTime(Date.now() + 5 * MINUTE_MS);

    expect(await enterCode(phone, digits)).toBe('codeExpired');
  });

  test.each([
    [4, 'paired'],
    [5, 'tooManyAttempts'],
  ])(
    'entered correctly after %i wrong attempts gives %s',
    async (attemptCount, expectedResult) => {
      const { watch, phone } = await startDevices();
      const { digits } = watch.companion.startPairing();

      await enterWrongCodes(phone, digits, attemptCount);

      expect(await enterCode(phone, digits)).toBe(expectedResult);
    },
  );

  test('counts an abandoned attempt', async () => {
    const { transports, watch, phone } = await startDevices();
    const { digits } = watch.companion.startPairing();
    await enterWrongCodes(phone, digits, 4);

    transports.disconnectAfterFrames(FRAMES_BEFORE_CONFIRMATION);

    expect(await enterCode(phone, digits)).toBe('tooManyAttempts');
  });

  test('works only once', async () => {
    const { transports, watch, phone } = await startDevices();
    const { digits } = watch.companion.startPairing();
    await enterCode(phone, digits);

    expect(await enterCode(await startPhone(transports), digits)).toBe(
      'noCodeShown',
    );
  });

  test('times out on the phone when no watch answers', async () => {
    const phone = await startPhone(createFakeTransportPair());

    expect(await enterCode(phone, '482917')).toBe('watchNotFound');
    expect(phone.getState().pairingState).toBe('unpaired');
  });
});

describe.each(['watch', 'phone'])(
  'a failed write of the secret on the %s',
  side => {
    async function pairWithFailedWrite() {
      const devices = await startDevices();
      jest
        .spyOn(devices[side].services.secretStorage, 'setSecret')
        .mockRejectedValueOnce(new Error('keystore is unavailable'));
      return { ...devices, result: await pairDevices(devices) };
    }

    test('leaves both devices paired', async () => {
      const { watch, result } = await pairWithFailedWrite();

      expect([result, watch.getState().pairingState]).toEqual([
        'paired',
        'paired',
      ]);
    });

    test('is repeated on the next connection', async () => {
      const devices = await pairWithFailedWrite();

      devices.transports.setInRange(false);
      devices.transports.setInRange(true);
      await waitForReconnection();

      expect(devices[side].memory.secrets.size).toBe(1);
    });
  },
);

describe('an existing pairing', () => {
  test('refuses a phone that is paired with another watch', async () => {
    const { transports, watch } = await startPairedDevices();
    const { memory } = (await startPairedDevices()).phone;
    const otherPhone = await startPhone(transports, { memory });

    const jobId = otherPhone.companion.downloadBackup();
    await waitForReconnection();

    expect(watch.getState().pairingState).toBe('lost');
    expect(otherPhone.getJob(jobId).state).toBe('queued');
  });

  test("does not use up the attempts of a new watch's code", async () => {
    const { transports, phone } = await startPairedDevices();
    const { digits } = (await startWatch(transports)).companion.startPairing();

    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

    expect(await enterCode(phone, digits)).toBe('paired');
  });

  test('is replaced on the watch by a new phone', async () => {
    const { transports, watch, phone } = await startPairedDevices();

    const result = await pairDevices({
      watch,
      phone: await startPhone(transports),
    });
    const oldPhone = await startPhone(transports, { memory: phone.memory });
    await waitForReconnection();

    expect(result).toBe('paired');
    expect(oldPhone.getState().pairingState).toBe('lost');
  });

  test('survives a cancelled attempt to pair again', async () => {
    const { watch, phone } = await startPairedDevices();

    watch.companion.startPairing();
    await waitForReconnection();
    watch.companion.cancelPairing();
    await waitForReconnection();

    expect(phone.getState().pairingState).toBe('paired');
  });

  test.each(['watch', 'phone'])(
    'is removed from both devices when the %s unpairs',
    async side => {
      const devices = await startPairedDevices();

      await devices[side].companion.unpair();
      await flushLink();

      for (const device of [devices.watch, devices.phone]) {
        expect(device.getState().pairingState).toBe('unpaired');
        expect(device.memory.secrets.size).toBe(0);
      }
    },
  );

  test('can be removed while the peer is out of range', async () => {
    const { transports, watch } = await startPairedDevices();
    transports.setInRange(false);

    await watch.companion.unpair();

    expect(watch.memory.secrets.size).toBe(0);
  });

  test('counts as none if its secret is unreadable', async () => {
    const { transports, watch } = await startPairedDevices();
    watch.memory.secrets.set('pairing', '{');

    const restartedWatch = await startWatch(transports, {
      memory: watch.memory,
    });

    expect(restartedWatch.getState().pairingState).toBe('unpaired');
  });
});
