export * from './integration.api';
export * from './integration.hooks';
export * from './integration.writes';
