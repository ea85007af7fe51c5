import { useSubmitWrite, type RouteResponse, type WriteResult } from '@chalkline/api-client';
import { reorderStopsWrite, useBusRoute } from '@chalkline/api-client/bus-routes';
import { Banner, IconButton, ListGroup, ListRow, Row } from '@chalkline/ui';
import { ArrowDownIcon } from 'phosphor-react-native/src/icons/ArrowDown';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import type { ReactNode } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';

import { FormScreen } from '../../components/forms/FormScreen';
import { RecordLoader } from '../../components/RecordLoader';
import { useScreenParams } from '../../navigation/screen-definition';

interface OrderValues {
  stops: { stopId: string; name: string }[];
}

export function StopOrderScreen(): ReactNode {
  const { routeId } = useScreenParams<'StopOrder'>();
  return (
    <RecordLoader query={useBusRoute(routeId)} title="Reorder stops" subject="the route">
      {(route) => <OrderForm route={route} />}
    </RecordLoader>
  );
}

function OrderForm({ route }: { route: RouteResponse }): ReactNode {
  const reorderStops = useSubmitWrite(reorderStopsWrite);
  const form = useForm<OrderValues>({
    defaultValues: { stops: route.stops.map(({ id, name }) => ({ stopId: id, name })) },
  });
  const { fields, swap } = useFieldArray({ control: form.control, name: 'stops' });

  function saveOrder({ stops }: OrderValues): Promise<WriteResult> {
    return reorderStops(
      { path: { route_id: route.id }, body: { stopIds: stops.map(({ stopId }) => stopId) } },
      { title: `Stop order of ${route.name}`, detail: stops.map(({ name }) => name).join(', ') },
    );
  }

  return (
    <FormScreen
      title="Reorder stops"
      subtitle={route.name}
      form={form}
      hue="transport"
      submitLabel="Save order"
      successMessage="Order saved"
      onSubmit={saveOrder}
    >
      <Banner
        hue="transport"
        icon={SunHorizonIcon}
        message="This is the morning order. The afternoon trip runs in reverse."
      />
      <ListGroup>
        {fields.map(({ id, name }, index) => (
          <ListRow
            key={id}
            title={name}
            detail={`Stop ${index + 1}`}
            trailing={
              <Row gap="sm">
                <IconButton
                  icon={ArrowUpIcon}
                  accessibilityLabel={`Move ${name} up`}
                  isDisabled={index === 0}
                  onPress={() => swap(index, index - 1)}
                />
                <IconButton
                  icon={ArrowDownIcon}
                  accessibilityLabel={`Move ${name} down`}
                  isDisabled={index === fields.length - 1}
                  onPress={() => swap(index, index + 1)}
                />
              </Row>
            }
          />
        ))}
      </ListGroup>
    </FormScreen>
  );
}
