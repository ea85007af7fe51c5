import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps, type TextStyle } from 'react-native';

import { radius, spacing, targetSize } from '../theme/spacing';
import { useTheme } from '../theme/theme';
import { fontFamilies } from '../theme/typography';
import { Field, type FieldProps } from './Field';
import { Touchable } from './Touchable';

/** The style of a borderless `TextInput` inside a frame. */
export const inputStyle: TextStyle = {
  flex: 1,
  minWidth: 0,
  minHeight: targetSize.regular,
  paddingHorizontal: spacing.lg,
  fontFamily: fontFamilies.body,
  fontSize: 16,
  outlineWidth: 0,
  outlineStyle: 'solid',
};

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** Hides the text and adds a button that reveals it. */
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

/** A labelled text input. */
export function TextField({
  label,
  hint,
  errorMessage,
  isPassword = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { palette, hues } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const validBorderColor = isFocused ? hues.primary.color : palette.inputBorder;
  const borderColor = errorMessage ? hues.error.color : validBorderColor;
  const RevealIcon = isRevealed ? EyeSlashIcon : EyeIcon;

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <View
        style={[
          styles.frame,
          { backgroundColor: palette.surface, borderColor },
          isFocused && { boxShadow: `inset 0 0 0 1px ${borderColor}` },
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.secondaryText}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputStyle, { color: palette.text }, inputProps.multiline && styles.multiline]}
        />
        {isPassword && (
          <Touchable
            aria-label={`${isRevealed ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          >
            <RevealIcon size={22} color={palette.text} weight="duotone" />
          </Touchable>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', borderWidth: 1, borderRadius: radius.control },
  multiline: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
  revealButton: { width: targetSize.regular, alignItems: 'center', justifyContent: 'center' },
});
