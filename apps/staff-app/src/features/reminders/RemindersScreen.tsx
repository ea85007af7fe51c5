import { useSchoolTime } from '@chalkline/api-client';
import { useReminders } from '@chalkline/api-client/reminders';
import { Button, SegmentedControl, StateCard, type ButtonProps, type Option } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { AlarmIcon } from 'phosphor-react-native/src/icons/Alarm';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { SearchableList } from '../../components/SearchableList';
import { getDueSection } from './due-times';
import { ReminderRow } from './ReminderRows';

type Status = 'open' | 'done';

const STATUS_OPTIONS: readonly Option<Status>[] = [
  { value: 'open', label: 'To do' },
  { value: 'done', label: 'Done' },
];

export function RemindersScreen(): ReactNode {
  const navigation = useNavigation();
  const now = useSchoolTime();
  const [status, setStatus] = useState<Status>('open');
  const query = useReminders(status);
  const showsCreatePrompt = status === 'open' && query.data?.length === 0;
  const createButton: ButtonProps = {
    label: 'New reminder',
    icon: PlusIcon,
    onPress: () => navigation.navigate('ReminderEditor'),
  };

  return (
    <Screen title="Reminders" footer={!showsCreatePrompt && <Button {...createButton} />}>
      <SearchableList
        query={query}
        subject="your reminders"
        searchLabel="Search reminders"
        header={
          <SegmentedControl<Status> options={STATUS_OPTIONS} value={status} onChange={setStatus} />
        }
        getSearchText={({ text }) => text}
        getSectionLabel={status === 'open' ? (reminder) => getDueSection(reminder, now) : undefined}
        renderRow={(reminder) => <ReminderRow reminder={reminder} />}
        emptyState={
          status === 'open' ? (
            <StateCard
              icon={AlarmIcon}
              hue="warning"
              title="No reminders"
              message="Add one and we’ll tell you when it’s due."
              action={createButton}
            />
          ) : (
            <StateCard
              icon={CheckCircleIcon}
              hue="success"
              title="Nothing done yet"
              message="Reminders you tick off are kept here."
            />
          )
        }
      />
    </Screen>
  );
}
