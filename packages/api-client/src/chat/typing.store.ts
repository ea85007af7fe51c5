import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { TypingEvent } from '../generated';

export const TYPING_INTERVAL_MS = 3_000;
/** Longer than `TYPING_INTERVAL_MS`, so that the indicator stays on between two events. */
const TYPING_TIMEOUT_MS = 5_000;

const useTypingStore = create<{ events: TypingEvent[] }>(() => ({ events: [] }));
/** By user id. A user types in one conversation at a time. */
const expiryTimers = new Map<string, ReturnType<typeof setTimeout>>();

export function useTypingNames(conversationId: string): string[] {
  return useTypingStore(
    useShallow(({ events }) =>
      events
        .filter((event) => event.conversationId === conversationId)
        .map(({ displayName }) => displayName)
        .sort(),
    ),
  );
}

export function recordTyping(event: TypingEvent): void {
  removeTypingUser(event.userId);
  const timer = setTimeout(() => removeTypingUser(event.userId), TYPING_TIMEOUT_MS);
  expiryTimers.set(event.userId, timer);
  useTypingStore.setState(({ events }) => ({ events: [...events, event] }));
}

export function removeTypingUser(userId: string): void {
  clearTimeout(expiryTimers.get(userId));
  expiryTimers.delete(userId);
  useTypingStore.setState(({ events }) => ({
    events: events.filter((event) => event.userId !== userId),
  }));
}

export function clearTyping(): void {
  [...expiryTimers.keys()].forEach(removeTypingUser);
}
