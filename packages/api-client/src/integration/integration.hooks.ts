import { useQuery } from '@tanstack/react-query';

import type { QueryState } from '../cache/query-state';
import type { IntegrationStatusResponse } from '../generated';
import { getIntegrationStatusOptions } from '../generated/@tanstack/react-query.gen';

export function useIntegrationStatus(): QueryState<IntegrationStatusResponse> {
  return useQuery(getIntegrationStatusOptions());
}
