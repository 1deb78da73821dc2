import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CapturedText } from '../../../../src/core/input/keyboardController';
import { StatusView } from '../components/StatusView';
import type { PanelProps } from '../keyboard/panels/panelProps';
import { RequireService } from '../online/RequireService';
import { TranslationFlow } from './TranslationFlow';

/** Edits the field only on Replace or Insert, and only while it still has the translated text. */
export function TranslatePanel({
  controller,
  snapshot,
  onClose,
}: PanelProps): ReactElement | null {
  const { t } = useTranslation();
  const [captured, setCaptured] = useState<CapturedText | null>(null);
  const [hasFieldChanged, setHasFieldChanged] = useState(false);

  // Capturing commits the pending word, so it cannot happen during a render.
  useEffect(() => setCaptured(controller.captureText()), [controller]);

  function recaptureText(): void {
    setCaptured(controller.captureText());
    setHasFieldChanged(false);
  }

  async function replaceSource(
    source: CapturedText,
    translation: string,
  ): Promise<void> {
    if (await controller.replaceText(source, translation)) {
      onClose();
    } else {
      setHasFieldChanged(true);
    }
  }

  function insertTranslation(source: CapturedText, translation: string): void {
    if (controller.captureText()?.text !== source.text) {
      setHasFieldChanged(true);
      return;
    }
    if (snapshot.preview.selectedText !== '') {
      // Collapses the selection, which an insertion would replace.
      controller.moveCursor(1);
    }
    controller.insertText(translation.trim());
    onClose();
  }

  if (!captured) {
    return null;
  }
  if (hasFieldChanged) {
    return (
      <StatusView
        icon="text-box-edit-outline"
        accent="amber"
        title={t('translate.textChanged')}
        action={{ label: t('common.retry'), onPress: recaptureText }}
        onBack={onClose}
      />
    );
  }
  if (captured.text.trim() === '') {
    return (
      <StatusView
        icon="translate"
        title={t('translate.noText')}
        action={{ label: t('common.back'), onPress: onClose }}
      />
    );
  }
  return (
    <RequireService service="translation" onBack={onClose}>
      {endpoint => (
        <TranslationFlow
          endpoint={endpoint}
          sourceText={captured.text}
          allowsLearning={snapshot.allowsLearning}
          onReplace={translation => replaceSource(captured, translation)}
          onInsert={translation => insertTranslation(captured, translation)}
          onBack={onClose}
        />
      )}
    </RequireService>
  );
}
