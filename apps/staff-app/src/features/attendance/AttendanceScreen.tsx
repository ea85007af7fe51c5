import { useHasRole, useSchoolTime } from '@chalkline/api-client';
import { useAttendanceOverview } from '@chalkline/api-client/attendance';
import { Button, IconButton } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { useState, type ReactNode } from 'react';

import { useAdapters } from '../../adapters';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { formatLongDate } from '../../formatting/dates';
import { OverviewList } from './OverviewList';

/** The sheets of today or of an earlier date. */
export function AttendanceScreen(): ReactNode {
  const navigation = useNavigation();
  const { DateTimePicker } = useAdapters();
  const canAmend = useHasRole('officer', 'admin');
  const today = useSchoolTime().date;
  const [earlierDate, setEarlierDate] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = earlierDate ?? today;
  const query = useAttendanceOverview(date);

  return (
    <Screen
      title="Attendance"
      subtitle={formatLongDate(date)}
      actions={
        <IconButton
          icon={CalendarBlankIcon}
          accessibilityLabel="Choose a day"
          onPress={() => setIsPickerOpen(true)}
        />
      }
      footer={
        earlierDate ? (
          <Button
            label="Back to today"
            variant="tonal"
            hue="people"
            onPress={() => setEarlierDate(null)}
          />
        ) : (
          canAmend && (
            <Button
              label="Record late arrival"
              icon={ClockIcon}
              variant="tonal"
              hue="people"
              onPress={() => navigation.navigate('LateArrival')}
            />
          )
        )
      }
    >
      <QueryContent query={query} subject="attendance">
        {(overview) => (
          <OverviewList
            date={date}
            overview={overview}
            isAssumed={query.isAssumed}
            onRefresh={query.refetch}
          />
        )}
      </QueryContent>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title="Choose a day"
          initialValue={date}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(selectedDate) => {
            setIsPickerOpen(false);
            setEarlierDate(selectedDate < today ? selectedDate : null);
          }}
        />
      )}
    </Screen>
  );
}
