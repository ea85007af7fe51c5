import type { SchoolTime } from '@chalkline/api-client';
import { isOutgoingMessage, type ChatMessage } from '@chalkline/api-client/chat';

import { formatRelativeDate } from '../../../formatting/dates';

const MAX_RUN_GAP_MS = 5 * 60_000;

/** A run is a sender's consecutive messages, which share one name and one avatar. */
export interface MessageRowData {
  message: ChatMessage;
  isOwn: boolean;
  time: string;
  /** Set on the first message of each day. */
  dayLabel: string | undefined;
  isFirstUnread: boolean;
  startsRun: boolean;
  endsRun: boolean;
}

interface RowOptions {
  userId: string;
  today: string;
  firstUnreadSequence: number | undefined;
  convertTimestamp(timestamp: string): SchoolTime;
}

export function createMessageRows(
  messages: readonly ChatMessage[],
  { userId, today, firstUnreadSequence, convertTimestamp }: RowOptions,
): MessageRowData[] {
  const getSenderId = (message: ChatMessage): string =>
    isOutgoingMessage(message) ? userId : message.senderId;
  const times = messages.map(({ sentAt }) => convertTimestamp(sentAt));

  function continuesRun(index: number): boolean {
    const [previous, current] = [messages[index - 1], messages[index]];
    return (
      previous !== undefined &&
      current !== undefined &&
      !isSystemMessage(previous) &&
      !isSystemMessage(current) &&
      getSenderId(previous) === getSenderId(current) &&
      times[index - 1]?.date === times[index]?.date &&
      Date.parse(current.sentAt) - Date.parse(previous.sentAt) < MAX_RUN_GAP_MS
    );
  }

  return messages.map((message, index) => {
    const { date, time } = convertTimestamp(message.sentAt);
    return {
      message,
      isOwn: getSenderId(message) === userId,
      time,
      dayLabel: date === times[index - 1]?.date ? undefined : formatRelativeDate(date, today),
      isFirstUnread: !isOutgoingMessage(message) && message.sequence === firstUnreadSequence,
      startsRun: !continuesRun(index),
      endsRun: !continuesRun(index + 1),
    };
  });
}

export function isSystemMessage(message: ChatMessage): boolean {
  return !isOutgoingMessage(message) && message.kind === 'system';
}
