import type { ReactElement } from 'react';
import { Button, Card, Checkbox } from './controls';
import type { PreviewEnvironment } from './previewDevices';

export const LINK_BYTES_PER_SECOND = 500_000;
const SLOW_LINK_BYTES_PER_SECOND = 40_000;

export function FaultControls({
  conditions,
  isForeground,
  transports,
}: PreviewEnvironment): ReactElement {
  return (
    <Card title="Faults">
      <Checkbox
        label="Link lost"
        onChange={isLost => transports.setInRange(!isLost)}
      />
      <Checkbox
        label="Slow link"
        onChange={isSlow =>
          transports.setBytesPerSecond(
            isSlow ? SLOW_LINK_BYTES_PER_SECOND : LINK_BYTES_PER_SECOND,
          )
        }
      />
      <Checkbox
        label="Bluetooth off"
        onChange={isOff => {
          transports.setBluetoothState('watch', isOff ? 'off' : 'on');
          transports.setBluetoothState('phone', isOff ? 'off' : 'on');
        }}
      />
      <Checkbox
        label="Bluetooth unsupported on the watch"
        onChange={isUnsupported =>
          transports.setBluetoothState(
            'watch',
            isUnsupported ? 'unsupported' : 'on',
          )
        }
      />
      <Checkbox
        label="Bluetooth permission denied"
        onChange={isDenied => {
          conditions.permissions.bluetooth = isDenied ? 'blocked' : 'granted';
          // On Android a permission changes while the app is in the background.
          isForeground.setValue(false);
          isForeground.setValue(true);
        }}
      />
      <Checkbox
        label="Storage full"
        onChange={isFull => {
          conditions.isStorageFull = isFull;
        }}
      />
      <Checkbox
        label="No system keyboard settings"
        onChange={isMissing => {
          conditions.hasKeyboardSettings = !isMissing;
        }}
      />
      <Button
        label="Corrupt next chunk"
        onClick={transports.corruptNextChunk}
      />
    </Card>
  );
}
