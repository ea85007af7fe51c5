import type { ConversationResponse, ConversationSummaryResponse } from '@chalkline/api-client';

import { formatCount } from '../../formatting/counts';
import { formatRoles } from '../../formatting/roles';

export function formatGuardianRole(studentNames: readonly string[]): string {
  return studentNames.length > 0 ? `Guardian of ${studentNames.join(', ')}` : 'Guardian';
}

export function formatSubtitle(conversation: ConversationResponse, userId: string): string {
  const { kind, members, studentNames } = conversation;
  switch (kind) {
    case 'group':
      return formatCount(members.length, 'member');
    case 'guardian':
      return formatGuardianRole(studentNames);
    case 'direct':
      return formatRoles(members.find(({ id }) => id !== userId)?.roles ?? []);
  }
}

/** Returns the last message, with its sender where the title does not imply it. */
export function formatLastMessage(summary: ConversationSummaryResponse, userId: string): string {
  const { kind, preview, senderId, senderName } = summary.lastMessage;
  if (kind === 'system') {
    return preview;
  }
  if (senderId === userId) {
    return `You: ${preview}`;
  }
  return summary.kind === 'group' ? `${getFirstName(senderName)}: ${preview}` : preview;
}

/** Returns "Mei is typing…", or an empty string if `names` is empty. */
export function formatTyping(names: readonly string[]): string {
  const subject =
    names.length > 2 ? `${names.length} people` : names.map(getFirstName).join(' and ');
  return subject && `${subject} ${names.length === 1 ? 'is' : 'are'} typing…`;
}

/** Returns "1:05". */
export function formatDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

function getFirstName(name: string): string {
  return name.split(' ')[0] ?? name;
}
