export * from './classes.hooks';
export * from './classes.writes';
