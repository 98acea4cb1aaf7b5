import type {ReactElement, ReactNode} from 'react';
import {Platform, View, type ViewStyle} from 'react-native';
import {StyleSheet} from 'react-native-unistyles';
import {SPACING} from '../../theme/tokens';
import {CONTENT_WIDTHS, useLayout} from '../../theme/useLayout';
import {ToastHost} from './ToastHost';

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
  const contentStyle = useContentStyle(width);
  return (
    <View style={styles.screen(hasTopBar)}>
      <View style={styles.body}>
        <ToastHost reservesSpace={hasFocusedField} />
        {!!header && <View style={[contentStyle, HEADER_PADDING]}>{header}</View>}
        {children}
      </View>
      <View style={styles.footer(!!footer)}>
        {!!footer && <View style={[contentStyle, FOOTER_PADDING]}>{footer}</View>}
      </View>
    </View>
  );
}

const HEADER_PADDING = {paddingVertical: SPACING.xs};
const FOOTER_PADDING = {paddingVertical: SPACING.md};

const styles = StyleSheet.create(({colors}, {insets}) => ({
  screen: (hasTopBar: boolean) => ({
    flex: 1,
    paddingTop: hasTopBar ? 0 : insets.top,
    backgroundColor: colors.background,
  }),
  body: {flex: 1, marginLeft: insets.left, marginRight: insets.right},
  footer: (hasContent: boolean) => {
    // On Android react-native-navigation already shrinks the screen by the keyboard's height.
    const keyboardPadding = Platform.OS === 'ios' ? insets.ime : 0;
    const safeAreaPadding = hasContent ? insets.bottom : 0;
    return {
      paddingLeft: insets.left,
      paddingRight: insets.right,
      paddingBottom: insets.ime > 0 ? keyboardPadding : safeAreaPadding,
      borderTopWidth: hasContent ? 1 : 0,
      borderTopColor: colors.border,
      backgroundColor: hasContent ? colors.surface : colors.background,
    };
  },
}));
