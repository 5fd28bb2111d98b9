import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { interpolate } from 'react-native-reanimated';
import { Circle, Line, Polyline, Svg } from 'react-native-svg';
import { spacing, usePalette } from '../../theme';
import { AppText } from '../common/AppText';
import { calculateAxisTicks, type AxisTicks } from './chartGeometry';
import { useMeasuredWidth } from './useMeasuredWidth';

interface TrendChartProps {
  /** At least two, oldest first. */
  values: readonly number[];
  startLabel: string;
  endLabel: string;
  /** What a screen reader announces instead of the drawing. */
  summary: string;
}

interface TrendPlotProps {
  values: readonly number[];
  ticks: AxisTicks;
  width: number;
}

const PLOT_HEIGHT = 112;
const PLOT_INSET = 8;
/** Above this count the markers would touch, so only the latest is drawn. */
const MAX_MARKER_COUNT = 13;

function TrendPlot({ values, ticks, width }: TrendPlotProps): ReactElement {
  const palette = usePalette();
  const [topTick, , bottomTick] = ticks;

  function calculateY(value: number): number {
    return interpolate(value, [bottomTick, topTick], [PLOT_HEIGHT - PLOT_INSET, PLOT_INSET]);
  }

  const points = values.map((value, index) => ({
    x: interpolate(index, [0, values.length - 1], [PLOT_INSET, width - PLOT_INSET]),
    y: calculateY(value),
  }));
  const markers = points.length > MAX_MARKER_COUNT ? points.slice(-1) : points;

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {ticks.map(calculateY).map((y) => (
        <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={palette.outline} />
      ))}
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={palette.chartMark}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {markers.map((marker) => (
        <Circle
          key={marker.x}
          cx={marker.x}
          cy={marker.y}
          r={3.5}
          fill={marker === points.at(-1) ? palette.chartMark : palette.surface}
          stroke={palette.chartMark}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
}

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="textCaption" maxFontSizeMultiplier={1.3} style={styles.label}>
      {text}
    </AppText>
  );
}

export function TrendChart({
  values,
  startLabel,
  endLabel,
  summary,
}: TrendChartProps): ReactElement {
  const { width, onLayout } = useMeasuredWidth();
  const ticks = calculateAxisTicks(values);
  return (
    <View style={styles.chart} accessible role="img" aria-label={summary}>
      <View style={styles.valueAxis}>
        {ticks.map((tick) => (
          <AxisLabel key={tick} text={String(tick)} />
        ))}
      </View>
      <View style={styles.plotColumn} onLayout={onLayout}>
        <View style={styles.plot}>
          {width > 0 && <TrendPlot values={values} ticks={ticks} width={width} />}
        </View>
        <View style={styles.dateAxis}>
          <AxisLabel text={startLabel} />
          <AxisLabel text={endLabel} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.md },
  valueAxis: { height: PLOT_HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
  // This line height centers the top and bottom labels on their grid lines.
  label: { lineHeight: 2 * PLOT_INSET },
  plotColumn: { flex: 1, gap: spacing.xs },
  plot: { height: PLOT_HEIGHT },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between' },
});
