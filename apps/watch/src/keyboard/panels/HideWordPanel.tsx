import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirmation } from '../../components/Confirmation';
import { wordHidden } from '../../store/hiddenWordsSlice';
import { useWatchDispatch } from '../../store/hooks';

interface HideWordPanelProps {
  word: string;
  onClose: () => void;
}

export function HideWordPanel({
  word,
  onClose,
}: HideWordPanelProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useWatchDispatch();

  function hideWord(): void {
    dispatch(wordHidden(word));
    onClose();
  }

  return (
    <Confirmation
      icon="eye-off-outline"
      title={t('keyboard.hideTitle', { word })}
      message={t('keyboard.hideMessage')}
      confirmLabel={t('keyboard.hide')}
      onConfirm={hideWord}
      onCancel={onClose}
    />
  );
}
