import type { StudentSummaryResponse } from '@chalkline/api-client';
import { Avatar, ListRow } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

interface StudentRowProps {
  student: Pick<StudentSummaryResponse, 'id' | 'fullName'>;
  detail?: string;
}

/** A list row that opens the student's profile. */
export function StudentRow({ student: { id, fullName }, detail }: StudentRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ListRow
      title={fullName}
      detail={detail}
      leading={<Avatar name={fullName} />}
      onPress={() => navigation.navigate('Student', { id })}
    />
  );
}
