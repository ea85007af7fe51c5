import type { Approval } from '@chalkline/api-client';
import { Pill } from '@chalkline/ui';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';

export function ApprovalPill({ approval }: { approval: Approval }): ReactNode {
  switch (approval) {
    case 'none':
      return null;
    case 'pending':
      return <Pill label="Pending" hue="warning" icon={HourglassIcon} />;
    case 'approved':
      return <Pill label="Approved" hue="success" icon={CheckIcon} />;
    case 'rejected':
      return <Pill label="Rejected" hue="error" icon={XIcon} />;
  }
}
