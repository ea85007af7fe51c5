import { parseSchoolTimestamp } from '@chalkline/api-client';
import { Row, Stack, Text } from '@chalkline/ui';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { createLocalTimestamp } from '../../formatting/timestamps';
import { DateTimeField } from './DateTimeField';
import type { FormFieldProps } from './form-field-props';

/** A date picker and a time picker for one `yyyy-MM-ddTHH:mm` value in the school's time zone. */
export function FormTimestampField<Values extends FieldValues>({
  dateLabel,
  timeLabel,
  ...controllerProps
}: FormFieldProps<Values, string> & { dateLabel: string; timeLabel: string }): ReactNode {
  const { field, fieldState } = useController(controllerProps);
  const schoolTime = parseSchoolTimestamp(field.value);
  return (
    <Stack gap="xs">
      <Row gap="sm" align="flex-end">
        <Stack style={styles.date}>
          <DateTimeField
            mode="date"
            label={dateLabel}
            value={schoolTime.date}
            onChange={(date) => field.onChange(createLocalTimestamp({ ...schoolTime, date }))}
          />
        </Stack>
        <Stack style={styles.time}>
          <DateTimeField
            mode="time"
            label={timeLabel}
            value={schoolTime.time}
            onChange={(time) => field.onChange(createLocalTimestamp({ ...schoolTime, time }))}
          />
        </Stack>
      </Row>
      {fieldState.error && (
        <Text variant="detail" hue="error" role="alert">
          {fieldState.error.message}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  date: { flex: 4 },
  time: { flex: 3 },
});
