import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, LineChart } from 'react-native-gifted-charts';
import { useColors } from '@/theme';

export type ChartType = 'line' | 'bar' | 'scatter';

export const WIDEST_BAR = 24;
const THINNEST_BAR = 2;
const MOST_DOTS_ON_A_LINE = 30;
const AREA_OPACITY = 0.1;

/** In points, from the plot's bottom left corner. */
type Spot = { x: number; y: number };

type MarksProps = { type: ChartType; spots: Spot[]; width: number; height: number };

export function Marks({ type, spots, width, height }: MarksProps): ReactNode {
  const { accent } = useColors();
  const firstX = spots[0]!.x;
  const gaps = spots.slice(1).map((spot, index) => spot.x - spots[index]!.x);
  const barWidth =
    type === 'bar' ? Math.max(THINNEST_BAR, Math.min(WIDEST_BAR, Math.min(...gaps) * 0.7)) : 0;
  const bare = {
    data: spots.map(({ y }, index) => ({
      value: y,
      spacing: (gaps[index] ?? barWidth) - barWidth,
    })),
    endSpacing: 0,
    width,
    height,
    maxValue: height,
    hideAxesAndRules: true,
    disableScroll: true,
    xAxisThickness: 0,
    yAxisThickness: 0,
    yAxisLabelWidth: 0,
    yAxisExtraHeight: 0,
  };
  return (
    // A bar chart applies its initial spacing twice, so its layer is moved instead.
    <View
      aria-hidden
      style={[styles.layer, { width, left: type === 'bar' ? firstX - barWidth / 2 : 0 }]}
    >
      {type === 'bar' ? (
        <BarChart
          {...bare}
          initialSpacing={0}
          disablePress
          barWidth={barWidth}
          frontColor={accent}
          barBorderTopLeftRadius={barWidth / 4}
          barBorderTopRightRadius={barWidth / 4}
        />
      ) : (
        <LineChart
          {...bare}
          initialSpacing={firstX}
          // The area closes at this spacing times the last index, whatever the points' own are.
          spacing={(spots.at(-1)!.x - firstX) / Math.max(gaps.length, 1)}
          color={type === 'line' ? accent : 'transparent'}
          thickness={2}
          strokeLinecap="round"
          areaChart={type === 'line'}
          startFillColor={accent}
          endFillColor={accent}
          startOpacity={AREA_OPACITY}
          endOpacity={AREA_OPACITY}
          hideDataPoints={type === 'line' && spots.length > MOST_DOTS_ON_A_LINE}
          dataPointsColor={accent}
          dataPointsRadius={3}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, zIndex: 0, pointerEvents: 'none' },
});
