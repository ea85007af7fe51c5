import type {
  StudentBusEventResponse,
  StudentRegisterEventResponse,
  StudentTodayResponse,
} from '@chalkline/api-client';
import type { TimelineEntry } from '@chalkline/ui';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { BusIcon } from 'phosphor-react-native/src/icons/Bus';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { DoorOpenIcon } from 'phosphor-react-native/src/icons/DoorOpen';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';

import { joinDetails } from '../../formatting/details';
import { STATUS_STYLES } from './attendance-text';

type DayEntry = Omit<TimelineEntry, 'time'> & { at: string };

/** Merges a student's bus, gate and class records into one list, earliest first. */
export function buildStudentTimeline({
  busEvents,
  registerEvents,
}: StudentTodayResponse): DayEntry[] {
  // A late arrival amends both the gate and the class record, but is one event.
  const distinctEvents = registerEvents.filter(
    ({ isLateArrival, className }) => className || !isLateArrival,
  );
  return [...busEvents.map(describeBusEvent), ...distinctEvents.map(describeRegisterEvent)].sort(
    (left, right) => Date.parse(left.at) - Date.parse(right.at),
  );
}

function describeBusEvent({
  kind,
  at,
  direction,
  routeName,
  stopName,
  recordedByName,
}: StudentBusEventResponse): DayEntry {
  const isMorning = direction === 'am';
  const detail = joinDetails(isMorning ? stopName : 'At school', recordedByName);
  switch (kind) {
    case 'boarded':
      return { at, detail, title: `Boarded ${routeName}`, icon: BusIcon, hue: 'transport' };
    case 'absent':
      return { at, detail, title: `Didn’t board ${routeName}`, icon: BusIcon, hue: 'error' };
    case 'dropped':
      return {
        at,
        title: `Dropped at ${isMorning ? 'school' : (stopName ?? 'their stop')}`,
        detail: `Marked by ${recordedByName}`,
        icon: isMorning ? BuildingsIcon : HouseIcon,
        hue: 'transport',
      };
  }
}

function describeRegisterEvent({
  status,
  at,
  className,
  isLateArrival,
  recordedByName,
}: StudentRegisterEventResponse): DayEntry {
  const { label, hue } = STATUS_STYLES[status];
  if (isLateArrival) {
    return {
      at,
      hue,
      icon: DoorOpenIcon,
      title: 'Arrived late',
      detail: `Recorded by ${recordedByName}`,
    };
  }
  return {
    at,
    hue,
    icon: className ? ClipboardTextIcon : DoorOpenIcon,
    title: className ? `${label} in ${className}` : `${label} at the gate`,
    detail: `Taken by ${recordedByName}`,
  };
}
