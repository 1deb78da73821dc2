import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks/usePalette';
import { CARD_RADIUS } from './Card';
import { Divider } from './Divider';
import { contentStyles } from './ScrollContent';

interface VirtualRowListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item, index: number) => string;
  renderRow: (item: Item) => ReactNode;
  /** Scrolls with the rows, above them. */
  children: ReactNode;
}

/** Screen content that ends in a card of any number of rows. */
export function VirtualRowList<Item>({
  items,
  getKey,
  renderRow,
  children,
}: VirtualRowListProps<Item>): ReactElement {
  const palette = usePalette();
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyles.padding}
      ListHeaderComponent={
        <View style={[contentStyles.stack, styles.header]}>{children}</View>
      }
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            { backgroundColor: palette.surface },
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
          ]}
        >
          {index > 0 && <Divider />}
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: 12 },
  row: { overflow: 'hidden' },
  firstRow: {
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  lastRow: {
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
});
