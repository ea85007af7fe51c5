export * from './duties.hooks';
export * from './duties.writes';
