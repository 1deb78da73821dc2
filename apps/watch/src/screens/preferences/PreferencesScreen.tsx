import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  INPUT_MODES,
  MAX_MULTITAP_TIMEOUT_MS,
  MIN_MULTITAP_TIMEOUT_MS,
} from '../../../../../src/core/settings/preferences';
import { ScalingList } from '../../components/ScalingList';
import { ToggleRow } from '../../components/ToggleRow';
import { useWatchDispatch, useWatchSelector } from '../../store/hooks';
import { preferencesChanged } from '../../store/preferencesSlice';
import { SelectRow } from '../common/SelectRow';

const TIMEOUT_OPTIONS_MS = [
  MIN_MULTITAP_TIMEOUT_MS,
  500,
  800,
  1000,
  1500,
  MAX_MULTITAP_TIMEOUT_MS,
];

const TOGGLE_NAMES = [
  'haptics',
  'autoCapitalization',
  'autoSpacing',
  'contextPrediction',
] as const;

export function PreferencesScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useWatchDispatch();
  const preferences = useWatchSelector(state => state.preferences);

  return (
    <ScalingList title={t('settings.preferences.title')}>
      <SelectRow
        label={t('settings.preferences.defaultMode')}
        value={preferences.defaultMode}
        options={INPUT_MODES}
        formatValue={mode => t(`settings.preferences.modes.${mode}`)}
        onChange={defaultMode => dispatch(preferencesChanged({ defaultMode }))}
      />
      <SelectRow
        label={t('settings.preferences.multitapTimeout')}
        value={preferences.multitapTimeoutMs}
        options={TIMEOUT_OPTIONS_MS}
        formatValue={timeoutMs =>
          t('settings.preferences.seconds', { seconds: timeoutMs / 1000 })
        }
        onChange={multitapTimeoutMs =>
          dispatch(preferencesChanged({ multitapTimeoutMs }))
        }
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
