import { useAccount, type AttendanceStatus, type StudentDayResponse } from '@chalkline/api-client';
import { Card, IconButton, Row, spacing, Stack, Text, useTheme } from '@chalkline/ui';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatLongDate, shiftDate } from '../../formatting/dates';
import { STATUS_STYLES } from './attendance-text';

interface MonthCalendarProps {
  /** `yyyy-MM` */
  month: string;
  lastMonth: string;
  days: readonly StudentDayResponse[];
  onChangeMonth(month: string): void;
}

/** A month of attendance, in weeks that start on the school's first weekday. */
export function MonthCalendar({
  month,
  lastMonth,
  days,
  onChangeMonth,
}: MonthCalendarProps): ReactNode {
  const [firstWeekday = 1] = useAccount().school.schoolWeekdays;
  const monthStart = parseISO(`${month}-01`);
  const leadingDayCount = (getISODay(monthStart) - firstWeekday + 7) % 7;
  const dates = Array.from({ length: leadingDayCount + getDaysInMonth(monthStart) }, (_, index) =>
    shiftDate(`${month}-01`, index - leadingDayCount),
  );
  const shiftMonth = (monthCount: number): void =>
    onChangeMonth(format(addMonths(monthStart, monthCount), 'yyyy-MM'));

  return (
    <Card>
      <Row>
        <IconButton
          icon={CaretLeftIcon}
          accessibilityLabel="Previous month"
          onPress={() => shiftMonth(-1)}
        />
        <Stack isFlexible>
          <Text variant="rowTitle" role="heading" align="center">
            {format(monthStart, 'MMMM yyyy')}
          </Text>
        </Stack>
        <IconButton
          icon={CaretRightIcon}
          accessibilityLabel="Next month"
          isDisabled={month >= lastMonth}
          onPress={() => shiftMonth(1)}
        />
      </Row>
      <Row gap="none" wraps>
        {dates.slice(0, 7).map((date) => (
          <Text
            key={`weekday-${date}`}
            aria-hidden
            variant="caption"
            align="center"
            style={styles.cell}
          >
            {format(parseISO(date), 'EEEEE')}
          </Text>
        ))}
        {dates.map((date) => (
          <View key={date} style={styles.cell}>
            {date.startsWith(month) && (
              <Day date={date} status={days.find((day) => day.date === date)?.status} />
            )}
          </View>
        ))}
      </Row>
    </Card>
  );
}

function Day({ date, status }: { date: string; status: AttendanceStatus | undefined }): ReactNode {
  const {
    label = 'No register',
    hue = 'neutral',
    icon: StatusIcon,
  } = status ? STATUS_STYLES[status] : {};
  const { color, tint } = useTheme().hues[hue];
  return (
    <View
      accessible
      aria-label={`${formatLongDate(date)}: ${label}`}
      style={[styles.day, status && { backgroundColor: tint }]}
    >
      <Text variant="detail" hue={hue}>
        {Number(date.slice(8))}
      </Text>
      {StatusIcon && <StatusIcon size={12} color={color} weight="bold" />}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: '14.28%', padding: 2 },
  day: { alignItems: 'center', minHeight: 40, paddingTop: 3, borderRadius: spacing.md },
});
