import { useKeepAwake } from 'expo-keep-awake';

export function NativeKeepAwake(): null {
  // Releasing the lock rejects on Android if the activity is already destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
