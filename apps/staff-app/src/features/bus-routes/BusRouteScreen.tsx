import type { RouteResponse, StopResponse, StudentSummaryResponse } from '@chalkline/api-client';
import { useBusRoute } from '@chalkline/api-client/bus-routes';
import {
  Avatar,
  Banner,
  Button,
  IconBlob,
  IconButton,
  ListGroup,
  ListRow,
  SectionLabel,
  StateCard,
} from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { ArrowsDownUpIcon } from 'phosphor-react-native/src/icons/ArrowsDownUp';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';

import { calculateRegion } from '../../adapters';
import { MapCard } from '../../components/MapCard';
import { RecordLoader } from '../../components/RecordLoader';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StopMarker } from '../../components/StopMarker';
import { StudentRow } from '../../components/StudentRow';
import { formatCount } from '../../formatting/counts';
import { useScreenParams } from '../../navigation/screen-definition';
import { createStopMarker } from './create-stop-marker';
import { formatRouteCounts } from './route-text';

const MAP_HEIGHT = 170;

export function BusRouteScreen(): ReactNode {
  const { id } = useScreenParams<'BusRoute'>();
  const navigation = useNavigation();
  const query = useBusRoute(id);
  const openEditor = (): void => navigation.navigate('BusRouteEditor', { id });

  return (
    <RecordLoader query={query} title="Route" subject="the route">
      {(route) => (
        <Screen
          title={route.name}
          subtitle={formatRouteCounts(route)}
          actions={
            <>
              {route.stops.length > 1 && (
                <IconButton
                  icon={ArrowsDownUpIcon}
                  accessibilityLabel="Reorder stops"
                  onPress={() => navigation.navigate('StopOrder', { routeId: id })}
                />
              )}
              <IconButton
                icon={PencilSimpleIcon}
                accessibilityLabel="Edit route"
                onPress={openEditor}
              />
            </>
          }
          footer={
            <Button
              label="Add a stop"
              icon={PlusIcon}
              hue="transport"
              onPress={() => navigation.navigate('StopEditor', { routeId: id })}
            />
          }
        >
          <ScrollContent onRefresh={query.refetch}>
            {route.driverName ? (
              <ListGroup>
                <ListRow
                  title={route.driverName}
                  detail="Driver"
                  leading={<Avatar name={route.driverName} />}
                  onPress={openEditor}
                />
              </ListGroup>
            ) : (
              <Banner
                hue="warning"
                icon={WarningIcon}
                message="This route has no driver. Tap to choose one."
                onPress={openEditor}
              />
            )}
            <RouteStops route={route} />
            <StudentsWithoutStop students={route.students.filter(({ stopId }) => !stopId)} />
          </ScrollContent>
        </Screen>
      )}
    </RecordLoader>
  );
}

function RouteStops({ route: { stops, students } }: { route: RouteResponse }): ReactNode {
  if (stops.length === 0) {
    return (
      <StateCard
        icon={MapPinIcon}
        hue="transport"
        title="No stops yet"
        message="Add them in the order of the morning trip."
      />
    );
  }
  return (
    <>
      <MapCard
        height={MAP_HEIGHT}
        region={calculateRegion(stops)}
        markers={stops.map((stop) => createStopMarker(stop, 'current'))}
        isInteractive={false}
      />
      <SectionLabel label="Stops in morning order" />
      {stops.map((stop) => (
        <StopCard
          key={stop.id}
          stop={stop}
          students={students.filter(({ stopId }) => stopId === stop.id)}
        />
      ))}
    </>
  );
}

function StopCard({
  stop,
  students,
}: {
  stop: StopResponse;
  students: readonly StudentSummaryResponse[];
}): ReactNode {
  const navigation = useNavigation();
  const params = { routeId: stop.routeId, stopId: stop.id };
  return (
    <ListGroup>
      <ListRow
        title={stop.name}
        detail={stop.notes}
        leading={<StopMarker number={stop.order + 1} state="current" />}
        onPress={() => navigation.navigate('StopEditor', params)}
      />
      <ListRow
        title={students.length > 0 ? formatCount(students.length, 'student') : 'Assign students'}
        detail={students.map(({ fullName }) => fullName).join(', ')}
        leading={<IconBlob icon={UsersThreeIcon} hue="people" size={30} />}
        onPress={() => navigation.navigate('StopStudents', { ...params, stopName: stop.name })}
      />
    </ListGroup>
  );
}

function StudentsWithoutStop({
  students,
}: {
  students: readonly StudentSummaryResponse[];
}): ReactNode {
  return (
    students.length > 0 && (
      <>
        <SectionLabel label="No stop yet" />
        <ListGroup>
          {students.map((student) => (
            <StudentRow key={student.id} student={student} detail={student.className} />
          ))}
        </ListGroup>
      </>
    )
  );
}
