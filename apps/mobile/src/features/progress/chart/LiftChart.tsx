import {
  chartSeries,
  dayNumber,
  groupedText,
  type ChartPoint,
  type LiftDay,
  type Metric,
  type Series,
} from '@powerlog/shared/progress';
import { formatNumber, type Unit } from '@powerlog/shared/units';
import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Column, IconButton, Inline, Segmented, Text, type Choice } from '@/components/ui';
import { usePreferences } from '@/features/preferences';
import { space } from '@/theme';
import type { Lift } from '../queries';
import type { ChartType } from './Marks';
import { Plot, PLOT_HEIGHT } from './Plot';

const METRICS: Choice<Metric>[] = [
  { value: 'e1rm', label: 'e1RM' },
  { value: 'topSet', label: 'Top set' },
  { value: 'volume', label: 'Volume' },
  { value: 'intensity', label: 'Intensity' },
];

const TYPES: Choice<ChartType>[] = [
  { value: 'line', label: 'Line' },
  { value: 'bar', label: 'Bar' },
  { value: 'scatter', label: 'Scatter' },
];

/** In days. */
const RANGES: Choice<number>[] = [
  { value: 91, label: '3M' },
  { value: 365, label: '1Y' },
  { value: Infinity, label: 'All' },
];

const MEASURES: Record<Metric, string> = {
  e1rm: 'Best e1RM',
  topSet: 'Top set',
  volume: 'Total volume',
  intensity: 'Average intensity',
};

const PERIODS = { day: '', week: ' by week', month: ' by month', year: ' by year' };

export function LiftChart({ lift, days }: { lift: Lift; days: LiftDay[] }): ReactNode {
  const { unit } = usePreferences();
  const [metric, setMetric] = useState<Metric>('e1rm');
  const [type, setType] = useState<ChartType>('line');
  const [range, setRange] = useState({ days: Infinity, firstDay: -Infinity });
  const inRange = days.filter(({ day }) => day >= range.firstDay);
  const series = chartSeries(inRange, metric, unit);

  function chooseRange(length: number): void {
    setRange({ days: length, firstDay: dayNumber(format(new Date(), 'yyyy-MM-dd')) - length });
  }

  return (
    <>
      <Segmented label="Metric" choices={METRICS} value={metric} onChange={setMetric} />
      <Card style={styles.card}>
        {series.points.length > 0 ? (
          <Chart lift={lift} series={series} metric={metric} type={type} />
        ) : (
          <View style={styles.nothing}>
            <Text tone="muted" centered>
              {inRange.length === 0
                ? 'No sets in this range. Choose a longer one.'
                : 'Sets without a weight have no e1RM or intensity.'}
            </Text>
          </View>
        )}
      </Card>
      <Inline wrap>
        <View style={styles.control}>
          <Segmented label="Chart type" choices={TYPES} value={type} onChange={setType} />
        </View>
        <View style={styles.control}>
          <Segmented label="Range" choices={RANGES} value={range.days} onChange={chooseRange} />
        </View>
      </Inline>
    </>
  );
}

type ChartProps = { lift: Lift; series: Series; metric: Metric; type: ChartType };

function Chart({ lift, series, metric, type }: ChartProps): ReactNode {
  const { unit } = usePreferences();
  const { points } = series;
  // Kept as a day, so that the same date stays in view when the metric changes.
  const [touchedDay, setTouchedDay] = useState<number | null>(null);
  const point = points.find(({ day }) => day === touchedDay) ?? points.at(-1)!;
  const [earlier, later] = [-1, 1].map((step) => points[points.indexOf(point) + step]);
  const measure = MEASURES[metric] + PERIODS[series.period];
  return (
    <>
      <Inline gap="none">
        <Column gap="none" grow aria-live="polite">
          <Text variant="label" tone="muted">
            {measure}
          </Text>
          <Text testID="chart-figure" variant="readout" maxFontSizeMultiplier={1.3}>
            {figureOf(point, metric, unit)}
          </Text>
          <Text variant="label" tone="muted">
            {point.title}
          </Text>
        </Column>
        <IconButton
          icon="chevron-back"
          label="Earlier point"
          disabled={!earlier}
          onPress={() => setTouchedDay(earlier?.day ?? null)}
        />
        <IconButton
          icon="chevron-forward"
          label="Later point"
          disabled={!later}
          onPress={() => setTouchedDay(later?.day ?? null)}
        />
      </Inline>
      <Plot
        label={`${lift.name}: ${measure}, ${type} chart from ${points[0]!.title} to ${points.at(-1)!.title}`}
        points={points}
        type={type}
        startsAtZero={type === 'bar' || metric === 'volume'}
        selected={point}
        onTouch={setTouchedDay}
      />
    </>
  );
}

function figureOf({ value, reps }: ChartPoint, metric: Metric, unit: Unit): string {
  switch (metric) {
    case 'e1rm':
      return `${formatNumber(value, 1)} ${unit}`;
    case 'topSet':
      return `${formatNumber(value)} ${unit} × ${reps}`;
    case 'volume':
      return `${groupedText(value)} ${unit}`;
    case 'intensity':
      return `${formatNumber(value, 1)}%`;
  }
}

const styles = StyleSheet.create({
  card: { paddingRight: space.sm },
  nothing: { minHeight: PLOT_HEIGHT, justifyContent: 'center' },
  control: { flexGrow: 1 },
});
