import type { ReactElement } from 'react';
import { PackPicker } from '../../install/PackPicker';
import type { ScreenProps } from '../../navigation/routes';
import { useWatchSelector } from '../../store/hooks';
import { useInstallLanguage } from './useInstallLanguage';

export function AddLanguageScreen({
  navigation,
}: ScreenProps<'AddLanguage'>): ReactElement {
  const installedLanguages = useWatchSelector(
    state => state.languages.installed,
  );
  const installLanguage = useInstallLanguage();

  return (
    <PackPicker
      excludedCodes={installedLanguages.map(({ code }) => code)}
      onSelect={languageCode => {
        // The progress screen returns to the screen that opened this list.
        navigation.goBack();
        installLanguage(languageCode);
      }}
    />
  );
}
