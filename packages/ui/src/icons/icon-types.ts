import 'react-native-svg';

export type { Icon } from 'phosphor-react-native';

// Phosphor's sources, which are imported one icon at a time, pass `className` to `Svg`.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
