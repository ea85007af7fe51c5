import type { Option } from '@chalkline/ui';

export type Period = 'upcoming' | 'past';

export const PERIOD_OPTIONS: readonly Option<Period>[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];
