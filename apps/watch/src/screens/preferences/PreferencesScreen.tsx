import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { INPUT_MODES } from '../../../../../src/core/settings/preferences';
import { Row } from '../../components/Row';
import { ScalingList } from '../../components/ScalingList';
import { ToggleRow } from '../../components/ToggleRow';
import type { ScreenProps } from '../../navigation/routes';
import { useWatchDispatch, useWatchSelector } from '../../store/hooks';
import { preferencesChanged } from '../../store/preferencesSlice';
import { SelectRow } from '../common/SelectRow';

const TOGGLE_NAMES = [
  'haptics',
  'autoCapitalization',
  'autoSpacing',
  'contextPrediction',
] as const;

export function PreferencesScreen({
  navigation,
}: ScreenProps<'Preferences'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useWatchDispatch();
  const preferences = useWatchSelector(state => state.preferences);

  return (
    <ScalingList title={t('settings.preferences.title')}>
      <SelectRow
        icon="dialpad"
        label={t('settings.preferences.defaultMode')}
        value={preferences.defaultMode}
        options={INPUT_MODES}
        formatValue={mode => t(`settings.preferences.modes.${mode}`)}
        onChange={defaultMode => dispatch(preferencesChanged({ defaultMode }))}
      />
      <Row
        icon="timer-outline"
        accent="amber"
        label={t('settings.preferences.multitapTimeout')}
        detail={t('settings.preferences.seconds', {
          seconds: preferences.multitapTimeoutMs / 1000,
        })}
        onPress={() => navigation.navigate('MultitapTimeout')}
      />
      {TOGGLE_NAMES.map(name => (
        <ToggleRow
          key={name}
          label={t(`settings.preferences.${name}`)}
          isOn={preferences[name]}
          onChange={isOn => dispatch(preferencesChanged({ [name]: isOn }))}
        />
      ))}
    </ScalingList>
  );
}
