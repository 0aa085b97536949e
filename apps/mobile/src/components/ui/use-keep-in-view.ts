import { useMemo, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

/** Scrolls a row into view, and again whenever the window shrinks. Gives the way to stop. */
export type KeepInView = (row: View | null) => () => void;

type Scrolling = {
  scrollRef: RefObject<ScrollView | null>;
  /** For the one view inside the scroller. */
  contentRef: RefObject<View | null>;
  scrollProps: Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'scrollEventThrottle'>;
  keepInView: KeepInView;
  /** Puts a row at the top, under a gap. */
  jumpTo(row: View | null, gap: number): void;
};

/** `above` and `below` are the room to leave around a row that is kept in view. */
type Options = { above: number; below: number; animated: boolean };

export function useKeepInView({ above, below, animated }: Options): Scrolling {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const kept = useRef<View>(null);
  const viewport = useRef({ top: 0, height: Infinity });

  // Every row is handed these, so they must keep their identity.
  return useMemo(() => {
    function scroll(row: View | null, offsetFor: (top: number, height: number) => number): void {
      if (!contentRef.current) return;
      row?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const y = Math.max(0, offsetFor(top, height));
        if (y !== viewport.current.top) scrollRef.current?.scrollTo({ y, animated });
      });
    }

    /** The least scrolling that shows a row whole, or its top when it is taller than the window. */
    function nearestOffset(top: number, height: number): number {
      const lowest = top + height + below - viewport.current.height;
      return Math.min(Math.max(viewport.current.top, lowest), top - above);
    }

    return {
      scrollRef,
      contentRef,
      jumpTo: (row, gap) => scroll(row, (top) => top - gap),
      keepInView(row) {
        kept.current = row;
        scroll(row, nearestOffset);
        return () => {
          if (kept.current === row) kept.current = null;
        };
      },
      scrollProps: {
        scrollEventThrottle: 32,
        onScroll: ({ nativeEvent }) => void (viewport.current.top = nativeEvent.contentOffset.y),
        onLayout({ nativeEvent: { layout } }) {
          // A screen that is covered on the web reports no height, which is no reason to scroll.
          if (layout.height === 0) return;
          const hasShrunk = layout.height < viewport.current.height;
          viewport.current.height = layout.height;
          if (hasShrunk) scroll(kept.current, nearestOffset);
        },
      },
    };
  }, [above, below, animated]);
}
