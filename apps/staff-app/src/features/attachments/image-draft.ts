import type { LocalAttachment } from '@chalkline/api-client/attachments';
import type { Option } from '@chalkline/ui';
import isEqual from 'fast-deep-equal';

import type { FilesAdapter, ImageEdits } from '../../adapters';
import type { EditableImage } from '../../components/attachments/image-editor.store';
import { createCenteredCrop, FULL_CROP, rotateCrop, rotateSize } from './crop-geometry';

export type AspectPreset = 'free' | 'square' | 'standard' | 'wide';

/** Long edge / short edge. A preset follows the orientation of the rotated image. */
const ASPECT_RATIOS = { square: 1, standard: 4 / 3, wide: 16 / 9 };

/** An image in the editor, with the edits that are not yet applied to its file. */
export interface ImageDraft extends EditableImage, ImageEdits {
  aspectPreset: AspectPreset;
  description: string;
}

export function createDraft(image: EditableImage, description = ''): ImageDraft {
  return { ...image, rotationDegrees: 0, crop: FULL_CROP, aspectPreset: 'free', description };
}

export function hasImageEdits({ rotationDegrees, crop }: ImageDraft): boolean {
  return rotationDegrees !== 0 || !isEqual(crop, FULL_CROP);
}

export function rotateDraft(draft: ImageDraft): ImageDraft {
  const rotationDegrees = (draft.rotationDegrees + 90) % 360;
  return { ...draft, rotationDegrees, crop: rotateCrop(draft.crop) };
}

export function applyAspectPreset(draft: ImageDraft, aspectPreset: AspectPreset): ImageDraft {
  if (aspectPreset === 'free') {
    return { ...draft, aspectPreset };
  }
  const ratio = ASPECT_RATIOS[aspectPreset];
  const imageSize = rotateSize(draft.preview, draft.rotationDegrees);
  return {
    ...draft,
    aspectPreset,
    crop: createCenteredCrop(imageSize, isPortrait(draft) ? 1 / ratio : ratio),
  };
}

export function listAspectOptions(draft: ImageDraft): Option<AspectPreset>[] {
  return [
    { value: 'free', label: 'Free' },
    { value: 'square', label: 'Square' },
    { value: 'standard', label: isPortrait(draft) ? '3:4' : '4:3' },
    { value: 'wide', label: isPortrait(draft) ? '9:16' : '16:9' },
  ];
}

/** Applies the edits one image at a time, which bounds the memory in use. */
export async function renderDrafts(
  files: FilesAdapter,
  drafts: readonly ImageDraft[],
): Promise<LocalAttachment[]> {
  const attachments: LocalAttachment[] = [];
  for (const draft of drafts) {
    const { id, source, preview, rotationDegrees, crop, description } = draft;
    const image = hasImageEdits(draft)
      ? await files.renderImage(source, { rotationDegrees, crop })
      : preview;
    attachments.push({ ...image, id, description: description.trim() || null });
  }
  return attachments;
}

function isPortrait({ preview, rotationDegrees }: ImageDraft): boolean {
  const isSourcePortrait = preview.height > preview.width;
  return rotationDegrees % 180 === 0 ? isSourcePortrait : !isSourcePortrait;
}
