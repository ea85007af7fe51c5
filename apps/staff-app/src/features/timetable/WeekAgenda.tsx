import { refetchActiveQueries, useSchoolTime, type SlotResponse } from '@chalkline/api-client';
import { Banner, SectionLabel, spacing, Stack, Text } from '@chalkline/ui';
import { ConfettiIcon } from 'phosphor-react-native/src/icons/Confetti';
import { useRef, useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { useRefreshControl } from '../../components/use-refresh-control';
import { joinDetails } from '../../formatting/details';
import { formatWeekday } from '../../formatting/weekdays';
import { DayStrip } from './DayStrip';
import { SlotCard, type SlotStatus } from './SlotCard';
import { listUpcomingOccurrences, type TimetableDay } from './timetable-days';

/** A week with no more slots than this is shown whole. */
const MAX_SLOTS_PER_SCREEN = 4;

interface WeekAgendaProps {
  days: readonly TimetableDay[];
  /** Names each slot's teacher instead of its class. */
  isClassView: boolean;
}

/** A week's slots by day. It opens at today, and its day strip scrolls to any other day. */
export function WeekAgenda({ days, isClassView }: WeekAgendaProps): ReactNode {
  const today = useSchoolTime().date;
  const [selectedDate, setSelectedDate] = useState(
    (days.find(({ date }) => date >= today) ?? days[0])?.date,
  );
  const scrollViewRef = useRef<ScrollView>(null);
  const dayOffsetsRef = useRef(new Map<string, number>());
  const [viewportHeight, setViewportHeight] = useState(0);
  const refreshControl = useRefreshControl(refetchActiveQueries);
  // A last day as tall as the viewport lets every day scroll to the top.
  const slotCount = days.flatMap(({ slots }) => slots).length;
  const lastDayStyle = slotCount > MAX_SLOTS_PER_SCREEN && { minHeight: viewportHeight };

  function selectDate(date: string): void {
    setSelectedDate(date);
    scrollViewRef.current?.scrollTo({ y: dayOffsetsRef.current.get(date) });
  }

  function selectTopmostDate({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const topOffset = nativeEvent.contentOffset.y + spacing.xxl;
    const reachedDays = days.filter(
      ({ date }) => (dayOffsetsRef.current.get(date) ?? 0) <= topOffset,
    );
    setSelectedDate(reachedDays.at(-1)?.date ?? selectedDate);
  }

  function recordDayOffset(date: string, offset: number): void {
    dayOffsetsRef.current.set(date, offset);
    const selectedOffset = selectedDate && dayOffsetsRef.current.get(selectedDate);
    if (selectedOffset) {
      scrollViewRef.current?.scrollTo({ y: selectedOffset, animated: false });
    }
  }

  return (
    <>
      <DayStrip days={days} selectedDate={selectedDate} onSelect={selectDate} />
      <ScrollView
        ref={scrollViewRef}
        refreshControl={refreshControl}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onScrollEndDrag={selectTopmostDate}
        onMomentumScrollEnd={selectTopmostDate}
        contentContainerStyle={styles.content}
      >
        {days.map((day) => (
          <Stack
            key={day.date}
            onLayout={({ nativeEvent }) => recordDayOffset(day.date, nativeEvent.layout.y)}
            style={day === days.at(-1) && lastDayStyle}
          >
            <DaySlots day={day} isClassView={isClassView} />
          </Stack>
        ))}
      </ScrollView>
    </>
  );
}

function DaySlots({ day, isClassView }: { day: TimetableDay; isClassView: boolean }): ReactNode {
  const now = useSchoolTime();
  const isToday = day.date === now.date;
  const markedSlot = isToday ? listUpcomingOccurrences([day], now)[0]?.slot : undefined;

  function getSlotStatus(slot: SlotResponse): SlotStatus {
    if (slot === markedSlot) {
      return slot.start <= now.time ? 'current' : 'next';
    }
    return day.holidayName ? 'holiday' : 'scheduled';
  }

  return (
    <>
      <SectionLabel label={joinDetails(isToday && 'Today', formatWeekday(day.weekday))} />
      {day.holidayName !== undefined && (
        <Banner
          hue="neutral"
          icon={ConfettiIcon}
          message={joinDetails(day.holidayName, 'Public holiday')}
        />
      )}
      {day.slots.map((slot) => (
        <SlotCard
          key={slot.id}
          slot={slot}
          status={getSlotStatus(slot)}
          isClassView={isClassView}
        />
      ))}
      {day.slots.length === 0 && !day.holidayName && (
        <Text variant="detail" style={styles.emptyText}>
          No lessons
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  emptyText: { marginHorizontal: spacing.xs },
});
