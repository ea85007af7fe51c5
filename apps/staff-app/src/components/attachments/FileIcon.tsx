import { IconBlob, type Hue, type Icon } from '@chalkline/ui';
import { FileAudioIcon } from 'phosphor-react-native/src/icons/FileAudio';
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { TableIcon } from 'phosphor-react-native/src/icons/Table';
import type { ReactNode } from 'react';

const FILE_KINDS: readonly { mimePattern: RegExp; icon: Icon; hue: Hue }[] = [
  { mimePattern: /pdf$/, icon: FilePdfIcon, hue: 'error' },
  { mimePattern: /^audio/, icon: FileAudioIcon, hue: 'chat' },
  { mimePattern: /csv|excel|spreadsheet/, icon: TableIcon, hue: 'success' },
];

export function FileIcon({ mime }: { mime: string }): ReactNode {
  const kind = FILE_KINDS.find(({ mimePattern }) => mimePattern.test(mime));
  return <IconBlob icon={kind?.icon ?? FileTextIcon} hue={kind?.hue ?? 'transport'} />;
}
