import {
  MAX_MESSAGE_LENGTH,
  updateDraft,
  useDraft,
  useTypingReporter,
} from '@chalkline/api-client/chat';
import { inputStyle, radius, targetSize, Text, useTheme } from '@chalkline/ui';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

const LINE_HEIGHT = 22;
const MAX_LINE_COUNT = 5;

/** Edits the conversation's draft, and grows with it up to `MAX_LINE_COUNT` lines. */
export function MessageInput({ conversationId }: { conversationId: string }): ReactNode {
  const { palette, hues } = useTheme();
  const { text } = useDraft(conversationId);
  const reportTyping = useTypingReporter(conversationId);

  function handleChange(newText: string): void {
    updateDraft(conversationId, { text: newText });
    if (newText !== '') {
      reportTyping();
    }
  }

  return (
    <View style={[styles.frame, { backgroundColor: hues.neutral.tint }]}>
      {/* This hidden copy sets the height. Its zero-width space keeps an empty last line. */}
      <Text aria-hidden numberOfLines={MAX_LINE_COUNT} style={[styles.text, styles.hiddenCopy]}>
        {`${text}\u200B`}
      </Text>
      <TextInput
        aria-label="Message"
        placeholder="Message"
        placeholderTextColor={palette.secondaryText}
        multiline
        maxLength={MAX_MESSAGE_LENGTH}
        value={text}
        onChangeText={handleChange}
        style={[inputStyle, styles.text, StyleSheet.absoluteFill, { color: palette.text }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: radius.card, overflow: 'hidden' },
  text: {
    paddingHorizontal: inputStyle.paddingHorizontal,
    paddingVertical: (targetSize.small - LINE_HEIGHT) / 2,
    fontSize: inputStyle.fontSize,
    lineHeight: LINE_HEIGHT,
  },
  hiddenCopy: { opacity: 0 },
});
