import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useObservable } from '../../../../src/hooks/useObservable';
import { PillButton } from '../components/PillButton';
import { StatusView } from '../components/StatusView';
import { useIsSmallScreen } from '../components/useWatchScreen';
import { useWatchRuntime } from '../runtime/WatchProvider';

interface RequireMicrophoneProps {
  onBack: () => void;
  children: ReactElement;
}

/**
 * Shows `children` once the permission is granted. The system prompt hides the
 * keyboard, so it opens only on a tap, and this screen is also the denied state.
 */
export function RequireMicrophone({
  onBack,
  children,
}: RequireMicrophoneProps): ReactElement | null {
  const { t } = useTranslation();
  const { services, isMicrophoneBlocked } = useWatchRuntime();
  const { permissions } = services;
  const canPrompt = !useObservable(isMicrophoneBlocked);
  const isSmallScreen = useIsSmallScreen();
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    permissions
      .isGranted('microphone')
      .then(setIsGranted, () => setIsGranted(false));
  }, [permissions]);

  async function requestPermission(): Promise<void> {
    const status = await permissions.requestPermission('microphone');
    setIsGranted(status === 'granted');
    isMicrophoneBlocked.setValue(status === 'blocked');
  }

  if (isGranted === undefined) {
    return null;
  }
  if (isGranted) {
    return children;
  }

  const allowAction = { label: t('voice.allow'), onPress: requestPermission };
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => permissions.openAppSettings(),
  };
  return (
    <StatusView
      icon={isSmallScreen && canPrompt ? undefined : 'microphone-off'}
      accent="amber"
      title={t('voice.permissionTitle')}
      action={canPrompt ? allowAction : settingsAction}
      onBack={onBack}
    >
      {canPrompt && <PillButton {...settingsAction} />}
    </StatusView>
  );
}
