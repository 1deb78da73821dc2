import { isBluetoothReady } from '../link/bluetoothAccess';
import type { DeviceLink } from '../link/deviceLink';
import type { PairingResult } from '../link/linkErrors';

/** Longer than the watch's limit on the scan rate can delay a scan. */
const PAIRING_TIMEOUT_MS = 45_000;

export async function pairWithWatch(
  link: DeviceLink<string>,
  code: string,
): Promise<PairingResult> {
  if (link.state.getValue().permissionStatus !== 'granted') {
    await link.requestPermission();
  }
  if (!isBluetoothReady(link.state.getValue())) {
    return 'bluetoothUnavailable';
  }
  let hasTimedOut = false;
  const timer = setTimeout(() => {
    hasTimedOut = true;
    link.cancelConnect();
  }, PAIRING_TIMEOUT_MS);
  const result = await link.connect(code);
  clearTimeout(timer);
  // 'unknownPeer' is a reply to a stored secret, which a Nonet watch never gives to a code.
  return hasTimedOut || result === 'unknownPeer' ? 'watchNotFound' : result;
}
