import type {ReactElement} from 'react';
import {Text, View} from 'react-native';
import {StyleSheet} from 'react-native-unistyles';
import type {Style} from '../domain/style';
import {BEER_COLORS, isDarkBeer} from '../theme/beerColors';
import {RADII, TYPOGRAPHY} from '../theme/tokens';

/** A style's code on the middle of its color range. A style that takes its color from a base style is neutral. */
export function StyleTile({style}: {style: Style}): ReactElement {
  const range = style.acceptsBaseStyle ? undefined : style.expectations['appearance.color'];
  const colorValue = range === undefined ? null : Math.round((range.min + range.max) / 2);
  return (
    <View aria-hidden style={styles.tile(colorValue)}>
      <Text maxFontSizeMultiplier={1.2} style={styles.code(colorValue)}>
        {style.code}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create(({colors}) => ({
  tile: (colorValue: number | null) => ({
    alignItems: 'center',
    justifyContent: 'center',
    width: 44,
    height: 44,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colorValue === null ? colors.controlBackground : BEER_COLORS[colorValue],
  }),
  code: (colorValue: number | null) => ({
    ...TYPOGRAPHY.label,
    fontWeight: '700',
    color: colorValue === null ? colors.text : colors[isDarkBeer(colorValue) ? 'summaryText' : 'onAccent'],
  }),
}));
