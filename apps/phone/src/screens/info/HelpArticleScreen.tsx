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

export function HelpArticleScreen({
  route,
}: ScreenProps<'HelpArticle'>): ReactElement {
  const palette = usePalette();
  const { sectionId, topicId, article } = route.params;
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
      </ScrollContent>
    </Screen>
  );
}
