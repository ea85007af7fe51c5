import {
  useSubmitWrite,
  type ClassResponse,
  type PlanCopyResponse,
  type WriteResult,
} from '@chalkline/api-client';
import { copyPreviousPlanWrite } from '@chalkline/api-client/lessons';
import { Button, useConfirmation, useToast } from '@chalkline/ui';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import type { ReactNode } from 'react';

import { useWriteAction } from '../../components/use-write-action';
import { formatCount } from '../../formatting/counts';
import { formatLongDate } from '../../formatting/dates';

interface CopyWeekButtonProps {
  schoolClass: ClassResponse;
  weekStart: string;
}

/** Fills the empty cells of the week from `weekStart` with those of the week before. */
export function CopyWeekButton({ schoolClass, weekStart }: CopyWeekButtonProps): ReactNode {
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const copyPreviousPlan = useSubmitWrite(copyPreviousPlanWrite);
  const { runAction, buttonProps } = useWriteAction<PlanCopyResponse>();

  function submitWrite(): Promise<WriteResult<PlanCopyResponse>> {
    return copyPreviousPlan(
      { path: { class_id: schoolClass.id, week_start: weekStart } },
      {
        title: 'Copy last week’s plan',
        detail: `${schoolClass.name}, week of ${formatLongDate(weekStart)}`,
      },
    );
  }

  function reportResult(result: WriteResult<PlanCopyResponse>): void {
    if (result.status === 'saved') {
      const { copiedCount } = result.response;
      showToast(
        copiedCount > 0
          ? `Copied ${formatCount(copiedCount, 'entry', 'entries')}`
          : 'Nothing new to copy from last week',
      );
    }
  }

  return (
    <Button
      {...buttonProps}
      label="Copy last week"
      icon={CopyIcon}
      variant="tonal"
      hue="teaching"
      onPress={() =>
        requestConfirmation({
          title: 'Copy last week’s plan?',
          message: 'Only empty cells in your subjects are filled. Nothing is replaced.',
          icon: CopyIcon,
          hue: 'teaching',
          confirmLabel: 'Fill empty cells',
          onConfirm: () => runAction({ submitWrite, onFinish: reportResult }),
        })
      }
    />
  );
}
