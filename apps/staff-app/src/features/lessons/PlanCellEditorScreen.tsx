import { useSubmitWrite, type PlanCellResponse } from '@chalkline/api-client';
import { savePlanCellWrite, useLessonPlan } from '@chalkline/api-client/lessons';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { RecordLoader } from '../../components/RecordLoader';
import { formatLongDate } from '../../formatting/dates';
import { joinDetails } from '../../formatting/details';
import { useScreenParams } from '../../navigation/screen-definition';

export function PlanCellEditorScreen(): ReactNode {
  const { classId, weekStart, subject } = useScreenParams<'PlanCellEditor'>();
  return (
    <RecordLoader
      query={useLessonPlan(classId, weekStart)}
      title={subject}
      subject="the weekly plan"
    >
      {({ cells }) => <PlanCellForm cells={cells} />}
    </RecordLoader>
  );
}

function PlanCellForm({ cells }: { cells: readonly PlanCellResponse[] }): ReactNode {
  const { classId, weekStart, date, weekday, subject } = useScreenParams<'PlanCellEditor'>();
  const cell = cells.find((item) => item.weekday === weekday && item.subject === subject);
  const form = useForm({ defaultValues: { text: cell?.text ?? '' } });
  const savePlanCell = useSubmitWrite(savePlanCellWrite);
  return (
    <FormScreen
      title={subject}
      subtitle={formatLongDate(date)}
      form={form}
      hue="teaching"
      submitLabel="Save plan"
      successMessage="Plan saved"
      onSubmit={({ text }) =>
        savePlanCell(
          { path: { class_id: classId, week_start: weekStart }, body: { weekday, subject, text } },
          { title: `Weekly plan: ${subject}`, detail: joinDetails(formatLongDate(date), text) },
        )
      }
    >
      <FormTextField
        control={form.control}
        name="text"
        label="Plan"
        placeholder="Topic, pages, homework"
        hint={cell && 'Leave this empty to clear the cell.'}
        multiline
        autoFocus
      />
    </FormScreen>
  );
}
