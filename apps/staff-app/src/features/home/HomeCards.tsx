import { Stack, StateCard } from '@chalkline/ui';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

/** Stacks Home's cards. A card without content renders null; if all do, the empty state shows. */
export function HomeCards({ children }: PropsWithChildren): ReactNode {
  const [isEmpty, setIsEmpty] = useState(false);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab can measure 0 × 0.
    if (layout.width > 0) {
      setIsEmpty(layout.height === 0);
    }
  }

  return (
    <View>
      <Stack testID="home-cards" onLayout={handleLayout}>
        {children}
      </Stack>
      {isEmpty && (
        <StateCard
          icon={SunHorizonIcon}
          hue="people"
          title="You’re all caught up"
          message="Nothing is waiting for you right now."
        />
      )}
    </View>
  );
}
