export * from './attendance.hooks';
export * from './attendance.writes';
export * from './attendance-actions';
export type { AttendanceSheet, SheetRow } from './attendance-sheet';
export { countStatuses, GATE } from './overview-updates';
export type { AttendanceOverview, SheetSummary } from './attendance-overview';
export { isLateAllowed } from './late-rule';
