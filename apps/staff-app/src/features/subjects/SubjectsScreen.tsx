import type { SubjectResponse } from '@chalkline/api-client';
import { useSubjects } from '@chalkline/api-client/subjects';
import { IconButton, ListRow, StateCard } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { BooksIcon } from 'phosphor-react-native/src/icons/Books';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { SearchableList } from '../../components/SearchableList';
import { SubjectBlob } from '../../components/SubjectBlob';
import { formatCount } from '../../formatting/counts';

export function SubjectsScreen(): ReactNode {
  const navigation = useNavigation();
  const query = useSubjects();
  const openEditor = (subject?: SubjectResponse): void =>
    navigation.navigate('SubjectEditor', subject);

  return (
    <Screen
      title="Subjects"
      subtitle={query.data && formatCount(query.data.length, 'subject')}
      actions={<IconButton icon={PlusIcon} accessibilityLabel="New subject" onPress={openEditor} />}
    >
      <SearchableList
        query={query}
        subject="the subjects"
        searchLabel="Search subjects"
        getSearchText={({ name }) => name}
        renderRow={(subject) => (
          <ListRow
            title={subject.name}
            leading={<SubjectBlob subject={subject.name} />}
            onPress={() => openEditor(subject)}
          />
        )}
        emptyState={
          <StateCard
            icon={BooksIcon}
            hue="teaching"
            title="No subjects yet"
            message="Add one here, or type it when you add a lesson."
            action={{
              label: 'Add a subject',
              icon: PlusIcon,
              hue: 'teaching',
              onPress: openEditor,
            }}
          />
        }
      />
    </Screen>
  );
}
