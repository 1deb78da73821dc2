import { useEffect, type ReactElement } from 'react';
import type { KeyboardStatus } from '../../src/core/device/keyboardSetup';
import type { FakeWatch } from '../fakes/fakeWatch';
import { Button, Checkbox } from './controls';

interface SystemKeyboardSettingsProps {
  watch: FakeWatch;
  onClose: () => void;
}

/** Stands in for the Wear OS settings activity, which sends the app to the background. */
export function SystemKeyboardSettings({
  watch: { keyboardStatus, isForeground },
  onClose,
}: SystemKeyboardSettingsProps): ReactElement {
  useEffect(() => {
    isForeground.setValue(false);
    return () => isForeground.setValue(true);
  }, [isForeground]);

  function updateStatus(change: Partial<KeyboardStatus>): void {
    keyboardStatus.setValue({ ...keyboardStatus.getValue(), ...change });
  }

  return (
    <div className="system-screen">
      <h2>Wear OS settings</h2>
      <Checkbox
        label="Nonet enabled"
        initialValue={keyboardStatus.getValue().isEnabled}
        onChange={isEnabled => updateStatus({ isEnabled })}
      />
      <Checkbox
        label="Nonet selected"
        initialValue={keyboardStatus.getValue().isSelected}
        onChange={isSelected => updateStatus({ isSelected })}
      />
      <Button label="Return to app" onClick={onClose} />
    </div>
  );
}
