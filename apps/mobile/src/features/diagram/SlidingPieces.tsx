import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet } from 'react-native';
import { duration, useReducedMotion } from '@/theme';
import type { Box, Drawing } from './geometry';
import { CollarEdge, PlateEdge } from './pieces';

/** A plate, or the collar when it has no weight. A piece that must move comes off and goes on. */
type Piece = Box & { id: string; weight?: number; color?: string };
type Shown = { on: Piece[]; leaving: Piece[]; isFirst: boolean };

const SLIDE_DISTANCE = 90;
/** Never invisible, so that the first frame after a key press already holds the plates. */
const FAINTEST = 0.25;

function piecesOf({ plates, collar }: Drawing): Piece[] {
  let inside = '';
  const pieces = plates.map((plate) => ({ ...plate, id: (inside += `${plate.weight} `) }));
  return collar ? [...pieces, { ...collar, id: `${inside}collar` }] : pieces;
}

function ids(pieces: Piece[]): string {
  return pieces.map(({ id }) => id).join();
}

/** What is on the sleeve, and for a moment what has just come off it. */
export function SlidingPieces({ drawing }: { drawing: Drawing }): ReactNode {
  const isStill = useReducedMotion();
  const on = piecesOf(drawing);
  const [shown, setShown] = useState<Shown>({ on, leaving: [], isFirst: true });

  if (ids(on) !== ids(shown.on)) {
    const leaving = shown.on.filter(({ id }) => !on.some((piece) => piece.id === id));
    setShown({ on, leaving: isStill ? [] : leaving, isFirst: false });
  }

  useEffect(() => {
    if (shown.leaving.length === 0) return;
    const timer = setTimeout(() => setShown({ ...shown, leaving: [] }), duration.state);
    return () => clearTimeout(timer);
  }, [shown]);

  const slides = !isStill && !shown.isFirst;
  return [...shown.leaving, ...on].map((piece) => (
    <SlidingPiece key={piece.id} {...piece} isOn={on.includes(piece)} slidesOn={slides} />
  ));
}

type SlidingPieceProps = Piece & { isOn: boolean; slidesOn: boolean };

const SlidingPiece = memo(function SlidingPiece(piece: SlidingPieceProps): ReactNode {
  const { x, y, width, height, weight, color, isOn, slidesOn } = piece;
  const [away] = useState(() => new Animated.Value(slidesOn ? 1 : 0));
  const [motion] = useState(() => ({
    opacity: away.interpolate({ inputRange: [0, 1], outputRange: [1, FAINTEST] }),
    transform: [
      { translateX: away.interpolate({ inputRange: [0, 1], outputRange: [0, SLIDE_DISTANCE] }) },
    ],
  }));

  const headingFor = useRef(slidesOn ? 1 : 0);
  useEffect(() => {
    const toValue = isOn ? 0 : 1;
    if (headingFor.current === toValue) return;
    headingFor.current = toValue;
    Animated.timing(away, {
      toValue,
      duration: isOn ? duration.screen : duration.state,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [away, isOn]);

  return (
    <Animated.View style={[styles.piece, { left: x, top: y }, motion]}>
      {weight && color ? (
        <PlateEdge width={width} height={height} weight={weight} color={color} />
      ) : (
        <CollarEdge width={width} height={height} />
      )}
    </Animated.View>
  );
});

const styles = StyleSheet.create({ piece: { position: 'absolute' } });
