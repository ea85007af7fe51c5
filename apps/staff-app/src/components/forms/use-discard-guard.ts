import { useConfirmation } from '@chalkline/ui';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';

/** Asks before the current screen closes while `hasChanges` is true. */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => void): void {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  usePreventRemove(hasChanges, ({ data }) =>
    requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      icon: TrashIcon,
      hue: 'error',
      confirmLabel: 'Discard changes',
      cancelLabel: 'Keep editing',
      onConfirm: () => {
        onDiscard?.();
        navigation.dispatch(data.action);
      },
    }),
  );
}
