import type { DeviceServices } from '../device/services';
import { createDeviceLink } from './createDeviceLink';
import type { DeviceLink } from './deviceLink';
import type { FrameTransport } from './frameTransport';
import type { PairingCode } from './pairingCode';
import { performPhoneHandshake } from './phoneHandshake';
import { limitScans } from './reconnection';
import { performWatchHandshake } from './watchHandshake';

/** The Bluetooth central, which shows the code. */
export function createWatchLink(
  services: DeviceServices,
  transport: FrameTransport,
): Promise<DeviceLink<PairingCode>> {
  return createDeviceLink(services, transport, {
    openConnection: limitScans(transport),
    performHandshake: performWatchHandshake,
  });
}

/** The Bluetooth peripheral, on which the code is entered. */
export function createPhoneLink(
  services: DeviceServices,
  transport: FrameTransport,
): Promise<DeviceLink<string>> {
  return createDeviceLink(services, transport, {
    openConnection: (listener, signal) =>
      transport.openConnection(listener, signal),
    performHandshake: performPhoneHandshake,
  });
}
