import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusView } from '../../components/StatusView';
import { useWatchNavigation } from '../../navigation/routes';

interface NoLanguagesViewProps {
  screenTitle: string;
}

export function NoLanguagesView({
  screenTitle,
}: NoLanguagesViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useWatchNavigation();
  return (
    <StatusView
      screenTitle={screenTitle}
      icon="web"
      title={t('settings.languages.empty')}
      message={t('settings.languages.emptyHint')}
      action={{
        label: t('common.add'),
        onPress: () => navigation.navigate('AddLanguage'),
      }}
    />
  );
}
