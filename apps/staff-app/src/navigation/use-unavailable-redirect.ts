import { isRecordUnavailable } from '@chalkline/api-client';
import { useToast } from '@chalkline/ui';
import { StackActions, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { navigationRef } from './navigation-ref';

/** Returns a function that opens Home with "Item no longer available". */
export function useUnavailableFallback(): () => void {
  const showToast = useToast();
  return useCallback(() => {
    navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
    showToast('Item no longer available');
  }, [showToast]);
}

/** Opens Home with "Item no longer available" if the focused screen's record is a 403 or 404. */
export function useUnavailableRedirect(recordError: unknown): void {
  const showUnavailable = useUnavailableFallback();
  const shouldRedirect = useIsFocused() && isRecordUnavailable(recordError);

  useEffect(() => {
    if (shouldRedirect) {
      showUnavailable();
    }
  }, [shouldRedirect, showUnavailable]);
}
