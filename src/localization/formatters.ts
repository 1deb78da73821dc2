import type { TFunction } from 'i18next';
import type { WordTarget } from '../core/dictionary/wordTable';
import { getLanguage } from '../core/languages/languages';

const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1_000_000;

export function formatFileSize(byteCount: number, t: TFunction): string {
  if (byteCount < BYTES_PER_MEGABYTE) {
    return t('common.kilobytes', {
      size: Math.ceil(byteCount / BYTES_PER_KILOBYTE),
    });
  }
  const megabytes = Number((byteCount / BYTES_PER_MEGABYTE).toFixed(1));
  return t('common.megabytes', { size: megabytes });
}

/** `fraction` is from 0 to 1. */
export function formatPercent(fraction: number, locale: string): string {
  return fraction.toLocaleString(locale, { style: 'percent' });
}

export function formatWordTarget(target: WordTarget, t: TFunction): string {
  return target === 'personal'
    ? t('common.personal')
    : getLanguage(target).name;
}
