export * from './online-classes.hooks';
export * from './online-classes.writes';
