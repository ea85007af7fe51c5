import type { GuardianResponse } from '@chalkline/api-client';
import { useGuardians } from '@chalkline/api-client/students';
import { Avatar, ListRow, SearchField, StateCard } from '@chalkline/ui';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import type { ReactNode } from 'react';

import { NoMatchesCard } from '../../components/NoMatchesCard';
import { SheetList } from '../../components/SheetList';
import { useDebouncedSearch } from '../../components/use-debounced-search';

/** The content of a full-height sheet that finds one of the school's guardians. */
export function GuardianSearch({
  onSelect,
}: {
  onSelect(guardian: GuardianResponse): void;
}): ReactNode {
  const { search, fieldProps } = useDebouncedSearch();
  return (
    <SheetList
      query={useGuardians(search)}
      subject="the guardians"
      header={<SearchField label="Search guardians" {...fieldProps} />}
      renderRow={(guardian) => (
        <ListRow
          title={guardian.name}
          detail={guardian.studentNames.join(', ')}
          leading={<Avatar name={guardian.name} />}
          onPress={() => onSelect(guardian)}
        />
      )}
      emptyState={
        search ? (
          <NoMatchesCard />
        ) : (
          <StateCard
            icon={UsersIcon}
            hue="chat"
            title="No guardians yet"
            message="Go back and choose Add a guardian."
          />
        )
      }
    />
  );
}
