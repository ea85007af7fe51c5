export { markTourSeen } from './tour.writes';
