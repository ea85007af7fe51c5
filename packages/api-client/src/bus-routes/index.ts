export * from './bus-routes.hooks';
export * from './bus-routes.writes';
