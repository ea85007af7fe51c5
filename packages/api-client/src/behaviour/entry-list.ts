/** Adds or replaces `entry`, and keeps the list newest first. */
export function upsertEntry<Entry extends { id: string; at: string }>(
  entries: readonly Entry[],
  entry: Entry,
): Entry[] {
  return [entry, ...removeEntry(entries, entry.id)].sort(
    (left, right) => Date.parse(right.at) - Date.parse(left.at),
  );
}

export function removeEntry<Entry extends { id: string }>(
  entries: readonly Entry[],
  entryId: string,
): Entry[] {
  return entries.filter(({ id }) => id !== entryId);
}
