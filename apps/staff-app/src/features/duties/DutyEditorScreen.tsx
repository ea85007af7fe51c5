import { useSchoolTime, useSubmitWrite, type DutyResponse } from '@chalkline/api-client';
import {
  createDutiesWrite,
  deleteDutyWrite,
  updateDutyWrite,
  useDuty,
} from '@chalkline/api-client/duties';
import { Row, Stack } from '@chalkline/ui';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormActionButton } from '../../components/forms/FormActionButton';
import { FormChoiceField } from '../../components/forms/FormChoiceField';
import { FormDateTimeField } from '../../components/forms/FormDateTimeField';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormStaffField } from '../../components/forms/FormStaffField';
import { FormTextField } from '../../components/forms/FormTextField';
import { requireText } from '../../components/forms/text-rules';
import { RecordLoader } from '../../components/RecordLoader';
import { formatLongDate, shiftDate } from '../../formatting/dates';
import { useScreenParams } from '../../navigation/screen-definition';

const REPEAT_OPTIONS = [
  { value: 'once', label: 'Once' },
  { value: 'weekly', label: 'Every week' },
];
const DEFAULT_SERIES_DAY_COUNT = 12 * 7;

export function DutyEditorScreen(): ReactNode {
  const { id } = useScreenParams<'DutyEditor'>();
  return id ? <ExistingDutyForm id={id} /> : <DutyForm />;
}

function ExistingDutyForm({ id }: { id: string }): ReactNode {
  return (
    <RecordLoader query={useDuty(id)} title="Edit duty" subject="this duty">
      {(duty) => <DutyForm duty={duty} />}
    </RecordLoader>
  );
}

function DutyForm({ duty }: { duty?: DutyResponse }): ReactNode {
  const today = useSchoolTime().date;
  const { officerId = '', place = '', date = today, from = '07:45', to = '08:15' } = duty ?? {};
  const form = useForm({
    defaultValues: {
      officerId,
      place,
      date,
      from,
      to,
      repeat: 'once',
      repeatUntil: shiftDate(today, DEFAULT_SERIES_DAY_COUNT),
    },
  });
  const { control } = form;
  const isWeekly = useWatch({ control, name: 'repeat' }) === 'weekly';
  const createDuties = useSubmitWrite(createDutiesWrite);
  const updateDuty = useSubmitWrite(updateDutyWrite);

  return (
    <FormScreen
      title={duty ? 'Edit duty' : 'New duty'}
      subtitle={duty?.seriesId ? 'Changes apply to this week only' : undefined}
      form={form}
      hue="people"
      submitLabel="Save duty"
      successMessage="Duty saved"
      onSubmit={({ repeat, repeatUntil, ...body }) => {
        const summary = {
          title: `Duty: ${body.place}`,
          detail: `${formatLongDate(body.date)}, ${body.from}–${body.to}`,
        };
        return duty
          ? updateDuty({ path: { duty_id: duty.id }, body }, summary)
          : createDuties(
              { body: { ...body, repeatUntil: repeat === 'weekly' ? repeatUntil : null } },
              summary,
            );
      }}
    >
      <FormTextField
        control={control}
        name="place"
        rules={requireText('Enter the place.')}
        label="Place"
        placeholder="Main gate"
      />
      <FormStaffField
        control={control}
        name="officerId"
        rules={{ required: 'Choose who is on duty.' }}
        label="Officer"
        roles={['officer', 'admin']}
      />
      <FormDateTimeField control={control} name="date" mode="date" label="Date" />
      <Row align="flex-start">
        <Stack isFlexible>
          <FormDateTimeField control={control} name="from" mode="time" label="From" />
        </Stack>
        <Stack isFlexible>
          <FormDateTimeField control={control} name="to" mode="time" label="To" />
        </Stack>
      </Row>
      {!duty && (
        <FormChoiceField
          control={control}
          name="repeat"
          label="Repeats"
          hue="people"
          options={REPEAT_OPTIONS}
        />
      )}
      {isWeekly && (
        <FormDateTimeField control={control} name="repeatUntil" mode="date" label="Until" />
      )}
      {duty && <DeleteButton form={form} duty={duty} includesLaterWeeks={false} />}
      {duty?.seriesId ? <DeleteButton form={form} duty={duty} includesLaterWeeks /> : null}
    </FormScreen>
  );
}

interface DeleteButtonProps {
  form: { reset(): void };
  duty: DutyResponse;
  includesLaterWeeks: boolean;
}

function DeleteButton({ form, duty, includesLaterWeeks }: DeleteButtonProps): ReactNode {
  const deleteDuty = useSubmitWrite(deleteDutyWrite);
  const label = includesLaterWeeks ? 'Delete this and later weeks' : 'Delete duty';
  const detail = `${duty.place}, ${formatLongDate(duty.date)}`;
  return (
    <FormActionButton
      form={form}
      label={label}
      icon={TrashIcon}
      hue="error"
      confirmation={{ title: `${label}?`, message: detail }}
      successMessage="Duty deleted"
      submitWrite={() =>
        deleteDuty(
          { path: { duty_id: duty.id }, query: { includesLaterWeeks } },
          { title: label, detail },
        )
      }
    />
  );
}
