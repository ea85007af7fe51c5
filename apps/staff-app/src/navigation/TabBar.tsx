import { radius, spacing, Text, Touchable, useTheme } from '@chalkline/ui';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '../components/CountBadge';
import { usePermittedScreens } from './permitted-screens';
import type { ScreenEntry } from './screen-definition';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { palette } = useTheme();
  const screens = usePermittedScreens();
  const colors = { backgroundColor: palette.surface, borderColor: palette.border };

  return (
    <View role="tablist" style={[styles.bar, colors, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const entry = screens.find(({ name }) => name === route.name)?.entry;
        return (
          entry && (
            <Tab
              key={route.key}
              entry={entry}
              isSelected={index === state.index}
              onPress={() => navigation.navigate(route.name)}
            />
          )
        );
      })}
    </View>
  );
}

interface TabProps {
  entry: ScreenEntry;
  isSelected: boolean;
  onPress(): void;
}

function Tab({ entry, isSelected, onPress }: TabProps): ReactNode {
  const { title, tabLabel = title, icon: IconComponent, useUnreadCount = () => 0 } = entry;
  const unreadCount = useUnreadCount();
  const { color, tint } = useTheme().hues[isSelected ? 'primary' : 'neutral'];
  return (
    <Touchable
      role="tab"
      aria-label={unreadCount > 0 ? `${tabLabel}, ${unreadCount} unread` : tabLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View collapsable={false} style={[styles.indicator, isSelected && { backgroundColor: tint }]}>
        <IconComponent size={24} color={color} weight="duotone" />
        <CountBadge count={unreadCount} hue="chat" isOverlay />
      </View>
      <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {tabLabel}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderTopWidth: 1 },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: {
    width: 52,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
