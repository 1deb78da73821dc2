import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { ScalingList } from '../../components/ScalingList';
import { StatusView } from '../../components/StatusView';
import type { ScreenProps } from '../../navigation/routes';
import { wordUnhidden } from '../../store/hiddenWordsSlice';
import { useWatchDispatch, useWatchSelector } from '../../store/hooks';

export function HiddenWordsScreen({
  navigation,
}: ScreenProps<'HiddenWords'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useWatchDispatch();
  const hiddenWords = useWatchSelector(state => state.hiddenWords.entries);

  if (hiddenWords.length === 0) {
    return (
      <StatusView
        icon="eye-off-outline"
        accent="gray"
        title={t('settings.hiddenWords.empty')}
        message={t('settings.hiddenWords.emptyHint')}
        action={{ label: t('common.back'), onPress: navigation.goBack }}
      />
    );
  }
  return (
    <ScalingList
      title={t('settings.hiddenWords.title')}
      items={hiddenWords}
      renderItem={text => (
        <Row
          key={text}
          icon="eye-outline"
          label={text}
          detail={t('settings.hiddenWords.restore')}
          onPress={() => dispatch(wordUnhidden(text))}
        />
      )}
    />
  );
}
