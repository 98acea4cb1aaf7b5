import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import type {ScrollView, ScrollViewProps, View} from 'react-native';
import type {Viewport} from '../../components/ViewportContext';
import {SPACING} from '../../theme/tokens';

declare module 'react-native' {
  // React Native documents this method, but its TypeScript declarations omit it.
  interface ScrollView {
    getInnerViewRef(): View | null;
  }
}

interface ViewportController {
  viewport: Viewport;
  hasFocusedField: boolean;
  /** Spread onto the scroll view or list. */
  scrollProps: Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'scrollEventThrottle'>;
  scrollToTop(): void;
}

/** Tracks a scroll view and keeps its focused field visible. `getScrollView` must have a stable identity. */
export function useViewport(getScrollView: () => ScrollView | null): ViewportController {
  const scrollOffsetRef = useRef(0);
  const [height, setHeight] = useState<number | null>(null);
  const [focusedField, setFocusedField] = useState<View | null>(null);

  const scrollToTop = useCallback(() => {
    scrollOffsetRef.current = 0;
    getScrollView()?.scrollTo({y: 0, animated: false});
  }, [getScrollView]);
  const scrollIntoView = useCallback(
    (view: View | null) => {
      if (view === null || !height) {
        return;
      }
      const contentView = getScrollView()?.getInnerViewRef();
      if (contentView) {
        view.measureLayout(contentView, (_left, top, _width, viewHeight) => {
          const minOffset = top + viewHeight + SPACING.sm - height;
          const y = Math.max(0, Math.min(top - SPACING.sm, Math.max(minOffset, scrollOffsetRef.current)));
          getScrollView()?.scrollTo({y, animated: false});
        });
      }
    },
    [getScrollView, height],
  );
  const setFieldFocus = useCallback<Viewport['setFieldFocus']>((field, isFocused) => {
    if (isFocused) {
      setFocusedField(field);
    } else {
      // Another field may already have the focus.
      setFocusedField(current => (current === field ? null : current));
    }
  }, []);
  const viewport = useMemo(() => ({height, scrollIntoView, setFieldFocus}), [height, scrollIntoView, setFieldFocus]);

  useEffect(() => scrollIntoView(focusedField), [focusedField, scrollIntoView]);

  return {
    viewport,
    hasFocusedField: focusedField !== null,
    scrollProps: {
      scrollEventThrottle: 32,
      onScroll: ({nativeEvent}) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      },
      onLayout: ({nativeEvent}) => setHeight(nativeEvent.layout.height),
    },
    scrollToTop,
  };
}
