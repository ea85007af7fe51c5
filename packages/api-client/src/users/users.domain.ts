import type { Domain } from '../domain';
import { setUserStatusWrite, updateUserWrite } from './users.writes';

export const usersDomain: Domain = { writes: [updateUserWrite, setUserStatusWrite] };
