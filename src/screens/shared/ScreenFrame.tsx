import type {ReactElement, ReactNode} from 'react';
import {Platform, View, type ViewStyle} from 'react-native';
import {StyleSheet} from 'react-native-unistyles';
import {SPACING} from '../../theme/tokens';
import {CONTENT_WIDTHS, useLayout} from '../../theme/useLayout';
import {useNavigator} from './ScreenContext';
import {ToastHost} from './ToastHost';
import {useIsKeyboardVisible} from './useIsKeyboardVisible';

export interface ScreenFrameProps {
  /** `wide` uses the whole width of a tablet. */
  width?: keyof typeof CONTENT_WIDTHS;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Holds the main action, and stays above the keyboard. */
  footer?: ReactNode;
  hasTopBar?: boolean;
}

/** Centers a screen's content and limits its width. */
export function useContentStyle(width: ScreenFrameProps['width'] = 'single'): ViewStyle {
  const {gutter, isWide} = useLayout();
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: CONTENT_WIDTHS[width],
    paddingHorizontal: isWide ? SPACING.xl : gutter,
  };
}

/** The parts that every screen shares: safe areas, keyboard, toast, header and footer. */
export function ScreenFrame(props: ScreenFrameProps & {hasFocusedField?: boolean; children: ReactNode}): ReactElement {
  const {width, header, footer, hasTopBar = true, hasFocusedField = false, children} = props;
  const {isTabRoot} = useNavigator();
  const contentStyle = useContentStyle(width);
  const isKeyboardVisible = useIsKeyboardVisible();
  // A tab root ends above the tab bar. Android's screen ends above the keyboard, and an iOS scroll view insets itself.
  const needsBottomInset = !isTabRoot && (Platform.OS === 'android' ? !isKeyboardVisible : !!footer);

  return (
    // The iOS large title tracks the scroll view only along first subviews, and flattening would make it a sibling.
    <View collapsable={false} style={styles.screen(hasTopBar)}>
      <View style={styles.body}>
        {/* On iOS the top of a tab root is behind the large title. */}
        <ToastHost position={isTabRoot ? 'bottom' : 'top'} reservesSpace={hasFocusedField || isKeyboardVisible} />
        {!!header && <View style={[contentStyle, HEADER_PADDING]}>{header}</View>}
        {children}
      </View>
      <View style={styles.footer(!!footer, needsBottomInset)}>
        {!!footer && <View style={[contentStyle, FOOTER_PADDING]}>{footer}</View>}
      </View>
    </View>
  );
}

const HEADER_PADDING = {paddingVertical: SPACING.xs};
const FOOTER_PADDING = {paddingVertical: SPACING.md};

/** On Android, MainActivity applies the side insets and react-native-navigation applies the keyboard's. */
function getIosInset(inset: number): number {
  return Platform.OS === 'ios' ? inset : 0;
}

// Do not destructure `runtime`: the Unistyles Babel plugin then misses the dependency on `insets.ime`.
const styles = StyleSheet.create(({colors}, runtime) => ({
  screen: (hasTopBar: boolean) => ({
    flex: 1,
    paddingTop: hasTopBar ? 0 : runtime.insets.top,
    backgroundColor: colors.background,
  }),
  body: {flex: 1, marginLeft: getIosInset(runtime.insets.left), marginRight: getIosInset(runtime.insets.right)},
  footer: (hasContent: boolean, needsBottomInset: boolean) => ({
    paddingLeft: getIosInset(runtime.insets.left),
    paddingRight: getIosInset(runtime.insets.right),
    paddingBottom: Math.max(getIosInset(runtime.insets.ime), needsBottomInset ? runtime.insets.bottom : 0),
    borderTopWidth: hasContent ? 1 : 0,
    borderTopColor: colors.border,
    backgroundColor: hasContent ? colors.surface : colors.background,
  }),
}));
