import { IconBlob, type Hue, type Icon } from '@chalkline/ui';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { FlaskIcon } from 'phosphor-react-native/src/icons/Flask';
import { GlobeHemisphereWestIcon } from 'phosphor-react-native/src/icons/GlobeHemisphereWest';
import { LaptopIcon } from 'phosphor-react-native/src/icons/Laptop';
import { MathOperationsIcon } from 'phosphor-react-native/src/icons/MathOperations';
import { MusicNotesIcon } from 'phosphor-react-native/src/icons/MusicNotes';
import { PaletteIcon } from 'phosphor-react-native/src/icons/Palette';
import { ScrollIcon } from 'phosphor-react-native/src/icons/Scroll';
import { SoccerBallIcon } from 'phosphor-react-native/src/icons/SoccerBall';
import type { ReactNode } from 'react';

const SUBJECT_STYLES: readonly { pattern: RegExp; icon: Icon; hue: Hue }[] = [
  { pattern: /math|algebra|geometry/i, icon: MathOperationsIcon, hue: 'primary' },
  { pattern: /sport|physical ed|gym|\bpe\b/i, icon: SoccerBallIcon, hue: 'success' },
  { pattern: /comput|coding|\bict\b/i, icon: LaptopIcon, hue: 'transport' },
  { pattern: /science|physics|chemistry|biology/i, icon: FlaskIcon, hue: 'people' },
  { pattern: /geography/i, icon: GlobeHemisphereWestIcon, hue: 'transport' },
  { pattern: /history/i, icon: ScrollIcon, hue: 'warning' },
  { pattern: /music|choir/i, icon: MusicNotesIcon, hue: 'chat' },
  { pattern: /\bart\b|design/i, icon: PaletteIcon, hue: 'chat' },
];

/** The icon of a subject. A name that matches no pattern gets a book. */
export function SubjectBlob({ subject, size }: { subject: string; size?: number }): ReactNode {
  const style = SUBJECT_STYLES.find(({ pattern }) => pattern.test(subject));
  return <IconBlob icon={style?.icon ?? BookOpenIcon} hue={style?.hue ?? 'teaching'} size={size} />;
}
