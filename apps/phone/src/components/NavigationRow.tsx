import type { ReactElement } from 'react';
import { Icon, type IconName } from '../../../../src/components/Icon';
import { IconCircle } from '../../../../src/components/IconCircle';
import type { AccentName } from '../../../../src/theme/colors';
import { usePalette } from '../hooks/usePalette';
import { ListRow, ROW_ICON_SIZE } from './ListRow';
import type { ColorName } from './PhoneText';

interface NavigationRowProps {
  icon: IconName;
  accent: AccentName;
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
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
      leading={
        <IconCircle
          name={icon}
          size={ROW_ICON_SIZE}
          color={palette.accents[accent]}
        />
      }
      trailing={
        <Icon name="chevron-right" size={22} color={palette.textSecondary} />
      }
    />
  );
}
