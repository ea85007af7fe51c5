import { getApiConfig } from '../config';
import { readJson } from '../storage';
import type { MarkChange } from './mark-sheet';

/** A cell that the user has typed in and not yet saved. */
export interface MarkDraft extends Omit<MarkChange, 'score'> {
  text: string;
}

export async function loadMarkDrafts(userId: string, classId: string): Promise<MarkDraft[]> {
  return (
    (await readJson<MarkDraft[]>(getApiConfig().storage, getStorageKey(userId, classId))) ?? []
  );
}

export function storeMarkDrafts(
  userId: string,
  classId: string,
  drafts: readonly MarkDraft[],
): Promise<void> {
  const { storage } = getApiConfig();
  const storageKey = getStorageKey(userId, classId);
  return drafts.length > 0
    ? storage.setItem(storageKey, JSON.stringify(drafts))
    : storage.removeItem(storageKey);
}

function getStorageKey(userId: string, classId: string): string {
  return `mark-drafts/v1/${userId}/${classId}`;
}
