import type { StopResponse, TripDirection } from '@chalkline/api-client';
import type { RiderStatus } from '@chalkline/api-client/trips';

export interface TripSection {
  key: string;
  caption: string;
  title: string;
  /** Undefined for School and for the riders without a stop. */
  stop?: StopResponse;
  /** What the driver does here. */
  purpose: 'board' | 'drop';
  statuses: RiderStatus[];
}

export const SCHOOL_SECTION_KEY = 'school';

/** Groups `statuses` into the sections of a trip, in driving order. */
export function buildTripSections(
  direction: TripDirection,
  stops: readonly StopResponse[],
  statuses: RiderStatus[],
): TripSection[] {
  const school = { key: SCHOOL_SECTION_KEY, title: 'School' };
  if (direction === 'am') {
    const passengers = statuses.filter(({ state }) => state === 'boarded' || state === 'dropped');
    return [
      ...buildStopSections(stops, statuses, 'board'),
      { ...school, caption: 'Drop-off', purpose: 'drop', statuses: passengers },
    ];
  }
  return [
    { ...school, caption: 'Pick-up', purpose: 'board', statuses },
    ...buildStopSections([...stops].reverse(), statuses, 'drop'),
  ];
}

/** Returns whether a rider of `section` still needs the mark that the section is for. */
export function hasRemainingMarks({ purpose, statuses }: TripSection): boolean {
  return statuses.some(
    ({ state }) => state === 'unmarked' || (purpose === 'drop' && state === 'boarded'),
  );
}

function buildStopSections(
  stops: readonly StopResponse[],
  statuses: RiderStatus[],
  purpose: TripSection['purpose'],
): TripSection[] {
  const sections: TripSection[] = stops.map((stop, index) => ({
    key: stop.id,
    caption: `Stop ${index + 1} of ${stops.length}`,
    title: stop.name,
    stop,
    purpose,
    statuses: statuses.filter(({ rider }) => rider.stopId === stop.id),
  }));
  const otherStatuses = statuses.filter(
    ({ rider }) => !stops.some(({ id }) => id === rider.stopId),
  );
  if (otherStatuses.length > 0) {
    const labels = { caption: 'No stop set', title: 'Other students' };
    sections.push({ key: 'other', ...labels, purpose, statuses: otherStatuses });
  }
  return sections;
}
