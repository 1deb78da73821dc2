import type { ReactElement } from 'react';
import type { IconName } from '../../../../src/components/Icon';
import { IconCircle } from '../../../../src/components/IconCircle';
import type { AccentName } from '../../../../src/theme/colors';
import { usePalette } from '../hooks/usePalette';
import { ROW_ICON_SIZE } from './ListRow';

export interface RowIconProps {
  icon: IconName;
  accent: AccentName;
}

export function RowIcon({ icon, accent }: RowIconProps): ReactElement {
  const palette = usePalette();
  return (
    <IconCircle
      name={icon}
      size={ROW_ICON_SIZE}
      color={palette.accents[accent]}
    />
  );
}
