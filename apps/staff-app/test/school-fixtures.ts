export const ADAM = {
  id: 'student-1',
  fullName: 'Adam Reed',
  classId: 'class-1',
  className: '5B',
  routeId: 'route-1',
  routeName: 'North Loop',
  stopId: 'stop-1',
  stopName: 'Orchard Way',
  isActive: true,
};
export const ZOE = {
  ...ADAM,
  id: 'student-2',
  fullName: 'Zoe Hart',
  stopId: 'stop-2',
  stopName: 'Mill Lane',
};

export const ADAM_PROFILE = {
  ...ADAM,
  externalId: '00417',
  transportNote: '',
  guardians: [{ id: 'guardian-1', name: 'Julia Reed', email: null, externalId: null }],
  guardianChatIds: ['guardian-1'],
  isTeaching: true,
};

/** The signed-in user's homeroom class. */
export const CLASS_5B = {
  id: 'class-1',
  name: '5B',
  homeroomTeacherId: 'user-1',
  homeroomTeacherName: 'Sam Ortiz',
  isArchived: false,
  studentCount: 2,
  subjects: ['Art', 'Mathematics'],
  writableSubjects: ['Art', 'Mathematics'],
  canWriteAllSubjects: true,
  isTeaching: true,
  students: [ADAM, ZOE],
};

/** The signed-in user's slot on the Tuesday on which tests run. It starts in 11 minutes. */
export const MATHEMATICS_SLOT = {
  id: 'slot-1',
  classId: 'class-1',
  className: '5B',
  teacherId: 'user-1',
  teacherName: 'Sam Ortiz',
  subject: 'Mathematics',
  weekday: 2,
  start: '08:15',
  end: '09:00',
  room: 'Room 12',
};

export function createPage(...items: object[]) {
  return { items, nextCursor: null };
}
