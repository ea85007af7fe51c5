export * from './timetable.hooks';
export type { SlotFilter } from './timetable.queries';
export * from './timetable.writes';
