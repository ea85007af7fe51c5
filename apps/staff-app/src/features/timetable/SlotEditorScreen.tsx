import { useAccount, useSubmitWrite, type WriteResult } from '@chalkline/api-client';
import { useClasses } from '@chalkline/api-client/classes';
import {
  createSlotWrite,
  deleteSlotWrite,
  updateSlotWrite,
  useSlot,
} from '@chalkline/api-client/timetable';
import { Button, FieldGroup, Stack } from '@chalkline/ui';
import { StackActions, useNavigation } from '@react-navigation/native';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useForm, type Control } from 'react-hook-form';

import { FormActionButton } from '../../components/forms/FormActionButton';
import { FormChoiceField } from '../../components/forms/FormChoiceField';
import { FormClassField } from '../../components/forms/FormClassField';
import { FormDateTimeField } from '../../components/forms/FormDateTimeField';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormStaffField, TEACHING_ROLES } from '../../components/forms/FormStaffField';
import { FormSubjectField } from '../../components/forms/FormSubjectField';
import { FormTextField } from '../../components/forms/FormTextField';
import { requireText } from '../../components/forms/text-rules';
import { RecordLoader } from '../../components/RecordLoader';
import { joinDetails } from '../../formatting/details';
import { formatShortWeekday, formatWeekday } from '../../formatting/weekdays';
import { useScreenParams } from '../../navigation/screen-definition';
import { formatTimeRange } from './clock-time';
import { pickSlotValues, type SlotValues } from './slot-values';
import { listVisibleWeekdays } from './timetable-days';

export function SlotEditorScreen(): ReactNode {
  const params = useScreenParams<'SlotEditor'>();
  return 'id' in params ? (
    <ExistingSlotForm slotId={params.id} />
  ) : (
    <SlotForm initialValues={params.initialValues} />
  );
}

function ExistingSlotForm({ slotId }: { slotId: string }): ReactNode {
  return (
    <RecordLoader query={useSlot(slotId)} title="Edit lesson" subject="the lesson">
      {(slot) => <SlotForm slotId={slotId} initialValues={pickSlotValues(slot)} />}
    </RecordLoader>
  );
}

function SlotForm({
  slotId,
  initialValues,
}: {
  slotId?: string;
  initialValues: SlotValues;
}): ReactNode {
  const navigation = useNavigation();
  const classes = useClasses().data;
  const createSlot = useSubmitWrite(createSlotWrite);
  const updateSlot = useSubmitWrite(updateSlotWrite);
  const deleteSlot = useSubmitWrite(deleteSlotWrite);
  const form = useForm({ defaultValues: initialValues });

  function describeSlot(values: SlotValues): string {
    const className = classes?.find(({ id }) => id === values.classId)?.name;
    return joinDetails(
      className,
      values.subject,
      formatWeekday(values.weekday),
      formatTimeRange(values),
      values.room,
    );
  }

  function saveSlot(body: SlotValues): Promise<WriteResult> {
    const summary = { title: 'Timetable lesson', detail: describeSlot(body) };
    return slotId
      ? updateSlot({ path: { slot_id: slotId }, body }, summary)
      : createSlot({ body }, summary);
  }

  return (
    <FormScreen
      title={slotId ? 'Edit lesson' : 'New lesson'}
      subtitle="Repeats every week"
      form={form}
      submitLabel="Save lesson"
      successMessage="Lesson saved"
      onSubmit={saveSlot}
    >
      <TimeFields control={form.control} initialWeekday={initialValues.weekday} />
      <FieldGroup title="Lesson" icon={BookOpenIcon} hue="teaching">
        <FormSubjectField
          control={form.control}
          name="subject"
          rules={requireText('Choose or type a subject.')}
          label="Subject"
        />
        <FormStaffField
          control={form.control}
          name="teacherId"
          label="Teacher"
          roles={TEACHING_ROLES}
        />
        <FormClassField control={form.control} name="classId" label="Class" />
        <FormTextField
          control={form.control}
          name="room"
          label="Room"
          hint="Optional. Such as Room 12 or Lab 2."
          autoCapitalize="words"
        />
      </FieldGroup>
      {slotId !== undefined && (
        <Stack>
          <Button
            label="Make a copy"
            icon={CopyIcon}
            variant="tonal"
            onPress={() =>
              navigation.dispatch(StackActions.replace('SlotEditor', { initialValues }))
            }
          />
          <FormActionButton
            form={form}
            label="Delete lesson"
            icon={TrashIcon}
            hue="error"
            confirmation={{
              title: 'Delete this lesson from every week?',
              message: describeSlot(initialValues),
            }}
            successMessage="Lesson deleted"
            submitWrite={() =>
              deleteSlot(
                { path: { slot_id: slotId } },
                { title: 'Delete lesson', detail: describeSlot(initialValues) },
              )
            }
          />
        </Stack>
      )}
    </FormScreen>
  );
}

function TimeFields({
  control,
  initialWeekday,
}: {
  control: Control<SlotValues>;
  initialWeekday: number;
}): ReactNode {
  const weekdays = listVisibleWeekdays(useAccount().school.schoolWeekdays, [
    { weekday: initialWeekday },
  ]);
  return (
    <FieldGroup title="When" icon={ClockIcon} hue="primary">
      <FormChoiceField
        control={control}
        name="weekday"
        label="Day"
        options={weekdays.map((value) => ({ value, label: formatShortWeekday(value) }))}
      />
      <FormDateTimeField control={control} name="start" mode="time" label="Start" />
      <FormDateTimeField control={control} name="end" mode="time" label="End" />
    </FieldGroup>
  );
}
