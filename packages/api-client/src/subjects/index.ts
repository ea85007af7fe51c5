export * from './subjects.hooks';
export * from './subjects.writes';
