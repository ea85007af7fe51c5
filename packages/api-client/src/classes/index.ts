export { canWriteSubject, getDefaultSubject, listClassSubjects } from './class-permissions';
export * from './classes.hooks';
export * from './classes.writes';
