import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native-unistyles';
import {joinDetails} from '../domain/text';
import {RADII, SPACING} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {Row, Stack} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface FieldProps {
  /** Null when the control needs no visible label. */
  label: string | null;
  isOptional?: boolean;
  hint?: string | null;
  error?: string | null;
}

/** The label above a control, and its hint or error below it. */
export function Field({label, isOptional, hint, error, children}: FieldProps & {children: ReactNode}): ReactElement {
  return (
    <Stack gap="xs">
      {label !== null && (
        <Text variant="captionStrong" color="textMuted">
          {joinDetails([label, isOptional ? 'optional' : null])}
        </Text>
      )}
      {children}
      {!!error && <FieldError>{error}</FieldError>}
      {!error && !!hint && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

export function FieldError({children}: {children: string}): ReactElement {
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="circleAlert" size={17} color="offStyle" />
      <Text role="alert" accessibilityLiveRegion="polite" variant="caption" color="offStyle">
        {children}
      </Text>
    </Row>
  );
}

interface SelectFieldProps extends FieldProps {
  label: string;
  value: string | null;
  /** Replaces `value` in the accessible name, where `leading` shows text too. */
  accessibleValue?: string;
  placeholder?: string;
  icon: IconName;
  leading?: ReactNode;
  isExpanded?: boolean;
  onPress(): void;
  /** The choices, when they open in place. */
  children?: ReactNode;
}

export function SelectField(props: SelectFieldProps): ReactElement {
  const {value, accessibleValue, placeholder, icon, leading, isExpanded, onPress, children, ...fieldProps} = props;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${props.label}: ${accessibleValue ?? value ?? placeholder}`}
        aria-expanded={isExpanded}
        onPress={() => onPress()}
        style={styles.select(!!props.error)}
      >
        {leading}
        <Text color={value === null ? 'textMuted' : 'text'} isFlexible>
          {value ?? placeholder}
        </Text>
        <Icon name={icon} />
      </Touchable>
      {children}
    </Field>
  );
}

const styles = StyleSheet.create(({colors}) => ({
  select: (hasError: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: hasError ? colors.offStyle : colors.border,
    backgroundColor: colors.surface,
  }),
}));
