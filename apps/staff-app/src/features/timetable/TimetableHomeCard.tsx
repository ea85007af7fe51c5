import { useAccount, useHasRole, useSchoolTime } from '@chalkline/api-client';
import { useHolidays, useSlots } from '@chalkline/api-client/timetable';
import {
  brandColors,
  Button,
  Hero,
  ListGroup,
  ListRow,
  Pill,
  SectionLabel,
  Stack,
  Text,
} from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactNode } from 'react';

import { SubjectBlob } from '../../components/SubjectBlob';
import { joinDetails } from '../../formatting/details';
import { listDates } from '../../formatting/weeks';
import { formatTimeRange } from './clock-time';
import { buildDays, listUpcomingOccurrences, type SlotOccurrence } from './timetable-days';
import { formatOccurrenceStatus } from './timetable-text';

/** Two weeks, so that a weekly lesson is found even if it next falls on a holiday. */
const LOOKAHEAD_DAY_COUNT = 15;

/** The user's current or next class, and the rest of today's. Renders nothing without lessons. */
export function TimetableHomeCard(): ReactNode {
  const canTeach = useHasRole('teacher', 'admin');
  return canTeach && <UpcomingClasses />;
}

function UpcomingClasses(): ReactNode {
  const navigation = useNavigation();
  const now = useSchoolTime();
  // A driver's route has the screen's one hero.
  const hasHero = !useHasRole('driver');
  const slots = useSlots({ teacherId: useAccount().user.id }).data ?? [];
  const dates = listDates(now.date, LOOKAHEAD_DAY_COUNT);
  const occurrences = listUpcomingOccurrences(buildDays(dates, slots, useHolidays(dates)), now);
  const laterOccurrences = occurrences
    .slice(hasHero ? 1 : 0)
    .filter(({ date }) => date === now.date);

  return (
    <>
      {hasHero && occurrences[0] && <NextClassHero occurrence={occurrences[0]} />}
      {laterOccurrences.length > 0 && (
        <>
          <SectionLabel label={hasHero ? 'Later today' : 'Your classes today'} />
          <ListGroup>
            {laterOccurrences.map(({ slot }) => (
              <ListRow
                key={slot.id}
                title={joinDetails(slot.subject, slot.className)}
                detail={joinDetails(formatTimeRange(slot), slot.room)}
                leading={<SubjectBlob subject={slot.subject} />}
                onPress={() => navigation.navigate('Class', { id: slot.classId })}
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}

function NextClassHero({ occurrence }: { occurrence: SlotOccurrence }): ReactNode {
  const navigation = useNavigation();
  const now = useSchoolTime();
  const { slot } = occurrence;
  return (
    <Hero>
      <Stack gap="xs" align="flex-start">
        <Pill hue="hero" icon={ClockIcon} label={formatOccurrenceStatus(occurrence, now)} />
        <Text variant="title" color={brandColors.onHero}>
          {slot.subject}
        </Text>
        <Text color={brandColors.onHero}>
          {joinDetails(slot.className, formatTimeRange(slot), slot.room)}
        </Text>
      </Stack>
      <Button
        label="Open class"
        variant="heroPrimary"
        onPress={() => navigation.navigate('Class', { id: slot.classId })}
      />
    </Hero>
  );
}
