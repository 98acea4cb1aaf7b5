import type {ReactElement} from 'react';
import {View} from 'react-native';
import {StyleSheet} from 'react-native-unistyles';
import {MIN_TOUCH_SIZE, SPACING} from '../theme/tokens';
import {IconButton} from './Button';
import {Pulse} from './Motion';
import {Row} from './Stack';
import {Text} from './Text';

interface StepperProps {
  label: string;
  /** Null has no value yet: the first press in either direction sets half of `max`. */
  value: number | null;
  max: number;
  showsMax?: boolean;
  isLarge?: boolean;
  onChange(value: number): void;
}

// VoiceOver also lists each as a custom action, under its name unless it has a label.
const ACCESSIBILITY_ACTIONS = [
  {name: 'increment', label: 'Increase'},
  {name: 'decrement', label: 'Decrease'},
];

export function Stepper({label, value, max, showsMax = true, isLarge = false, onChange}: StepperProps): ReactElement {
  const changeValue = (step: number): void => {
    const nextValue = value === null ? Math.ceil(max / 2) : value + step;
    if (nextValue >= 0 && nextValue <= max) {
      onChange(nextValue);
    }
  };

  return (
    <Row gap={isLarge ? 'xl' : 'xs'}>
      <IconButton label={`Decrease ${label}`} icon="minus" isDisabled={value === 0} onPress={() => changeValue(-1)} />
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={max}
        aria-valuenow={value ?? 0}
        aria-valuetext={value === null ? 'Not set' : `${value} of ${max}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({nativeEvent}) => changeValue(nativeEvent.actionName === 'increment' ? 1 : -1)}
        style={styles.value}
      >
        <Row gap="xs" align="baseline">
          <Pulse value={value}>
            <Text variant={isLarge ? 'total' : 'score'}>{value ?? '–'}</Text>
          </Pulse>
          {showsMax && <Text variant={isLarge ? 'body' : 'secondary'} color="textMuted">{`/${max}`}</Text>}
        </Row>
      </View>
      <IconButton label={`Increase ${label}`} icon="plus" isDisabled={value === max} onPress={() => changeValue(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 62,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
  },
});
