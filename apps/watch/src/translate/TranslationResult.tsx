import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EdgeButton, type ButtonAction } from '../components/EdgeButton';
import { PillButton } from '../components/PillButton';
import { ResultView } from '../online/ResultView';
import { useFitsToolbar } from '../online/Toolbar';

interface TranslationResultProps {
  sourceText: string;
  /** Omitted if the service did not detect the language. */
  sourceName?: string;
  targetCode: string;
  targetName: string;
  translation: string;
  languageAction: ButtonAction;
  onReplace: () => void;
  onInsert: () => void;
  onBack: () => void;
}

/** If `targetName` is too wide for the toolbar, that shows the code and the caption shows the name. */
export function TranslationResult({
  sourceText,
  sourceName,
  targetCode,
  targetName,
  translation,
  languageAction,
  onReplace,
  onInsert,
  onBack,
}: TranslationResultProps): ReactElement {
  const { t } = useTranslation();
  const isNameInToolbar = useFitsToolbar(targetName);
  const [languageSubtag] = targetCode.toUpperCase().split('-');
  const caption = isNameInToolbar
    ? [sourceName, sourceText.trim()].filter(Boolean).join(' · ')
    : [sourceName, targetName].filter(Boolean).join(' → ');

  return (
    <ResultView
      toolbarAction={{
        icon: 'chevron-down',
        text: isNameInToolbar ? targetName : languageSubtag,
        label: `${languageAction.label}, ${targetName}`,
        onPress: languageAction.onPress,
      }}
      caption={caption}
      text={translation.trim()}
      onBack={onBack}
    >
      <PillButton label={t('online.insert')} onPress={onInsert} />
      <EdgeButton label={t('translate.replace')} onPress={onReplace} />
    </ResultView>
  );
}
