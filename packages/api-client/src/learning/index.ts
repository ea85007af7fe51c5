export * from './learning.hooks';
export * from './learning.writes';
