import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { WordTarget } from '../../../../../src/core/dictionary/wordTable';
import { formatWordTarget } from '../../../../../src/localization/formatters';
import { Row } from '../../components/Row';
import { ScalingList } from '../../components/ScalingList';
import { useWatchSelector } from '../../store/hooks';
import { selectEnabledLanguageCodes } from '../../store/selectors';

interface WordTargetPickerProps {
  word: string;
  onSelect: (target: WordTarget) => void;
  onBack: () => void;
}

export function WordTargetPicker({
  word,
  onSelect,
  onBack,
}: WordTargetPickerProps): ReactElement {
  const { t } = useTranslation();
  const targets: WordTarget[] = [
    'personal',
    ...useWatchSelector(selectEnabledLanguageCodes),
  ];
  return (
    <ScalingList title={t('keyboard.saveTo', { word })} onBack={onBack}>
      {targets.map(target => (
        <Row
          key={target}
          testID={`word-target-${target}`}
          label={formatWordTarget(target, t)}
          icon={target === 'personal' ? 'account-outline' : 'web'}
          variant={target === 'personal' ? 'primary' : 'default'}
          onPress={() => onSelect(target)}
        />
      ))}
    </ScalingList>
  );
}
