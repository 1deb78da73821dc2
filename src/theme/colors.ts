/** The colours of icon circles. Each is drawn over a translucent copy of itself. */
export type AccentName = 'blue' | 'green' | 'amber' | 'violet' | 'red' | 'gray';

export interface Palette {
  background: string;
  /** Keys, rows and cards. */
  surface: string;
  surfacePressed: string;
  /** Secondary keys, and fields inside a card. */
  surfaceMuted: string;
  border: string;
  text: string;
  textSecondary: string;
  primary: string;
  primaryPressed: string;
  onPrimary: string;
  /** Primary-coloured text on `background`, `surface` or `primaryTint`. */
  primaryText: string;
  primaryTint: string;
  success: string;
  warning: string;
  error: string;
  accents: Record<AccentName, string>;
}

/** The watch, and the phone's dark theme. */
export const darkColors: Palette = {
  background: '#000000',
  surface: '#1B2333',
  surfacePressed: '#2A3650',
  surfaceMuted: '#10151F',
  border: '#2A3650',
  text: '#F3F6FC',
  textSecondary: '#9AA7BD',
  primary: '#2563EB',
  primaryPressed: '#1E40AF',
  onPrimary: '#FFFFFF',
  primaryText: '#8AB4FF',
  primaryTint: '#16305F',
  success: '#34D399',
  warning: '#FBBF24',
  error: '#FF8A80',
  accents: {
    blue: '#8AB4FF',
    green: '#34D399',
    amber: '#FBBF24',
    violet: '#C4A7FF',
    red: '#FF8A80',
    gray: '#9AA7BD',
  },
};

export const lightColors: Palette = {
  background: '#EFF6FF',
  surface: '#FFFFFF',
  surfacePressed: '#E8EEF8',
  surfaceMuted: '#F3F6FB',
  border: '#D9DFEA',
  text: '#111827',
  textSecondary: '#5B6474',
  primary: '#2563EB',
  primaryPressed: '#1E40AF',
  onPrimary: '#FFFFFF',
  primaryText: '#1E40AF',
  primaryTint: '#E3ECFF',
  success: '#047857',
  warning: '#D97706',
  error: '#DC2626',
  accents: {
    blue: '#2563EB',
    green: '#059669',
    amber: '#D97706',
    violet: '#7C3AED',
    red: '#DC2626',
    gray: '#5B6474',
  },
};

const TINT_ALPHA_HEX = '29';

/** Returns `color`, a #RRGGBB value, at 16% opacity. */
export function toTint(color: string): string {
  return color + TINT_ALPHA_HEX;
}
