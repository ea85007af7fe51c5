export {
  updateDraft,
  useDraft,
  useHasFailedMessage,
  type Draft,
  type OutgoingMessage,
} from './chat.store';
export * from './chat.writes';
export * from './conversations.hooks';
export * from './messages.hooks';
export * from './outbox';
export * from './presence.hooks';
export { useTypingNames } from './typing.store';
