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
  /** Three segments a row. */
  isGrid?: boolean;
  /** Also called for the selected segment. */
  onSelect(value: Value): void;
}

/** Above this text scale, five segments no longer fit a phone's width, so a row holds three at most. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.3;

/** Returns an upper estimate of the width of the longest word of `label`, so that a row wraps before a word breaks. */
function estimateWordWidth(label: string): number {
  return Math.max(...label.split(/[\s-]/).map(word => word.length)) * 7 + 8;
}

export const EXPECTED_HINT = 'Within the style’s range';

export function RangeUnderline({isVisible}: {isVisible: boolean}): ReactElement {
  return <View style={styles.underline(isVisible)} />;
}

export function Segments<Value>(props: SegmentsProps<Value>): ReactElement {
  const {label, options, selectedValue, selectedColor = 'text', isGrid = false, onSelect} = props;
  const {fontScale} = useLayout();
  const hasRange = options.some(({isExpected}) => isExpected);
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        const minWidth = Math.max(MIN_TOUCH_SIZE, estimateWordWidth(option.label) * fontScale) + SPACING.xs;
        const unselectedColor = option.isExpected ? 'inStyleTint' : 'controlBackground';
        const unselectedTextColor = option.isExpected ? 'inStyle' : 'textMuted';
        return (
          <View key={option.label} style={styles.cell(minWidth, isGrid || fontScale > MAX_SINGLE_ROW_FONT_SCALE)}>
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
  cell: (minWidth: number, isGrid: boolean) => ({flexGrow: 1, flexBasis: isGrid ? '33%' : 0, minWidth}),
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
