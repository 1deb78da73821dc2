import { createDeviceConditions } from '../../../dev/fakes/deviceConditions';
import { createFakeTransportPair } from '../../../dev/fakes/fakeFrameTransport';
import {
  flushLink,
  startPairedDevices,
  startPhone,
  startWatch,
  waitForReconnection,
} from '../../../test/support/testCompanions';

beforeEach(() => jest.useFakeTimers({ now: 0 }));

/** Starts a watch that records the time of each scan. */
async function startObservedWatch({ isFailing = false } = {}) {
  const transports = createFakeTransportPair();
  const transport = transports.createTransport('watch');
  const scanTimes = [];
  async function openConnection(listener, signal) {
    scanTimes.push(Date.now());
    if (isFailing) {
      throw new Error('GATT status 133');
    }
    return transport.openConnection(listener, signal);
  }
  const watch = await startWatch(transports, {
    frameTransport: { ...transport, openConnection },
  });
  return { watch, scanTimes };
}

test.each([
  [
    'the devices are out of range',
    ({ transports }, isUsable) => transports.setInRange(isUsable),
  ],
  [
    'Bluetooth is off',
    ({ transports }, isUsable) =>
      transports.setBluetoothState('watch', isUsable ? 'on' : 'off'),
  ],
  [
    'the watch app is in the background',
    ({ watch }, isUsable) => watch.isForeground.setValue(isUsable),
  ],
  [
    'the phone app is in the background',
    ({ phone }, isUsable) => phone.isForeground.setValue(isUsable),
  ],
])(
  'is lost while %s, and then reconnects without a code',
  async (_, setUsable) => {
    const devices = await startPairedDevices();

    setUsable(devices, false);
    await waitForReconnection();
    const interruptedState = devices.phone.getState().pairingState;
    setUsable(devices, true);
    await waitForReconnection();

    expect([interruptedState, devices.phone.getState().pairingState]).toEqual([
      'lost',
      'paired',
    ]);
  },
);

test('keeps an idle connection open', async () => {
  const { phone } = await startPairedDevices();
  const onStateChange = jest.fn();
  phone.companion.state.subscribe(onStateChange);

  await jest.advanceTimersByTimeAsync(120_000);

  expect(onStateChange).not.toHaveBeenCalled();
});

test('drops a silent peer after the inactivity timeout', async () => {
  const transports = createFakeTransportPair();
  const listener = { onFrame() {}, onLost: jest.fn() };
  transports
    .createTransport('phone')
    .openConnection(listener, new AbortController().signal);
  (await startWatch(transports)).companion.startPairing();

  await jest.advanceTimersByTimeAsync(21_000);

  expect(listener.onLost).toHaveBeenCalled();
});

describe('scanning', () => {
  test('does not start on an unpaired watch', async () => {
    const { scanTimes } = await startObservedWatch();

    await waitForReconnection();

    expect(scanTimes).toEqual([]);
  });

  test('restarts every minute', async () => {
    const { watch, scanTimes } = await startObservedWatch();

    watch.companion.startPairing();
    await jest.advanceTimersByTimeAsync(150_000);

    expect(scanTimes).toEqual([0, 60_500, 121_000]);
  });

  test('backs off after failures', async () => {
    const { watch, scanTimes } = await startObservedWatch({ isFailing: true });

    watch.companion.startPairing();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(scanTimes).toEqual([0, 1000, 3000, 7000]);
  });

  test('starts fewer than five times in 30 s, however often the app resumes', async () => {
    const { watch, scanTimes } = await startObservedWatch();
    watch.companion.startPairing();

    for (let second = 0; second < 100; second++) {
      watch.isForeground.setValue(second % 2 === 0);
      await jest.advanceTimersByTimeAsync(1000);
    }

    const fiveScanDurations = scanTimes
      .slice(4)
      .map((time, index) => time - scanTimes[index]);
    expect(scanTimes.length).toBeGreaterThan(8);
    expect(Math.min(...fiveScanDurations)).toBeGreaterThan(30_000);
  });
});

describe('a missing permission', () => {
  async function restartPhoneWithPermission(status) {
    const { transports, phone } = await startPairedDevices();
    const conditions = createDeviceConditions();
    conditions.permissions.bluetooth = status;
    const restartedPhone = await startPhone(transports, {
      conditions,
      memory: phone.memory,
    });
    await waitForReconnection();
    return restartedPhone;
  }

  test('prevents pairing', async () => {
    const phone = await restartPhoneWithPermission('denied');

    expect(await phone.companion.pair('482917')).toBe('bluetoothUnavailable');
  });

  test('opens the app settings once it is known to be blocked', async () => {
    const phone = await restartPhoneWithPermission('blocked');

    await phone.companion.requestPermission();
    await phone.companion.requestPermission();

    expect(phone.counters.appSettingsOpenCount).toBe(1);
  });

  test('is checked again when the app resumes', async () => {
    const phone = await restartPhoneWithPermission('blocked');
    const initialState = phone.getState().pairingState;

    phone.isForeground.setValue(false);
    phone.conditions.permissions.bluetooth = 'granted';
    phone.isForeground.setValue(true);
    await flushLink();

    expect([initialState, phone.getState().pairingState]).toEqual([
      'lost',
      'paired',
    ]);
  });
});
