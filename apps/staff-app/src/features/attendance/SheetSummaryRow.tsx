import { GATE, type SheetSummary } from '@chalkline/api-client/attendance';
import { IconBlob, ListRow } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { LockOpenIcon } from 'phosphor-react-native/src/icons/LockOpen';
import type { ReactNode } from 'react';

import { joinDetails } from '../../formatting/details';
import { formatCounts } from './attendance-text';

const SHEET_STYLES = {
  not_taken: { label: 'Not taken', icon: ClipboardTextIcon, hue: 'people' },
  reopened: { label: 'Reopened', icon: LockOpenIcon, hue: 'warning' },
  pending: { label: 'Waiting to send', icon: CloudArrowUpIcon, hue: 'warning' },
  submitted: { label: '', icon: CheckCircleIcon, hue: 'success' },
} as const;

export function isSheetOpen({ status }: Pick<SheetSummary, 'status'>): boolean {
  return status === 'not_taken' || status === 'reopened';
}

/** A row that opens one sheet. */
export function SheetSummaryRow({ sheet, date }: { sheet: SheetSummary; date: string }): ReactNode {
  const navigation = useNavigation();
  const { label, icon, hue } = SHEET_STYLES[sheet.status];
  return (
    <ListRow
      title={sheet.classId === GATE ? 'Gate register' : `${sheet.name} register`}
      detail={joinDetails(label, !isSheetOpen(sheet) && formatCounts(sheet.counts))}
      leading={<IconBlob icon={icon} hue={hue} />}
      onPress={() => navigation.navigate('AttendanceSheet', { classId: sheet.classId, date })}
    />
  );
}
