import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { HELP_SECTIONS } from '../../../../../src/core/help/helpTopics';
import type { Help } from '../../../../../src/core/help/loadHelp';
import { useHelp } from '../../../../../src/hooks/useHelp';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StateCard } from '../../components/StateCard';
import { usePalette } from '../../hooks/usePalette';
import type { ScreenProps } from '../../navigation/routes';
import { usePhoneRuntime } from '../../runtime/PhoneProvider';
import { HelpTopicList } from './HelpTopicList';

export function HelpScreen({ navigation }: ScreenProps<'Help'>): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const help = useHelp(usePhoneRuntime().services.fileStorage);

  function renderSections(loadedHelp: Help): ReactElement[] {
    return HELP_SECTIONS.map(({ id: sectionId, topicIds }) => {
      const section = { help: loadedHelp, sectionId, topicIds };
      return (
        <HelpTopicList
          key={sectionId}
          {...section}
          onSelect={topicId =>
            navigation.navigate('HelpArticle', { ...section, topicId })
          }
        />
      );
    });
  }

  return (
    <Screen title={t('phone.help.title')}>
      <ScrollContent>
        {help.status === 'loading' && (
          <ActivityIndicator
            aria-label={t('common.loading')}
            size="large"
            color={palette.accents.blue}
          />
        )}
        {help.status === 'failed' && (
          <StateCard
            icon="alert-circle-outline"
            accent="red"
            title={t('phone.help.failed')}
          >
            <Button
              variant="tonal"
              label={t('common.retry')}
              onPress={help.retry}
            />
          </StateCard>
        )}
        {help.status === 'loaded' && renderSections(help.value)}
      </ScrollContent>
    </Screen>
  );
}
