import { useAccount, useSchoolTime } from '@chalkline/api-client';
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

/** The user's current or next class. Renders nothing without lessons. */
export function NextClassHomeCard(): ReactNode {
  const [occurrence] = useUpcomingOccurrences();
  return occurrence && <NextClassHero occurrence={occurrence} />;
}

/** The user's remaining classes of today, without the next one unless `includesNextClass`. */
export function ClassesHomeCard({ includesNextClass }: { includesNextClass: boolean }): ReactNode {
  const navigation = useNavigation();
  const today = useSchoolTime().date;
  const occurrences = useUpcomingOccurrences()
    .slice(includesNextClass ? 0 : 1)
    .filter(({ date }) => date === today);
  if (occurrences.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel label={includesNextClass ? 'Your classes today' : 'Later today'} />
      <ListGroup>
        {occurrences.map(({ slot }) => (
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
  );
}

function useUpcomingOccurrences(): SlotOccurrence[] {
  const now = useSchoolTime();
  const slots = useSlots({ teacherId: useAccount().user.id }).data ?? [];
  const dates = listDates(now.date, LOOKAHEAD_DAY_COUNT);
  return listUpcomingOccurrences(buildDays(dates, slots, useHolidays(dates)), now);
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
