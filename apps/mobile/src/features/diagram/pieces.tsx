import { plateText } from '@powerlog/shared/plates';
import { type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useScheme } from '@/theme';
import { textEms } from './callout-layout';
import { edgeOf, rimShades, STEEL, steelShades } from './paint';
import { Shading } from './Shading';
import { Stamp } from './Stamp';

type Size = { width: number; height: number };

/** Room for the outline, which neighbours share so that no sleeve shows between them. */
const BLEED = 1;
const SMALLEST_STAMP = 10;
const LARGEST_STAMP = 22;

/** A plate seen edge on, stamped with its weight where that can be read. */
export function PlateEdge(plate: Size & { weight: number; color: string }): ReactNode {
  const { width, height, weight, color } = plate;
  const id = useId();
  const scheme = useScheme();
  const stamp = plateText(weight);
  const fontSize = Math.min(LARGEST_STAMP, width * 0.95, (height * 0.8) / textEms(stamp));
  return (
    <Svg width={width + 2 * BLEED} height={height + 2 * BLEED} style={styles.bleed}>
      <Shading id={id} shades={rimShades(color)} />
      <Rect
        x={BLEED}
        y={BLEED}
        width={width}
        height={height}
        rx={Math.min(width * 0.22, 6)}
        fill={`url(#${id})`}
        stroke={edgeOf(color, scheme)}
      />
      {fontSize >= SMALLEST_STAMP && (
        <Stamp
          text={stamp}
          fontSize={fontSize}
          plateColor={color}
          x={BLEED + width / 2}
          y={BLEED + height / 2}
          angle={-90}
        />
      )}
    </Svg>
  );
}

/** A pressure ring against the plates, a narrower clamp, and the lever that locks it. */
export function CollarEdge({ width, height }: Size): ReactNode {
  const id = useId();
  const steel = { fill: `url(#${id})`, stroke: edgeOf(STEEL, 'light'), strokeWidth: 0.75, rx: 2 };
  const ring = width * 0.4;
  const grooves = [0.3, 0.5, 0.7].map((at) => `M${ring * at} 1v${height - 2}`).join('');
  return (
    <Svg width={width} height={height}>
      <Shading id={id} shades={steelShades()} />
      <Rect {...steel} x={width * 0.6} y={0.5} width={width * 0.18} height={height * 0.3} />
      <Rect
        {...steel}
        x={ring - 2}
        y={height * 0.16}
        width={width - ring + 1.5}
        height={height * 0.68}
      />
      <Rect {...steel} x={0.5} y={0.5} width={ring} height={height - 1} />
      <Path d={grooves} stroke="black" strokeOpacity={0.3} strokeWidth={0.75} />
    </Svg>
  );
}

const styles = StyleSheet.create({ bleed: { margin: -BLEED } });
