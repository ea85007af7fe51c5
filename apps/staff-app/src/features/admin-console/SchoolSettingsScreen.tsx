import { useAccount, useSubmitWrite, type WriteResult } from '@chalkline/api-client';
import { updateSchoolWrite } from '@chalkline/api-client/schools';
import { FieldGroup } from '@chalkline/ui';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { CalendarDotsIcon } from 'phosphor-react-native/src/icons/CalendarDots';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormChoiceField, FormMultiChoiceField } from '../../components/forms/FormChoiceField';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { requireText } from '../../components/forms/text-rules';
import { joinDetails } from '../../formatting/details';
import { formatShortWeekday, WEEKDAYS } from '../../formatting/weekdays';
import { RegionFields } from './RegionFields';
import {
  createSettingsRequest,
  createSettingsValues,
  type SettingsValues,
} from './settings-values';

const WEEKDAY_OPTIONS = WEEKDAYS.map((value) => ({ value, label: formatShortWeekday(value) }));

export function SchoolSettingsScreen(): ReactNode {
  const { school } = useAccount();
  const updateSchool = useSubmitWrite(updateSchoolWrite);
  const form = useForm({ defaultValues: createSettingsValues(school) });
  const schoolWeekdays = useWatch({ control: form.control, name: 'schoolWeekdays' });

  function saveSettings(values: SettingsValues): Promise<WriteResult> {
    const body = createSettingsRequest(values);
    const weekdaysText = body.schoolWeekdays.map(formatShortWeekday).join(', ');
    const detail = joinDetails(body.name, body.countryCode, body.timeZone, weekdaysText);
    return updateSchool({ body }, { title: 'School settings', detail });
  }

  return (
    <FormScreen
      title="School settings"
      subtitle={`School code ${school.code}`}
      form={form}
      submitLabel="Save settings"
      successMessage="Settings saved"
      onSubmit={saveSettings}
    >
      <FieldGroup title="School" icon={BuildingsIcon} hue="primary">
        <FormTextField
          control={form.control}
          name="name"
          rules={requireText('Enter the school’s name.')}
          label="School name"
          autoCapitalize="words"
        />
        <RegionFields form={form} />
      </FieldGroup>
      <FieldGroup title="Week" icon={CalendarDotsIcon} hue="primary">
        <FormMultiChoiceField
          control={form.control}
          name="schoolWeekdays"
          rules={{ required: 'Choose at least one day.' }}
          label="School days"
          options={WEEKDAY_OPTIONS}
        />
        <FormChoiceField
          control={form.control}
          name="firstWeekday"
          rules={{
            validate: (weekday, values) =>
              values.schoolWeekdays.includes(weekday) || 'Choose the first school day of the week.',
          }}
          label="Week starts on"
          options={WEEKDAY_OPTIONS.filter(({ value }) => schoolWeekdays.includes(value))}
        />
      </FieldGroup>
    </FormScreen>
  );
}
