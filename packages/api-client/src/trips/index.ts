export type { RiderStatus } from './pending-trip-writes';
export * from './trip-actions';
export { listAllowedKinds, type RiderState } from './trip-transitions';
export * from './trips.hooks';
