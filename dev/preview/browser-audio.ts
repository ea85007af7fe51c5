import { createAudioAdapter } from '../../apps/staff-app/src/adapters/native/audio';
import { fetchBlob } from './browser-files';

/** The app's own recorder and player. A browser records WebM. */
export const browserAudio = createAudioAdapter(async (uri) => ({
  uri,
  name: 'Voice message.weba',
  mime: 'audio/webm',
  sizeBytes: (await fetchBlob(uri)).size,
}));
