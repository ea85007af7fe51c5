import type { MarkColumnResponse, MarkStudentResponse } from '@chalkline/api-client';
import {
  fontFamilies,
  inputStyle,
  radius,
  targetSize,
  Text,
  Touchable,
  useTheme,
  type Hue,
} from '@chalkline/ui';
import { memo, useEffect, useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import type { MarkEntryStore } from './mark-entry.store';

const MAX_TEXT_LENGTH = 8;
// The decimal pad of iOS has no return key, and the screen's footer already offers Next.
const RETURN_KEY_TYPE = Platform.OS === 'ios' ? undefined : 'next';

export type CellStatus = 'saved' | 'changed' | 'invalid' | 'rejected';

const STATUS_STYLES: Record<CellStatus, { hue?: Hue; description?: string }> = {
  saved: {},
  changed: { hue: 'teaching', description: 'changed' },
  invalid: { hue: 'error', description: 'needs fixing' },
  rejected: { hue: 'warning', description: 'needs a review' },
};

interface MarkCellProps {
  store: MarkEntryStore;
  student: MarkStudentResponse;
  nextStudentId: string | undefined;
  assessment: MarkColumnResponse;
  savedScore: number | null;
  text: string;
  status: CellStatus;
  /** The whole active column is inputs, so that Next moves the focus without closing the keyboard. */
  mode: 'readOnly' | 'button' | 'input' | 'focusedInput';
}

/** One student's mark in one assessment. */
export const MarkCell = memo(function MarkCell({
  store,
  student,
  nextStudentId,
  assessment,
  savedScore,
  text,
  status,
  mode,
}: MarkCellProps): ReactNode {
  const { palette, hues } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const isFocused = mode === 'focusedInput';
  useEffect(() => {
    if (isFocused) {
      inputRef.current?.focus();
    }
  }, [isFocused]);

  const { activateCell, setDraft } = store.getState();
  const cell = { assessmentId: assessment.id, studentId: student.id };
  const label = `${student.fullName}, ${assessment.title}`;
  const { hue, description } = STATUS_STYLES[status];
  const color = hue ? hues[hue].color : palette.text;
  const colors = {
    backgroundColor: hue ? hues[hue].tint : palette.background,
    borderColor: hue || isFocused ? hues[hue ?? 'teaching'].color : 'transparent',
  };

  if (mode === 'readOnly' || mode === 'button') {
    return (
      <Touchable
        aria-label={label}
        aria-valuetext={[text || 'no mark', description].filter(Boolean).join(', ')}
        disabled={mode === 'readOnly'}
        onPress={() => activateCell(cell)}
        style={[styles.cell, mode === 'button' ? colors : styles.readOnlyCell]}
      >
        <Text
          variant="rowTitle"
          color={text ? color : palette.secondaryText}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {text || '–'}
        </Text>
      </Touchable>
    );
  }
  return (
    <View
      style={[styles.cell, colors, isFocused && { boxShadow: `0 0 0 1px ${colors.borderColor}` }]}
    >
      <TextInput
        ref={inputRef}
        aria-label={label}
        accessibilityHint={`Out of ${assessment.maxScore}`}
        value={text}
        placeholder={isFocused ? undefined : '–'}
        placeholderTextColor={palette.secondaryText}
        inputMode="decimal"
        maxLength={MAX_TEXT_LENGTH}
        selectTextOnFocus
        returnKeyType={RETURN_KEY_TYPE}
        submitBehavior="submit"
        onFocus={() => activateCell(cell)}
        onChangeText={(newText) =>
          setDraft({ ...cell, label, text: newText, previousScore: savedScore })
        }
        onSubmitEditing={() =>
          activateCell(nextStudentId ? { ...cell, studentId: nextStudentId } : null)
        }
        style={[inputStyle, styles.input, { color }]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: targetSize.small + 2,
    borderWidth: 1,
    borderRadius: radius.control - 4,
  },
  readOnlyCell: { borderWidth: 0 },
  input: {
    minHeight: targetSize.small,
    paddingHorizontal: 0,
    paddingVertical: 0,
    fontFamily: fontFamilies.heading,
    textAlign: 'center',
  },
});
