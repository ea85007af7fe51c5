export * from './exams.hooks';
export * from './exams.writes';
