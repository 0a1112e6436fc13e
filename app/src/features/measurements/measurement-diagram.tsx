import type { Category, MeasurementKey } from '@toile/contract';
import type { ReactElement } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';

import {
  CHIN_PATH,
  type DiagramGeometry,
  HALF_FIGURE_PATH,
  SEAM_PATH,
  getDiagramGeometry,
} from './diagram-geometry';
import { createStyles, radii, useColors } from '../../ui';

const HEIGHT_WITH_KEYBOARD = 112;
/** A shorter diagram is illegible, so it is hidden. */
const MIN_VISIBLE_HEIGHT = 80;
/** Stroke widths are in 1/340 of the view's height, so that they do not grow with the zoom. */
const STROKE_UNITS_PER_VIEW = 340;
/** Wider than any panel, so that the view's height alone sets the scale. */
const VIEW_ASPECT_RATIO = 12;
const TAPE_WIDTH = 9;
const TICKS = [
  { length: 3, interval: 4 },
  { length: 5.5, interval: 20 },
];

interface LayerProps {
  geometry: DiagramGeometry;
  strokeUnit: number;
}

function Figure({ geometry, strokeUnit }: LayerProps): ReactElement {
  const colors = useColors();
  const outlineProps = { stroke: colors.text, strokeWidth: 1.4 * strokeUnit };
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {/* The stroke covers the seam that antialiasing leaves between the two halves. */}
      <Path d="M0 23V333" stroke={colors.background} strokeWidth={2} />
      <Path d={HALF_FIGURE_PATH} fill={colors.background} {...outlineProps} />
      <Path
        d={HALF_FIGURE_PATH}
        fill={colors.background}
        transform="scale(-1 1)"
        {...outlineProps}
      />
      <G stroke={colors.inputBorder} strokeWidth={0.8 * strokeUnit}>
        {!geometry.isBackView && <Path d={CHIN_PATH} />}
        <Path d={SEAM_PATH} strokeDasharray={[3 * strokeUnit, 4 * strokeUnit]} />
      </G>
    </G>
  );
}

function Tape({ geometry, strokeUnit }: LayerProps): ReactElement {
  const colors = useColors();
  const { tapePath, guidePath, isTapeVertical, endPoints } = geometry;
  return (
    <G fill="none" stroke={colors.accent}>
      {guidePath ? (
        <Path
          d={guidePath}
          strokeWidth={1.6 * strokeUnit}
          strokeDasharray={[4 * strokeUnit, 4 * strokeUnit]}
        />
      ) : null}
      <Path d={tapePath} strokeWidth={TAPE_WIDTH * strokeUnit} strokeLinecap="round" />
      {TICKS.map(({ length, interval }) => {
        // Ticks are dashes of the tape's own path, moved to one of its edges.
        const offset = ((TAPE_WIDTH - length) / 2 - 0.6) * strokeUnit;
        return (
          <Path
            key={interval}
            d={tapePath}
            transform={isTapeVertical ? `translate(${offset} 0)` : `translate(0 ${offset})`}
            stroke={colors.background}
            strokeWidth={length * strokeUnit}
            strokeDasharray={[0.9 * strokeUnit, (interval - 0.9) * strokeUnit]}
          />
        );
      })}
      {endPoints.map(([x, y]) => (
        <Circle
          key={`${x} ${y}`}
          cx={x}
          cy={y}
          r={5 * strokeUnit}
          fill={colors.background}
          strokeWidth={2.5 * strokeUnit}
        />
      ))}
    </G>
  );
}

interface MeasurementDiagramProps {
  measurementKey: MeasurementKey;
  /** Sets the hem of `length`. */
  category?: Category;
  /** While the keyboard is closed. */
  height: number;
  /** Subtracted from the height, with or without the keyboard. */
  heightReduction?: number;
}

/** A figure with the tape in position, zoomed to the part that is measured. */
export function MeasurementDiagram({
  measurementKey,
  category,
  height,
  heightReduction = 0,
}: MeasurementDiagramProps): ReactElement {
  const styles = useStyles();
  const { progress } = useReanimatedKeyboardAnimation();
  const heightStyle = useAnimatedStyle(() => {
    const fullHeight = height + (HEIGHT_WITH_KEYBOARD - height) * progress.get();
    const reducedHeight = fullHeight - heightReduction;
    return { height: reducedHeight < MIN_VISIBLE_HEIGHT ? 0 : reducedHeight };
  });

  const geometry = getDiagramGeometry(measurementKey, category);
  const { top, bottom, centreX } = geometry.view;
  const viewHeight = bottom - top;
  const viewWidth = viewHeight * VIEW_ASPECT_RATIO;
  const strokeUnit = viewHeight / STROKE_UNITS_PER_VIEW;
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={geometry.description}
      style={[styles.panel, heightStyle]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`${centreX - viewWidth / 2} ${top} ${viewWidth} ${viewHeight}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Figure geometry={geometry} strokeUnit={strokeUnit} />
        <Tape geometry={geometry} strokeUnit={strokeUnit} />
      </Svg>
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
}));
