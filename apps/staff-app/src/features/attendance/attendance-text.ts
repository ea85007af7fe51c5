import type { AttendanceCounts, AttendanceStatus } from '@chalkline/api-client';
import type { Hue, Icon } from '@chalkline/ui';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { NoteIcon } from 'phosphor-react-native/src/icons/Note';
import { XIcon } from 'phosphor-react-native/src/icons/X';

import { joinDetails } from '../../formatting/details';

export const STATUSES: readonly AttendanceStatus[] = ['present', 'absent', 'late', 'excused'];

export const STATUS_STYLES: Record<AttendanceStatus, { label: string; hue: Hue; icon: Icon }> = {
  present: { label: 'Present', hue: 'success', icon: CheckIcon },
  absent: { label: 'Absent', hue: 'error', icon: XIcon },
  late: { label: 'Late', hue: 'warning', icon: ClockIcon },
  excused: { label: 'Excused', hue: 'transport', icon: NoteIcon },
};

/** Returns "20 present · 2 absent". */
export function formatCounts(counts: AttendanceCounts): string {
  return joinDetails(
    ...STATUSES.map((status) => counts[status] > 0 && `${counts[status]} ${status}`),
  );
}
