import { resolveUrl } from '@chalkline/api-client';
import {
  isLocalAttachment,
  refreshAttachment,
  type Attachment,
} from '@chalkline/api-client/attachments';
import { useMutation } from '@tanstack/react-query';

import { useAdapters } from '../../adapters';

const BROWSER_MIME_PATTERN = /^(application\/pdf$|audio\/)/;

interface AttachmentActions {
  /** Shows a PDF or a recording in the in-app browser, and offers any other file to other apps. */
  openFile(): void;
  shareFile(): void;
  isBusy: boolean;
  errorMessage: string | undefined;
}

export function useAttachmentActions(attachment: Attachment): AttachmentActions {
  const { files, links } = useAdapters();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: async (action: 'open' | 'share') => {
      if (isLocalAttachment(attachment)) {
        return files.shareFile(attachment);
      }
      const url = resolveUrl((await refreshAttachment(attachment)).url);
      return action === 'open' && BROWSER_MIME_PATTERN.test(attachment.mime)
        ? links.openBrowser(url)
        : files.shareFile(await files.downloadFile(url, attachment));
    },
  });
  return {
    openFile: () => mutate('open'),
    shareFile: () => mutate('share'),
    isBusy: isPending,
    errorMessage: isError ? 'Couldn’t get this file. Check your connection.' : undefined,
  };
}
