import type {ReactElement} from 'react';
import {View} from 'react-native';
import {StyleSheet} from 'react-native-unistyles';
import {RADII, type Colors} from '../theme/tokens';

export interface BarSegment {
  color: keyof Colors;
  /** Its share of the width. */
  weight: number;
}

/** Decorative: the text beside it states the same figures. */
export function ProgressBar({segments}: {segments: readonly BarSegment[]}): ReactElement {
  return (
    <View aria-hidden style={styles.bar}>
      {segments.map(
        ({color, weight}, index) => weight > 0 && <View key={index} style={styles.segment(color, weight)} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create(({colors}) => ({
  bar: {flexDirection: 'row', gap: 3},
  segment: (color: keyof Colors, weight: number) => ({
    flexGrow: weight,
    height: 6,
    borderRadius: RADII.pill,
    backgroundColor: colors[color],
  }),
}));
