import { resolveUrl, type BrandingResponse } from '@chalkline/api-client';
import { brandColors, Hero, Logo, radius, spacing, Text } from '@chalkline/ui';
import { Image } from 'expo-image';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const COMPACT_WINDOW_HEIGHT = 700;

interface SchoolSplashProps extends PropsWithChildren {
  branding: BrandingResponse;
  isFullScreen?: boolean;
}

/** A school's logo and name on its splash image. Chalkline's own artwork fills in for either. */
export function SchoolSplash({
  branding: { name, logoUrl, splashUrl },
  isFullScreen = false,
  children,
}: SchoolSplashProps): ReactNode {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT && !isFullScreen;
  const logoSize = isCompact ? 56 : 92;

  return (
    <Hero
      align="center"
      gap="sm"
      style={[isCompact ? styles.compactHero : styles.hero, isFullScreen && styles.fullScreenHero]}
    >
      {splashUrl && (
        <View style={StyleSheet.absoluteFill}>
          <Image
            source={resolveUrl(splashUrl)}
            contentFit="cover"
            style={StyleSheet.absoluteFill}
          />
          <View style={[StyleSheet.absoluteFill, styles.scrim]} />
        </View>
      )}
      <View>
        {logoUrl ? (
          <Image
            accessibilityLabel={`${name} logo`}
            source={resolveUrl(logoUrl)}
            contentFit="contain"
            style={[styles.logo, { width: logoSize, height: logoSize }]}
          />
        ) : (
          <Logo size={logoSize} />
        )}
      </View>
      <Text variant={isCompact ? 'section' : 'title'} color={brandColors.onHero} align="center">
        {name}
      </Text>
      {children}
    </Hero>
  );
}

const styles = StyleSheet.create({
  hero: { minHeight: 264, justifyContent: 'center' },
  compactHero: { paddingVertical: spacing.md },
  fullScreenHero: { flex: 1, borderRadius: 0 },
  scrim: { backgroundColor: brandColors.imageScrim },
  logo: { borderRadius: radius.tile, backgroundColor: brandColors.onHero },
});
