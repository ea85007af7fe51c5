import type { CountryResponse } from '@chalkline/api-client';
import { useCountries } from '@chalkline/api-client/schools';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { FormQuerySelectField } from '../../components/forms/FormQuerySelectField';
import type { SelectOption } from '../../components/SelectSheet';
import type { SettingsValues } from './settings-values';

/** The school's country, and a time zone of that country. */
export function RegionFields({ form }: { form: UseFormReturn<SettingsValues> }): ReactNode {
  const query = useCountries();
  const [countryCode, timeZone] = useWatch({
    control: form.control,
    name: ['countryCode', 'timeZone'],
  });

  function selectOnlyTimeZone(): void {
    const country = query.data?.find(({ code }) => code === form.getValues('countryCode'));
    if (country?.timeZones.length === 1 && country.timeZones[0]) {
      form.setValue('timeZone', country.timeZones[0], { shouldDirty: true });
    }
  }

  return (
    <>
      <FormQuerySelectField
        control={form.control}
        name="countryCode"
        rules={{ onChange: selectOnlyTimeZone }}
        label="Country"
        hint="Sets the public holidays on the timetable."
        query={query}
        getOptions={(countries) =>
          countries.map(({ code, name }) => ({ value: code, label: name }))
        }
      />
      <FormQuerySelectField
        control={form.control}
        name="timeZone"
        label="Time zone"
        hint="Every date and time in the app follows it."
        query={query}
        getOptions={(countries) => listTimeZoneOptions(countries, countryCode, timeZone)}
      />
    </>
  );
}

/** Lists the zones of `countryCode` first. `selectedZone` is included even if no country has it. */
function listTimeZoneOptions(
  countries: readonly CountryResponse[],
  countryCode: string,
  selectedZone: string,
): SelectOption[] {
  const options = [
    ...countries.filter(({ code }) => code === countryCode),
    ...countries.filter(({ code }) => code !== countryCode),
  ].flatMap(({ name, timeZones }) =>
    timeZones.map((zone) => ({ value: zone, label: formatZoneCity(zone), detail: name })),
  );
  return options.some(({ value }) => value === selectedZone)
    ? options
    : [{ value: selectedZone, label: selectedZone }, ...options];
}

/** Returns "New York" for "America/New_York". */
function formatZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
