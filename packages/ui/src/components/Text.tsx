import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import type { Hue } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { typography } from '../theme/typography';

interface TextProps extends NativeTextProps {
  children: ReactNode;
  variant?: keyof typeof typography;
  /** `neutral` is the secondary text colour, which `detail` and `caption` have by default. */
  hue?: Hue;
  /** A theme colour for text on a fill. Overrides `hue`. */
  color?: string;
  align?: 'center' | 'right';
}

/** Text in one of the type scale's variants. */
export function Text({
  variant = 'body',
  hue,
  color,
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const { palette, hues } = useTheme();
  const isSecondary = variant === 'detail' || variant === 'caption';
  const defaultColor = isSecondary ? palette.secondaryText : palette.text;
  const textColor = color ?? (hue ? hues[hue].color : defaultColor);
  return (
    <PaperText
      {...props}
      style={[typography[variant], { color: textColor }, align && { textAlign: align }, style]}
    />
  );
}
