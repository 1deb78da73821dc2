import type { ReactElement } from 'react';
import { Icon } from '../../../../src/components/Icon';
import { CONTROL_COLORS } from './controlColors';
import { Row } from './Row';

interface ChoiceRowProps {
  label: string;
  detail?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  isSelected,
  ...rowProps
}: ChoiceRowProps): ReactElement {
  const variant = isSelected ? 'tinted' : 'default';
  return (
    <Row
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      variant={variant}
      trailing={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={20}
          color={CONTROL_COLORS[variant].detail}
        />
      }
    />
  );
}
