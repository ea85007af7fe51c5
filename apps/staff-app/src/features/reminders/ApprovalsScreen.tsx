import { useApprovals } from '@chalkline/api-client/reminders';
import { SegmentedControl, StateCard, type Option } from '@chalkline/ui';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { useState, type ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { SearchableList } from '../../components/SearchableList';
import { ApprovalRow } from './ReminderRows';

type Status = 'pending' | 'decided';

const STATUS_OPTIONS: readonly Option<Status>[] = [
  { value: 'pending', label: 'Pending' },
  { value: 'decided', label: 'Decided' },
];
const EMPTY_STATES = {
  pending: { title: 'Nothing to approve', message: 'Requests sent to you will wait here.' },
  decided: { title: 'No decisions yet', message: 'What you approve or reject is kept here.' },
};

export function ApprovalsScreen(): ReactNode {
  const [status, setStatus] = useState<Status>('pending');
  return (
    <Screen title="Approvals">
      <SearchableList
        query={useApprovals(status)}
        subject="the approvals"
        searchLabel="Search approvals"
        header={
          <SegmentedControl<Status> options={STATUS_OPTIONS} value={status} onChange={setStatus} />
        }
        getSearchText={({ text, ownerName }) => `${text} ${ownerName}`}
        renderRow={(reminder) => <ApprovalRow reminder={reminder} />}
        emptyState={<StateCard icon={SealCheckIcon} hue="people" {...EMPTY_STATES[status]} />}
      />
    </Screen>
  );
}
