import { useHasRole } from '@chalkline/api-client';
import { IconButton, SegmentedControl, spacing } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlusGate } from '../../components/PlusGate';
import { Screen } from '../../components/Screen';
import { useScreenParams } from '../../navigation/screen-definition';
import { BadgeList } from './awards/BadgeList';
import { CertificateList } from './awards/CertificateList';
import { CourseList } from './CourseList';

const TABS = [
  { value: 'courses', label: 'Courses' },
  { value: 'certificates', label: 'Certificates' },
  { value: 'badges', label: 'My badges' },
];

export function LearningScreen(): ReactNode {
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  const linkedTab = useScreenParams<'Learning'>()?.id;
  const [tab, setTab] = useState(TABS.find(({ value }) => value === linkedTab)?.value ?? 'courses');

  return (
    <Screen
      title="Learning"
      actions={
        isAdmin && (
          <IconButton
            icon={SlidersHorizontalIcon}
            accessibilityLabel="Manage courses"
            onPress={() => navigation.navigate('ManagedCourses')}
          />
        )
      }
    >
      <View style={styles.tabs}>
        <SegmentedControl options={TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'courses' && <CourseList />}
      {tab === 'certificates' && (
        <PlusGate featureName="Certificates">
          <CertificateList />
        </PlusGate>
      )}
      {tab === 'badges' && (
        <PlusGate featureName="Badges">
          <BadgeList />
        </PlusGate>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
