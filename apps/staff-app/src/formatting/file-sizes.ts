const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Returns "240 KB" or "2.4 MB". */
export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < MEGABYTE
    ? `${Math.ceil(sizeBytes / KILOBYTE)} KB`
    : `${(sizeBytes / MEGABYTE).toFixed(1)} MB`;
}
