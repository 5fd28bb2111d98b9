import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Path, Rect, Svg } from 'react-native-svg';
import { usePalette, type ColorName } from '../../theme';
import { calculateGapFraction } from './chartGeometry';
import { useMeasuredWidth } from './useMeasuredWidth';

export type GapBarColors = Record<'track' | 'team' | 'opponent' | 'centerMark', ColorName>;

interface GapBarProps {
  /** The team's total minus the opponent's. */
  margin: number;
  colors: GapBarColors;
}

interface GapFillProps {
  centerX: number;
  endX: number;
  color: string;
}

const HEIGHT = 18;
const TRACK_HEIGHT = 10;
const TRACK_RADIUS = TRACK_HEIGHT / 2;
const TRACK_TOP = (HEIGHT - TRACK_HEIGHT) / 2;
const FILL_DURATION_MS = 800;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Reanimated skips the animation under reduced motion. */
function GapFill({ centerX, endX, color }: GapFillProps): ReactElement {
  const animatedEndX = useSharedValue(centerX);
  const animatedProps = useAnimatedProps(() => {
    const sweepFlag = animatedEndX.get() > centerX ? 1 : 0;
    const roundCap = `a ${TRACK_RADIUS} ${TRACK_RADIUS} 0 0 ${sweepFlag} 0 ${TRACK_HEIGHT}`;
    return { d: `M ${centerX} ${TRACK_TOP} H ${animatedEndX.get()} ${roundCap} H ${centerX} Z` };
  });

  useEffect(() => {
    animatedEndX.set(withTiming(endX, { duration: FILL_DURATION_MS }));
  }, [animatedEndX, endX]);

  return <AnimatedPath animatedProps={animatedProps} fill={color} />;
}

/**
 * Fills from the center toward the leader: left for the team, right for the opponent.
 * Screen readers skip it, so the caller states the margin in text.
 */
export function GapBar({ margin, colors }: GapBarProps): ReactElement {
  const palette = usePalette();
  const { width, onLayout } = useMeasuredWidth();
  const centerX = width / 2;
  const fillLength = calculateGapFraction(margin) * (centerX - TRACK_RADIUS);
  return (
    <View style={styles.bar} onLayout={onLayout} aria-hidden>
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          <Rect
            y={TRACK_TOP}
            width={width}
            height={TRACK_HEIGHT}
            rx={TRACK_RADIUS}
            fill={palette[colors.track]}
          />
          {margin > 0 && (
            <GapFill centerX={centerX} endX={centerX - fillLength} color={palette[colors.team]} />
          )}
          {margin < 0 && (
            <GapFill
              centerX={centerX}
              endX={centerX + fillLength}
              color={palette[colors.opponent]}
            />
          )}
          <Rect
            x={centerX - 1}
            width={2}
            height={HEIGHT}
            rx={1}
            fill={palette[colors.centerMark]}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: HEIGHT },
});
