import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {StyleSheet} from 'react-native-unistyles';
import {MIN_TOUCH_SIZE, RADII, SPACING, type Colors} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {background: 'accent', foreground: 'onAccent', flexGrow: 4},
  secondary: {background: 'controlBackground', foreground: 'text', flexGrow: 1},
  destructive: {background: 'offStyleTint', foreground: 'offStyle', flexGrow: 1},
} as const;

interface ActionProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  onPress(): void;
}

export interface ButtonProps extends ActionProps {
  variant?: keyof typeof VARIANTS;
  /** Shares the remaining width of a row, most of which goes to the primary button. */
  isFlexible?: boolean;
  isBusy?: boolean;
}

export function Button(props: ButtonProps): ReactElement {
  const {label, icon, trailingIcon, variant = 'primary', isFlexible = false, isDisabled, isBusy, onPress} = props;
  const {background, foreground, flexGrow} = VARIANTS[variant];
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={styles.button(background, isFlexible ? flexGrow : 0)}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} color={foreground} />
      )}
      <Text variant="headline" color={foreground} align="center">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={foreground} />}
    </Touchable>
  );
}

interface LinkButtonProps extends ActionProps {
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

export function LinkButton(props: LinkButtonProps): ReactElement {
  const {label, accessibilityLabel = label, icon, trailingIcon, isDisabled, onPress} = props;
  return (
    <Touchable aria-label={accessibilityLabel} disabled={isDisabled} onPress={() => onPress()} style={styles.link}>
      {icon && <Icon name={icon} size={16} color="link" />}
      <Text variant="label" color="link">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color="link" />}
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ActionProps, 'label' | 'isDisabled' | 'onPress'> {
  icon: IconName;
  isPlain?: boolean;
}

export function IconButton({label, icon, isPlain = false, isDisabled, onPress}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.iconButton(isPlain)}>
      <Icon name={icon} color={isPlain ? 'textMuted' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create(({colors}) => ({
  button: (background: keyof Colors, flexGrow: number) => ({
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    flexGrow,
    maxWidth: '100%',
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    backgroundColor: colors[background],
  }),
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
  iconButton: (isPlain: boolean) => ({
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: isPlain ? 'transparent' : colors.controlBackground,
  }),
}));
