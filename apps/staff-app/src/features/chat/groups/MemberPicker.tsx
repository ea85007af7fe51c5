import { Avatar, CheckboxRow, SearchField } from '@chalkline/ui';
import { useState, type ReactNode } from 'react';

import { GroupedList } from '../../../components/GroupedList';
import { NoMatchesCard } from '../../../components/NoMatchesCard';
import { toggleValue } from '../../../components/toggle-value';
import { formatRoles } from '../../../formatting/roles';
import { NoColleaguesCard } from '../NoColleaguesCard';
import { useColleagues } from '../use-colleagues';

interface MemberPickerProps {
  selectedIds: readonly string[];
  onChange(selectedIds: string[]): void;
  excludedIds?: readonly string[];
  header?: ReactNode;
}

/** A searchable list of colleagues with a checkbox each. */
export function MemberPicker({
  selectedIds,
  onChange,
  excludedIds,
  header,
}: MemberPickerProps): ReactNode {
  const [search, setSearch] = useState('');
  return (
    <GroupedList
      query={useColleagues(search, excludedIds)}
      subject="your colleagues"
      header={
        <>
          {header}
          <SearchField label="Search staff" value={search} onChangeText={setSearch} />
        </>
      }
      renderRow={({ id, displayName, roles }) => (
        <CheckboxRow
          title={displayName}
          detail={formatRoles(roles)}
          leading={<Avatar name={displayName} />}
          isChecked={selectedIds.includes(id)}
          onToggle={() => onChange(toggleValue(selectedIds, id))}
        />
      )}
      emptyState={search ? <NoMatchesCard /> : <NoColleaguesCard />}
    />
  );
}
