import { useState, type ReactElement, type ReactNode } from 'react';
import { ScalingList } from '../../components/ScalingList';
import { moveItem } from './moveItem';
import { ReorderableRow, type RowDrag } from './ReorderableRow';

interface ReorderableListProps<Item> {
  title: string;
  items: readonly Item[];
  /** Must be unique. It labels the item's drag handle. */
  getName: (item: Item) => string;
  /** Renders what follows the drag handle. */
  renderContent: (item: Item, index: number) => ReactNode;
  onReorder: (items: Item[]) => void;
  footer?: ReactNode;
}

export function ReorderableList<Item>({
  items,
  getName,
  renderContent,
  onReorder,
  ...listProps
}: ReorderableListProps<Item>): ReactElement {
  const [drag, setDrag] = useState<RowDrag | null>(null);
  return (
    <ScalingList
      {...listProps}
      items={items}
      renderItem={(item, index) => (
        <ReorderableRow
          key={getName(item)}
          name={getName(item)}
          index={index}
          rowCount={items.length}
          drag={drag}
          onDragChange={setDrag}
          onMove={toIndex => onReorder(moveItem(items, index, toIndex))}
        >
          {renderContent(item, index)}
        </ReorderableRow>
      )}
    />
  );
}
