import {
  parseSchoolTimestamp,
  useSchoolTime,
  useSubmitWrite,
  type OnlineClassRequest,
  type OnlineClassResponse,
  type WriteResult,
} from '@chalkline/api-client';
import {
  createOnlineClassWrite,
  updateOnlineClassWrite,
  useOnlineClass,
} from '@chalkline/api-client/online-classes';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { CourseworkFields, DurationField } from '../../components/coursework/CourseworkFields';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { FormTimestampField } from '../../components/forms/FormTimestampField';
import { RecordLoader } from '../../components/RecordLoader';
import { shiftDate } from '../../formatting/dates';
import { joinDetails } from '../../formatting/details';
import { createLocalTimestamp, formatLongTimestamp } from '../../formatting/timestamps';
import { useScreenParams } from '../../navigation/screen-definition';
import { useOpenCreatedRecord } from '../../navigation/use-open-created-record';

type OnlineClassValues = Record<keyof OnlineClassRequest, string>;

export function OnlineClassEditorScreen(): ReactNode {
  const { id, classId = '' } = useScreenParams<'OnlineClassEditor'>();
  const tomorrow = shiftDate(useSchoolTime().date, 1);
  if (id) {
    return <PrefilledForm id={id} copyDate={tomorrow} />;
  }
  const startsAt = createLocalTimestamp({ date: tomorrow, time: '16:00' });
  return (
    <OnlineClassForm
      defaultValues={{
        title: '',
        classId,
        subject: '',
        startsAt,
        durationMin: '45',
        meetingUrl: '',
      }}
    />
  );
}

function PrefilledForm({ id, copyDate }: { id: string; copyDate: string }): ReactNode {
  const { isCopy } = useScreenParams<'OnlineClassEditor'>();
  return (
    <RecordLoader query={useOnlineClass(id)} title="Online class" subject="the online class">
      {({ title, classId, subject, startsAt, durationMin, meetingUrl }) => (
        <OnlineClassForm
          onlineClassId={isCopy ? undefined : id}
          defaultValues={{
            title,
            classId,
            subject,
            startsAt: isCopy
              ? createLocalTimestamp({ ...parseSchoolTimestamp(startsAt), date: copyDate })
              : startsAt,
            durationMin: String(durationMin),
            meetingUrl: meetingUrl ?? '',
          }}
        />
      )}
    </RecordLoader>
  );
}

interface OnlineClassFormProps {
  /** Omit it to create an online class. */
  onlineClassId?: string;
  defaultValues: OnlineClassValues;
}

function OnlineClassForm({ onlineClassId, defaultValues }: OnlineClassFormProps): ReactNode {
  const form = useForm({ defaultValues });
  const { control } = form;
  const createOnlineClass = useSubmitWrite(createOnlineClassWrite);
  const updateOnlineClass = useSubmitWrite(updateOnlineClassWrite);
  const openCreatedClass = useOpenCreatedRecord('OnlineClass');

  function submitValues(values: OnlineClassValues): Promise<WriteResult<OnlineClassResponse>> {
    const { title, subject, startsAt, durationMin, meetingUrl } = values;
    const body = { ...values, durationMin: Number(durationMin) };
    const summary = {
      title: `Online class: ${title}`,
      detail: joinDetails(subject, formatLongTimestamp(startsAt), `${durationMin} min`, meetingUrl),
    };
    return onlineClassId
      ? updateOnlineClass({ path: { online_class_id: onlineClassId }, body }, summary)
      : createOnlineClass({ body }, summary);
  }

  return (
    <FormScreen
      title={onlineClassId ? 'Edit online class' : 'New online class'}
      form={form}
      hue="teaching"
      submitLabel="Save online class"
      successMessage="Online class saved"
      onSubmit={submitValues}
      onFinish={onlineClassId ? undefined : openCreatedClass}
    >
      <FormProvider {...form}>
        <CourseworkFields titlePlaceholder="Homework help" />
        <FormTimestampField
          control={control}
          name="startsAt"
          dateLabel="Date"
          timeLabel="Starts at"
        />
        <DurationField />
        <FormTextField
          control={control}
          name="meetingUrl"
          rules={{ validate: validateMeetingUrl }}
          label="Meeting link"
          hint="Paste the link from the meeting app that you use."
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FormProvider>
    </FormScreen>
  );
}

function validateMeetingUrl(url: string): string | true {
  return /^https:\/\/\S+$/i.test(url.trim()) || 'Enter the full https:// link.';
}
