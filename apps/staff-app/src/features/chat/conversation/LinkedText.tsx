import { Text, useToast } from '@chalkline/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAdapters } from '../../../adapters';
import type { BubbleColors } from './bubble-colors';
import { splitLinks } from './split-links';

/** Selectable text whose links open in the in-app browser. */
export function LinkedText({ text, colors }: { text: string; colors: BubbleColors }): ReactNode {
  const { links } = useAdapters();
  const showToast = useToast();

  function openUrl(url: string): void {
    links.openBrowser(url).catch(() => showToast('Couldn’t open the link.'));
  }

  return (
    <Text color={colors.text} selectable>
      {splitLinks(text).map(({ text: segmentText, url }, index) =>
        url ? (
          <Text
            key={index}
            role="link"
            color={colors.link}
            onPress={() => openUrl(url)}
            style={styles.link}
          >
            {segmentText}
          </Text>
        ) : (
          segmentText
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
