import { useState, type ReactElement } from 'react';
import type { PhoneRuntime } from '../../apps/phone/src/runtime/phoneRuntime';
import { useObservable } from '../../src/hooks/useObservable';
import { WATCH_SCREENS } from '../fakes/fakeWatch';
import { Button, Card, Select } from './controls';
import { FaultControls } from './FaultControls';
import { HostApp } from './HostApp';
import { HOST_FIELDS } from './hostFields';
import type { Installation } from './installation';
import { OnlineControls } from './OnlineControls';
import { PhoneFrame } from './PhoneFrame';
import type { PreviewEnvironment, PreviewWatch } from './previewDevices';
import {
  PHONE_WIDTHS,
  WATCH_SCREEN_NAMES,
  type PreviewOptions,
} from './previewOptions';
import { WatchFrame } from './WatchFrame';

interface PreviewProps {
  initialOptions: PreviewOptions;
  environment: PreviewEnvironment;
  watchInstallation: Installation<PreviewWatch>;
  phoneInstallation: Installation<PhoneRuntime>;
}

export function Preview({
  initialOptions,
  environment,
  watchInstallation,
  phoneInstallation,
}: PreviewProps): ReactElement {
  const [options, setOptions] = useState(initialOptions);
  const watch = useObservable(watchInstallation.device);
  const phoneRuntime = useObservable(phoneInstallation.device);
  const { editor } = environment;

  /** The host field has the focus only while the keyboard is shown. */
  function changeFocus(
    change: Partial<Pick<PreviewOptions, 'surface' | 'field'>>,
  ): void {
    const newOptions = { ...options, ...change };
    editor.blur();
    if (newOptions.surface === 'keyboard') {
      editor.focus(HOST_FIELDS[newOptions.field]);
    }
    setOptions(newOptions);
  }

  return (
    <main className="preview">
      <div className="column">
        {watch && (
          <WatchFrame
            watch={watch}
            screen={WATCH_SCREENS[options.screen]}
            surface={options.surface}
            onSurfaceChange={surface => changeFocus({ surface })}
          />
        )}
        <div className="button-row">
          <Button
            label="Show keyboard"
            isPressed={options.surface === 'keyboard'}
            onClick={() => changeFocus({ surface: 'keyboard' })}
          />
          <Button
            label="Open watch app"
            isPressed={options.surface === 'app'}
            onClick={() => changeFocus({ surface: 'app' })}
          />
        </div>
        <HostApp
          editor={editor}
          initialField={options.field}
          onFieldChange={field => {
            editor.setText('');
            changeFocus({ field });
          }}
        />
      </div>
      <PhoneFrame runtime={phoneRuntime} width={options.phoneWidth} />
      <div className="column">
        <h1>Nonet preview</h1>
        <Card title="Devices">
          <p className="hint">
            The mouse is a finger, and its wheel is the crown.
          </p>
          <Select
            label="Screen shape"
            values={WATCH_SCREEN_NAMES}
            initialValue={options.screen}
            onChange={screen => setOptions({ ...options, screen })}
          />
          <Select
            label="Phone width"
            values={PHONE_WIDTHS}
            initialValue={options.phoneWidth}
            onChange={phoneWidth => setOptions({ ...options, phoneWidth })}
          />
          <Button
            label="Reinstall watch app"
            onClick={() => {
              changeFocus({ surface: 'app' });
              watchInstallation.reinstallApp();
            }}
          />
          <Button
            label="Reinstall phone app"
            onClick={() => {
              phoneRuntime?.companion.dispose();
              phoneInstallation.reinstallApp();
            }}
          />
        </Card>
        <FaultControls {...environment} />
        {watch && <OnlineControls {...environment} runtime={watch.runtime} />}
      </div>
    </main>
  );
}
