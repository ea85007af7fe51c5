import { useHasRole, useSchoolTime } from '@chalkline/api-client';
import { useDuties } from '@chalkline/api-client/duties';
import { IconButton, SegmentedControl, StateCard } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import { useState, type ReactNode } from 'react';

import { PERIOD_OPTIONS, type Period } from '../../components/periods';
import { Screen } from '../../components/Screen';
import { SearchableList } from '../../components/SearchableList';
import { formatRelativeDate } from '../../formatting/dates';
import { DutyRow } from './DutyRow';

export function DutiesScreen(): ReactNode {
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  const today = useSchoolTime().date;
  const [period, setPeriod] = useState<Period>('upcoming');
  const openEditor = (id?: string): void => navigation.navigate('DutyEditor', { id });

  return (
    <Screen
      title="Duties"
      actions={
        isAdmin && <IconButton icon={PlusIcon} accessibilityLabel="Add duty" onPress={openEditor} />
      }
    >
      <SearchableList
        query={useDuties({ period })}
        subject="the duties"
        searchLabel="Search duties"
        getSearchText={({ place, officerName }) => `${place} ${officerName}`}
        header={<SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />}
        getSectionLabel={({ date }) => formatRelativeDate(date, today)}
        renderRow={(duty) => (
          <DutyRow
            key={duty.id}
            duty={duty}
            onPress={isAdmin ? () => openEditor(duty.id) : undefined}
          />
        )}
        emptyState={
          <StateCard
            icon={ShieldCheckIcon}
            hue="people"
            title={`No ${period} duties`}
            message={
              isAdmin
                ? 'Give an officer a place and a time.'
                : 'We’ll tell you when you’re given one.'
            }
            action={
              isAdmin
                ? { label: 'New duty', icon: PlusIcon, hue: 'people', onPress: openEditor }
                : undefined
            }
          />
        }
      />
    </Screen>
  );
}
