import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {StyleSheet} from 'react-native-unistyles';
import {RADII, SPACING, type Colors} from '../theme/tokens';
import {useLayout} from '../theme/useLayout';

interface CardProps {
  /** A color other than `surface` and `background` has no border. */
  color?: keyof Colors;
  gap?: keyof typeof SPACING;
  /** Sits inside another card. */
  isNested?: boolean;
  children: ReactNode;
}

export function Card({color = 'surface', gap = 'sm', isNested = false, children}: CardProps): ReactElement {
  const {gutter} = useLayout();
  return <View style={styles.card(color, SPACING[gap], isNested ? gutter - 6 : gutter - 2, isNested)}>{children}</View>;
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create(({colors}) => ({
  card: (color: keyof Colors, gap: number, paddingHorizontal: number, isNested: boolean) => ({
    gap,
    paddingHorizontal,
    paddingVertical: SPACING.md,
    borderRadius: isNested ? RADII.field : RADII.card,
    borderWidth: 1,
    borderColor: color === 'surface' || color === 'background' ? colors.border : colors[color],
    backgroundColor: colors[color],
  }),
  divider: {height: 1, backgroundColor: colors.border},
}));
