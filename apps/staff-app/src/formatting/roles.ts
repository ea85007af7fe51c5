import type { Role } from '@chalkline/api-client';

import { joinDetails } from './details';

export const ROLE_LABELS: Record<Role, string> = {
  driver: 'Driver',
  teacher: 'Teacher',
  officer: 'Officer',
  admin: 'Administrator',
};

export function formatRoles(roles: readonly Role[]): string {
  return joinDetails(...roles.map((role) => ROLE_LABELS[role]));
}
