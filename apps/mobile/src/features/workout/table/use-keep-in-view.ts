import { useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { space, useReducedMotion } from '@/theme';

/** Scrolls a row into view, and again whenever the dock takes more room. Gives the way to stop. */
export type KeepInView = (row: View | null) => () => void;

type Scrolling = {
  scrollRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  scrollProps: Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'scrollEventThrottle'>;
  keepInView: KeepInView;
};

type Span = { top: number; height: number };

/** The least scrolling that shows a row whole, or its top when it is taller than the window. */
function offsetToShow(row: Span, window: Span): number {
  const lowest = row.top + row.height + space.sm - window.height;
  return Math.max(0, Math.min(Math.max(window.top, lowest), row.top - space.sm));
}

export function useKeepInView(): Scrolling {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const kept = useRef<View>(null);
  const viewport = useRef({ top: 0, height: Infinity });
  const animated = !useReducedMotion();

  function reveal(row: View | null): void {
    if (!contentRef.current) return;
    row?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = offsetToShow({ top, height }, viewport.current);
      if (y !== viewport.current.top) scrollRef.current?.scrollTo({ y, animated });
    });
  }

  function keepInView(row: View | null): () => void {
    kept.current = row;
    reveal(row);
    return () => {
      if (kept.current === row) kept.current = null;
    };
  }

  return {
    scrollRef,
    contentRef,
    keepInView,
    scrollProps: {
      scrollEventThrottle: 32,
      onScroll: ({ nativeEvent }) => void (viewport.current.top = nativeEvent.contentOffset.y),
      onLayout({ nativeEvent: { layout } }) {
        // A screen that is covered on the web reports no height, which is no reason to scroll.
        if (layout.height === 0) return;
        const hasShrunk = layout.height < viewport.current.height;
        viewport.current.height = layout.height;
        if (hasShrunk) reveal(kept.current);
      },
    },
  };
}
