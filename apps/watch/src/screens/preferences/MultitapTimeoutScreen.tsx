import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_MULTITAP_TIMEOUT_MS,
  MIN_MULTITAP_TIMEOUT_MS,
} from '../../../../../src/core/settings/preferences';
import { ControlGroup } from '../../components/ControlGroup';
import { IconButton } from '../../components/IconButton';
import { Paragraph } from '../../components/Paragraph';
import { ProgressRing } from '../../components/ProgressRing';
import { RingValue } from '../../components/RingValue';
import { useCrownSteps } from '../../components/useCrownSteps';
import { useWatchDispatch, useWatchSelector } from '../../store/hooks';
import { preferencesChanged } from '../../store/preferencesSlice';

const STEP_MS = 100;

export function MultitapTimeoutScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useWatchDispatch();
  const timeoutMs = useWatchSelector(
    state => state.preferences.multitapTimeoutMs,
  );
  const title = t('settings.preferences.multitapTimeout');

  function changeTimeout(stepCount: number): void {
    const multitapTimeoutMs = Math.max(
      MIN_MULTITAP_TIMEOUT_MS,
      Math.min(MAX_MULTITAP_TIMEOUT_MS, timeoutMs + stepCount * STEP_MS),
    );
    if (multitapTimeoutMs !== timeoutMs) {
      dispatch(preferencesChanged({ multitapTimeoutMs }));
    }
  }

  useCrownSteps(changeTimeout);

  return (
    <ProgressRing progress={timeoutMs / MAX_MULTITAP_TIMEOUT_MS} label={title}>
      <Paragraph>{title}</Paragraph>
      <RingValue aria-live="polite">
        {t('settings.preferences.seconds', { seconds: timeoutMs / 1000 })}
      </RingValue>
      <ControlGroup>
        <IconButton
          icon="minus"
          label={t('settings.preferences.shorter')}
          onPress={() => changeTimeout(-1)}
        />
        <IconButton
          icon="plus"
          label={t('settings.preferences.longer')}
          onPress={() => changeTimeout(1)}
        />
      </ControlGroup>
    </ProgressRing>
  );
}
