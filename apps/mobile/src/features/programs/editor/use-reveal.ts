import { useCallback, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps, View } from 'react-native';
import { space } from '@/theme';

/** Jumps to a view, or keeps it in sight while the keyboard opens. Gives the way to let go. */
export type Reveal = (view: View, how: 'jump' | 'keep') => () => void;

type Revealing = {
  scroller: RefObject<ScrollView | null>;
  /** The one view inside the scroller. */
  content: RefObject<View | null>;
  scrollProps: ScrollViewProps;
  reveal: Reveal;
};

/** Room for the exercise's name above a row, and for an error below it. */
const MARGIN = space.huge + space.lg;

export function useReveal(): Revealing {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const sight = useRef({ top: 0, height: Infinity, kept: null as View | null });

  const scrollTo = useCallback((view: View | null, how: 'jump' | 'keep'): void => {
    if (!view || !content.current) return;
    view.measureLayout(content.current, (_x, y, _width, height) => {
      const lowest = y + height + MARGIN - sight.current.height;
      if (how === 'jump')
        scroller.current?.scrollTo({ y: Math.max(0, y - MARGIN), animated: false });
      else if (lowest > sight.current.top)
        scroller.current?.scrollTo({ y: lowest, animated: false });
    });
  }, []);

  const reveal = useCallback<Reveal>(
    (view, how) => {
      sight.current.kept = how === 'keep' ? view : null;
      scrollTo(view, how);
      return () => void (sight.current.kept = null);
    },
    [scrollTo],
  );

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 50,
    onScroll: (event) => void (sight.current.top = event.nativeEvent.contentOffset.y),
    onLayout(event: LayoutChangeEvent) {
      sight.current.height = event.nativeEvent.layout.height;
      scrollTo(sight.current.kept, 'keep');
    },
  };
  return { scroller, content, scrollProps, reveal };
}
