import { queryClient } from '../cache/query-client';
import type { LocalFile } from '../config';
import type * as api from '../generated';
import { receiveFile } from '../http/receive-file';
import { sendFile, type FileRequest } from '../http/send-file';

/** After the upload, the server reads and checks up to 20,000 rows before it answers. */
const IMPORT_TIMEOUT_MS = 120_000;

export type Workbook = Uint8Array<ArrayBuffer>;
export type ImportOptions = NonNullable<api.PreviewImportData['query']>;

export interface ImportRequest {
  kind: api.ImportKind;
  file: LocalFile;
  options: ImportOptions;
}

export function previewImport({ kind, file, options }: ImportRequest): Promise<api.ImportResponse> {
  const request: FileRequest<api.PreviewImportData> = {
    method: 'POST',
    url: '/api/v1/imports/{kind}/preview',
    path: { kind },
    query: options,
  };
  return sendFile(request, file, { timeoutMs: IMPORT_TIMEOUT_MS });
}

export async function applyImport({
  kind,
  file,
  options,
}: ImportRequest): Promise<api.ImportResponse> {
  const request: FileRequest<api.ApplyImportData> = {
    method: 'POST',
    url: '/api/v1/imports/{kind}',
    path: { kind },
    query: options,
  };
  const response = await sendFile<api.ImportResponse>(request, file, {
    timeoutMs: IMPORT_TIMEOUT_MS,
  });
  void queryClient.invalidateQueries();
  return response;
}

export function downloadImportTemplate(kind: api.ImportKind): Promise<Workbook> {
  const request: api.DownloadImportTemplateData = {
    url: '/api/v1/imports/{kind}/template',
    path: { kind },
  };
  return receiveFile(request);
}

export function exportAttendance(query: api.ExportAttendanceData['query']): Promise<Workbook> {
  const request: api.ExportAttendanceData = { url: '/api/v1/exports/attendance', query };
  return receiveFile(request);
}

export function exportMarks(query: api.ExportMarksData['query']): Promise<Workbook> {
  const request: api.ExportMarksData = { url: '/api/v1/exports/marks', query };
  return receiveFile(request);
}

export function exportTripEvents(query: api.ExportTripEventsData['query']): Promise<Workbook> {
  const request: api.ExportTripEventsData = { url: '/api/v1/exports/trip-events', query };
  return receiveFile(request);
}
