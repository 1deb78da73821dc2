import { useColorScheme } from 'react-native';
import {
  darkColors,
  lightColors,
  type Palette,
} from '../../../../src/theme/colors';

export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}
