export * from './students.hooks';
export * from './students.writes';
