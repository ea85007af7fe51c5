import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { QueryState } from '../cache/query-state';
import type { ImportResponse } from '../generated';
import { previewImport, type ImportRequest } from './spreadsheets.api';

/** While `isFetching`, `data` is the preview of the previous options. */
export function useImportPreview(
  request: ImportRequest,
): QueryState<ImportResponse> & { isFetching: boolean } {
  return useQuery({
    queryKey: ['previewImport', request],
    queryFn: () => previewImport(request),
    placeholderData: keepPreviousData,
    // Every fetch uploads the whole file.
    staleTime: 'static',
    gcTime: 0,
  });
}
