import type { StopResponse } from '@chalkline/api-client';
import { Field, Row, Stack } from '@chalkline/ui';
import { useState, type ReactNode } from 'react';
import { useWatch, type Control, type UseFormReturn } from 'react-hook-form';
import { Platform } from 'react-native';

import { calculateRegion, useAdapters, type Coordinate, type MapRegion } from '../../adapters';
import { FormTextField } from '../../components/forms/FormTextField';
import { MapCard } from '../../components/MapCard';
import { createStopMarker } from './create-stop-marker';
import { MyLocationButton } from './MyLocationButton';
import {
  formatDegrees,
  isValidDegrees,
  MAX_DEGREES,
  parseDegrees,
  type StopValues,
} from './stop-values';

const MAP_HEIGHT = 220;
const WORLD_REGION: MapRegion = { lat: 20, lng: 0, latSpan: 100, lngSpan: 160 };
// The decimal pad of iOS has no minus sign.
const DEGREES_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface StopLocationFieldsProps {
  form: UseFormReturn<StopValues>;
  routeStops: readonly StopResponse[];
  /** Undefined for a new stop. */
  stop?: StopResponse;
}

/** Sets a stop's position by a tap on the map, from the phone's location or by coordinates. */
export function StopLocationFields({ form, routeStops, stop }: StopLocationFieldsProps): ReactNode {
  const hasMap = useAdapters().map.isAvailable;
  const [region, setRegion] = useState(() =>
    routeStops.length > 0 ? calculateRegion(routeStops) : WORLD_REGION,
  );
  const [latText, lngText] = useWatch({ control: form.control, name: ['lat', 'lng'] });
  const coordinate =
    isValidDegrees(latText, 'lat') && isValidDegrees(lngText, 'lng')
      ? { lat: parseDegrees(latText), lng: parseDegrees(lngText) }
      : null;

  const markers = routeStops
    .filter(({ id }) => id !== stop?.id)
    .map((otherStop) => createStopMarker(otherStop, 'upcoming'));
  if (coordinate) {
    const order = stop?.order ?? routeStops.length;
    markers.push(
      createStopMarker({ ...coordinate, id: 'edited-stop', name: 'This stop', order }, 'current'),
    );
  }

  function setCoordinate({ lat, lng }: Coordinate): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('lat', formatDegrees(lat), options);
    form.setValue('lng', formatDegrees(lng), options);
  }

  function centerMap(center: Coordinate | null): void {
    if (center) {
      setRegion(calculateRegion([center]));
    }
  }

  return (
    <Stack>
      <Field label="Position" hint={hasMap ? 'Tap the map to place the stop.' : undefined}>
        <MapCard
          height={MAP_HEIGHT}
          region={region}
          markers={markers}
          isInteractive
          onPressCoordinate={setCoordinate}
        />
      </Field>
      <MyLocationButton
        onLocate={(currentCoordinate) => {
          setCoordinate(currentCoordinate);
          centerMap(currentCoordinate);
        }}
      />
      <Row align="flex-start">
        <DegreesField
          control={form.control}
          name="lat"
          label="Latitude"
          onEndEditing={() => centerMap(coordinate)}
        />
        <DegreesField
          control={form.control}
          name="lng"
          label="Longitude"
          onEndEditing={() => centerMap(coordinate)}
        />
      </Row>
    </Stack>
  );
}

interface DegreesFieldProps {
  control: Control<StopValues>;
  name: keyof Coordinate;
  label: string;
  onEndEditing(): void;
}

function DegreesField(props: DegreesFieldProps): ReactNode {
  const limit = MAX_DEGREES[props.name];
  return (
    <Stack isFlexible>
      <FormTextField
        {...props}
        rules={{
          validate: (text) =>
            isValidDegrees(text, props.name) || `Enter a number from -${limit} to ${limit}.`,
        }}
        keyboardType={DEGREES_KEYBOARD_TYPE}
        autoCorrect={false}
      />
    </Stack>
  );
}
