import type { ReactElement } from 'react';
import { useObservable } from '../../src/hooks/useObservable';
import type { FakeTextEditor } from '../fakes/fakeTextEditor';
import { Button, Card, Checkbox, Select } from './controls';
import type { HostFieldName } from './hostFields';
import { HOST_FIELD_NAMES } from './previewOptions';

const SLOW_ECHO_DELAY_MS = 200;

interface HostAppProps {
  editor: FakeTextEditor;
  initialField: HostFieldName;
  onFieldChange: (field: HostFieldName) => void;
}

/** The app that the keyboard types into. */
export function HostApp({
  editor,
  initialField,
  onFieldChange,
}: HostAppProps): ReactElement {
  const text = useObservable(editor.text);
  const lastAction = useObservable(editor.performedActions).at(-1);
  return (
    <Card title="Host app">
      <div className="host-text" data-testid="host-text">
        {text}
      </div>
      {lastAction && (
        <p className="hint" data-testid="host-action">
          {lastAction.action}: {lastAction.text}
        </p>
      )}
      <Select
        label="Field type"
        values={HOST_FIELD_NAMES}
        initialValue={initialField}
        onChange={onFieldChange}
      />
      <Checkbox
        label={`Echo edits ${SLOW_ECHO_DELAY_MS} ms late`}
        onChange={isSlow =>
          editor.setEchoDelay(isSlow ? SLOW_ECHO_DELAY_MS : 0)
        }
      />
      <Button
        label="Select all"
        onClick={() => editor.setSelection({ start: 0, end: text.length })}
      />
      <Button label="Clear text" onClick={() => editor.setText('')} />
    </Card>
  );
}
