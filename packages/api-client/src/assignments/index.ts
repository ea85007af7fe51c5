export * from './assignments.hooks';
export * from './assignments.writes';
