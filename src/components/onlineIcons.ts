import type { ServiceName } from '../core/online/endpoint';
import type { OnlineErrorCode } from '../core/online/onlineError';
import type { AccentName } from '../theme/colors';
import type { IconName } from './Icon';

interface AccentIcon {
  icon: IconName;
  accent: AccentName;
}

export const SERVICE_ICONS: Record<ServiceName, AccentIcon> = {
  speech: { icon: 'microphone', accent: 'blue' },
  translation: { icon: 'translate', accent: 'green' },
  correction: { icon: 'auto-fix', accent: 'violet' },
};

export const ONLINE_ERROR_ICONS: Record<OnlineErrorCode, AccentIcon> = {
  notSetUp: { icon: 'cellphone-cog', accent: 'blue' },
  offline: { icon: 'cloud-off-outline', accent: 'amber' },
  timeout: { icon: 'timer-sand', accent: 'amber' },
  unreachable: { icon: 'cloud-question-outline', accent: 'amber' },
  rejectedKey: { icon: 'key-alert-outline', accent: 'red' },
  quota: { icon: 'gauge-full', accent: 'amber' },
  badRequest: { icon: 'link-variant-off', accent: 'red' },
  serviceFailure: { icon: 'cloud-alert-outline', accent: 'red' },
  invalidReply: { icon: 'cloud-alert-outline', accent: 'red' },
  unsupportedLanguage: { icon: 'translate-off', accent: 'amber' },
  textTooLong: { icon: 'text-long', accent: 'amber' },
  refused: { icon: 'auto-fix', accent: 'amber' },
  contentChanged: { icon: 'shield-alert-outline', accent: 'amber' },
  noSpeech: { icon: 'microphone-question', accent: 'blue' },
  microphoneUnavailable: { icon: 'microphone-off', accent: 'red' },
  unexpected: { icon: 'alert-circle-outline', accent: 'red' },
};
