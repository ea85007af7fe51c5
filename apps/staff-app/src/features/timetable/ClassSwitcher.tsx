import type { ClassNameResponse } from '@chalkline/api-client';
import { radius, spacing, targetSize, Text, Touchable, useTheme } from '@chalkline/ui';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { ChalkboardTeacherIcon } from 'phosphor-react-native/src/icons/ChalkboardTeacher';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SelectSheet } from '../../components/SelectSheet';

interface ClassSwitcherProps {
  classes: readonly ClassNameResponse[];
  schoolClass: ClassNameResponse;
  onSelect(classId: string): void;
}

/** Names the class whose timetable is shown, and opens the others. It fills its `Row`. */
export function ClassSwitcher({ classes, schoolClass, onSelect }: ClassSwitcherProps): ReactNode {
  const { color, tint } = useTheme().hues.teaching;
  const [isOpen, setIsOpen] = useState(false);
  const hasChoice = classes.length > 1;

  function handleSelect(classId: string): void {
    setIsOpen(false);
    onSelect(classId);
  }

  return (
    <>
      <Touchable
        aria-label={`Class: ${schoolClass.name}`}
        disabled={!hasChoice}
        onPress={() => setIsOpen(true)}
        style={[styles.button, { backgroundColor: tint }]}
      >
        <ChalkboardTeacherIcon size={22} color={color} weight="duotone" />
        <Text variant="button" hue="teaching" style={styles.label}>
          {schoolClass.name}
        </Text>
        {hasChoice && <CaretDownIcon size={16} color={color} weight="bold" />}
      </Touchable>
      {isOpen && (
        <SelectSheet
          title="Class"
          options={classes.map(({ id, name }) => ({ value: id, label: name }))}
          selectedValue={schoolClass.id}
          onSelect={handleSelect}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: targetSize.small,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
  },
  label: { flex: 1 },
});
