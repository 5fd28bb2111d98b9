import { Fragment, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { SCREEN_MARGIN, usePalette } from '../../theme';

/** How far each runner is along the straight, from the outer lane inward. */
const RUNNER_PROGRESS = [0.34, 0.7, 0.5, 0.84, 0.2];
const WINDOW_HEIGHT_FRACTION = 0.22;

/** The bend of a five-lane track, with one runner in each lane. */
export function TrackIllustration(): ReactElement {
  const palette = usePalette();
  const windowSize = useWindowDimensions();
  const width = windowSize.width - SCREEN_MARGIN;
  const height = windowSize.height * WINDOW_HEIGHT_FRACTION;
  const center = height / 2;
  const laneSpacing = center / (RUNNER_PROGRESS.length + 1);
  const laneWidth = laneSpacing * 0.7;

  return (
    <View style={styles.illustration} aria-hidden>
      <Svg width={width} height={height} fill="none" strokeWidth={laneWidth} strokeLinecap="round">
        {RUNNER_PROGRESS.map((progress, laneIndex) => {
          const radius = center - laneSpacing * (laneIndex + 0.5);
          const runnerX = center + progress * (width - center);
          const runnerY = center - radius;
          const bend = `A${radius} ${radius} 0 0 1 ${center} ${runnerY}`;
          return (
            <Fragment key={laneIndex}>
              <Path
                stroke={palette.trackBackground}
                d={`M${width} ${center + radius}H${center}${bend}H${width}`}
              />
              <Path
                stroke={palette.primary}
                d={`M${center} ${center + radius}${bend}H${runnerX}`}
              />
              <Circle cx={runnerX} cy={runnerY} r={laneWidth / 4} fill={palette.background} />
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { marginRight: -SCREEN_MARGIN },
});
