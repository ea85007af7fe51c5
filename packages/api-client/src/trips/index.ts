export type { LiveBus, SignalStatus } from './bus-signal';
export * from './live-buses.hooks';
export type { RiderStatus } from './pending-trip-writes';
export { setSharedTrip, type LocationFix } from './position-sharing';
export { reportFixes } from './report-fixes';
export * from './trip-actions';
export { listAllowedKinds, type RiderState } from './trip-transitions';
export * from './trips.hooks';
export { reportTripDelayWrite } from './trips.writes';
