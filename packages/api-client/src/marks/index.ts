export * from './mark-drafts';
export * from './mark-review';
export * from './mark-rules';
export { getCellKey, type MarkChange } from './mark-sheet';
export * from './marks.hooks';
export * from './marks.writes';
export * from './mark-actions';
