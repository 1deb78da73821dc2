import { useTranslation } from 'react-i18next';
import { usePhoneRuntime } from '../runtime/PhoneProvider';

/** Returns a function that formats Unix time in milliseconds, as in "Yesterday, 18:42". */
export function useDateFormatter(): (timestamp: number) => string {
  const { t, i18n } = useTranslation();
  const { uses24HourClock, languageTags } =
    usePhoneRuntime().services.deviceInfo;
  // The device's region decides between "12 December" and "December 12".
  const locale =
    languageTags.find(tag => tag.startsWith(`${i18n.language}-`)) ??
    i18n.language;
  return timestamp => {
    const date = new Date(timestamp);
    const today = new Date();
    const yesterday = new Date(
      today.getFullYear(),
      today.getMonth(),
      today.getDate() - 1,
    );
    const time = date.toLocaleTimeString(locale, {
      hour: uses24HourClock ? '2-digit' : 'numeric',
      minute: '2-digit',
      hourCycle: uses24HourClock ? 'h23' : 'h12',
    });
    if (date.toDateString() === today.toDateString()) {
      return t('phone.backup.today', { time });
    }
    if (date.toDateString() === yesterday.toDateString()) {
      return t('phone.backup.yesterday', { time });
    }
    const day = date.toLocaleDateString(locale, {
      day: 'numeric',
      month: 'long',
      year: date.getFullYear() === today.getFullYear() ? undefined : 'numeric',
    });
    return t('phone.backup.dateTime', { date: day, time });
  };
}
