import type { Domain } from './domain';
import { tripsDomain } from './trips/trips.domain';

export const DOMAINS: readonly Domain[] = [tripsDomain];
