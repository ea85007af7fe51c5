export * from './schools.hooks';
export * from './schools.writes';
