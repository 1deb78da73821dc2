import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Emoji } from '../../../../src/core/emoji/emojiCatalog';
import { ListHeader } from '../components/ListHeader';
import { useWatchScreen } from '../components/useWatchScreen';
import { EmojiCell } from './EmojiCell';

const COLUMN_COUNT = 3;
const CELL_SIZE_RATIO = 0.27;

interface SkinTonePickerProps {
  emoji: Emoji;
  onSelect: (character: string) => void;
  onBack: () => void;
}

export function SkinTonePicker({
  emoji,
  onSelect,
  onBack,
}: SkinTonePickerProps): ReactElement {
  const { t } = useTranslation();
  const cellSize = Math.floor(useWatchScreen().width * CELL_SIZE_RATIO);
  const { name } = emoji;
  const cells = [emoji.character, ...emoji.skinTones].map((character, tone) => (
    <EmojiCell
      key={character}
      character={character}
      label={tone === 0 ? name : t('emoji.skinTone', { name, tone })}
      width={cellSize}
      height={cellSize}
      onSelect={onSelect}
    />
  ));
  return (
    <>
      <ListHeader title={t('emoji.skinToneTitle')} onBack={onBack} />
      <View style={styles.row}>{cells.slice(0, COLUMN_COUNT)}</View>
      <View style={styles.row}>{cells.slice(COLUMN_COUNT)}</View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
});
