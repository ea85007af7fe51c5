import { useAccount, type QueryState, type StaffMemberResponse } from '@chalkline/api-client';
import { useStaff } from '@chalkline/api-client/users';

import { formatRoles } from '../../formatting/roles';
import { matchesSearch } from '../../formatting/search';

/** Returns the other active staff whose name or role matches `search`. */
export function useColleagues(
  search: string,
  excludedIds: readonly string[] = [],
): QueryState<StaffMemberResponse[]> {
  const { user } = useAccount();
  const { data: staff, error, refetch } = useStaff();
  const colleagues = staff?.filter(
    ({ id, displayName, roles }) =>
      id !== user.id &&
      !excludedIds.includes(id) &&
      matchesSearch(`${displayName} ${formatRoles(roles)}`, search),
  );
  return { data: colleagues, error, refetch };
}
