import { MAX_DESCRIPTION_LENGTH, type LocalAttachment } from '@chalkline/api-client/attachments';
import {
  Banner,
  Button,
  IconButton,
  SegmentedControl,
  spacing,
  Stack,
  TextField,
} from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAdapters } from '../../adapters';
import { useImageEditorStore } from '../../components/attachments/image-editor.store';
import { useDeferredExit } from '../../components/forms/use-deferred-exit';
import { useDiscardGuard } from '../../components/forms/use-discard-guard';
import { Screen } from '../../components/Screen';
import { CropCanvas } from './CropCanvas';
import { DraftStrip } from './DraftStrip';
import {
  applyAspectPreset,
  createDraft,
  hasImageEdits,
  listAspectOptions,
  renderDrafts,
  rotateDraft,
  type ImageDraft,
} from './image-draft';

/** Crops, rotates and describes the picked photos before they are attached. */
export function ImageEditorScreen(): ReactNode {
  const navigation = useNavigation();
  const { files } = useAdapters();
  const [request] = useState(() => useImageEditorStore.getState().request);
  const [drafts, setDrafts] = useState(
    () => request?.images.map((image) => createDraft(image)) ?? [],
  );
  const [selectedIndex, setSelectedIndex] = useState(0);
  const { isExiting, requestExit } = useDeferredExit((attachments: LocalAttachment[]) => {
    request?.onFinish(attachments);
    navigation.goBack();
  });
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => renderDrafts(files, drafts),
    onSuccess: (attachments) => requestExit(attachments),
  });
  const draft = drafts[selectedIndex];
  const hasSeveralDrafts = drafts.length > 1;

  useDiscardGuard(
    !isExiting && drafts.some((item) => hasImageEdits(item) || item.description !== ''),
  );
  // The swipe that goes back on iOS would compete with a drag of the crop frame.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  function updateDraft(updatedDraft: ImageDraft): void {
    setDrafts(drafts.map((item) => (item.id === updatedDraft.id ? updatedDraft : item)));
  }

  function removeSelectedDraft(): void {
    setDrafts(drafts.filter((item) => item !== draft));
    setSelectedIndex(Math.max(0, selectedIndex - 1));
  }

  if (!draft) {
    return null;
  }
  return (
    <Screen
      title="Edit photo"
      subtitle={hasSeveralDrafts ? `${selectedIndex + 1} of ${drafts.length}` : undefined}
      actions={
        <>
          <IconButton
            icon={ArrowUUpLeftIcon}
            accessibilityLabel="Undo crop and rotation"
            isDisabled={!hasImageEdits(draft)}
            onPress={() => updateDraft(createDraft(draft, draft.description))}
          />
          <IconButton
            icon={ArrowClockwiseIcon}
            accessibilityLabel="Rotate"
            onPress={() => updateDraft(rotateDraft(draft))}
          />
        </>
      }
      footer={
        <>
          {isError && (
            <Banner
              hue="error"
              icon={WarningCircleIcon}
              message="Couldn’t save your edits. Try again."
            />
          )}
          <TextField
            label="Description"
            placeholder="What does it show?"
            maxLength={MAX_DESCRIPTION_LENGTH}
            returnKeyType="done"
            value={draft.description}
            onChangeText={(description) => updateDraft({ ...draft, description })}
          />
          <Button
            label={hasSeveralDrafts ? `Add ${drafts.length} photos` : 'Add photo'}
            isLoading={isPending}
            onPress={mutate}
          />
        </>
      }
    >
      <Stack gap="sm" isFlexible style={styles.body}>
        <CropCanvas draft={draft} onChange={(crop) => updateDraft({ ...draft, crop })} />
        <SegmentedControl
          options={listAspectOptions(draft)}
          value={draft.aspectPreset}
          onChange={(preset) => updateDraft(applyAspectPreset(draft, preset))}
        />
        {hasSeveralDrafts && (
          <DraftStrip
            drafts={drafts}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
            onRemoveSelected={removeSelectedDraft}
          />
        )}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
