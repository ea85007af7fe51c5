import { radius, spacing, targetSize, Text, Touchable, useTheme, Sheet } from '@chalkline/ui';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface PlanCellProps {
  /** Names the subject and the day. */
  label: string;
  text: string | undefined;
  /** The start of the subject's first timetable slot that day. */
  startTime: string | undefined;
  /** Without it the cell is read-only, and a press shows its whole text. */
  onEdit: (() => void) | undefined;
}

/** One subject's plan for one day. */
export function PlanCell({ label, text, startTime, onEdit }: PlanCellProps): ReactNode {
  const { palette, hues } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const backgroundColor = text ? hues[onEdit ? 'teaching' : 'neutral'].tint : palette.background;
  return (
    <>
      <Touchable
        aria-label={`${label}: ${text ?? 'empty'}`}
        disabled={!onEdit && !text}
        onPress={onEdit ?? (() => setIsOpen(true))}
        style={[styles.cell, !text && styles.emptyCell, { backgroundColor }]}
      >
        {!text && onEdit && <PlusIcon size={14} color={palette.secondaryText} weight="bold" />}
        {startTime ? (
          <Text variant="label" hue={text && onEdit ? 'teaching' : 'neutral'}>
            {startTime}
          </Text>
        ) : null}
        {text ? (
          <Text variant="detail" color={palette.text} numberOfLines={4}>
            {text}
          </Text>
        ) : null}
      </Touchable>
      {isOpen && (
        <Sheet title={label} onDismiss={() => setIsOpen(false)}>
          <Text selectable>{text}</Text>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: targetSize.large,
    padding: spacing.sm,
    borderRadius: radius.control - 4,
  },
  emptyCell: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
