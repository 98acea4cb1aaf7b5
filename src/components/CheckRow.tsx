import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native-unistyles';
import {MIN_TOUCH_SIZE, SPACING} from '../theme/tokens';
import {Icon} from './Icon';
import {Pulse} from './Motion';
import {Stack} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface CheckRowProps {
  label: string;
  hint?: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function CheckRow({label, hint, isChecked, onChange}: CheckRowProps): ReactElement {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={() => onChange(!isChecked)} style={styles.row}>
      <Pulse value={isChecked}>
        <Icon name={isChecked ? 'circleCheck' : 'circle'} size={24} color={isChecked ? 'inStyle' : 'outline'} />
      </Pulse>
      <Stack gap="none" isFlexible>
        <Text>{label}</Text>
        {hint !== undefined && (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        )}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 10,
  },
});
