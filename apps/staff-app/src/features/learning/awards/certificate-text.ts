import {
  parseSchoolTimestamp,
  resolveUrl,
  type Account,
  type CertificateResponse,
} from '@chalkline/api-client';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** What a certificate says, on the screen and in the PDF. */
export interface CertificateText {
  logoUrl: string | null;
  schoolName: string;
  heading: string;
  recipientName: string;
  reason: string;
  title: string;
  issueDate: string;
  serial: string;
}

export function formatIssueDate(issuedAt: string): string {
  return format(parseISO(parseSchoolTimestamp(issuedAt).date), 'd MMMM yyyy');
}

export function buildCertificateText(
  { courseId, title, issuedAt, serial }: CertificateResponse,
  { user, school }: Account,
): CertificateText {
  return {
    logoUrl: school.logoUrl && resolveUrl(school.logoUrl),
    schoolName: school.name,
    heading: `Certificate of ${courseId ? 'completion' : 'achievement'}`,
    recipientName: user.displayName,
    reason: courseId ? 'has completed the course' : 'is recognised for',
    title,
    issueDate: formatIssueDate(issuedAt),
    serial,
  };
}
