import { radius, Row, spacing, Text, Touchable, useTheme } from '@chalkline/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatLongDate } from '../../formatting/dates';
import { joinDetails } from '../../formatting/details';
import { formatShortWeekday } from '../../formatting/weekdays';
import type { TimetableDay } from './timetable-days';

interface DayStripProps {
  days: readonly TimetableDay[];
  selectedDate: string | undefined;
  onSelect(date: string): void;
}

/** One button for each day of a week. A public holiday is greyed. */
export function DayStrip({ days, selectedDate, onSelect }: DayStripProps): ReactNode {
  const { palette, hues } = useTheme();

  function getColors({ date, holidayName }: TimetableDay): [background: string, text: string] {
    const { fill, onFill } = hues[holidayName ? 'neutral' : 'primary'];
    if (date === selectedDate) {
      return [fill, onFill];
    }
    return holidayName ? [palette.border, palette.secondaryText] : [palette.surface, palette.text];
  }

  return (
    <Row gap={days.length > 5 ? 'xs' : 'sm'} style={styles.strip}>
      {days.map((day) => {
        const [backgroundColor, color] = getColors(day);
        return (
          <Touchable
            key={day.date}
            aria-label={joinDetails(formatLongDate(day.date), day.holidayName)}
            aria-selected={day.date === selectedDate}
            hitSlop={spacing.xs}
            onPress={() => onSelect(day.date)}
            style={[styles.day, { backgroundColor, borderColor: palette.border }]}
          >
            <Text variant="label" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {formatShortWeekday(day.weekday)}
            </Text>
            <Text variant="section" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {Number(day.date.slice(-2))}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
