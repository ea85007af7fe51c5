import { useAccount } from '@chalkline/api-client';
import { Button, radius, Row, spacing, Stack, useTheme } from '@chalkline/ui';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useAdapters } from '../../adapters';
import { getTabNames } from '../../navigation/tab-names';
import { TAB_GUIDES } from './tab-guides';
import { TourCard } from './TourCard';

/** The Tour as More replays it. */
export function TourScreen(): ReactNode {
  return <Tour onFinish={useNavigation().goBack} />;
}

/** Four cards: Home, the user's role tabs, Chat and More. */
export function Tour({ onFinish }: { onFinish(): void }): ReactNode {
  const { Pager } = useAdapters();
  const tabs = getTabNames(useAccount().user.roles).flatMap((name) => TAB_GUIDES[name] ?? []);
  const cards = [tabs.slice(0, 1), tabs.slice(1, -2), tabs.slice(-2, -1), tabs.slice(-1)];
  const [pageIndex, setPageIndex] = useState(0);

  return (
    <SafeAreaView style={styles.screen}>
      <Row style={styles.header}>
        <PageDots pageCount={cards.length} pageIndex={pageIndex} />
        <Button label="Skip" variant="text" size="small" onPress={onFinish} />
      </Row>
      <Pager
        pages={cards.map((guides, index) => (
          <TourCard key={index} guides={guides} tabs={tabs} />
        ))}
        pageIndex={pageIndex}
        onPageChange={setPageIndex}
      />
      <Stack style={styles.footer}>
        {pageIndex < cards.length - 1 ? (
          <Button label="Next" onPress={() => setPageIndex(pageIndex + 1)} />
        ) : (
          <Button label="Get started" onPress={onFinish} />
        )}
      </Stack>
    </SafeAreaView>
  );
}

function PageDots({ pageCount, pageIndex }: { pageCount: number; pageIndex: number }): ReactNode {
  const { palette, hues } = useTheme();
  return (
    <Row
      gap="sm"
      isFlexible
      accessible
      aria-live="polite"
      aria-label={`Step ${pageIndex + 1} of ${pageCount}`}
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === pageIndex
              ? { width: spacing.xl, backgroundColor: hues.primary.fill }
              : { backgroundColor: palette.inputBorder },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { paddingLeft: spacing.xl, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  footer: { padding: spacing.lg },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.full },
});
