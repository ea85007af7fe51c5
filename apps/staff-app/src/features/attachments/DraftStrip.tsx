import { IconButton, radius, Row, spacing, targetSize, Touchable, useTheme } from '@chalkline/ui';
import { Image } from 'expo-image';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { ImageDraft } from './image-draft';

interface DraftStripProps {
  drafts: readonly ImageDraft[];
  selectedIndex: number;
  onSelect(index: number): void;
  onRemoveSelected(): void;
}

export function DraftStrip({
  drafts,
  selectedIndex,
  onSelect,
  onRemoveSelected,
}: DraftStripProps): ReactNode {
  const { color } = useTheme().hues.primary;
  return (
    <Row gap="sm">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
      >
        {drafts.map(({ id, preview, rotationDegrees }, index) => (
          <Touchable
            key={id}
            role="tab"
            aria-label={`Photo ${index + 1}`}
            aria-selected={index === selectedIndex}
            onPress={() => onSelect(index)}
            style={[styles.item, index === selectedIndex && { borderColor: color }]}
          >
            <Image
              source={{ uri: preview.uri }}
              style={[styles.image, { transform: [{ rotate: `${rotationDegrees}deg` }] }]}
            />
          </Touchable>
        ))}
      </ScrollView>
      <IconButton
        icon={TrashIcon}
        accessibilityLabel="Remove this photo"
        onPress={onRemoveSelected}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.xs },
  item: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.control },
  image: { width: targetSize.small, height: targetSize.small, borderRadius: radius.control - 4 },
});
