export * from './users.api';
export * from './users.hooks';
export * from './users.writes';
