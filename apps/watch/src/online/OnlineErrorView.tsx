import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ONLINE_ERROR_ICONS } from '../../../../src/components/onlineIcons';
import type { ServiceName } from '../../../../src/core/online/endpoint';
import type { OnlineErrorCode } from '../../../../src/core/online/onlineError';
import { MAX_TEXT_LENGTH } from '../../../../src/core/online/textLimit';
import { formatOnlineError } from '../../../../src/localization/onlineMessages';
import type { ButtonAction } from '../components/EdgeButton';
import { StatusView } from '../components/StatusView';

export interface OnlineErrorViewProps {
  service: ServiceName;
  errorCode: OnlineErrorCode;
  /** Offered if the language is unsupported. */
  languageAction?: ButtonAction;
  /** Offered unless only a change of settings, text or language can help. */
  onRetry?: () => void;
  onBack: () => void;
}

export function OnlineErrorView({
  service,
  errorCode,
  languageAction,
  onRetry,
  onBack,
}: OnlineErrorViewProps): ReactElement {
  const { t } = useTranslation();

  function getRecovery(): { message?: string; action?: ButtonAction } {
    switch (errorCode) {
      case 'notSetUp':
      case 'rejectedKey':
      case 'badRequest':
        return { message: t('online.hints.settings') };
      case 'textTooLong':
        return {
          message: t('online.hints.maxLength', { max: MAX_TEXT_LENGTH }),
        };
      case 'unsupportedLanguage':
        return { action: languageAction };
      default:
        return {
          message: t('online.hints.unchanged'),
          action: onRetry && { label: t('common.retry'), onPress: onRetry },
        };
    }
  }

  const { message, action } = getRecovery();
  return (
    <StatusView
      {...ONLINE_ERROR_ICONS[errorCode]}
      title={formatOnlineError(service, errorCode, t)}
      message={message}
      action={action ?? { label: t('common.back'), onPress: onBack }}
      onBack={action && onBack}
    />
  );
}
