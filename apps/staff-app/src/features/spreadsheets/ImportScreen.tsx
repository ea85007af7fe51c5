import { getErrorBody, useIsOffline, type ImportKind } from '@chalkline/api-client';
import { downloadImportTemplate } from '@chalkline/api-client/spreadsheets';
import {
  Button,
  Card,
  IconBlob,
  Row,
  Stack,
  Text,
  useToast,
  type Hue,
  type Icon,
} from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import { IdentificationBadgeIcon } from 'phosphor-react-native/src/icons/IdentificationBadge';
import { StudentIcon } from 'phosphor-react-native/src/icons/Student';
import type { ReactNode } from 'react';

import { useAdapters } from '../../adapters';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useShareWorkbook } from './use-share-workbook';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

interface ImportType {
  kind: ImportKind;
  title: string;
  description: string;
  icon: Icon;
  hue: Hue;
}

/** In the order in which a new school imports them: a timetable names its teachers. */
const IMPORT_TYPES: readonly ImportType[] = [
  {
    kind: 'staff',
    title: 'Staff',
    description: 'Names, usernames and roles',
    icon: IdentificationBadgeIcon,
    hue: 'people',
  },
  {
    kind: 'students',
    title: 'Students',
    description: 'With class, guardians, route and stop',
    icon: StudentIcon,
    hue: 'teaching',
  },
  {
    kind: 'timetable',
    title: 'Timetable',
    description: 'One row for each weekly lesson',
    icon: CalendarDotsIcon,
    hue: 'primary',
  },
];

export function ImportScreen(): ReactNode {
  return (
    <Screen title="Import" subtitle="You’ll see a preview first">
      <ScrollContent>
        {IMPORT_TYPES.map((importType) => (
          <ImportCard key={importType.kind} {...importType} />
        ))}
        <Text variant="detail" align="center">
          CSV or Excel (xlsx), up to 10 MB and 20,000 rows.
        </Text>
      </ScrollContent>
    </Screen>
  );
}

function ImportCard({ kind, title, description, icon, hue }: ImportType): ReactNode {
  const navigation = useNavigation();
  const { files } = useAdapters();
  const showToast = useToast();
  const shareWorkbook = useShareWorkbook();
  const isOffline = useIsOffline();
  const showError = (error: unknown): void => showToast(getErrorBody(error).message);
  const template = useMutation({
    mutationFn: async () => shareWorkbook(`${title} template`, await downloadImportTemplate(kind)),
    onError: showError,
  });

  async function chooseFile(): Promise<void> {
    // Phones report CSV files under many MIME types, so the picker filters none out.
    const [file] = await files.pickDocuments({ allowsMultiple: false });
    if (file && file.sizeBytes > MAX_FILE_BYTES) {
      showToast('This file is larger than 10 MB. Split it into smaller files.');
    } else if (file) {
      navigation.navigate('ImportPreview', { kind, file });
    }
  }

  return (
    <Card>
      <Row>
        <IconBlob icon={icon} hue={hue} size={52} />
        <Stack gap="none" isFlexible>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="detail">{description}</Text>
        </Stack>
      </Row>
      <Row gap="sm">
        <Button
          label="Template"
          accessibilityLabel={`Share the ${kind} template`}
          variant="tonal"
          hue="neutral"
          size="small"
          isLoading={template.isPending}
          isDisabled={isOffline}
          onPress={template.mutate}
        />
        <Stack isFlexible>
          <Button
            label="Choose a file"
            accessibilityLabel={`Choose a ${kind} file`}
            hue={hue}
            size="small"
            isDisabled={isOffline}
            onPress={() => void chooseFile().catch(showError)}
          />
        </Stack>
      </Row>
    </Card>
  );
}
