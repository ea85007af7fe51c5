import { useHasRole } from '@chalkline/api-client';
import { useGuardianContacts } from '@chalkline/api-client/chat';
import {
  Avatar,
  IconBlob,
  ListGroup,
  ListRow,
  SearchField,
  SegmentedControl,
  spacing,
  Stack,
  StateCard,
  type Option,
} from '@chalkline/ui';
import { StackActions, useNavigation } from '@react-navigation/native';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GroupedList } from '../../components/GroupedList';
import { NoMatchesCard } from '../../components/NoMatchesCard';
import { Screen } from '../../components/Screen';
import { useDebouncedSearch } from '../../components/use-debounced-search';
import { formatRoles } from '../../formatting/roles';
import { formatGuardianRole } from './chat-text';
import { NoColleaguesCard } from './NoColleaguesCard';
import { useColleagues } from './use-colleagues';

type ContactKind = 'staff' | 'guardians';

const KIND_OPTIONS: readonly Option<ContactKind>[] = [
  { value: 'staff', label: 'Staff' },
  { value: 'guardians', label: 'Parents' },
];

export function NewChatScreen(): ReactNode {
  const [kind, setKind] = useState<ContactKind>('staff');
  const { search, fieldProps } = useDebouncedSearch();
  const isStaff = kind === 'staff';

  return (
    <Screen title="New chat">
      <Stack style={styles.controls}>
        <SegmentedControl options={KIND_OPTIONS} value={kind} onChange={setKind} />
        <SearchField
          label={isStaff ? 'Search staff' : 'Search parents or students'}
          {...fieldProps}
        />
      </Stack>
      {isStaff ? <ColleagueList search={fieldProps.value} /> : <GuardianList search={search} />}
    </Screen>
  );
}

function ColleagueList({ search }: { search: string }): ReactNode {
  const navigation = useNavigation();
  const canCreateGroup = useHasRole('teacher', 'admin');
  return (
    <GroupedList
      query={useColleagues(search)}
      subject="your colleagues"
      header={
        canCreateGroup &&
        !search && (
          <ListGroup>
            <ListRow
              title="New group"
              detail="Several colleagues"
              leading={<IconBlob icon={UsersThreeIcon} hue="chat" />}
              onPress={() => navigation.dispatch(StackActions.replace('NewGroup'))}
            />
          </ListGroup>
        )
      }
      renderRow={({ id, displayName, roles }) => (
        <ListRow
          title={displayName}
          detail={formatRoles(roles)}
          leading={<Avatar name={displayName} />}
          onPress={() => navigation.dispatch(StackActions.replace('StaffChat', { id }))}
        />
      )}
      emptyState={search ? <NoMatchesCard /> : <NoColleaguesCard />}
    />
  );
}

function GuardianList({ search }: { search: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <GroupedList
      query={useGuardianContacts(search)}
      subject="the parents"
      renderRow={({ id, name, studentNames }) => (
        <ListRow
          title={name}
          detail={formatGuardianRole(studentNames)}
          leading={<Avatar name={name} />}
          onPress={() => navigation.dispatch(StackActions.replace('GuardianChat', { id }))}
        />
      )}
      emptyState={
        search ? (
          <NoMatchesCard />
        ) : (
          <StateCard
            icon={UsersIcon}
            hue="chat"
            title="No parents to message"
            message="An administrator can add guardians to your students."
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
