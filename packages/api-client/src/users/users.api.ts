// These operations return a password, so they bypass the write queue and the cache.
import { invalidateOperations } from '../cache/query-client';
import * as api from '../generated';
import { USER_QUERIES } from './users.writes';

export async function createUser(body: api.CreateUserRequest): Promise<api.CredentialsResponse> {
  try {
    return (await api.createUser({ body })).data;
  } finally {
    // The user may exist even if the response was lost.
    invalidateOperations(USER_QUERIES);
  }
}

export async function resetUserPassword(userId: string): Promise<api.CredentialsResponse> {
  const { data } = await api.resetUserPassword({ path: { user_id: userId } });
  invalidateOperations(['listUsers']);
  return data;
}
