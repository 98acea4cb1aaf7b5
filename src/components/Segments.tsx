import type {ReactElement} from 'react';
import {View} from 'react-native';
import {StyleSheet} from 'react-native-unistyles';
import {MIN_TOUCH_SIZE, RADII, SPACING, type Colors} from '../theme/tokens';
import {useLayout} from '../theme/useLayout';
import {Pulse} from './Motion';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  /** Within the style's range: tinted and underlined. */
  isExpected?: boolean;
}

interface SegmentsProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  /** Undefined when nothing is selected. */
  selectedValue: Value | undefined;
  selectedColor?: keyof Colors;
  /** Also called for the selected segment. */
  onSelect(value: Value): void;
}

/** An upper estimate for the label font. A row wraps when its longest words would not fit. */
const CHARACTER_WIDTH = 7.6;

export const EXPECTED_HINT = 'Within the style’s range';

export function RangeUnderline({isVisible}: {isVisible: boolean}): ReactElement {
  return <View style={styles.underline(isVisible)} />;
}

export function Segments<Value>(props: SegmentsProps<Value>): ReactElement {
  const {label, options, selectedValue, selectedColor = 'text', onSelect} = props;
  const {fontScale} = useLayout();
  const hasRange = options.some(({isExpected}) => isExpected);
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        const longestWordLength = Math.max(...option.label.split(/[\s-]/).map(word => word.length));
        const minWidth = Math.max(MIN_TOUCH_SIZE, longestWordLength * CHARACTER_WIDTH * fontScale) + SPACING.xs;
        const unselectedColor = option.isExpected ? 'inStyleTint' : 'controlBackground';
        const unselectedTextColor = option.isExpected ? 'inStyle' : 'textMuted';
        return (
          <View key={option.label} style={styles.cell(minWidth)}>
            <Touchable
              role="radio"
              aria-label={option.accessibilityLabel ?? option.label}
              aria-checked={isSelected}
              accessibilityHint={option.isExpected ? EXPECTED_HINT : undefined}
              onPress={() => onSelect(option.value)}
              style={styles.segment(isSelected ? selectedColor : unselectedColor)}
            >
              <Pulse value={isSelected}>
                <Text
                  variant={isSelected ? 'captionStrong' : 'caption'}
                  color={isSelected ? 'surface' : unselectedTextColor}
                  align="center"
                >
                  {option.label}
                </Text>
              </Pulse>
            </Touchable>
            {hasRange && <RangeUnderline isVisible={option.isExpected ?? false} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create(({colors}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs, marginHorizontal: -2},
  cell: (minWidth: number) => ({flexGrow: 1, flexBasis: 0, minWidth}),
  segment: (color: keyof Colors) => ({
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.segment,
    backgroundColor: colors[color],
  }),
  underline: (isVisible: boolean) => ({
    height: 3,
    marginTop: SPACING.xs,
    backgroundColor: isVisible ? colors.inStyle : 'transparent',
  }),
}));
