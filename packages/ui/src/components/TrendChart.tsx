import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, G, Line, Polygon, Polyline, Svg, Text as SvgText } from 'react-native-svg';

import type { Hue } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { fontFamilies } from '../theme/typography';

const HEIGHT = 132;
const AXIS_WIDTH = 42;
const INSET = 8;
const GRID_PERCENTAGES = [0, 50, 100];

interface TrendChartProps {
  /** At least two values from 0 to 100, oldest first. */
  percentages: readonly number[];
  hue: Hue;
  accessibilityLabel: string;
}

/** A line chart of evenly spaced percentages, as wide as its parent. */
export function TrendChart({ percentages, hue, accessibilityLabel }: TrendChartProps): ReactNode {
  const { palette, hues } = useTheme();
  const { color, tint } = hues[hue];
  const [width, setWidth] = useState(0);
  const right = Math.max(AXIS_WIDTH, width - INSET);
  const stepWidth = (right - AXIS_WIDTH) / (percentages.length - 1);
  const points = percentages.map((percentage, index) => ({
    x: AXIS_WIDTH + index * stepWidth,
    y: calculateY(percentage),
  }));
  const linePoints = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const baseline = calculateY(0);

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT}>
        <Polygon
          points={`${AXIS_WIDTH},${baseline} ${linePoints} ${right},${baseline}`}
          fill={tint}
        />
        {GRID_PERCENTAGES.map((percentage) => {
          const y = calculateY(percentage);
          return (
            <G key={percentage}>
              <Line
                x1={AXIS_WIDTH}
                x2={right}
                y1={y}
                y2={y}
                stroke={palette.inputBorder}
                strokeOpacity={0.4}
                strokeDasharray="3 5"
              />
              <SvgText
                x={AXIS_WIDTH - INSET}
                y={y + 4}
                textAnchor="end"
                fontFamily={fontFamilies.body}
                fontSize={12}
                fill={palette.secondaryText}
              >
                {`${percentage}%`}
              </SvgText>
            </G>
          );
        })}
        <Polyline
          points={linePoints}
          fill="none"
          stroke={color}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        {stepWidth > INSET &&
          points.map(({ x, y }) => (
            <Circle
              key={x}
              cx={x}
              cy={y}
              r={4}
              fill={palette.surface}
              stroke={color}
              strokeWidth={2}
            />
          ))}
      </Svg>
    </View>
  );
}

function calculateY(percentage: number): number {
  return INSET + (1 - percentage / 100) * (HEIGHT - 2 * INSET);
}
