import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { radius, spacing, targetSize } from '../theme/spacing';
import { useTheme } from '../theme/theme';
import { Row } from './Row';
import { inputStyle } from './TextField';
import { Touchable } from './Touchable';

interface SearchFieldProps {
  /** The placeholder and the accessible name, such as "Search students". */
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

/** The search input above a long list. */
export function SearchField({
  label,
  value,
  onChangeText,
  autoFocus,
}: SearchFieldProps): ReactNode {
  const { palette } = useTheme();
  const colors = { backgroundColor: palette.surface, borderColor: palette.inputBorder };
  return (
    <Row gap="none" style={[styles.frame, colors]}>
      <MagnifyingGlassIcon size={20} color={palette.secondaryText} weight="bold" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.secondaryText}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCorrect={false}
        maxLength={120}
        returnKeyType="search"
        style={[inputStyle, styles.input, { color: palette.text }]}
      />
      {value ? (
        <Touchable aria-label="Clear search" onPress={() => onChangeText('')} style={styles.clear}>
          <XCircleIcon size={20} color={palette.secondaryText} weight="fill" />
        </Touchable>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: spacing.md, borderWidth: 1, borderRadius: radius.control },
  input: { minHeight: targetSize.small, paddingHorizontal: spacing.sm },
  clear: {
    width: targetSize.small,
    height: targetSize.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
