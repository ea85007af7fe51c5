import { useTheme } from '@chalkline/ui';

export interface BubbleColors {
  background: string;
  border: string;
  text: string;
  secondaryText: string;
  link: string;
}

/** An own message is filled, unless it holds files, whose controls need a tinted background. */
export function useBubbleColors(isOwn: boolean, hasAttachments: boolean): BubbleColors {
  const { palette, hues } = useTheme();
  const { fill, onFill, tint, color } = hues.primary;
  const textColors = { text: palette.text, secondaryText: palette.secondaryText, link: color };
  if (!isOwn) {
    return { ...textColors, background: palette.surface, border: palette.border };
  }
  if (hasAttachments) {
    return { ...textColors, background: tint, border: palette.border };
  }
  return { background: fill, border: fill, text: onFill, secondaryText: onFill, link: onFill };
}
