import type { Domain } from '../domain';
import { revokeIntegrationKeyWrite } from './integration.writes';

export const integrationDomain: Domain = { writes: [revokeIntegrationKeyWrite] };
