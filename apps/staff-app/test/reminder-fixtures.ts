import { mockServer } from './render-app';

export const REMINDER = {
  id: 'reminder-1',
  ownerId: 'user-1',
  ownerName: 'Nadia Karim',
  text: 'Book the museum coach',
  dueAt: '2027-01-12T12:30:00Z',
  notifyAt: '2027-01-12T12:30:00Z',
  doneAt: null,
  images: [],
  version: 3,
  needsApproval: false,
  approval: 'none',
  approverId: null,
  approverName: null,
  decidedAt: null,
  rejectReason: null,
};

export function respondWithItems(route: string, ...items: object[]) {
  mockServer.respond(route, { items, nextCursor: null });
}
