import {
  Button,
  Field,
  inputStyle,
  radius,
  Row,
  Stack,
  targetSize,
  Touchable,
  useTheme,
} from '@chalkline/ui';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput } from 'react-native';

import type { FormFieldProps } from '../forms/form-field-props';
import { RadioMark } from './AnswerOption';
import {
  MAX_OPTION_COUNT,
  MIN_OPTION_COUNT,
  removeOption,
  validateChoices,
  type Choices,
} from './choices';

/** Edits the answers of a multiple-choice question, and which of them is correct. */
export function FormChoicesField<Values extends FieldValues>({
  control,
  name,
}: Omit<FormFieldProps<Values, Choices>, 'rules'>): ReactNode {
  const { palette } = useTheme();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: validateChoices },
  });
  const choices: Choices = field.value;
  const { options, correctIndex } = choices;
  const setChoices = (changes: Partial<Choices>): void =>
    field.onChange({ ...choices, ...changes });

  return (
    <Field label="Answers" hint="Tick the correct answer." errorMessage={fieldState.error?.message}>
      <Stack gap="sm">
        {options.map((option, index) => (
          <Row key={index} gap="none" style={[styles.option, { borderColor: palette.inputBorder }]}>
            <Touchable
              role="radio"
              aria-label={`Answer ${index + 1} is correct`}
              aria-checked={index === correctIndex}
              onPress={() => setChoices({ correctIndex: index })}
              style={styles.control}
            >
              <RadioMark isSelected={index === correctIndex} />
            </Touchable>
            <TextInput
              aria-label={`Answer ${index + 1}`}
              placeholder={`Answer ${index + 1}`}
              placeholderTextColor={palette.secondaryText}
              value={option}
              maxLength={200}
              onChangeText={(text) =>
                setChoices({
                  options: options.map((other, otherIndex) =>
                    otherIndex === index ? text : other,
                  ),
                })
              }
              style={[inputStyle, styles.input, { color: palette.text }]}
            />
            {options.length > MIN_OPTION_COUNT && (
              <Touchable
                aria-label={`Remove answer ${index + 1}`}
                onPress={() => setChoices(removeOption(choices, index))}
                style={styles.control}
              >
                <XIcon size={16} color={palette.secondaryText} weight="bold" />
              </Touchable>
            )}
          </Row>
        ))}
        {options.length < MAX_OPTION_COUNT && (
          <Button
            label="Add answer"
            icon={PlusIcon}
            variant="text"
            hue="teaching"
            size="small"
            onPress={() => setChoices({ options: [...options, ''] })}
          />
        )}
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({
  option: { borderWidth: 1, borderRadius: radius.control },
  control: {
    width: targetSize.small,
    height: targetSize.regular,
    alignItems: 'center',
    justifyContent: 'center',
  },
  input: { paddingHorizontal: 0 },
});
