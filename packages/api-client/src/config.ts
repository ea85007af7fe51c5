/** The part of AsyncStorage's interface that this package uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Holds one secret string. `readTokens` may reject while the phone is locked. */
export interface TokenStore {
  readTokens(): Promise<string | null>;
  writeTokens(serializedTokens: string): Promise<void>;
  deleteTokens(): Promise<void>;
}

/** A file on the phone. */
export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

/** Reads local files, and keeps those of unsent writes and messages where the OS cannot clear them. */
export interface FileStore {
  /** Returns a multipart body whose `file` part is `file`. */
  createFormData(file: LocalFile): Promise<FormData>;
  storeFile(writeId: string, fileId: string, sourceUri: string): Promise<void>;
  /** Returns null if the copy is missing. The URI can change between launches. */
  findStoredUri(writeId: string, fileId: string): string | null;
  deleteStoredFiles(writeId: string): void;
}

export interface ApiConfig {
  /** The server's origin, without a trailing slash. */
  baseUrl: string;
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  fileStore: FileStore;
  createUuid(): string;
}

let apiConfig: ApiConfig | undefined;

export function setApiConfig(config: ApiConfig): void {
  apiConfig = config;
}

export function getApiConfig(): ApiConfig {
  if (!apiConfig) {
    throw new Error('getApiConfig was called before startApiClient.');
  }
  return apiConfig;
}

export function createUuid(): string {
  return getApiConfig().createUuid();
}

/** Converts a server-relative `path` from a response to an absolute URL. */
export function resolveUrl(path: string): string {
  return `${getApiConfig().baseUrl}${path}`;
}
