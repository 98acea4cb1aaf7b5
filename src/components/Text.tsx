import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';
import {StyleSheet} from 'react-native-unistyles';
import {TYPOGRAPHY, type Colors} from '../theme/tokens';

type TextVariant = keyof typeof TYPOGRAPHY;

interface TextProps extends Omit<NativeTextProps, 'style'> {
  variant?: TextVariant;
  color?: keyof Colors;
  align?: 'left' | 'center' | 'right';
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
}

export function Text({variant = 'body', color = 'text', align, isFlexible = false, ...props}: TextProps): ReactElement {
  return <NativeText {...props} style={styles.text(variant, color, align, isFlexible)} />;
}

export function Heading(props: TextProps): ReactElement {
  return <Text role="heading" aria-level={2} variant="headline" {...props} />;
}

const styles = StyleSheet.create(({colors}) => ({
  text: (variant: TextVariant, color: keyof Colors, align: TextProps['align'], isFlexible: boolean) => ({
    ...TYPOGRAPHY[variant],
    color: colors[color],
    textAlign: align ?? 'auto',
    flexGrow: isFlexible ? 1 : 0,
    flexShrink: 1,
  }),
}));
