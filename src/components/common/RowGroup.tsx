import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card of a few rows with dividers. Use GroupedList for a list that can grow. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
