import {
  brandColors,
  Card,
  Hero,
  IconBlob,
  Pill,
  radius,
  Row,
  spacing,
  Stack,
  Text,
  useTheme,
} from '@chalkline/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { ScrollContent } from '../../components/ScrollContent';
import type { SampleRow, TabGuide } from './tab-guides';

const CHALK_LINE_PATH = 'M-20 70C90-10 330 20 310 130S20 170 36 290 300 330 380 420';

interface TourCardProps {
  /** The tabs that this card explains. */
  guides: readonly TabGuide[];
  /** All of the user's tabs. */
  tabs: readonly TabGuide[];
}

export function TourCard({ guides, tabs }: TourCardProps): ReactNode {
  const samples = guides.flatMap((guide) => guide.samples.slice(0, 2 / guides.length));
  return (
    <ScrollContent>
      <Hero aria-hidden style={styles.illustration}>
        <View style={StyleSheet.absoluteFill}>
          <Svg
            width="100%"
            height="100%"
            viewBox="0 0 360 440"
            preserveAspectRatio="xMidYMin slice"
          >
            <Path
              d={CHALK_LINE_PATH}
              fill="none"
              stroke={brandColors.onHero}
              strokeOpacity={0.45}
              strokeWidth={5}
              strokeLinecap="round"
              strokeDasharray="2 14"
            />
            <Circle cx={150} cy={27} r={9} fill={brandColors.accent} />
            <Circle cx={36} cy={290} r={9} fill={brandColors.accent} />
          </Svg>
        </View>
        <Stack gap="lg" style={styles.samples}>
          {samples.map((sample, index) => (
            <SampleCard key={sample.status} {...sample} rotation={index === 0 ? '-3deg' : '2deg'} />
          ))}
        </Stack>
        <Row gap="none" style={styles.tabBar}>
          {tabs.map((tab) => (
            <View key={tab.label} style={[styles.tab, guides.includes(tab) && styles.selectedTab]}>
              <tab.icon
                size={22}
                weight="duotone"
                color={guides.includes(tab) ? brandColors.onAccent : brandColors.onHero}
              />
            </View>
          ))}
        </Row>
      </Hero>
      <Stack gap="sm" style={styles.text}>
        <Text variant="title" role="heading">
          {guides[0]?.headline}
        </Text>
        {guides.map(({ label, explanation }) => (
          <Text key={label} hue="neutral">
            <Text variant="button">{label}. </Text>
            {explanation}
          </Text>
        ))}
      </Stack>
    </ScrollContent>
  );
}

function SampleCard({ icon, hue, status, rotation }: SampleRow & { rotation: string }): ReactNode {
  const backgroundColor = useTheme().palette.border;
  return (
    <Card style={{ transform: [{ rotate: rotation }] }}>
      <Row>
        <IconBlob icon={icon} hue={hue} />
        <Stack gap="sm" isFlexible>
          <View style={[styles.line, { backgroundColor }]} />
          <View style={[styles.line, styles.shortLine, { backgroundColor }]} />
        </Stack>
        <Pill hue={hue} label={status} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1 },
  samples: { flexGrow: 1, justifyContent: 'center' },
  line: { height: 10, borderRadius: radius.full },
  shortLine: { width: '60%' },
  tabBar: {
    justifyContent: 'space-around',
    padding: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: brandColors.onAccent,
  },
  tab: { paddingHorizontal: 10, paddingVertical: 6, borderRadius: radius.control },
  selectedTab: { backgroundColor: brandColors.accent },
  text: { minHeight: 140, paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
