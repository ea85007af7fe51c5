import { focusManager } from '@tanstack/react-query';
import { useEffect, useRef, useSyncExternalStore } from 'react';

import { useLifecycleStore } from '../lifecycle';
import type { ApiSocket } from '../socket/socket.client';
import { TYPING_INTERVAL_MS } from './typing.store';

interface PresenceOptions {
  isScreenFocused: boolean;
  /** The sequence of the newest loaded message. */
  lastSequence: number | undefined;
}

/** While the user views the conversation, suppresses its notices and marks its messages read. */
export function useConversationPresence(
  conversationId: string,
  { isScreenFocused, lastSequence }: PresenceOptions,
): void {
  const socket = useLifecycleStore((state) => state.session?.socket);
  const isInForeground = useSyncExternalStore(subscribeToFocus, () => focusManager.isFocused());
  const isViewing = isScreenFocused && isInForeground;

  useEffect(() => {
    if (!socket || !isViewing) {
      return undefined;
    }
    const unsubscribe = runOnEachConnection(socket, () => socket.emit('join', { conversationId }));
    return () => {
      unsubscribe();
      if (socket.connected) {
        socket.emit('leave', { conversationId });
      }
    };
  }, [socket, conversationId, isViewing]);

  useEffect(() => {
    if (!socket || !isViewing || lastSequence === undefined) {
      return undefined;
    }
    return runOnEachConnection(socket, () =>
      socket.emit('conversation:read', { conversationId, lastReadSequence: lastSequence }),
    );
  }, [socket, conversationId, isViewing, lastSequence]);
}

/** Returns a function to call on each keystroke. It emits `typing` at most once per interval. */
export function useTypingReporter(conversationId: string): () => void {
  const socket = useLifecycleStore((state) => state.session?.socket);
  const lastReportTimeRef = useRef(0);
  return () => {
    if (socket?.connected && Date.now() - lastReportTimeRef.current >= TYPING_INTERVAL_MS) {
      lastReportTimeRef.current = Date.now();
      socket.emit('typing', { conversationId });
    }
  };
}

function subscribeToFocus(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}

/** Calls `callback` now if `socket` is connected, and on each later connection. */
function runOnEachConnection(socket: ApiSocket, callback: () => void): () => void {
  if (socket.connected) {
    callback();
  }
  socket.on('connect', callback);
  return () => void socket.off('connect', callback);
}
