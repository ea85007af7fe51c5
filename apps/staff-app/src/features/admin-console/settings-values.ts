import type { SchoolResponse, UpdateSchoolRequest } from '@chalkline/api-client';

import { sortWeekdays } from '../../formatting/weekdays';

export interface SettingsValues extends UpdateSchoolRequest {
  firstWeekday: number;
}

export function createSettingsValues({
  name,
  countryCode,
  timeZone,
  schoolWeekdays,
}: SchoolResponse): SettingsValues {
  return { name, countryCode, timeZone, schoolWeekdays, firstWeekday: schoolWeekdays[0] ?? 1 };
}

export function createSettingsRequest({
  firstWeekday,
  schoolWeekdays,
  ...values
}: SettingsValues): UpdateSchoolRequest {
  return { ...values, schoolWeekdays: sortWeekdays(schoolWeekdays, firstWeekday) };
}
