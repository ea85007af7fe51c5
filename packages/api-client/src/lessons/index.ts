export * from './lessons.hooks';
export * from './lessons.writes';
