import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  HELP_SECTION_ACCENTS,
  HELP_TOPIC_ICONS,
} from '../../../../../src/components/helpIcons';
import { HELP_SECTIONS } from '../../../../../src/core/help/helpTopics';
import { useHelp } from '../../../../../src/hooks/useHelp';
import { Paragraph } from '../../components/Paragraph';
import { Row } from '../../components/Row';
import { ScalingList } from '../../components/ScalingList';
import { StatusView } from '../../components/StatusView';
import type { ScreenProps } from '../../navigation/routes';
import { useWatchRuntime } from '../../runtime/WatchProvider';

export function HelpScreen({ navigation }: ScreenProps<'Help'>): ReactElement {
  const { t } = useTranslation();
  const helpState = useHelp(useWatchRuntime().services.fileStorage);

  if (helpState.status === 'loading') {
    return <StatusView isLoading title={t('common.loading')} />;
  }
  if (helpState.status === 'failed') {
    return (
      <StatusView
        icon="alert-outline"
        accent="red"
        title={t('settings.help.failed')}
        action={{ label: t('common.retry'), onPress: helpState.retry }}
      />
    );
  }
  const { sections, articles } = helpState.value;
  return (
    <ScalingList title={t('settings.help.title')}>
      {HELP_SECTIONS.map(({ id, topicIds }) => [
        <Paragraph key={id} variant="heading">
          {sections[id]}
        </Paragraph>,
        topicIds.map(topicId => (
          <Row
            key={topicId}
            icon={HELP_TOPIC_ICONS[topicId]}
            accent={HELP_SECTION_ACCENTS[id]}
            label={articles[topicId].title}
            onPress={() => navigation.navigate('Article', articles[topicId])}
          />
        )),
      ])}
    </ScalingList>
  );
}
