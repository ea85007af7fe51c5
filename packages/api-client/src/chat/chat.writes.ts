import type { OperationId } from '../cache/query-client';
import * as api from '../generated';
import { defineWrite, type WriteVariables } from '../queue/write-definition';

export const CONVERSATION_OPERATIONS: readonly OperationId[] = [
  'listConversations',
  'getConversation',
];

export const createGroupWrite = defineWrite({
  operationId: 'createGroup',
  sendRequest: (variables: WriteVariables<api.CreateGroupData>, options) =>
    api.createGroup({ ...variables, ...options }),
  invalidates: CONVERSATION_OPERATIONS,
});

export const renameGroupWrite = defineWrite({
  operationId: 'renameGroup',
  sendRequest: (variables: WriteVariables<api.RenameGroupData>, options) =>
    api.renameGroup({ ...variables, ...options }),
  invalidates: CONVERSATION_OPERATIONS,
});

export const addGroupMembersWrite = defineWrite({
  operationId: 'addGroupMembers',
  sendRequest: (variables: WriteVariables<api.AddGroupMembersData>, options) =>
    api.addGroupMembers({ ...variables, ...options }),
  invalidates: CONVERSATION_OPERATIONS,
});

export const removeGroupMemberWrite = defineWrite({
  operationId: 'removeGroupMember',
  sendRequest: (variables: WriteVariables<api.RemoveGroupMemberData>, options) =>
    api.removeGroupMember({ ...variables, ...options }),
  invalidates: CONVERSATION_OPERATIONS,
});
