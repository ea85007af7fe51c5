import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAccount } from '../auth/auth.hooks';
import type { QueryState } from '../cache/query-state';
import type * as api from '../generated';
import { getRecentBehaviourOptions } from '../generated/@tanstack/react-query.gen';
import { useQueuedWrites } from '../queue/write-queue.hooks';
import { getEntryListOptions } from './behaviour.queries';
import { applyPendingBehaviourWrites, type BehaviourEntry } from './pending-behaviour';

export interface StudentBehaviour {
  /** Newest first. */
  entries: BehaviourEntry[];
  /** Includes older entries that are not on the phone. */
  totals: Record<api.BehaviourKind, number>;
}

type SavedBehaviour = Omit<api.RecentBehaviourResponse, 'classIds'>;

/**
 * Returns a student's entries with the pending writes applied. Until the full list has loaded,
 * they come from the prefetched entries of the user's own classes.
 */
export function useStudentBehaviour({
  id: studentId,
  classId,
}: Pick<api.StudentSummaryResponse, 'id' | 'classId'>): QueryState<StudentBehaviour> {
  const { id: authorId, displayName: authorName } = useAccount().user;
  const { data: allEntries, error, refetch } = useQuery(getEntryListOptions(studentId));
  const recent = useQuery({ ...getRecentBehaviourOptions(), enabled: false }).data;
  const writes = useQueuedWrites();

  const data = useMemo(() => {
    const saved = allEntries
      ? { entries: allEntries, olderCounts: [] }
      : findRecentBehaviour(recent, studentId, classId);
    if (!saved) {
      return undefined;
    }
    const context = { studentId, authorId, authorName };
    const entries = applyPendingBehaviourWrites(saved.entries, writes, context);
    return { entries, totals: calculateTotals(entries, saved.olderCounts) };
  }, [allEntries, recent, writes, studentId, classId, authorId, authorName]);
  return { data, error, refetch };
}

/** Returns the categories that the user gave their recent entries of `kind`, newest first. */
export function useRecentCategories(kind: api.BehaviourKind): string[] {
  const userId = useAccount().user.id;
  const entries = useQuery({ ...getRecentBehaviourOptions(), enabled: false }).data?.entries ?? [];
  return entries
    .filter((entry) => entry.authorId === userId && entry.kind === kind)
    .map(({ category }) => category);
}

function findRecentBehaviour(
  recent: api.RecentBehaviourResponse | undefined,
  studentId: string,
  classId: string,
): SavedBehaviour | undefined {
  if (!recent?.classIds.includes(classId)) {
    return undefined;
  }
  return {
    entries: recent.entries.filter((entry) => entry.studentId === studentId),
    olderCounts: recent.olderCounts.filter((count) => count.studentId === studentId),
  };
}

function calculateTotals(
  entries: readonly BehaviourEntry[],
  olderCounts: readonly api.BehaviourCountResponse[],
): StudentBehaviour['totals'] {
  const totals = { positive: 0, negative: 0 };
  for (const { kind } of entries) {
    totals[kind] += 1;
  }
  for (const { kind, entryCount } of olderCounts) {
    totals[kind] += entryCount;
  }
  return totals;
}
