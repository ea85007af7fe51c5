import type { Domain } from '../domain';
import * as writes from './lessons.writes';

export const lessonsDomain: Domain = {
  writes: Object.values(writes),
  persistedOperations: ['getLessonPlan', 'getLesson'],
};
