import { Children, type ReactElement, type ReactNode } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';
import { SectionTitle } from './SectionTitle';

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card with a divider between its rows. Without rows, it renders nothing. */
export function RowGroup({
  title,
  children,
}: RowGroupProps): ReactElement | null {
  const rows = Children.toArray(children);
  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      {title !== undefined && <SectionTitle title={title} />}
      <Card>
        {Children.map(rows, (row, index) => (
          <>
            {index > 0 && <Divider />}
            {row}
          </>
        ))}
      </Card>
    </>
  );
}
