import { useBusRoutes } from '@chalkline/api-client/bus-routes';
import { IconBlob, IconButton, ListRow, Pill, StateCard } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { BusIcon } from 'phosphor-react-native/src/icons/Bus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { SearchableList } from '../../components/SearchableList';
import { formatCount } from '../../formatting/counts';
import { joinDetails } from '../../formatting/details';
import { formatRouteCounts } from './route-text';

export function BusRoutesScreen(): ReactNode {
  const navigation = useNavigation();
  const query = useBusRoutes();
  const openEditor = (): void => navigation.navigate('BusRouteEditor');

  return (
    <Screen
      title="Bus routes"
      subtitle={query.data && formatCount(query.data.length, 'route')}
      actions={<IconButton icon={PlusIcon} accessibilityLabel="New route" onPress={openEditor} />}
    >
      <SearchableList
        query={query}
        subject="the routes"
        searchLabel="Search routes"
        getSearchText={({ name, driverName }) => joinDetails(name, driverName)}
        renderRow={(route) => (
          <ListRow
            title={route.name}
            detail={[route.driverName, formatRouteCounts(route)].filter(Boolean).join('\n')}
            leading={<IconBlob icon={BusIcon} hue="transport" />}
            trailing={route.driverId ? undefined : <Pill hue="warning" label="No driver" />}
            onPress={() => navigation.navigate('BusRoute', { id: route.id })}
          />
        )}
        emptyState={
          <StateCard
            icon={BusIcon}
            hue="transport"
            title="No routes yet"
            message="A route has a driver, stops and students."
            action={{
              label: 'Plan a route',
              icon: PlusIcon,
              hue: 'transport',
              onPress: openEditor,
            }}
          />
        }
      />
    </Screen>
  );
}
