import { useSubmitWrite, type RouteResponse, type WriteResult } from '@chalkline/api-client';
import {
  createStopWrite,
  deleteStopWrite,
  updateStopWrite,
  useBusRoute,
} from '@chalkline/api-client/bus-routes';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormActionButton } from '../../components/forms/FormActionButton';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { requireText } from '../../components/forms/text-rules';
import { RecordLoader } from '../../components/RecordLoader';
import { joinDetails } from '../../formatting/details';
import { useScreenParams } from '../../navigation/screen-definition';
import { createStopValues, parseDegrees, type StopValues } from './stop-values';
import { StopLocationFields } from './StopLocationFields';

export function StopEditorScreen(): ReactNode {
  const { routeId, stopId } = useScreenParams<'StopEditor'>();
  return (
    <RecordLoader query={useBusRoute(routeId)} title="Stop" subject="the route">
      {(route) => <StopForm route={route} stopId={stopId} />}
    </RecordLoader>
  );
}

function StopForm({ route, stopId }: { route: RouteResponse; stopId?: string }): ReactNode {
  // State, so that the editor does not turn into "New stop" when its stop is deleted.
  const [stop] = useState(() => route.stops.find(({ id }) => id === stopId));
  const createStop = useSubmitWrite(createStopWrite);
  const updateStop = useSubmitWrite(updateStopWrite);
  const deleteStop = useSubmitWrite(deleteStopWrite);
  const form = useForm({ defaultValues: createStopValues(stop) });

  function saveStop({ name, lat, lng, notes }: StopValues): Promise<WriteResult> {
    const body = { name, notes, lat: parseDegrees(lat), lng: parseDegrees(lng) };
    const summary = { title: `Stop on ${route.name}`, detail: joinDetails(name, lat, lng, notes) };
    return stop
      ? updateStop({ path: { stop_id: stop.id }, body }, summary)
      : createStop({ path: { route_id: route.id }, body }, summary);
  }

  return (
    <FormScreen
      title={stop ? 'Edit stop' : 'New stop'}
      subtitle={route.name}
      form={form}
      hue="transport"
      submitLabel="Save stop"
      successMessage="Stop saved"
      onSubmit={saveStop}
    >
      <FormTextField
        control={form.control}
        name="name"
        rules={requireText('Enter the stop’s name.')}
        label="Stop name"
        autoCapitalize="words"
      />
      <StopLocationFields form={form} routeStops={route.stops} stop={stop} />
      <FormTextField
        control={form.control}
        name="notes"
        label="Notes for the driver"
        hint="Optional. Where to pull in, or where children wait."
        multiline
      />
      {stop && (
        <FormActionButton
          form={form}
          label="Delete stop"
          icon={TrashIcon}
          hue="error"
          confirmation={{ title: `Delete ${stop.name}?`, message: 'Past trips still show it.' }}
          successMessage="Stop removed"
          submitWrite={() =>
            deleteStop({ path: { stop_id: stop.id } }, { title: 'Delete stop', detail: stop.name })
          }
        />
      )}
    </FormScreen>
  );
}
