import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WordTarget } from '../../../../src/core/dictionary/wordTable';
import { useLanguageList } from '../../../../src/hooks/useLanguageList';
import { formatWordTarget } from '../../../../src/localization/formatters';
import { Card } from './Card';
import { ChoiceRow } from './ChoiceRow';
import { Dialog } from './Dialog';
import { NavigationRow } from './NavigationRow';
import { useCompanionState } from '../hooks/useCompanionState';
import { usePhoneRuntime } from '../runtime/PhoneProvider';

interface TargetRowProps {
  target: WordTarget;
  onPress: () => void;
}

export function TargetRow({ target, onPress }: TargetRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <NavigationRow
        icon="book-open-variant"
        accent="green"
        title={t('phone.words.targetLabel')}
        subtitle={formatWordTarget(target, t)}
        onPress={onPress}
      />
    </Card>
  );
}

interface TargetDialogProps {
  target: WordTarget;
  onSelect: (target: WordTarget) => void;
  onClose: () => void;
}

/** Lists Personal, then the watch's languages, then the others. */
export function TargetDialog({
  target,
  onSelect,
  onClose,
}: TargetDialogProps): ReactElement {
  const { t } = useTranslation();
  const { fileStorage } = usePhoneRuntime().services;
  const { installedLanguages } = useCompanionState();
  const languageCodes = useLanguageList(fileStorage).map(({ code }) => code);
  const options = new Set<WordTarget>([
    'personal',
    ...installedLanguages,
    ...languageCodes,
  ]);

  function getSubtitle(option: WordTarget): string | undefined {
    if (option === 'personal') {
      return t('phone.words.personalHint');
    }
    return installedLanguages.includes(option)
      ? t('phone.packs.installedSection')
      : undefined;
  }

  return (
    <Dialog
      icon="book-open-variant"
      accent="green"
      title={t('phone.words.targetLabel')}
      onDismiss={onClose}
    >
      {[...options].map(option => (
        <ChoiceRow
          key={option}
          role="radio"
          title={formatWordTarget(option, t)}
          subtitle={getSubtitle(option)}
          isChecked={option === target}
          onPress={() => {
            onSelect(option);
            onClose();
          }}
        />
      ))}
    </Dialog>
  );
}
