import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { spacing } from '../theme/spacing';
import { Row } from './Row';
import { Stack } from './Stack';

const MIN_TILE_WIDTH = 80;

/** Spreads `ShortcutTile`s evenly over as few rows as fit the screen: 7 become 4 + 3 or 3 + 2 + 2. */
export function ShortcutGrid({ children }: PropsWithChildren): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = width - 2 * spacing.lg;
  const maxRowLength = Math.max(
    1,
    Math.floor((rowWidth + spacing.sm) / (MIN_TILE_WIDTH * fontScale + spacing.sm)),
  );
  const tiles = Children.toArray(children);
  const rowCount = Math.ceil(tiles.length / maxRowLength);
  const getStartIndex = (rowIndex: number): number =>
    Math.ceil((rowIndex * tiles.length) / rowCount);
  return (
    <Stack gap="sm">
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Row key={rowIndex} gap="sm">
          {tiles.slice(getStartIndex(rowIndex), getStartIndex(rowIndex + 1))}
        </Row>
      ))}
    </Stack>
  );
}
