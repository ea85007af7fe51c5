import {
  useSchoolTime,
  useSchoolTimeConverter,
  type TripSummaryResponse,
} from '@chalkline/api-client';
import { useTripHistory } from '@chalkline/api-client/trips';
import { Button, IconBlob, IconButton, ListRow, Row, Stack, StateCard } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { BusIcon } from 'phosphor-react-native/src/icons/Bus';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { FlagCheckeredIcon } from 'phosphor-react-native/src/icons/FlagCheckered';
import { useState, type ReactNode } from 'react';

import { useAdapters } from '../../../adapters';
import { GroupedList } from '../../../components/GroupedList';
import { Screen } from '../../../components/Screen';
import { formatLongDate, formatRelativeDate, shiftDate } from '../../../formatting/dates';
import { joinDetails } from '../../../formatting/details';
import { DIRECTION_LABELS, formatTimeRange } from '../trip-text';
import { formatRiderCounts } from './bus-text';

export function TripHistoryScreen(): ReactNode {
  const today = useSchoolTime().date;
  const [date, setDate] = useState(today);

  return (
    <Screen title="Trip history" subtitle={formatLongDate(date)}>
      <GroupedList
        query={useTripHistory(date)}
        subject="the trips"
        header={<DateSelector date={date} today={today} onChange={setDate} />}
        getSectionLabel={({ direction }) => DIRECTION_LABELS[direction]}
        renderRow={(trip) => <TripRow trip={trip} />}
        emptyState={
          <StateCard
            icon={CalendarBlankIcon}
            hue="transport"
            title="No trips on this day"
            message="Choose another date to see its trips."
          />
        }
      />
    </Screen>
  );
}

interface DateSelectorProps {
  date: string;
  today: string;
  onChange(date: string): void;
}

function DateSelector({ date, today, onChange }: DateSelectorProps): ReactNode {
  const { DateTimePicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = formatRelativeDate(date, today);

  return (
    <Row gap="sm">
      <IconButton
        icon={CaretLeftIcon}
        accessibilityLabel="Previous day"
        onPress={() => onChange(shiftDate(date, -1))}
      />
      <Stack isFlexible>
        <Button
          label={dateText}
          accessibilityLabel={`Date: ${dateText}`}
          icon={CalendarBlankIcon}
          variant="tonal"
          hue="transport"
          size="small"
          onPress={() => setIsPickerOpen(true)}
        />
      </Stack>
      <IconButton
        icon={CaretRightIcon}
        accessibilityLabel="Next day"
        isDisabled={date >= today}
        onPress={() => onChange(shiftDate(date, 1))}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title="Date"
          initialValue={date}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(selectedDate) => {
            setIsPickerOpen(false);
            onChange(selectedDate);
          }}
        />
      )}
    </Row>
  );
}

function TripRow({ trip }: { trip: TripSummaryResponse }): ReactNode {
  const navigation = useNavigation();
  const timeRange = formatTimeRange(trip, useSchoolTimeConverter());
  const isActive = trip.status === 'active';
  return (
    <ListRow
      title={trip.routeName}
      detail={joinDetails(
        isActive ? `Out since ${timeRange}` : timeRange,
        formatRiderCounts(trip.counts),
      )}
      leading={
        <IconBlob
          icon={isActive ? BusIcon : FlagCheckeredIcon}
          hue={isActive ? 'transport' : 'success'}
        />
      }
      onPress={() => navigation.navigate('Trip', { id: trip.id })}
    />
  );
}
