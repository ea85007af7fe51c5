import type { ClassResponse } from '../generated';
import { enqueueWrite } from '../queue/write-definition';
import type { MarkChange } from './mark-sheet';
import { saveMarksWrite } from './marks.writes';

export type MarkSaveStatus = 'saved' | 'pending' | 'rejected';

/**
 * Resolves once `changes` are stored on the phone. `onStatus` then receives the first outcome of
 * sending them. Refused marks always move to the "Not saved" list.
 */
export function queueMarks(
  schoolClass: Pick<ClassResponse, 'id' | 'name'>,
  changes: MarkChange[],
  onStatus: (status: MarkSaveStatus) => void,
): Promise<void> {
  const summary = {
    title: `Marks for ${schoolClass.name}`,
    detail: changes.map(({ label, score }) => `${label}: ${score ?? 'no mark'}`).join('\n'),
  };
  return enqueueWrite(saveMarksWrite, { classId: schoolClass.id, changes }, summary, {
    observer: {
      onSaved: () => onStatus('saved'),
      onDelayed: () => onStatus('pending'),
      onRejected: () => {
        onStatus('rejected');
        return false;
      },
    },
  });
}
