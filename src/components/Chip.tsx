import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {StyleSheet} from 'react-native-unistyles';
import {MIN_TOUCH_SIZE, RADII, SPACING} from '../theme/tokens';
import {Icon} from './Icon';
import {Text} from './Text';
import {TONES, type Tone} from './tones';
import {Touchable, type TouchableProps} from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'style' | 'children'> {
  label: string;
  /** Null for an unselected chip. */
  tone?: Tone | null;
  isLink?: boolean;
  trailing?: ReactNode;
}

export function ChipRow({children}: {children: ReactNode}): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

export function Chip({label, tone = null, isLink = false, trailing, ...props}: ChipProps): ReactElement {
  const unselectedColor = isLink ? 'link' : 'text';
  return (
    <Touchable aria-label={label} {...props} style={styles.target}>
      <View style={styles.chip(tone)}>
        <Text variant={tone || isLink ? 'label' : 'secondary'} color={tone ? TONES[tone].foreground : unselectedColor}>
          {label}
        </Text>
        {trailing}
      </View>
    </Touchable>
  );
}

interface ToggleChipProps {
  label: string;
  accessibilityLabel?: string;
  isChecked: boolean;
  tone?: Tone;
  onChange(isChecked: boolean): void;
}

export function ToggleChip(props: ToggleChipProps): ReactElement {
  const {label, accessibilityLabel = label, isChecked, tone = 'accent', onChange} = props;
  return (
    <Chip
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      label={label}
      tone={isChecked ? tone : null}
      trailing={isChecked && <Icon name="check" size={15} color={TONES[tone].foreground} />}
      onPress={() => onChange(!isChecked)}
    />
  );
}

const styles = StyleSheet.create(({colors}) => ({
  row: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
  target: {justifyContent: 'center', maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, paddingVertical: 3},
  chip: (tone: Tone | null) => ({
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 38,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: tone ? colors[TONES[tone].foreground] : colors.border,
    backgroundColor: tone ? colors[TONES[tone].background] : colors.surface,
  }),
}));
