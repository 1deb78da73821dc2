import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SERVICE_ICONS } from '../../../../../src/components/onlineIcons';
import {
  SERVICE_NAMES,
  type ServiceName,
} from '../../../../../src/core/online/endpoint';
import { useEndpoints } from '../../../../../src/hooks/useEndpoints';
import { Paragraph } from '../../components/Paragraph';
import { Row } from '../../components/Row';
import { ScalingList } from '../../components/ScalingList';
import { ToggleRow } from '../../components/ToggleRow';
import type { ScreenProps } from '../../navigation/routes';
import { useWatchRuntime } from '../../runtime/WatchProvider';
import { useWatchDispatch, useWatchSelector } from '../../store/hooks';
import { preferencesChanged } from '../../store/preferencesSlice';

export function OnlineServicesScreen({
  navigation,
}: ScreenProps<'OnlineServices'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useWatchDispatch();
  const endpoints = useEndpoints(useWatchRuntime().endpointStore);
  const allowsCorrection = useWatchSelector(
    state => state.preferences.aiCorrection,
  );

  function formatStatus(service: ServiceName): string {
    if (endpoints[service] === undefined) {
      return t('common.loading');
    }
    return t(
      endpoints[service] ? 'online.status.ready' : 'online.errors.notSetUp',
    );
  }

  return (
    <ScalingList title={t('online.title')}>
      {Object.values(endpoints).includes(null) && (
        <Paragraph>{t('online.watch.phoneHint')}</Paragraph>
      )}
      {SERVICE_NAMES.map(service => (
        <Row
          key={service}
          {...SERVICE_ICONS[service]}
          label={t(`online.services.${service}`)}
          detail={formatStatus(service)}
          onPress={() => navigation.navigate('EndpointForm', { service })}
        />
      ))}
      <ToggleRow
        label={t('online.watch.offerCorrection')}
        isOn={allowsCorrection}
        onChange={aiCorrection =>
          dispatch(preferencesChanged({ aiCorrection }))
        }
      />
    </ScalingList>
  );
}
