import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getLanguage } from '../../../../../src/core/languages/languages';
import { darkColors } from '../../../../../src/theme/colors';
import { spacing } from '../../../../../src/theme/spacing';
import { watchTypography } from '../../../../../src/theme/typography';
import { FittedText } from '../../components/FittedText';
import { HapticPressable } from '../../components/HapticPressable';
import { Toggle } from '../../components/Toggle';
import { useRowWidth } from '../../components/useWatchScreen';
import { useWatchNavigation } from '../../navigation/routes';
import { useWatchDispatch } from '../../store/hooks';
import {
  languageToggled,
  type InstalledLanguage,
} from '../../store/languagesSlice';
import { usePackProblem } from './packProblems';
import { useLanguageStatus } from './useLanguageStatus';

/** The drag handle and the switch, with their padding. */
const CONTROLS_WIDTH_DP = 82;

interface LanguageControlsProps {
  language: InstalledLanguage;
}

/** The name, which opens the language's screen, and the switch of a row in the language list. */
export function LanguageControls({
  language,
}: LanguageControlsProps): ReactElement {
  const navigation = useWatchNavigation();
  const dispatch = useWatchDispatch();
  const problem = usePackProblem(language);
  const status = useLanguageStatus(language);
  const textWidth = useRowWidth() - CONTROLS_WIDTH_DP;
  const { name } = getLanguage(language.code);

  return (
    <>
      <HapticPressable
        aria-label={`${name}, ${status}`}
        style={({ pressed }) => [styles.texts, pressed && styles.pressed]}
        onPress={() =>
          navigation.navigate('Language', { languageCode: language.code })
        }
      >
        <FittedText
          availableWidth={textWidth}
          numberOfLines={1}
          style={styles.name}
        >
          {name}
        </FittedText>
        <FittedText
          availableWidth={textWidth}
          style={[styles.status, problem && styles.problem]}
        >
          {status}
        </FittedText>
      </HapticPressable>
      <HapticPressable
        role="switch"
        aria-label={name}
        aria-checked={language.isEnabled}
        style={({ pressed }) => [styles.toggle, pressed && styles.pressed]}
        onPress={() => dispatch(languageToggled(language.code))}
      >
        <Toggle isOn={language.isEnabled} />
      </HapticPressable>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, justifyContent: 'center', paddingVertical: spacing.sm },
  name: { ...watchTypography.label, color: darkColors.text },
  status: { ...watchTypography.secondary, color: darkColors.textSecondary },
  problem: { color: darkColors.warning },
  toggle: {
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  pressed: { opacity: 0.6 },
});
