import { dateTicks, valueTicks, type ChartPoint } from '@powerlog/shared/progress';
import { groupedText } from '@powerlog/shared/wording';
import { useState, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
  type StyleProp,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { Text } from '@/components/ui';
import { maxWidth, space, themedStyles } from '@/theme';
import { Marks, WIDEST_BAR, type ChartType } from './Marks';

export const PLOT_HEIGHT = 180;
const DATE_AXIS_HEIGHT = 22;
const DATE_LABEL_WIDTH = 56;
const LABEL_HEIGHT = 15;
const DIGIT_WIDTH = 8;
const CURSOR_DOT = 12;
/** The screen's margins and the card's padding. */
const SIDE_MARGINS = 3 * space.lg + space.sm;
const LARGEST_LABEL_SCALE = 1.15;

type PlotProps = {
  label: string;
  points: ChartPoint[];
  type: ChartType;
  startsAtZero: boolean;
  selected: ChartPoint;
  onTouch(day: number): void;
};

/** Axes, rules and the cursor. The chart library spaces points by index, so the scales are ours. */
export function Plot({
  label,
  points,
  type,
  startsAtZero,
  selected,
  onTouch,
}: PlotProps): ReactNode {
  const styles = useStyles();
  // The guess is exact on a phone, which saves drawing the chart a frame late.
  const guessedWidth = Math.min(useWindowDimensions().width, maxWidth.list) - SIDE_MARGINS;
  const [outerWidth, setOuterWidth] = useState(guessedWidth);
  const ticks = valueTicks(
    points.map(({ value }) => value),
    startsAtZero,
  );
  const [low, high] = [ticks[0]!, ticks.at(-1)!];
  const [firstDay, lastDay] = [points[0]!.day, points.at(-1)!.day];
  const axisWidth =
    Math.max(...ticks.map((tick) => tickText(tick).length)) * DIGIT_WIDTH + space.xs;
  const width = outerWidth - axisWidth;

  const xOf = (day: number): number =>
    lastDay === firstDay
      ? width / 2
      : WIDEST_BAR / 2 + ((day - firstDay) / (lastDay - firstDay)) * (width - WIDEST_BAR);
  const yOf = (value: number): number => ((value - low) / (high - low)) * PLOT_HEIGHT;

  function touch({ nativeEvent }: GestureResponderEvent): void {
    const distance = (point: ChartPoint): number =>
      Math.abs(xOf(point.day) - nativeEvent.locationX);
    onTouch(points.reduce((near, next) => (distance(next) < distance(near) ? next : near)).day);
  }

  return (
    <View
      testID="chart-frame"
      // A covered screen has no width in a browser.
      onLayout={({ nativeEvent }) =>
        setOuterWidth(Math.round(nativeEvent.layout.width) || outerWidth)
      }
      style={styles.frame}
    >
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.plot, { marginLeft: axisWidth }]}
      >
        {ticks.map((tick) => (
          <View key={tick} style={[styles.rule, { bottom: yOf(tick) }]}>
            <AxisLabel
              text={tickText(tick)}
              style={[styles.value, { left: -axisWidth, width: axisWidth - space.xs }]}
            />
          </View>
        ))}
        {dateTicks(firstDay, lastDay).map((tick) => (
          <AxisLabel
            key={tick.day}
            text={tick.label}
            style={[styles.date, { left: xOf(tick.day) - DATE_LABEL_WIDTH / 2 }]}
          />
        ))}
        <View style={[styles.cursor, { left: xOf(selected.day) - 0.5 }]} />
        <Marks
          type={type}
          width={width}
          height={PLOT_HEIGHT}
          spots={points.map(({ day, value }) => ({ x: xOf(day), y: yOf(value) }))}
        />
        <View
          style={[
            styles.dot,
            {
              left: xOf(selected.day) - CURSOR_DOT / 2,
              bottom: yOf(selected.value) - CURSOR_DOT / 2,
            },
          ]}
        />
        <View
          testID="chart-surface"
          onStartShouldSetResponder={() => true}
          onResponderGrant={touch}
          onResponderMove={touch}
          style={[StyleSheet.absoluteFill, Platform.OS === 'web' && SCRUBBED_SIDEWAYS]}
        />
      </View>
    </View>
  );
}

/** A browser keeps the vertical drag for scrolling and hands over the other. */
const SCRUBBED_SIDEWAYS = { touchAction: 'pan-y', userSelect: 'none' } as ViewStyle;

function tickText(value: number): string {
  return Number.isInteger(value) ? groupedText(value) : String(value);
}

function AxisLabel({ text, style }: { text: string; style: StyleProp<TextStyle> }): ReactNode {
  return (
    <Text
      variant="caption"
      tone="faint"
      numberOfLines={1}
      maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
      style={style}
    >
      {text}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { height: PLOT_HEIGHT + DATE_AXIS_HEIGHT, marginTop: space.sm },
  plot: { height: PLOT_HEIGHT },
  rule: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.divider },
  value: { position: 'absolute', top: -LABEL_HEIGHT / 2, textAlign: 'right' },
  date: {
    position: 'absolute',
    top: PLOT_HEIGHT + space.sm,
    width: DATE_LABEL_WIDTH,
    textAlign: 'center',
  },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.outline },
  dot: {
    position: 'absolute',
    width: CURSOR_DOT,
    height: CURSOR_DOT,
    borderRadius: CURSOR_DOT / 2,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
}));
