import { IconBlob, ListGroup, ListRow } from '@chalkline/ui';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactNode } from 'react';

import type { SetupStep } from './setup-steps';

export function SetupStepList({ steps }: { steps: readonly SetupStep[] }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListGroup>
      {steps.map(({ title, detail, icon, screenName, isDone }) => (
        <ListRow
          key={title}
          title={title}
          detail={isDone ? 'Done' : detail}
          leading={
            <IconBlob icon={isDone ? CheckCircleIcon : icon} hue={isDone ? 'success' : 'primary'} />
          }
          onPress={() => navigation.dispatch(CommonActions.navigate(screenName))}
        />
      ))}
    </ListGroup>
  );
}
