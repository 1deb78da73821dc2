import type { ReactElement } from 'react';
import {
  HELP_SECTION_ACCENTS,
  HELP_TOPIC_ICONS,
} from '../../../../../src/components/helpIcons';
import { IconCircle } from '../../../../../src/components/IconCircle';
import { Card } from '../../components/Card';
import { PhoneText } from '../../components/PhoneText';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { usePalette } from '../../hooks/usePalette';
import type { ScreenProps } from '../../navigation/routes';
import { HelpTopicList } from './HelpTopicList';

export function HelpArticleScreen({
  navigation,
  route,
}: ScreenProps<'HelpArticle'>): ReactElement {
  const palette = usePalette();
  const { help, sectionId, topicIds, topicId } = route.params;
  const article = help.articles[topicId];
  return (
    <Screen title={article.title}>
      <ScrollContent>
        <Card isPadded>
          <IconCircle
            name={HELP_TOPIC_ICONS[topicId]}
            size={56}
            color={palette.accents[HELP_SECTION_ACCENTS[sectionId]]}
          />
          {article.paragraphs.map(paragraph => (
            <PhoneText key={paragraph}>{paragraph}</PhoneText>
          ))}
        </Card>
        <HelpTopicList
          help={help}
          sectionId={sectionId}
          topicIds={topicIds.filter(otherId => otherId !== topicId)}
          onSelect={otherId =>
            navigation.replace('HelpArticle', {
              ...route.params,
              topicId: otherId,
            })
          }
        />
      </ScrollContent>
    </Screen>
  );
}
