import {
  useAccount,
  useHasRole,
  useSchoolTime,
  useSchoolTimeConverter,
} from '@chalkline/api-client';
import type { BehaviourEntry } from '@chalkline/api-client/behaviour';
import { Card, IconBlob, IconButton, Pill, Row, Stack, Text } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactNode } from 'react';

import { AttachmentList } from '../../components/attachments/AttachmentList';
import { formatRelativeDate } from '../../formatting/dates';
import { joinDetails } from '../../formatting/details';
import { KIND_STYLES } from './behaviour-kinds';

/** One entry with its photos. Its author and admins can edit it. */
export function BehaviourEntryCard({ entry }: { entry: BehaviourEntry }): ReactNode {
  const { id, studentId, category, note } = entry;
  const navigation = useNavigation();
  const isAuthor = useAccount().user.id === entry.authorId;
  const isAdmin = useHasRole('admin');
  const today = useSchoolTime().date;
  const { date, time } = useSchoolTimeConverter()(entry.at);
  const { label, hue, icon } = KIND_STYLES[entry.kind];

  return (
    <Card gap="sm">
      <Row>
        <IconBlob icon={icon} hue={hue} />
        <Stack gap="none" isFlexible>
          <Text variant="rowTitle">{category}</Text>
          <Text variant="detail" hue={hue}>
            {label}
          </Text>
        </Stack>
        {(isAuthor || isAdmin) && (
          <IconButton
            icon={PencilSimpleIcon}
            accessibilityLabel={`Edit ${category} note`}
            onPress={() => navigation.navigate('BehaviourEditor', { studentId, id })}
          />
        )}
      </Row>
      {note ? <Text selectable>{note}</Text> : null}
      <AttachmentList attachments={entry.images} />
      <Row gap="sm" wraps>
        <Text variant="detail">
          {joinDetails(`${formatRelativeDate(date, today)}, ${time}`, entry.authorName)}
        </Text>
        {entry.isPending && <Pill hue="warning" icon={CloudArrowUpIcon} label="Not sent yet" />}
      </Row>
    </Card>
  );
}
