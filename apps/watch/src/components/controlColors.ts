import { darkColors, toTint } from '../../../../src/theme/colors';

export type ControlVariant =
  | 'default'
  | 'primary'
  | 'tinted'
  | 'warning'
  | 'destructive';

export interface ControlColors {
  background: string;
  pressedBackground: string;
  label: string;
  detail: string;
}

const DEFAULT_COLORS: ControlColors = {
  background: darkColors.surface,
  pressedBackground: darkColors.surfacePressed,
  label: darkColors.text,
  detail: darkColors.textSecondary,
};

export const CONTROL_COLORS: Record<ControlVariant, ControlColors> = {
  default: DEFAULT_COLORS,
  primary: {
    background: darkColors.primary,
    pressedBackground: darkColors.primaryPressed,
    label: darkColors.onPrimary,
    detail: darkColors.onPrimary,
  },
  tinted: {
    ...DEFAULT_COLORS,
    background: darkColors.primaryTint,
    detail: darkColors.primaryText,
  },
  warning: {
    ...DEFAULT_COLORS,
    background: toTint(darkColors.warning),
    label: darkColors.warning,
    detail: darkColors.text,
  },
  destructive: { ...DEFAULT_COLORS, label: darkColors.error },
};
