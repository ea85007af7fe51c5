import { useSchoolTime } from '@chalkline/api-client';
import { useApprovers } from '@chalkline/api-client/reminders';
import { ChoicePills, IconBlob, ListGroup, Row, Stack, SwitchRow } from '@chalkline/ui';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import type { ReactNode } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormDateTimeField } from '../../components/forms/FormDateTimeField';
import { FormSelectField } from '../../components/forms/FormSelectField';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { isPastTime, listDuePresets } from './due-times';
import type { ReminderValues } from './reminder-form';

interface FieldsProps {
  form: UseFormReturn<ReminderValues>;
}

export function DueTimeFields({ form }: FieldsProps): ReactNode {
  const {
    control,
    formState: { defaultValues },
  } = form;
  const now = useSchoolTime();
  const [date, time] = useWatch({ control, name: ['date', 'time'] });
  const presets = listDuePresets(now);

  function applyPreset(index: number): void {
    const preset = presets[index];
    if (preset) {
      form.setValue('date', preset.date, { shouldDirty: true });
      form.setValue('time', preset.time, { shouldDirty: true, shouldValidate: true });
    }
  }

  /** An overdue reminder can be edited without moving it. */
  function validateTime(_time: string, values: ReminderValues): string | true {
    const isUnchanged = values.date === defaultValues?.date && values.time === defaultValues.time;
    return isUnchanged || !isPastTime(values, now) || 'This time has passed.';
  }

  return (
    <Stack gap="sm">
      <Row gap="sm" align="flex-start">
        <Stack style={styles.date}>
          <FormDateTimeField
            control={control}
            name="date"
            rules={{ deps: 'time' }}
            mode="date"
            label="Due date"
          />
        </Stack>
        <Stack style={styles.time}>
          <FormDateTimeField
            control={control}
            name="time"
            rules={{ validate: validateTime }}
            mode="time"
            label="Time"
          />
        </Stack>
      </Row>
      <ChoicePills
        options={presets.map(({ label }, index) => ({ value: index, label }))}
        selectedValues={[
          presets.findIndex((preset) => preset.date === date && preset.time === time),
        ]}
        onPress={applyPreset}
      />
    </Stack>
  );
}

export function ApprovalFields({ form }: FieldsProps): ReactNode {
  const query = useApprovers();
  const { field } = useController({ control: form.control, name: 'needsApproval' });
  const options = query.data?.map(({ id, displayName }) => ({ value: id, label: displayName }));

  function setNeedsApproval(needsApproval: boolean): void {
    field.onChange(needsApproval);
    if (options?.[0] && options.length === 1) {
      form.setValue('approverId', options[0].value);
    }
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          title="Needs approval"
          detail="Ask an administrator"
          leading={<IconBlob icon={SealCheckIcon} hue="people" />}
          value={field.value}
          onChange={setNeedsApproval}
        />
      </ListGroup>
      {field.value && !options && (
        <QueryPlaceholder query={query} subject="the approvers" rowCount={1} />
      )}
      {field.value && (
        <FormSelectField
          control={form.control}
          name="approverId"
          rules={{ required: 'Choose who should approve it.' }}
          label="Approver"
          options={options ?? []}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  date: { flex: 4 },
  time: { flex: 3 },
});
