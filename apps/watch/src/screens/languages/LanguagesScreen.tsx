import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_CODES } from '../../../../../src/core/languages/languageCodes';
import { getLanguage } from '../../../../../src/core/languages/languages';
import { EdgeButton } from '../../components/EdgeButton';
import type { ScreenProps } from '../../navigation/routes';
import { useWatchDispatch, useWatchSelector } from '../../store/hooks';
import { languagesReordered } from '../../store/languagesSlice';
import { ReorderableList } from '../common/ReorderableList';
import { LanguageControls } from './LanguageControls';
import { NoLanguagesView } from './NoLanguagesView';

export function LanguagesScreen({
  navigation,
}: ScreenProps<'Languages'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useWatchDispatch();
  const languages = useWatchSelector(state => state.languages.installed);
  const title = t('settings.languages.title');

  if (languages.length === 0) {
    return <NoLanguagesView screenTitle={title} />;
  }
  return (
    <ReorderableList
      title={title}
      items={languages}
      getName={({ code }) => getLanguage(code).name}
      renderContent={language => <LanguageControls language={language} />}
      onReorder={order =>
        dispatch(languagesReordered(order.map(({ code }) => code)))
      }
      footer={
        languages.length < LANGUAGE_CODES.length && (
          <EdgeButton
            label={t('common.add')}
            onPress={() => navigation.navigate('AddLanguage')}
          />
        )
      }
    />
  );
}
