import { isRecordUnavailable } from '@chalkline/api-client';
import { useToast } from '@chalkline/ui';
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Opens Home with "Item no longer available" if the focused screen's record is a 403 or 404. */
export function useUnavailableRedirect(recordError: unknown): void {
  const navigation = useNavigation();
  const showToast = useToast();
  const shouldRedirect = useIsFocused() && isRecordUnavailable(recordError);

  useEffect(() => {
    if (shouldRedirect) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
      showToast('Item no longer available');
    }
  }, [shouldRedirect, navigation, showToast]);
}
