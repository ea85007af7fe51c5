import { useSubmitWrite, type RouteResponse, type WriteResult } from '@chalkline/api-client';
import {
  createRouteWrite,
  deleteRouteWrite,
  updateRouteWrite,
  useBusRoute,
} from '@chalkline/api-client/bus-routes';
import { useStaff } from '@chalkline/api-client/users';
import { StackActions, useNavigation } from '@react-navigation/native';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { FormActionButton } from '../../components/forms/FormActionButton';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormStaffField } from '../../components/forms/FormStaffField';
import { FormTextField } from '../../components/forms/FormTextField';
import { requireText } from '../../components/forms/text-rules';
import { RecordLoader } from '../../components/RecordLoader';
import { joinDetails } from '../../formatting/details';
import { useScreenParams } from '../../navigation/screen-definition';
import { useOpenCreatedRecord } from '../../navigation/use-open-created-record';

interface RouteValues {
  name: string;
  driverId: string;
}

export function BusRouteEditorScreen(): ReactNode {
  const params = useScreenParams<'BusRouteEditor'>();
  return params ? <ExistingRouteForm routeId={params.id} /> : <RouteForm />;
}

function ExistingRouteForm({ routeId }: { routeId: string }): ReactNode {
  return (
    <RecordLoader query={useBusRoute(routeId)} title="Edit route" subject="the route">
      {(route) => <RouteForm route={route} />}
    </RecordLoader>
  );
}

function RouteForm({ route }: { route?: RouteResponse }): ReactNode {
  const staff = useStaff().data;
  const createRoute = useSubmitWrite(createRouteWrite);
  const updateRoute = useSubmitWrite(updateRouteWrite);
  const openCreatedRoute = useOpenCreatedRecord('BusRoute');
  const form = useForm<RouteValues>({
    defaultValues: { name: route?.name ?? '', driverId: route?.driverId ?? '' },
  });

  function saveRoute({ name, driverId }: RouteValues): Promise<WriteResult<RouteResponse>> {
    const body = { name, driverId: driverId || null };
    const driver = staff?.find(({ id }) => id === driverId);
    const summary = { title: 'Route', detail: joinDetails(name, driver?.displayName) };
    return route
      ? updateRoute({ path: { route_id: route.id }, body }, summary)
      : createRoute({ body }, summary);
  }

  return (
    <FormScreen
      title={route ? 'Edit route' : 'New route'}
      form={form}
      hue="transport"
      submitLabel="Save route"
      successMessage="Route saved"
      onSubmit={saveRoute}
      onFinish={route ? undefined : openCreatedRoute}
    >
      <FormTextField
        control={form.control}
        name="name"
        rules={requireText('Enter the route’s name.')}
        label="Route name"
        autoCapitalize="words"
      />
      <FormStaffField
        control={form.control}
        name="driverId"
        label="Driver"
        hint="Anyone with the Driver role. Change it to arrange cover."
        noneLabel="No driver yet"
        roles={['driver']}
      />
      {route && <DeleteRouteButton route={route} form={form} />}
    </FormScreen>
  );
}

function DeleteRouteButton({
  route: { id, name },
  form,
}: {
  route: RouteResponse;
  form: UseFormReturn<RouteValues>;
}): ReactNode {
  const navigation = useNavigation();
  const deleteRoute = useSubmitWrite(deleteRouteWrite);
  return (
    <FormActionButton
      form={form}
      label="Delete route"
      icon={TrashIcon}
      hue="error"
      confirmation={{
        title: `Delete ${name}?`,
        message: 'Its stops go with it. Its past trips are kept.',
      }}
      successMessage="Route removed"
      submitWrite={() =>
        deleteRoute({ path: { route_id: id } }, { title: 'Delete route', detail: name })
      }
      // Closes the editor and the route's screen below it.
      onFinish={() => navigation.dispatch(StackActions.pop(2))}
    />
  );
}
