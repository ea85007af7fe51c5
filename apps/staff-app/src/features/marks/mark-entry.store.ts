import { useAccount } from '@chalkline/api-client';
import {
  getCellKey,
  loadMarkDrafts,
  parseScore,
  storeMarkDrafts,
  type MarkDraft,
} from '@chalkline/api-client/marks';
import { useToast } from '@chalkline/ui';
import { useEffect, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { STORAGE_FAILURE_MESSAGE } from '../../components/use-write-action';

type Cell = Pick<MarkDraft, 'assessmentId' | 'studentId'>;

interface MarkEntryState {
  drafts: readonly MarkDraft[];
  activeCell: Cell | null;
  activateCell(cell: Cell | null): void;
  setDraft(draft: MarkDraft): void;
  removeDrafts(drafts: readonly MarkDraft[]): void;
}

/** Holds what is being typed outside React state, so that a keystroke re-renders only its row. */
export type MarkEntryStore = StoreApi<MarkEntryState>;

export function isDraftChanged({ text, previousScore }: MarkDraft): boolean {
  return parseScore(text) !== previousScore;
}

/** Creates the store of one class's sheet. Its drafts survive a restart and a forced sign-out. */
export function useMarkEntryStore(classId: string): MarkEntryStore {
  const userId = useAccount().user.id;
  const showToast = useToast();
  const [store] = useState(createMarkEntryStore);

  useEffect(() => {
    loadMarkDrafts(userId, classId)
      .then((drafts) => drafts.filter(isDraftChanged).forEach(store.getState().setDraft))
      .catch(() => showToast('Couldn’t restore the marks you hadn’t saved.'));
    return store.subscribe(({ drafts }, previousState) => {
      if (drafts !== previousState.drafts) {
        storeMarkDrafts(userId, classId, drafts).catch(() => showToast(STORAGE_FAILURE_MESSAGE));
      }
    });
  }, [store, userId, classId, showToast]);
  return store;
}

function createMarkEntryStore(): MarkEntryStore {
  return createStore<MarkEntryState>((set) => ({
    drafts: [],
    activeCell: null,
    activateCell: (activeCell) =>
      set(({ drafts }) => ({ activeCell, drafts: drafts.filter(isDraftChanged) })),
    setDraft: (draft) =>
      set(({ drafts }) => {
        const existingDraft = drafts.find((item) => getCellKey(item) === getCellKey(draft));
        // The first `previousScore` is kept, so a colleague's change since then is a conflict.
        const { previousScore } = existingDraft ?? draft;
        const otherDrafts = drafts.filter((item) => item !== existingDraft);
        return { drafts: [...otherDrafts, { ...draft, previousScore }] };
      }),
    removeDrafts: (removedDrafts) =>
      set(({ drafts }) => ({ drafts: drafts.filter((draft) => !removedDrafts.includes(draft)) })),
  }));
}
