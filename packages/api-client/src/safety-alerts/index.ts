export * from './safety-alerts.hooks';
export * from './safety-alerts.writes';
