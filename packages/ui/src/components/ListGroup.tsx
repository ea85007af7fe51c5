import type { PropsWithChildren, ReactNode } from 'react';
import { Children } from 'react';
import { View } from 'react-native';

import { GroupItem } from './GroupItem';

/** A card of a few rows with dividers between them. A long list uses `GroupItem` instead. */
export function ListGroup({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <GroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupItem>
      ))}
    </View>
  );
}
