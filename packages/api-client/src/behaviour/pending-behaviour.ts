import type { Attachment } from '../attachments/attachment';
import type { AttachmentReference, BehaviourEntryResponse } from '../generated';
import { listQueuedFiles } from '../queue/queued-files';
import type { QueuedWrite } from '../queue/queued-write';
import { matchesDefinition } from '../queue/write-definition';
import * as definitions from './behaviour.writes';
import { removeEntry, upsertEntry } from './entry-list';

export interface BehaviourEntry extends Omit<BehaviourEntryResponse, 'images'> {
  images: Attachment[];
  /** True while a write to the entry is waiting to be sent. */
  isPending?: boolean;
}

type EntryContext = Pick<BehaviourEntry, 'studentId' | 'authorId' | 'authorName'>;

/** Returns one student's `entries` as they will be once the pending `writes` are saved. */
export function applyPendingBehaviourWrites(
  entries: BehaviourEntry[],
  writes: readonly QueuedWrite[],
  context: EntryContext,
): BehaviourEntry[] {
  return writes
    .filter(({ rejection }) => !rejection)
    .reduce((result, write) => applyWrite(result, write, context), entries);
}

function applyWrite(
  entries: BehaviourEntry[],
  write: QueuedWrite,
  context: EntryContext,
): BehaviourEntry[] {
  if (
    matchesDefinition(write, definitions.createBehaviourEntryWrite) &&
    write.variables.path.student_id === context.studentId
  ) {
    const { body } = write.variables;
    const images = resolveImages(body.images, listQueuedFiles(write));
    return upsertEntry(entries, { ...context, ...body, images, isPending: true });
  }
  if (matchesDefinition(write, definitions.updateBehaviourEntryWrite)) {
    const { path, body } = write.variables;
    return entries.map((entry) => {
      if (entry.id !== path.entry_id) {
        return entry;
      }
      const images = resolveImages(body.images, [...entry.images, ...listQueuedFiles(write)]);
      return { ...entry, ...body, images, isPending: true };
    });
  }
  if (matchesDefinition(write, definitions.deleteBehaviourEntryWrite)) {
    return removeEntry(entries, write.variables.path.entry_id);
  }
  return entries;
}

function resolveImages(
  references: readonly AttachmentReference[],
  images: readonly Attachment[],
): Attachment[] {
  return references.flatMap(({ id, description = null }) => {
    const image = images.find((candidate) => candidate.id === id);
    return image ? [{ ...image, description }] : [];
  });
}
