import {
  parseSchoolTimestamp,
  useSchoolTime,
  type BadgeCode,
  type BadgeResponse,
} from '@chalkline/api-client';
import { useBadges } from '@chalkline/api-client/learning';
import { Card, ProgressBar, Row, Stack, Text, type Icon } from '@chalkline/ui';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { GraduationCapIcon } from 'phosphor-react-native/src/icons/GraduationCap';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactNode } from 'react';

import { QueryContent } from '../../../components/QueryContent';
import { ScrollContent } from '../../../components/ScrollContent';
import { formatCount } from '../../../formatting/counts';
import { formatInlineDate } from '../../../formatting/dates';
import { Medal } from './Medal';

const BADGE_DETAILS: Record<BadgeCode, { icon: Icon; goal: string; unit: string }> = {
  first_course: { icon: StarIcon, goal: 'Complete any course.', unit: 'course' },
  five_courses: { icon: GraduationCapIcon, goal: 'Complete five courses.', unit: 'course' },
  attendance_30_days: {
    icon: CalendarCheckIcon,
    goal: 'Submit attendance on 30 different days.',
    unit: 'day',
  },
};

export function BadgeList(): ReactNode {
  const query = useBadges();
  return (
    <QueryContent query={query} subject="your badges">
      {({ items }) => (
        <ScrollContent onRefresh={query.refetch}>
          {items.map((badge) => (
            <BadgeCard key={badge.code} {...badge} />
          ))}
        </ScrollContent>
      )}
    </QueryContent>
  );
}

function BadgeCard({
  code,
  title,
  currentCount,
  requiredCount,
  awardedAt,
}: BadgeResponse): ReactNode {
  const today = useSchoolTime().date;
  const { icon, goal, unit } = BADGE_DETAILS[code];
  return (
    <Card>
      <Row>
        <Medal icon={icon} size={88} isEarned={awardedAt !== null} />
        <Stack gap="xs" isFlexible>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="detail">{goal}</Text>
          {awardedAt ? (
            <Text variant="label" hue="success">
              Earned {formatInlineDate(parseSchoolTimestamp(awardedAt).date, today)}
            </Text>
          ) : (
            <>
              <ProgressBar
                hue="teaching"
                accessibilityLabel={`Progress towards ${title}`}
                progress={currentCount / requiredCount}
              />
              <Text
                variant="label"
                hue="teaching"
              >{`${currentCount} of ${formatCount(requiredCount, unit)}`}</Text>
            </>
          )}
        </Stack>
      </Row>
    </Card>
  );
}
