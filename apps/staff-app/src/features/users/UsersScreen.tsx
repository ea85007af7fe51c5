import { useUsers } from '@chalkline/api-client/users';
import {
  Avatar,
  IconButton,
  ListRow,
  SearchField,
  SegmentedControl,
  StateCard,
} from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { IdentificationBadgeIcon } from 'phosphor-react-native/src/icons/IdentificationBadge';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactNode } from 'react';

import { GroupedList } from '../../components/GroupedList';
import { NoMatchesCard } from '../../components/NoMatchesCard';
import { Screen } from '../../components/Screen';
import { useDebouncedSearch } from '../../components/use-debounced-search';
import { joinDetails } from '../../formatting/details';
import { formatRoles } from '../../formatting/roles';

const STATUS_OPTIONS = [
  { value: 'active', label: 'Active' },
  { value: 'deactivated', label: 'Deactivated' },
];

export function UsersScreen(): ReactNode {
  const navigation = useNavigation();
  const [status, setStatus] = useState('active');
  const { search, fieldProps } = useDebouncedSearch();
  const query = useUsers({ search, isActive: status === 'active' });

  return (
    <Screen
      title="Staff"
      subtitle="Accounts and roles"
      actions={
        <IconButton
          icon={PlusIcon}
          accessibilityLabel="New staff member"
          onPress={() => navigation.navigate('UserEditor')}
        />
      }
    >
      <GroupedList
        query={query}
        subject="the staff"
        header={
          <>
            <SegmentedControl options={STATUS_OPTIONS} value={status} onChange={setStatus} />
            <SearchField label="Search staff" {...fieldProps} />
          </>
        }
        renderRow={({ id, displayName, roles, mustChangePassword }) => (
          <ListRow
            title={displayName}
            detail={joinDetails(formatRoles(roles), mustChangePassword && 'Temporary password')}
            leading={<Avatar name={displayName} />}
            onPress={() => navigation.navigate('UserEditor', { id })}
          />
        )}
        emptyState={
          search ? (
            <NoMatchesCard />
          ) : (
            <StateCard
              icon={IdentificationBadgeIcon}
              hue="people"
              title="Nobody is deactivated"
              message="Accounts that you deactivate are kept here."
            />
          )
        }
      />
    </Screen>
  );
}
