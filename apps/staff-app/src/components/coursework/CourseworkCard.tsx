import { Card, Pill, Row, Stack, Text, useTheme, type Icon } from '@chalkline/ui';
import type { PropsWithChildren, ReactNode } from 'react';

import { joinDetails } from '../../formatting/details';
import { SubjectBlob } from '../SubjectBlob';
import type { Coursework, StatusPill } from './coursework';

interface CourseworkCardProps extends PropsWithChildren {
  record: Coursework;
  status?: StatusPill;
  details: readonly { icon: Icon; text: string }[];
}

/** The card that leads a record's screen. */
export function CourseworkCard({
  record,
  status,
  details,
  children,
}: CourseworkCardProps): ReactNode {
  const { color } = useTheme().hues.teaching;
  return (
    <Card>
      <Row>
        <SubjectBlob subject={record.subject} size={52} />
        <Stack gap="xs" align="flex-start" isFlexible>
          <Text variant="section" role="heading">
            {record.title}
          </Text>
          <Text variant="detail">{joinDetails(record.subject, record.authorName)}</Text>
          {status && <Pill {...status} />}
        </Stack>
      </Row>
      <Stack gap="sm">
        {details.map(({ icon: DetailIcon, text }) => (
          <Row key={text} gap="sm" align="flex-start">
            <DetailIcon size={20} color={color} weight="duotone" />
            <Stack isFlexible>
              <Text selectable>{text}</Text>
            </Stack>
          </Row>
        ))}
      </Stack>
      {children}
    </Card>
  );
}
