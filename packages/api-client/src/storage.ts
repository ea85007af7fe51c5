import type { KeyValueStorage } from './config';

export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | null> {
  return JSON.parse((await storage.getItem(key)) ?? 'null');
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Parses the value of every key that starts with `prefix`. */
export async function readJsonByPrefix<Value>(
  storage: KeyValueStorage,
  prefix: string,
): Promise<Value[]> {
  const entries = await storage.multiGet(await listKeys(storage, prefix));
  return entries.flatMap(([, json]) => (json === null ? [] : [JSON.parse(json)]));
}
