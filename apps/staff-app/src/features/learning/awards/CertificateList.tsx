import { useCertificates } from '@chalkline/api-client/learning';
import { ListRow, StateCard } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { CertificateIcon } from 'phosphor-react-native/src/icons/Certificate';
import { CheckFatIcon } from 'phosphor-react-native/src/icons/CheckFat';
import type { ReactNode } from 'react';

import { SearchableList } from '../../../components/SearchableList';
import { joinDetails } from '../../../formatting/details';
import { formatIssueDate } from './certificate-text';
import { Medal } from './Medal';

export function CertificateList(): ReactNode {
  const navigation = useNavigation();
  return (
    <SearchableList
      query={useCertificates()}
      subject="your certificates"
      searchLabel="Search certificates"
      getSearchText={({ title }) => title}
      renderRow={({ id, title, courseId, issuedAt }) => (
        <ListRow
          title={title}
          detail={joinDetails(courseId ? 'Course' : 'Achievement', formatIssueDate(issuedAt))}
          leading={<Medal icon={CheckFatIcon} size={48} />}
          onPress={() => navigation.navigate('Certificate', { id })}
        />
      )}
      emptyState={
        <StateCard
          icon={CertificateIcon}
          hue="teaching"
          title="No certificates yet"
          message="Complete a course to earn your first one."
        />
      }
    />
  );
}
