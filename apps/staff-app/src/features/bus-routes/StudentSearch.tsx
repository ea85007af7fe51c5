import type { StudentSummaryResponse } from '@chalkline/api-client';
import { useStudents } from '@chalkline/api-client/students';
import { Avatar, CheckboxRow, SearchField, StateCard } from '@chalkline/ui';
import { StudentIcon } from 'phosphor-react-native/src/icons/Student';
import type { ReactNode } from 'react';

import { NoMatchesCard } from '../../components/NoMatchesCard';
import { SheetList } from '../../components/SheetList';
import { useDebouncedSearch } from '../../components/use-debounced-search';
import { joinDetails } from '../../formatting/details';

interface StudentSearchProps {
  selectedIds: readonly string[];
  onToggle(student: StudentSummaryResponse): void;
}

/** The content of a full-height sheet that selects students from the whole school. */
export function StudentSearch({ selectedIds, onToggle }: StudentSearchProps): ReactNode {
  const { search, fieldProps } = useDebouncedSearch();
  return (
    <SheetList
      query={useStudents({ search })}
      subject="the students"
      header={<SearchField label="Search by name or ID" {...fieldProps} />}
      renderRow={(student) => (
        <CheckboxRow
          title={student.fullName}
          detail={joinDetails(student.className, student.routeName, student.stopName)}
          leading={<Avatar name={student.fullName} />}
          isChecked={selectedIds.includes(student.id)}
          onToggle={() => onToggle(student)}
        />
      )}
      emptyState={
        search ? (
          <NoMatchesCard />
        ) : (
          <StateCard
            icon={StudentIcon}
            hue="people"
            title="No students yet"
            message="Add them under Students in the Admin Console."
          />
        )
      }
    />
  );
}
