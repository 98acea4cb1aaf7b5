import {useCallback, useEffect, useRef, type ReactElement, type ReactNode} from 'react';
import {FlatList, ScrollView, View, type FlatListProps} from 'react-native';
import {ViewportContext} from '../../components/ViewportContext';
import {SPACING} from '../../theme/tokens';
import {ScreenFrame, useContentStyle, type ScreenFrameProps} from './ScreenFrame';
import {useViewport} from './useViewport';

const SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'interactive',
  // On iOS this insets the content by the large title and the home indicator.
  contentInsetAdjustmentBehavior: 'automatic',
} as const;
const FILL_VIEWPORT = {flexGrow: 1};
const VERTICAL_PADDING = {paddingTop: SPACING.sm, paddingBottom: SPACING.xl};

interface ScreenProps extends ScreenFrameProps {
  /** A change returns the content to its top. Not for a tab root, whose top offset is negative on iOS. */
  scrollKey?: string;
  children: ReactNode;
}

/** A screen whose content scrolls, and which keeps the focused field visible. */
export function Screen({scrollKey, children, ...frameProps}: ScreenProps): ReactElement {
  const contentStyle = useContentStyle(frameProps.width);
  const scrollViewRef = useRef<ScrollView>(null);
  const getScrollView = useCallback(() => scrollViewRef.current, []);
  const {viewport, hasFocusedField, scrollProps, scrollToTop} = useViewport(getScrollView);

  useEffect(() => {
    if (scrollKey !== undefined) {
      scrollToTop();
    }
  }, [scrollKey, scrollToTop]);

  return (
    <ScreenFrame {...frameProps} hasFocusedField={hasFocusedField}>
      <ScrollView {...SCROLL_PROPS} {...scrollProps} ref={scrollViewRef} contentContainerStyle={FILL_VIEWPORT}>
        <View style={[contentStyle, VERTICAL_PADDING, FILL_VIEWPORT, {gap: SPACING.md}]}>
          <ViewportContext value={viewport}>{children}</ViewportContext>
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

type ListScreenProps<Item> = Omit<ScreenFrameProps, 'hasTopBar'> & FlatListProps<Item>;

/** A screen whose content is a virtualized list, and which keeps the focused field of a row visible. */
export function ListScreen<Item>({width, header, footer, ...listProps}: ListScreenProps<Item>): ReactElement {
  const contentStyle = useContentStyle(width);
  const listRef = useRef<FlatList<Item>>(null);
  const getScrollView = useCallback(() => (listRef.current?.getNativeScrollRef() ?? null) as ScrollView | null, []);
  const {viewport, hasFocusedField, scrollProps} = useViewport(getScrollView);

  return (
    <ScreenFrame width={width} header={header} footer={footer} hasFocusedField={hasFocusedField}>
      <ViewportContext value={viewport}>
        <FlatList
          {...SCROLL_PROPS}
          windowSize={5}
          initialNumToRender={14}
          // Android's default detaches the row that the keyboard covers, which blurs its field.
          removeClippedSubviews={false}
          {...listProps}
          {...scrollProps}
          ref={listRef}
          contentContainerStyle={[contentStyle, VERTICAL_PADDING, FILL_VIEWPORT]}
        />
      </ViewportContext>
    </ScreenFrame>
  );
}
