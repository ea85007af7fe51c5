import type { StudentOverview } from '@chalkline/api-client/students';
import type { ComponentType } from 'react';

import { AttendanceRateTile, AttendanceSection } from '../attendance/StudentAttendance';
import {
  AddBehaviourButton,
  BehaviourBalanceTile,
  BehaviourSection,
} from '../behaviour/StudentBehaviour';
import { MarkAverageTile, MarksSection } from '../marks/StudentMarks';
import { TodaySection } from './TodaySection';

type SectionComponent = ComponentType<{ student: StudentOverview }>;

interface ProfileSection {
  /** The section's label in the switcher, which appears once there are two sections. */
  label: string;
  Content: SectionComponent;
  /** A `StatTile` for the row below the hero, shown whichever section is open. */
  Statistic?: SectionComponent;
  /** The screen's main button while the section is open. */
  Footer?: SectionComponent;
  /** Hides the section from users who neither teach the student nor are admins. */
  isTeachingOnly?: boolean;
}

/** The sections of a student's profile, in display order. The first visible one opens first. */
export const PROFILE_SECTIONS: readonly ProfileSection[] = [
  { label: 'Today', Content: TodaySection },
  { label: 'Marks', Content: MarksSection, Statistic: MarkAverageTile, isTeachingOnly: true },
  {
    label: 'Behaviour',
    Content: BehaviourSection,
    Statistic: BehaviourBalanceTile,
    Footer: AddBehaviourButton,
    isTeachingOnly: true,
  },
  { label: 'Attendance', Content: AttendanceSection, Statistic: AttendanceRateTile },
];
