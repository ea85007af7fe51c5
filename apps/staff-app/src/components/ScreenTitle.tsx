import { Text, useIsNarrow } from '@chalkline/ui';
import type { ReactNode } from 'react';

/** The longest title for each text variant: one line of `title`, or two of `section`. */
const REGULAR_MAX_LENGTHS = { title: 17, section: 44 };
const NARROW_MAX_LENGTHS = { title: 11, section: 28 };

interface ScreenTitleProps {
  title: string;
  isTab: boolean;
  hasActions: boolean;
}

/** A screen's heading. A tab's is larger, and a long one shrinks to fit beside the buttons. */
export function ScreenTitle({ title, isTab, hasActions }: ScreenTitleProps): ReactNode {
  const maxLengths = useIsNarrow() ? NARROW_MAX_LENGTHS : REGULAR_MAX_LENGTHS;
  const isLarge = isTab && (!hasActions || title.length <= maxLengths.title);
  const smallVariant = title.length <= maxLengths.section ? 'section' : 'rowTitle';
  return (
    <Text variant={isLarge ? 'title' : smallVariant} role="heading" numberOfLines={3}>
      {title}
    </Text>
  );
}
