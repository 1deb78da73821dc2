import type { ReactElement } from 'react';
import {
  HELP_SECTION_ACCENTS,
  HELP_TOPIC_ICONS,
} from '../../../../../src/components/helpIcons';
import type {
  HelpSectionId,
  HelpTopicId,
} from '../../../../../src/core/help/helpTopics';
import type { Help } from '../../../../../src/core/help/loadHelp';
import { NavigationRow } from '../../components/NavigationRow';
import { RowGroup } from '../../components/RowGroup';

interface HelpTopicListProps {
  help: Help;
  sectionId: HelpSectionId;
  topicIds: readonly HelpTopicId[];
  onSelect: (topicId: HelpTopicId) => void;
}

export function HelpTopicList({
  help,
  sectionId,
  topicIds,
  onSelect,
}: HelpTopicListProps): ReactElement {
  return (
    <RowGroup title={help.sections[sectionId]}>
      {topicIds.map(topicId => (
        <NavigationRow
          key={topicId}
          icon={HELP_TOPIC_ICONS[topicId]}
          accent={HELP_SECTION_ACCENTS[sectionId]}
          title={help.articles[topicId].title}
          onPress={() => onSelect(topicId)}
        />
      ))}
    </RowGroup>
  );
}
