import { refetchActiveQueries, useAccount, useHasRole, useSchoolTime } from '@chalkline/api-client';
import { IconButton } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import type { ReactNode } from 'react';

import { useHasPlus } from '../../components/PlusGate';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { formatLongDate } from '../../formatting/dates';
import { SetupHomeCard } from '../admin-console/SetupHomeCard';
import { AttendanceHomeCard } from '../attendance/AttendanceHomeCard';
import { ChatHomeCard } from '../chat/ChatHomeCard';
import { DutiesHomeCard } from '../duties/DutiesHomeCard';
import { GradingHomeCard } from '../exams/GradingHomeCard';
import { NoticeBell } from '../notices/NoticeBell';
import { OnlineClassesHomeCard } from '../online-classes/OnlineClassesHomeCard';
import { ApprovalsHomeCard, RemindersHomeCard } from '../reminders/ReminderHomeCards';
import { SafetyAlertCards } from '../safety-alerts/SafetyAlertCards';
import { ClassesHomeCard, NextClassHomeCard } from '../timetable/TimetableHomeCards';
import { LiveBusesHomeCard } from '../trips/live/LiveBusesHomeCard';
import { RouteHomeCard } from '../trips/RouteHomeCard';
import { StopsHomeCard } from '../trips/StopsHomeCard';
import { formatGreeting } from './greeting';
import { HomeCards } from './HomeCards';

export function HomeScreen(): ReactNode {
  const navigation = useNavigation();
  const { user } = useAccount();
  const now = useSchoolTime();
  const isDriver = useHasRole('driver');
  const canReadStudents = useHasRole('teacher', 'officer', 'admin');
  const canTeach = useHasRole('teacher', 'admin');
  const hasDuties = useHasRole('officer', 'admin');
  const isAdmin = useHasRole('admin');
  const isTeacher = useHasRole('teacher');
  const hasPlus = useHasPlus();

  return (
    <Screen
      title={formatGreeting(now.time, user.displayName)}
      subtitle={formatLongDate(now.date)}
      actions={
        <>
          {canReadStudents && (
            <IconButton
              icon={MagnifyingGlassIcon}
              accessibilityLabel="Find a student"
              onPress={() => navigation.navigate('Students', { focusesSearch: true })}
            />
          )}
          <NoticeBell />
        </>
      }
    >
      <ScrollContent onRefresh={refetchActiveQueries}>
        <HomeCards>
          <SafetyAlertCards />
          {isDriver && <RouteHomeCard />}
          {/* A screen has one hero, which for a driver is the route. */}
          {canTeach && !isDriver && <NextClassHomeCard />}
          {isAdmin && <SetupHomeCard />}
          {isAdmin && <LiveBusesHomeCard />}
          {canReadStudents && <AttendanceHomeCard />}
          {canTeach && <ClassesHomeCard includesNextClass={isDriver} />}
          {isTeacher && hasPlus && <OnlineClassesHomeCard />}
          {hasDuties && <DutiesHomeCard />}
          {isAdmin && <ApprovalsHomeCard />}
          <RemindersHomeCard />
          <ChatHomeCard />
          {isTeacher && hasPlus && <GradingHomeCard />}
          {isDriver && <StopsHomeCard />}
        </HomeCards>
      </ScrollContent>
    </Screen>
  );
}
