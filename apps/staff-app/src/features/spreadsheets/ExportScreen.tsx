import { useHasRole, useIsOffline, useSchoolTime } from '@chalkline/api-client';
import { useClasses } from '@chalkline/api-client/classes';
import {
  exportAttendance,
  exportMarks,
  exportTripEvents,
} from '@chalkline/api-client/spreadsheets';
import { Button, Stack } from '@chalkline/ui';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { createSubmitHandler } from '../../components/forms/create-submit-handler';
import { FormChoiceField } from '../../components/forms/FormChoiceField';
import { FormClassField } from '../../components/forms/FormClassField';
import { FormDateTimeField } from '../../components/forms/FormDateTimeField';
import { FormError } from '../../components/forms/FormError';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { shiftDate } from '../../formatting/dates';
import { useShareWorkbook } from './use-share-workbook';

const DEFAULT_DAY_COUNT = 30;

export function ExportScreen(): ReactNode {
  const today = useSchoolTime().date;
  const isOffline = useIsOffline();
  const classes = useClasses().data;
  const shareWorkbook = useShareWorkbook();
  const kindOptions = [
    {
      value: 'attendance',
      label: 'Attendance',
      hint: 'A row for each student and a column for each day.',
      isAllowed: true,
    },
    {
      value: 'marks',
      label: 'Marks',
      hint: 'Every assessment of one class, with averages.',
      isAllowed: useHasRole('teacher', 'admin'),
    },
    {
      value: 'trips',
      label: 'Bus trips',
      hint: 'Every Boarded, Dropped and Absent, with its time.',
      isAllowed: useHasRole('admin'),
    },
  ];
  const form = useForm({
    defaultValues: {
      kind: 'attendance',
      classId: '',
      firstDate: shiftDate(today, -DEFAULT_DAY_COUNT),
      lastDate: today,
    },
  });
  const { control } = form;
  const selectedKind = useWatch({ control, name: 'kind' });

  const submitForm = createSubmitHandler(form, async ({ kind, classId, ...dates }) => {
    const datesText = `${dates.firstDate} to ${dates.lastDate}`;
    if (kind === 'attendance') {
      await shareWorkbook(`Attendance ${datesText}`, await exportAttendance(dates));
    } else if (kind === 'trips') {
      await shareWorkbook(`Bus trips ${datesText}`, await exportTripEvents(dates));
    } else {
      await shareWorkbook(
        `Marks ${classes?.find(({ id }) => id === classId)?.name}`,
        await exportMarks({ classId }),
      );
    }
  });

  return (
    <Screen
      title="Export"
      footer={
        <>
          <FormError control={control} />
          <Button
            label="Share spreadsheet"
            icon={ExportIcon}
            isLoading={form.formState.isSubmitting}
            isDisabled={isOffline}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollContent>
        <Stack gap="lg">
          <FormChoiceField
            control={control}
            name="kind"
            label="Records"
            hint={kindOptions.find(({ value }) => value === selectedKind)?.hint}
            options={kindOptions.filter(({ isAllowed }) => isAllowed)}
          />
          {selectedKind === 'marks' ? (
            <FormClassField
              control={control}
              name="classId"
              rules={{ required: 'Choose a class.' }}
              label="Class"
              isTeachingOnly
            />
          ) : (
            <>
              <FormDateTimeField control={control} name="firstDate" mode="date" label="First day" />
              <FormDateTimeField control={control} name="lastDate" mode="date" label="Last day" />
            </>
          )}
        </Stack>
      </ScrollContent>
    </Screen>
  );
}
