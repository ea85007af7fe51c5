import { parseSchoolTimestamp, type AttendanceStatus } from '@chalkline/api-client';
import type { SheetRow } from '@chalkline/api-client/attendance';
import {
  Pill,
  radius,
  Row,
  spacing,
  Stack,
  targetSize,
  Text,
  Touchable,
  useTheme,
  useToast,
} from '@chalkline/ui';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { joinDetails } from '../../formatting/details';
import { STATUS_STYLES, STATUSES } from './attendance-text';

interface AttendanceRowProps extends SheetRow {
  canBeLate: boolean;
  /** Undefined on a read-only sheet. */
  onChange: ((studentId: string, status: AttendanceStatus) => void) | undefined;
}

/** One student on a sheet. Its props are primitives, so a tap re-renders no other row. */
export const AttendanceRow = memo(function AttendanceRow(props: AttendanceRowProps): ReactNode {
  const {
    studentId,
    fullName,
    className,
    status,
    arrivedAt,
    hasBoarded,
    firstStart,
    canBeLate,
    onChange,
  } = props;
  const showToast = useToast();
  const detail = joinDetails(
    className,
    onChange && STATUS_STYLES[status].label,
    status === 'late' && arrivedAt && `arrived ${parseSchoolTimestamp(arrivedAt).time}`,
    hasBoarded !== undefined && (hasBoarded ? 'Came by bus' : 'Missed the bus'),
  );

  function selectStatus(selectedStatus: AttendanceStatus): void {
    if (selectedStatus === 'late' && !canBeLate) {
      showToast(`Nobody is late until the first lesson starts at ${firstStart}.`);
      return;
    }
    onChange?.(studentId, selectedStatus);
    void impactAsync(ImpactFeedbackStyle.Light);
  }

  return (
    <Row gap="sm" wraps style={styles.row}>
      <Stack gap="none" style={styles.name}>
        <Text variant="rowTitle">{fullName}</Text>
        {detail ? (
          <Text variant="detail" hue={hasBoarded && status === 'absent' ? 'error' : undefined}>
            {detail}
          </Text>
        ) : null}
      </Stack>
      {onChange ? (
        <StatusSwitch
          fullName={fullName}
          value={status}
          canBeLate={canBeLate}
          onSelect={selectStatus}
        />
      ) : (
        <Pill {...STATUS_STYLES[status]} />
      )}
    </Row>
  );
});

interface StatusSwitchProps {
  fullName: string;
  value: AttendanceStatus;
  canBeLate: boolean;
  onSelect(status: AttendanceStatus): void;
}

function StatusSwitch({ fullName, value, canBeLate, onSelect }: StatusSwitchProps): ReactNode {
  const { palette, hues } = useTheme();
  return (
    <Row
      gap="none"
      role="radiogroup"
      style={[styles.track, { backgroundColor: palette.background }]}
    >
      {STATUSES.map((status) => {
        const { hue, icon: StatusIcon } = STATUS_STYLES[status];
        const isSelected = status === value;
        return (
          <Touchable
            key={status}
            role="radio"
            aria-label={`${fullName} ${status}`}
            aria-checked={isSelected}
            onPress={() => onSelect(status)}
            style={[
              styles.option,
              isSelected && { backgroundColor: hues[hue].fill },
              status === 'late' && !canBeLate && styles.unavailable,
            ]}
          >
            <StatusIcon
              size={20}
              weight="bold"
              color={isSelected ? hues[hue].onFill : palette.secondaryText}
            />
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    alignContent: 'center',
    minHeight: 64,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: 10,
  },
  // The switch wraps to a full line of its own when the name would get less than this basis.
  name: { flexGrow: 1000, flexShrink: 1, flexBasis: 110 },
  track: { flexGrow: 1, borderRadius: radius.control },
  option: {
    flexGrow: 1,
    width: targetSize.small,
    height: targetSize.small,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control - 2,
  },
  unavailable: { opacity: 0.35 },
});
