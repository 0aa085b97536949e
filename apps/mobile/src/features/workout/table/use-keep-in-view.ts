import { useDeferredValue, useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { space, useReducedMotion } from '@/theme';
import { currentSet, useLogged } from '../log/state';

type KeepInView = {
  scrollRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  currentRef: RefObject<View | null>;
  scrollProps: Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'scrollEventThrottle'>;
};

/** The least scrolling that shows a row whole, or its top when it is taller than the window. */
export function offsetToShow(
  row: { top: number; height: number },
  window: { top: number; height: number },
): number {
  const lowest = row.top + row.height + space.sm - window.height;
  return Math.max(0, Math.min(Math.max(window.top, lowest), row.top - space.sm));
}

/** Keeps the current set clear of the keypad and the rest bar as they come up. */
export function useKeepInView(): KeepInView {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const currentRef = useRef<View>(null);
  const viewport = useRef({ top: 0, height: Infinity });
  const animated = !useReducedMotion();
  // Deferred as the row's tools are, so that it is measured with them.
  const place = useDeferredValue(
    useLogged((state) => `${currentSet(state)?.id} ${state.entry?.field}`),
  );

  function reveal(): void {
    if (!contentRef.current) return;
    currentRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = offsetToShow({ top, height }, viewport.current);
      if (y !== viewport.current.top) scrollRef.current?.scrollTo({ y, animated });
    });
  }

  const revealLatest = useEffectEvent(reveal);
  useEffect(() => revealLatest(), [place]);

  return {
    scrollRef,
    contentRef,
    currentRef,
    scrollProps: {
      scrollEventThrottle: 32,
      onScroll: ({ nativeEvent }) => void (viewport.current.top = nativeEvent.contentOffset.y),
      onLayout({ nativeEvent: { layout } }) {
        // A screen that is covered on the web reports no height, which is no reason to scroll.
        if (layout.height === 0) return;
        const hasShrunk = layout.height < viewport.current.height;
        viewport.current.height = layout.height;
        if (hasShrunk) reveal();
      },
    },
  };
}
