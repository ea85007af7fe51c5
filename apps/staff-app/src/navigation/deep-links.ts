import { queryClient } from '@chalkline/api-client';
import { markNoticeRead } from '@chalkline/api-client/notices';
import { useConfirmation, useToast } from '@chalkline/ui';
import { StackActions } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

import { useAdapters, type LinkTarget } from '../adapters';
import { navigationRef } from './navigation-ref';
import { parseDeepLink } from './parse-deep-link';
import { usePermittedScreens } from './permitted-screens';
import { useUnavailableFallback } from './use-unavailable-redirect';

const useLinkStore = create<{ pendingTarget: LinkTarget | null }>(() => ({ pendingTarget: null }));

/** Opens `target` now, or after sign-in if the user is signed out. */
export function openLink(target: LinkTarget): void {
  useLinkStore.setState({ pendingTarget: target });
}

/** Passes notification taps and links from other apps to `openLink`. */
export function useIncomingLinks(): void {
  const { notifications, links } = useAdapters();
  useEffect(() => notifications.subscribeToTaps(openLink), [notifications]);
  useEffect(
    () => links.subscribeToLinks((url) => parseDeepLink(url) && openLink({ deepLink: url })),
    [links],
  );
}

/** Navigates to the target of `openLink`. Runs beside the signed-in stack. */
export function usePendingLink(): void {
  const { links } = useAdapters();
  const screens = usePermittedScreens();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const showUnavailable = useUnavailableFallback();
  const pendingTarget = useLinkStore((state) => state.pendingTarget);

  const openTarget = useEffectEvent(async ({ deepLink, url, noticeId }: LinkTarget) => {
    // An open confirmation is about the screen that the link is about to cover.
    requestConfirmation(null);
    const link = parseDeepLink(deepLink);
    const screen = link && screens.find((definition) => definition.deepLink === link.linkName);
    if (screen) {
      // A notice reports a change, so a cached copy of its record is out of date.
      void queryClient.invalidateQueries({ refetchType: 'none' });
      pushScreen(screen.name, { id: link.id });
    } else {
      showUnavailable();
    }
    if (noticeId) {
      await markNoticeRead(noticeId);
    }
    if (url?.toLowerCase().startsWith('https://')) {
      await links.openBrowser(url);
    }
  });

  useEffect(() => {
    if (pendingTarget) {
      useLinkStore.setState({ pendingTarget: null });
      openTarget(pendingTarget).catch(() => showToast('Couldn’t open the link.'));
    }
  }, [pendingTarget, showToast]);
}

function pushScreen(name: string, params: object): void {
  const route = navigationRef.getCurrentRoute();
  if (route?.name !== name || !isEqual(route.params, params)) {
    navigationRef.dispatch(StackActions.push(name, params));
  }
}
