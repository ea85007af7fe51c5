import { radius, spacing, targetSize, Text, Touchable, useTheme } from '@chalkline/ui';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface AnswerOptionProps {
  label: string;
  isSelected: boolean;
  onSelect(): void;
}

/** One answer of a multiple-choice question. */
export function AnswerOption({ label, isSelected, onSelect }: AnswerOptionProps): ReactNode {
  const { palette, hues } = useTheme();
  const colors = isSelected
    ? { backgroundColor: hues.teaching.tint, borderColor: hues.teaching.color }
    : { backgroundColor: palette.surface, borderColor: palette.border };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, colors]}
    >
      <RadioMark isSelected={isSelected} />
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

export function RadioMark({ isSelected }: { isSelected: boolean }): ReactNode {
  const { palette, hues } = useTheme();
  return isSelected ? (
    <CheckCircleIcon size={26} color={hues.teaching.color} weight="fill" />
  ) : (
    <CircleIcon size={26} color={palette.inputBorder} />
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: targetSize.large,
    padding: spacing.md,
    borderWidth: 1.5,
    borderRadius: radius.control,
  },
  label: { flex: 1 },
});
