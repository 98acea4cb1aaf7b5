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

/** The bottom padding that a cell needs for its `RangeUnderline`. */
export const UNDERLINE_SPACE = 7;

export function RangeUnderline(): ReactElement {
  return <View style={styles.underline} />;
}

/** Repeats `groupLabel`, because VoiceOver does not read the label of a radio group. */
export function buildOptionHint(groupLabel: string, isExpected = false): string {
  return isExpected ? `${groupLabel}, within the style’s range` : groupLabel;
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
          <View
            key={option.label}
            style={styles.cell(minWidth, isGrid || fontScale > MAX_SINGLE_ROW_FONT_SCALE, hasRange)}
          >
            <Touchable
              role="radio"
              aria-label={option.accessibilityLabel ?? option.label}
              aria-checked={isSelected}
              accessibilityHint={buildOptionHint(label, option.isExpected)}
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
            {option.isExpected && <RangeUnderline />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create(({colors}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs, marginHorizontal: -2},
  // A row, because in a wrapped column Yoga grows each segment to the height of the whole group.
  cell: (minWidth: number, isGrid: boolean, hasRange: boolean) => ({
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: isGrid ? '33%' : 0,
    minWidth,
    paddingBottom: hasRange ? UNDERLINE_SPACE : 0,
  }),
  segment: (color: keyof Colors) => ({
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.segment,
    backgroundColor: colors[color],
  }),
  underline: {position: 'absolute', right: 0, bottom: 0, left: 0, height: 3, backgroundColor: colors.inStyle},
}));
