import type { ReactElement } from 'react';
import { Icon } from '../../../../src/components/Icon';
import { usePalette } from '../hooks/usePalette';
import { ListRow, type ListRowProps } from './ListRow';
import { RowIcon, type RowIconProps } from './RowIcon';

interface NavigationRowProps
  extends RowIconProps,
    Pick<ListRowProps, 'title' | 'subtitle' | 'subtitleColor'> {
  onPress: () => void;
}

export function NavigationRow({
  icon,
  accent,
  ...rowProps
}: NavigationRowProps): ReactElement {
  const palette = usePalette();
  return (
    <ListRow
      {...rowProps}
      leading={<RowIcon icon={icon} accent={accent} />}
      trailing={
        <Icon name="chevron-right" size={22} color={palette.textSecondary} />
      }
    />
  );
}
