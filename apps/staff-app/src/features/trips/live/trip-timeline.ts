import type { SchoolTime, TripDetailsResponse, TripHistoryEntry } from '@chalkline/api-client';
import type { TimelineEntry } from '@chalkline/ui';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { FlagCheckeredIcon } from 'phosphor-react-native/src/icons/FlagCheckered';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { SignInIcon } from 'phosphor-react-native/src/icons/SignIn';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { UserMinusIcon } from 'phosphor-react-native/src/icons/UserMinus';

import { joinDetails } from '../../../formatting/details';
import { EVENT_STYLES } from '../trip-text';

const EVENT_ICONS = { boarded: SignInIcon, dropped: SignOutIcon, absent: UserMinusIcon };
/** Marks of one kind at one stop share an entry if they follow its first mark within this time. */
const GROUP_DURATION_MS = 3 * 60_000;

type TimestampedEntry = Omit<TimelineEntry, 'time'> & { at: string };

interface MarkGroup {
  firstMark: TripHistoryEntry;
  fullNames: string[];
}

/** Returns the Start, the marks by stop, the undone marks and the End of `trip`, earliest first. */
export function buildTimeline(
  trip: TripDetailsResponse,
  convertTimestamp: (timestamp: string) => SchoolTime,
): TimelineEntry[] {
  const entries = groupMarks(trip).map((group) => describeGroup(trip, group));
  for (const { kind, at, voidedAt, fullName } of trip.history) {
    if (voidedAt) {
      const title = `${EVENT_STYLES[kind].label} undone`;
      const detail = joinDetails(fullName, `marked at ${convertTimestamp(at).time}`);
      entries.push({
        at: voidedAt,
        title,
        detail,
        icon: ArrowCounterClockwiseIcon,
        hue: 'neutral',
      });
    }
  }
  if (trip.startedAt) {
    const text = { title: 'Route started', detail: `By ${trip.startedByName}` };
    entries.unshift({ ...text, at: trip.startedAt, icon: PlayIcon, hue: 'primary' });
  }
  if (trip.endedAt) {
    const text = { title: 'Route ended', detail: `By ${trip.endedByName}` };
    entries.push({ ...text, at: trip.endedAt, icon: FlagCheckeredIcon, hue: 'primary' });
  }
  return entries
    .sort((left, right) => Date.parse(left.at) - Date.parse(right.at))
    .map(({ at, ...entry }) => ({ ...entry, time: convertTimestamp(at).time }));
}

function groupMarks(trip: TripDetailsResponse): MarkGroup[] {
  const groups: MarkGroup[] = [];
  for (const mark of trip.history.filter(({ voidedAt }) => !voidedAt)) {
    const group = groups.find(
      ({ firstMark }) =>
        firstMark.recordedBy === mark.recordedBy &&
        describeMark(trip, firstMark) === describeMark(trip, mark) &&
        Date.parse(mark.at) - Date.parse(firstMark.at) <= GROUP_DURATION_MS,
    );
    if (group) {
      group.fullNames.push(mark.fullName);
    } else {
      groups.push({ firstMark: mark, fullNames: [mark.fullName] });
    }
  }
  return groups;
}

function describeGroup(
  trip: TripDetailsResponse,
  { firstMark, fullNames }: MarkGroup,
): TimestampedEntry {
  const { at, kind, recordedBy, recordedByName } = firstMark;
  return {
    at,
    title: `${fullNames.length} ${describeMark(trip, firstMark)}`,
    detail: joinDetails(
      fullNames.join(', '),
      recordedBy !== trip.startedBy && `marked by ${recordedByName}`,
    ),
    icon: EVENT_ICONS[kind],
    hue: EVENT_STYLES[kind].hue,
  };
}

/** Returns "boarded at Mill Lane". */
function describeMark(
  { direction }: TripDetailsResponse,
  { kind, stopName }: TripHistoryEntry,
): string {
  const isAtSchool = direction === 'am' ? kind === 'dropped' : kind !== 'dropped';
  const locationName = isAtSchool ? 'school' : stopName;
  return locationName ? `${kind} at ${locationName}` : kind;
}
