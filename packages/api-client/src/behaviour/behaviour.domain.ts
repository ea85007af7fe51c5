import { queryClient } from '../cache/query-client';
import { hasTeachingRole } from '../classes/class-permissions';
import type { Domain } from '../domain';
import { getRecentBehaviourOptions } from '../generated/@tanstack/react-query.gen';
import * as writes from './behaviour.writes';

export const behaviourDomain: Domain = {
  writes: Object.values(writes),
  persistedOperations: ['getRecentBehaviour'],

  async prefetchQueries(account) {
    if (hasTeachingRole(account)) {
      await queryClient.query(getRecentBehaviourOptions());
    }
  },
};
