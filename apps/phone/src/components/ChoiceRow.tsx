import type { ReactElement } from 'react';
import { Icon } from '../../../../src/components/Icon';
import { usePalette } from '../hooks/usePalette';
import { ListRow, type ListRowProps } from './ListRow';

const ICONS = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
} as const;

interface ChoiceRowProps
  extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  role: keyof typeof ICONS;
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow(props: ChoiceRowProps): ReactElement {
  const palette = usePalette();
  const { role, isChecked } = props;
  return (
    <ListRow
      {...props}
      trailing={
        <Icon
          name={isChecked ? ICONS[role].checked : ICONS[role].unchecked}
          size={24}
          color={isChecked ? palette.accents.blue : palette.textSecondary}
        />
      }
    />
  );
}
