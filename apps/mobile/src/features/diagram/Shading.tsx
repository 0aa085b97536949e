import type { ReactNode } from 'react';
import { Defs, LinearGradient, Stop } from 'react-native-svg';

type ShadingProps = { id: string; shades: [offset: number, color: string][] };

/** A top-to-bottom gradient. On the web all drawings share one set of ids, so take `useId`'s. */
export function Shading({ id, shades }: ShadingProps): ReactNode {
  return (
    <Defs>
      <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
        {shades.map(([offset, color]) => (
          <Stop key={offset} offset={offset} stopColor={color} />
        ))}
      </LinearGradient>
    </Defs>
  );
}
