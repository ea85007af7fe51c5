import { useBusRoute, useBusRoutes } from '@chalkline/api-client/bus-routes';
import { FieldGroup } from '@chalkline/ui';
import { BusIcon } from 'phosphor-react-native/src/icons/Bus';
import type { ReactNode } from 'react';
import { useWatch, type Control, type UseFormReturn } from 'react-hook-form';

import { FormQuerySelectField } from '../../components/forms/FormQuerySelectField';
import { FormTextField } from '../../components/forms/FormTextField';
import type { StudentValues } from './student-values';

/** A student's route and, once they have one, their stop and the note for the driver. */
export function TransportFields({ form }: { form: UseFormReturn<StudentValues> }): ReactNode {
  const routeId = useWatch({ control: form.control, name: 'routeId' });
  return (
    <FieldGroup title="School bus" icon={BusIcon} hue="transport">
      <FormQuerySelectField
        control={form.control}
        name="routeId"
        label="Route"
        noneLabel="Doesn’t take the bus"
        rules={{
          onChange: () => {
            if (form.getValues('routeId') !== routeId) {
              form.setValue('stopId', '');
            }
          },
        }}
        query={useBusRoutes()}
        getOptions={(routes) =>
          routes.map(({ id, name, driverName }) => ({
            value: id,
            label: name,
            detail: driverName ?? 'No driver',
          }))
        }
      />
      {routeId !== '' && <StopFields control={form.control} routeId={routeId} />}
    </FieldGroup>
  );
}

function StopFields({
  control,
  routeId,
}: {
  control: Control<StudentValues>;
  routeId: string;
}): ReactNode {
  return (
    <>
      <FormQuerySelectField
        control={control}
        name="stopId"
        label="Stop"
        noneLabel="No stop yet"
        query={useBusRoute(routeId)}
        getOptions={({ stops }) => stops.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <FormTextField
        control={control}
        name="transportNote"
        label="Note for the driver"
        hint="Optional. Shown beside the student’s name on the bus."
        multiline
      />
    </>
  );
}
