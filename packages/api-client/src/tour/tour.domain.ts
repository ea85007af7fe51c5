import type { Domain } from '../domain';
import { markTourSeenWrite } from './tour.writes';

export const tourDomain: Domain = { writes: [markTourSeenWrite] };
