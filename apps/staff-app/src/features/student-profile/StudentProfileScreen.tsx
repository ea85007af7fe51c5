import { refetchActiveQueries, useHasRole } from '@chalkline/api-client';
import { useStudentOverview, type StudentOverview } from '@chalkline/api-client/students';
import {
  Avatar,
  brandColors,
  Hero,
  IconButton,
  Pill,
  Row,
  SegmentedControl,
  Stack,
  Text,
} from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { ArchiveIcon } from 'phosphor-react-native/src/icons/Archive';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useState, type ReactNode } from 'react';

import { RecordLoader } from '../../components/RecordLoader';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { joinDetails } from '../../formatting/details';
import { useScreenParams } from '../../navigation/screen-definition';
import { PROFILE_SECTIONS } from './profile-sections';

/** A longer name is set in smaller type, so that its words fit a narrow phone. */
const MAX_TITLE_LENGTH = 16;

export function StudentProfileScreen(): ReactNode {
  const { id } = useScreenParams<'Student'>();
  return (
    <RecordLoader query={useStudentOverview(id)} title="Student" subject="the student">
      {(student) => <StudentProfile student={student} />}
    </RecordLoader>
  );
}

function StudentProfile({ student }: { student: StudentOverview }): ReactNode {
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  const [selectedLabel, setSelectedLabel] = useState('');
  const sections = PROFILE_SECTIONS.filter(
    ({ isTeachingOnly }) => student.isTeaching || !isTeachingOnly,
  );
  const section = sections.find(({ label }) => label === selectedLabel) ?? sections[0];
  const statistics = sections.flatMap(({ label, Statistic }) =>
    Statistic ? [<Statistic key={label} student={student} />] : [],
  );

  return (
    <Screen
      title="Student"
      subtitle={student.className}
      actions={
        isAdmin && (
          <IconButton
            icon={PencilSimpleIcon}
            accessibilityLabel="Edit student"
            onPress={() => navigation.navigate('StudentEditor', { id: student.id })}
          />
        )
      }
      footer={section?.Footer && <section.Footer student={student} />}
    >
      <ScrollContent onRefresh={refetchActiveQueries}>
        <StudentHero student={student} />
        {statistics.length > 0 && <Row gap="sm">{statistics}</Row>}
        {section && sections.length > 1 && (
          <SegmentedControl
            options={sections.map(({ label }) => ({ value: label, label }))}
            value={section.label}
            onChange={setSelectedLabel}
          />
        )}
        {section && <section.Content student={student} />}
      </ScrollContent>
    </Screen>
  );
}

function StudentHero({ student }: { student: StudentOverview }): ReactNode {
  const hasLongName = student.fullName.length > MAX_TITLE_LENGTH;
  return (
    <Hero>
      <Row>
        <Avatar name={student.fullName} size={hasLongName ? 48 : 64} isOnHero />
        <Stack gap="xs" align="flex-start" isFlexible>
          {!student.isActive && <Pill hue="hero" icon={ArchiveIcon} label="Withdrawn" />}
          <Text
            variant={hasLongName ? 'section' : 'title'}
            role="heading"
            color={brandColors.onHero}
          >
            {student.fullName}
          </Text>
          <Text variant="detail" color={brandColors.onHero}>
            {joinDetails(student.routeName, student.stopName) || 'Doesn’t take the bus'}
          </Text>
        </Stack>
      </Row>
    </Hero>
  );
}
