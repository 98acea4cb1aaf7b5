import {useCallback, useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode} from 'react';
import {FlatList, ScrollView, View, type FlatListProps} from 'react-native';
import {useUnistyles} from 'react-native-unistyles';
import {ViewportContext, type Viewport} from '../../components/ViewportContext';
import {SPACING} from '../../theme/tokens';
import {ScreenFrame, useContentStyle, type ScreenFrameProps} from './ScreenFrame';

const SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'interactive',
  contentInsetAdjustmentBehavior: 'automatic',
} as const;
const FILL_VIEWPORT = {flexGrow: 1};

/** Without a footer the content scrolls under the home indicator, so its end needs that much more padding. */
function useVerticalPadding(hasFooter: boolean): {paddingTop: number; paddingBottom: number} {
  const {bottom} = useUnistyles().rt.insets;
  return {paddingTop: SPACING.sm, paddingBottom: SPACING.xl + (hasFooter ? 0 : bottom)};
}

interface ScreenProps extends ScreenFrameProps {
  /** A change returns the content to its top. */
  scrollKey?: string;
  children: ReactNode;
}

/** A screen whose content scrolls, and which keeps the focused field visible. */
export function Screen({scrollKey, children, ...frameProps}: ScreenProps): ReactElement {
  const contentStyle = useContentStyle(frameProps.width);
  const verticalPadding = useVerticalPadding(!!frameProps.footer);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const [height, setHeight] = useState<number | null>(null);
  const [focusedField, setFocusedField] = useState<View | null>(null);

  const revealView = useCallback(
    (view: View | null) => {
      if (view === null || contentRef.current === null || !height) {
        return;
      }
      view.measureLayout(contentRef.current, (_left, top, _width, viewHeight) => {
        const minOffset = top + viewHeight + SPACING.sm - height;
        const y = Math.max(0, Math.min(top - SPACING.sm, Math.max(minOffset, scrollOffsetRef.current)));
        scrollViewRef.current?.scrollTo({y, animated: false});
      });
    },
    [height],
  );
  const viewport = useMemo<Viewport>(
    () => ({
      height,
      revealView,
      setFieldFocus: (field, isFocused) =>
        setFocusedField(current => (isFocused ? field : current === field ? null : current)),
    }),
    [height, revealView],
  );

  useEffect(() => revealView(focusedField), [focusedField, revealView]);
  useEffect(() => {
    scrollOffsetRef.current = 0;
    scrollViewRef.current?.scrollTo({y: 0, animated: false});
  }, [scrollKey]);

  return (
    <ScreenFrame {...frameProps} hasFocusedField={focusedField !== null}>
      <ScrollView
        {...SCROLL_PROPS}
        ref={scrollViewRef}
        contentContainerStyle={FILL_VIEWPORT}
        scrollEventThrottle={32}
        onScroll={({nativeEvent}) => {
          scrollOffsetRef.current = nativeEvent.contentOffset.y;
        }}
        onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[contentStyle, verticalPadding, FILL_VIEWPORT, {gap: SPACING.md}]}
        >
          <ViewportContext value={viewport}>{children}</ViewportContext>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

type ListScreenProps<Item> = ScreenFrameProps & FlatListProps<Item>;

/** A screen whose content is a virtualized list. */
export function ListScreen<Item>({width, header, footer, ...listProps}: ListScreenProps<Item>): ReactElement {
  const contentStyle = useContentStyle(width);
  const verticalPadding = useVerticalPadding(!!footer);
  return (
    <ScreenFrame width={width} header={header} footer={footer}>
      <FlatList
        {...SCROLL_PROPS}
        windowSize={5}
        initialNumToRender={14}
        {...listProps}
        contentContainerStyle={[contentStyle, verticalPadding, FILL_VIEWPORT]}
      />
    </ScreenFrame>
  );
}
