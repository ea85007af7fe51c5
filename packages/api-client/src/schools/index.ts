export * from './schools.api';
export * from './schools.hooks';
export * from './schools.writes';
