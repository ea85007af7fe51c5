import { Button, useToast, type ButtonProps } from '@chalkline/ui';
import { VideoCameraIcon } from 'phosphor-react-native/src/icons/VideoCamera';
import type { ReactNode } from 'react';

import { useAdapters } from '../../adapters';

/** Opens `meetingUrl` in the in-app browser. */
export function JoinButton({
  meetingUrl,
  variant,
}: Pick<ButtonProps, 'variant'> & { meetingUrl: string }): ReactNode {
  const { links } = useAdapters();
  const showToast = useToast();

  function openMeeting(): void {
    links.openBrowser(meetingUrl).catch(() => showToast('Couldn’t open the meeting link.'));
  }

  return (
    <Button
      label="Join"
      icon={VideoCameraIcon}
      hue="teaching"
      variant={variant}
      onPress={openMeeting}
    />
  );
}
