import type { TFunction } from 'i18next';
import { getLanguage } from '../../../../src/core/languages/languages';
import type { TransferTask } from '../../../../src/core/transfer/transferJob';

export function describeJob(
  task: TransferTask,
  state: 'sending' | 'done',
  t: TFunction,
): string {
  return task.kind === 'pack'
    ? t(`transfer.${state}.pack`, {
        language: getLanguage(task.languageCode).name,
      })
    : t(`transfer.${state}.${task.kind}`);
}
