import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SERVICE_ICONS } from '../../../../../src/components/onlineIcons';
import type { EndpointDelivery } from '../../../../../src/core/companion/endpointSync';
import {
  SERVICE_NAMES,
  type ServiceName,
} from '../../../../../src/core/online/endpoint';
import { useEndpoints } from '../../../../../src/hooks/useEndpoints';
import { Button } from '../../components/Button';
import { NavigationRow } from '../../components/NavigationRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { ConnectionNotice } from '../../components/transfer/ConnectionNotice';
import { useCompanionState } from '../../hooks/useCompanionState';
import type { ScreenProps } from '../../navigation/routes';
import { usePhoneRuntime } from '../../runtime/PhoneProvider';

const STATUS_LABELS = {
  loading: { key: 'common.loading', color: 'textSecondary' },
  notSetUp: { key: 'online.errors.notSetUp', color: 'textSecondary' },
  unsent: { key: 'online.status.unsent', color: 'textSecondary' },
  pending: { key: 'online.status.pending', color: 'primaryText' },
  sent: { key: 'online.status.sent', color: 'success' },
  failed: { key: 'online.status.failed', color: 'error' },
} as const;

type ServiceStatus = keyof typeof STATUS_LABELS;

/** A deletion is also delivered, so a service that is not set up can be pending or failed. */
function computeStatus(
  isSetUp: boolean,
  delivery?: EndpointDelivery,
): ServiceStatus {
  const status = delivery?.state ?? 'unsent';
  return isSetUp || status === 'pending' || status === 'failed'
    ? status
    : 'notSetUp';
}

export function OnlineServicesScreen({
  navigation,
}: ScreenProps<'OnlineServices'>): ReactElement {
  const { t } = useTranslation();
  const { companion } = usePhoneRuntime();
  const { endpointDeliveries, watchName } = useCompanionState();
  const endpoints = useEndpoints(companion.endpointStore);

  function getStatus(service: ServiceName): ServiceStatus {
    const endpoint = endpoints[service];
    const delivery = endpointDeliveries.find(
      other => other.service === service,
    );
    return endpoint === undefined
      ? 'loading'
      : computeStatus(endpoint !== null, delivery);
  }

  const unsentServices = SERVICE_NAMES.filter(service =>
    ['unsent', 'failed'].includes(getStatus(service)),
  );
  const sendButton = watchName !== null && unsentServices.length > 0 && (
    <Button
      icon="send"
      label={t('phone.words.send')}
      onPress={() => unsentServices.forEach(companion.sendEndpoint)}
    />
  );

  return (
    <Screen title={t('online.title')} footer={sendButton}>
      <ScrollContent>
        <ConnectionNotice />
        <RowGroup>
          {SERVICE_NAMES.map(service => {
            const { key, color } = STATUS_LABELS[getStatus(service)];
            return (
              <NavigationRow
                key={service}
                {...SERVICE_ICONS[service]}
                title={t(`online.services.${service}`)}
                subtitle={t(key)}
                subtitleColor={color}
                onPress={() => navigation.navigate('EndpointForm', { service })}
              />
            );
          })}
        </RowGroup>
        <Notice
          icon="shield-lock-outline"
          accent="gray"
          title={t('online.phone.introTitle')}
          message={t('online.phone.intro')}
        />
      </ScrollContent>
    </Screen>
  );
}
