import { ChoicePills, spacing } from '@chalkline/ui';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

interface SubjectPillsProps {
  subjects: readonly string[];
  selectedSubject: string;
  onSelect(subject: string): void;
}

/** One scrolling line of subjects. It is hidden while the keyboard is open, to make room for rows. */
export function SubjectPills({
  subjects,
  selectedSubject,
  onSelect,
}: SubjectPillsProps): ReactNode {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.strip, isKeyboardVisible && styles.hidden]}
      contentContainerStyle={styles.content}
    >
      <ChoicePills
        hue="teaching"
        options={subjects.map((subject) => ({ value: subject, label: subject }))}
        selectedValues={[selectedSubject]}
        onPress={onSelect}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  hidden: { display: 'none' },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
