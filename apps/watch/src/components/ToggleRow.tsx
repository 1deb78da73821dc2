import type { ReactElement } from 'react';
import { Row } from './Row';
import { Toggle } from './Toggle';

interface ToggleRowProps {
  label: string;
  detail?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleRow({
  isOn,
  onChange,
  ...texts
}: ToggleRowProps): ReactElement {
  return (
    <Row
      {...texts}
      role="switch"
      aria-checked={isOn}
      variant={isOn ? 'tinted' : 'default'}
      trailing={<Toggle isOn={isOn} />}
      onPress={() => onChange(!isOn)}
    />
  );
}
