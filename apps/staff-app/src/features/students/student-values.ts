import type {
  GuardianResponse,
  StudentRequest,
  StudentResponse,
  WriteSummary,
} from '@chalkline/api-client';

import { joinDetails } from '../../formatting/details';

/** The student form's values. An empty string stands for a null in the request. */
export interface StudentValues {
  fullName: string;
  classId: string;
  externalId: string;
  routeId: string;
  stopId: string;
  transportNote: string;
  guardians: GuardianValues[];
}

export interface GuardianValues {
  /** Empty for a new guardian. `useFieldArray` reserves the name `id`. */
  guardianId: string;
  name: string;
  email: string;
  externalId: string;
}

export function createStudentValues(student: Partial<StudentResponse>): StudentValues {
  return {
    fullName: student.fullName ?? '',
    classId: student.classId ?? '',
    externalId: student.externalId ?? '',
    routeId: student.routeId ?? '',
    stopId: student.stopId ?? '',
    transportNote: student.transportNote ?? '',
    guardians: student.guardians?.map(createGuardianValues) ?? [],
  };
}

export function createGuardianValues(guardian?: GuardianResponse): GuardianValues {
  return {
    guardianId: guardian?.id ?? '',
    name: guardian?.name ?? '',
    email: guardian?.email ?? '',
    externalId: guardian?.externalId ?? '',
  };
}

export function createStudentRequest(values: StudentValues): StudentRequest {
  return {
    ...values,
    externalId: values.externalId.trim() || null,
    routeId: values.routeId || null,
    stopId: values.stopId || null,
    guardians: values.guardians.map(({ guardianId, name, email, externalId }) => ({
      id: guardianId || null,
      name,
      email: email.trim() || null,
      externalId: externalId.trim() || null,
    })),
  };
}

export function summarizeStudent({
  fullName,
  externalId,
  transportNote,
  guardians,
}: StudentValues): WriteSummary {
  const guardianDetails = guardians.flatMap((guardian) => [
    guardian.name,
    guardian.email,
    guardian.externalId,
  ]);
  return {
    title: 'Student',
    detail: joinDetails(fullName, externalId, transportNote, ...guardianDetails),
  };
}
