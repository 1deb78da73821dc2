import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../../src/components/Icon';
import {
  EMOJI_CATEGORY_IDS,
  type EmojiCategoryId,
} from '../../../../src/core/emoji/emojiFiles';
import type { AccentName } from '../../../../src/theme/colors';
import { Row } from '../components/Row';
import { ScalingList } from '../components/ScalingList';

const CATEGORY_ICONS: Record<
  EmojiCategoryId,
  { icon: IconName; accent: AccentName }
> = {
  smileys: { icon: 'emoticon-outline', accent: 'amber' },
  people: { icon: 'hand-wave-outline', accent: 'blue' },
  nature: { icon: 'paw', accent: 'green' },
  food: { icon: 'food-apple-outline', accent: 'red' },
  travel: { icon: 'airplane', accent: 'blue' },
  activities: { icon: 'soccer', accent: 'green' },
  objects: { icon: 'lightbulb-outline', accent: 'amber' },
  symbols: { icon: 'pound', accent: 'violet' },
  flags: { icon: 'flag-outline', accent: 'red' },
};

interface CategoryPickerProps {
  onSelect: (categoryId: EmojiCategoryId | 'recent') => void;
  onBack: () => void;
}

export function CategoryPicker({
  onSelect,
  onBack,
}: CategoryPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScalingList title={t('emoji.categoriesTitle')} onBack={onBack}>
      <Row
        icon="history"
        accent="gray"
        label={t('emoji.recent')}
        onPress={() => onSelect('recent')}
      />
      {EMOJI_CATEGORY_IDS.map(categoryId => (
        <Row
          key={categoryId}
          {...CATEGORY_ICONS[categoryId]}
          testID={`emoji-category-${categoryId}`}
          label={t(`emoji.categories.${categoryId}`)}
          onPress={() => onSelect(categoryId)}
        />
      ))}
    </ScalingList>
  );
}
