import type { WriteResult } from '@chalkline/api-client';
import { StackActions, useNavigation } from '@react-navigation/native';

import type { ScreenName } from './screen-definition';

/** Returns a `FormScreen`'s `onFinish` that replaces the editor with the new record's screen. */
export function useOpenCreatedRecord(
  screenName: ScreenName,
): (result: WriteResult<{ id: string }>) => void {
  const navigation = useNavigation();
  return (result) =>
    navigation.dispatch(
      result.status === 'saved'
        ? StackActions.replace(screenName, { id: result.response.id })
        : StackActions.pop(),
    );
}
