import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  listTargetLanguages,
  searchTargetLanguages,
  type TargetLanguage,
} from '../../../../src/core/online/targetLanguages';
import type { LanguageNames } from '../../../../src/hooks/useLanguageNames';
import { ChoiceRow } from '../components/ChoiceRow';
import { Paragraph } from '../components/Paragraph';
import { ScalingList } from '../components/ScalingList';
import { Toolbar } from '../online/Toolbar';
import { useWatchSelector } from '../store/hooks';
import { TargetSearch } from './TargetSearch';

interface TargetPickerProps {
  names: LanguageNames;
  selectedCode: string | null;
  onSelect: (code: string) => void;
  onBack: () => void;
}

export function TargetPicker({
  names,
  selectedCode,
  onSelect,
  onBack,
}: TargetPickerProps): ReactElement {
  const { t } = useTranslation();
  const recentCodes = useWatchSelector(state => state.recents.translateTargets);
  const [query, setQuery] = useState('');
  const [isTyping, setIsTyping] = useState(false);
  const languages = useMemo(() => listTargetLanguages(names), [names]);
  const matches = searchTargetLanguages(languages, query);
  const hasQuery = query.trim() !== '';
  const recentLanguages = hasQuery
    ? []
    : recentCodes.flatMap(recentCode =>
        languages.filter(({ code }) => code === recentCode),
      );
  const hasRecents = recentLanguages.length > 0;

  function cancelSearch(): void {
    setQuery('');
    setIsTyping(false);
  }

  function renderLanguage({ code, name }: TargetLanguage): ReactElement {
    return (
      <ChoiceRow
        key={code}
        label={name}
        isSelected={code === selectedCode}
        onPress={() => onSelect(code)}
      />
    );
  }

  if (isTyping) {
    return (
      <TargetSearch
        query={query}
        bestMatch={matches.at(0)}
        onChangeText={setQuery}
        onSelect={onSelect}
        onSubmit={() => setIsTyping(false)}
        onBack={cancelSearch}
      />
    );
  }
  return (
    <ScalingList
      title={t('translate.target')}
      toolbar={
        <Toolbar
          action={{
            icon: 'magnify',
            label: t('common.search'),
            text: hasQuery ? query : undefined,
            onPress: () => setIsTyping(true),
          }}
          onBack={hasQuery ? cancelSearch : onBack}
        />
      }
      items={matches}
      renderItem={renderLanguage}
    >
      {hasRecents && (
        <Paragraph variant="heading">{t('translate.recent')}</Paragraph>
      )}
      {recentLanguages.map(renderLanguage)}
      {hasRecents && (
        <Paragraph variant="heading">{t('translate.allLanguages')}</Paragraph>
      )}
      {hasQuery && matches.length === 0 && (
        <Paragraph variant="heading">
          {t('settings.search.noMatches')}
        </Paragraph>
      )}
    </ScalingList>
  );
}
