import type { Workbook } from '@chalkline/api-client/spreadsheets';

import { useAdapters } from '../../adapters';

const XLSX_MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Returns a function that opens the share sheet for a workbook, as `<name>.xlsx`. */
export function useShareWorkbook(): (name: string, workbook: Workbook) => Promise<void> {
  const { files } = useAdapters();
  return async (name, workbook) =>
    files.shareFile(await files.writeFile(workbook, { name: `${name}.xlsx`, mime: XLSX_MIME }));
}
