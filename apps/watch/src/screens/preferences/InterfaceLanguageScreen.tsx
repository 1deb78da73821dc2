import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguageList } from '../../../../../src/hooks/useLanguageList';
import { ChoiceRow } from '../../components/ChoiceRow';
import { ScalingList } from '../../components/ScalingList';
import { useWatchRuntime } from '../../runtime/WatchProvider';
import { useWatchDispatch, useWatchSelector } from '../../store/hooks';
import { preferencesChanged } from '../../store/preferencesSlice';

export function InterfaceLanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useWatchDispatch();
  const languages = useLanguageList(useWatchRuntime().services.fileStorage);
  const selectedCode = useWatchSelector(state => state.preferences.uiLanguage);

  return (
    <ScalingList
      title={t('settings.interfaceLanguage.title')}
      items={languages}
      renderItem={({ code, name, translatedName }) => (
        <ChoiceRow
          key={code}
          label={name}
          detail={translatedName}
          isSelected={code === selectedCode}
          onPress={() => dispatch(preferencesChanged({ uiLanguage: code }))}
        />
      )}
    >
      <ChoiceRow
        label={t('settings.interfaceLanguage.device')}
        isSelected={selectedCode === null}
        onPress={() => dispatch(preferencesChanged({ uiLanguage: null }))}
      />
    </ScalingList>
  );
}
