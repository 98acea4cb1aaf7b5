import type {ReactElement} from 'react';
import {View} from 'react-native';
import {StyleSheet} from 'react-native-unistyles';
import {Icon} from '../../components/Icon';
import {Pulse} from '../../components/Motion';
import {buildOptionHint, RangeUnderline, UNDERLINE_SPACE, type SegmentOption} from '../../components/Segments';
import {Row} from '../../components/Stack';
import {Touchable} from '../../components/Touchable';
import type {EntryModel} from '../../stores/EntryModel';
import {BEER_COLORS, isDarkBeer} from '../../theme/beerColors';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../../theme/tokens';
import {useLayout} from '../../theme/useLayout';
import {EntryGlass} from '../shared/entryDisplay';

interface ColorSwatchesProps {
  entry: EntryModel;
  options: readonly SegmentOption<number>[];
  selectedValue: number | undefined;
  onSelect(value: number): void;
}

/** Below this window width, six 44 pt swatches leave no space for the glass. */
const MIN_WIDTH_FOR_GLASS = 385;

export function ColorSwatches({entry, options, selectedValue, onSelect}: ColorSwatchesProps): ReactElement {
  const {windowWidth} = useLayout();
  return (
    <Row gap="xs">
      {windowWidth >= MIN_WIDTH_FOR_GLASS && <EntryGlass entry={entry} height={84} />}
      <View role="radiogroup" aria-label="Color" style={styles.grid}>
        {options.map(({value, accessibilityLabel, isExpected = false}) => (
          <Touchable
            key={value}
            role="radio"
            aria-label={accessibilityLabel}
            aria-checked={value === selectedValue}
            accessibilityHint={buildOptionHint('Color', isExpected)}
            onPress={() => onSelect(value)}
            style={styles.cell}
          >
            <View style={styles.swatch(value, value === selectedValue)}>
              <Pulse value={value === selectedValue}>
                {value === selectedValue && (
                  <Icon name="check" color={isDarkBeer(value) ? 'summaryText' : 'onAccent'} />
                )}
              </Pulse>
            </View>
            {isExpected && <RangeUnderline />}
          </Touchable>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create(({colors}) => ({
  grid: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs, marginHorizontal: -2},
  cell: {width: '16.66%', paddingBottom: UNDERLINE_SPACE},
  swatch: (value: number, isSelected: boolean) => ({
    alignItems: 'center',
    justifyContent: 'center',
    height: MIN_TOUCH_SIZE,
    marginHorizontal: 2,
    borderRadius: RADII.segment,
    borderWidth: isSelected ? 3 : 1,
    borderColor: isSelected ? colors.text : 'rgba(128, 128, 128, 0.35)',
    backgroundColor: BEER_COLORS[value],
  }),
}));
