import { retryWrites, useQueuedWrites } from '@chalkline/api-client';
import { Button, SectionLabel, spacing, Stack, StateCard } from '@chalkline/ui';
import { CloudCheckIcon } from 'phosphor-react-native/src/icons/CloudCheck';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListContent } from '../../components/ListContent';
import { Screen } from '../../components/Screen';
import { WriteCard } from './WriteCard';

/** The "Not saved" list, followed by the writes that are still waiting to be sent. */
export function UnsentChangesScreen(): ReactNode {
  const writes = useQueuedWrites();
  const rejectedWrites = writes.filter(({ rejection }) => rejection);
  const pendingWrites = writes.filter(({ rejection }) => !rejection);
  const retryAll = (): void => void retryWrites(rejectedWrites.map(({ id }) => id));

  return (
    <Screen
      title="Unsent changes"
      subtitle="Kept safe on this phone"
      footer={rejectedWrites.length > 1 && <Button label="Retry all" onPress={retryAll} />}
    >
      <ListContent
        data={[...rejectedWrites, ...pendingWrites]}
        keyExtractor={({ id }) => id}
        renderItem={({ item: write }) => (
          <Stack style={styles.item}>
            {write === rejectedWrites[0] && <SectionLabel label="Not saved" />}
            {write === pendingWrites[0] && <SectionLabel label="Waiting to send" />}
            <WriteCard write={write} />
          </Stack>
        )}
        ListEmptyComponent={
          <StateCard
            icon={CloudCheckIcon}
            hue="success"
            title="Everything is sent"
            message="Changes you make without signal wait here."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.md },
});
