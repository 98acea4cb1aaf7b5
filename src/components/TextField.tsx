import {useContext, useEffect, useRef, useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {Platform, TextInput, View, type TextInputProps} from 'react-native';
import {StyleSheet} from 'react-native-unistyles';
import {MIN_TOUCH_SIZE, RADII, SPACING, TYPOGRAPHY, type Colors} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {IconButton} from './Button';
import {Field, type FieldProps} from './Field';
import {Icon} from './Icon';
import {ViewportContext} from './ViewportContext';

const SELECTION_ALPHA_HEX = '40';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  minLineCount?: number;
}

export function TextField(props: TextFieldProps): ReactElement {
  const {label, isOptional, hint, error, leading, trailing, minLineCount = 1, ...inputProps} = props;
  const colors = useColors();
  const {height: viewportHeight, scrollIntoView, setFieldFocus} = useContext(ViewportContext);
  const containerRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);

  // An input that unmounts while focused sends no blur event, so the cleanup reports the loss of focus.
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const field = containerRef.current;
    setFieldFocus(field, true);
    return () => setFieldFocus(field, false);
  }, [isFocused, setFieldFocus]);

  // A field taller than the space above the keyboard scrolls its own text, which keeps the caret visible.
  const maxHeight =
    isFocused && viewportHeight !== null ? Math.max(MIN_TOUCH_SIZE, viewportHeight - SPACING.xl) : undefined;
  const unfocusedBorderColor = error ? 'offStyle' : 'border';
  return (
    <View ref={containerRef} collapsable={false} onLayout={() => isFocused && scrollIntoView(containerRef.current)}>
      <Field label={label} isOptional={isOptional} hint={hint} error={error}>
        <View style={styles.frame(isFocused && !error ? 'accent' : unfocusedBorderColor, isFocused)}>
          {leading}
          <TextInput
            aria-label={label ?? undefined}
            accessibilityHint={error ?? hint ?? undefined}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.link}
            selectionHandleColor={colors.link}
            // iOS also tints the caret with this color, and Android draws it behind the text without adding alpha.
            selectionColor={Platform.OS === 'android' ? colors.link + SELECTION_ALPHA_HEX : colors.link}
            {...inputProps}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input(props.multiline ?? false, minLineCount, maxHeight)}
          />
          {trailing}
        </View>
      </Field>
    </View>
  );
}

interface SearchFieldProps extends Pick<TextInputProps, 'placeholder' | 'autoFocus'> {
  label: string;
  query: string;
  onChange(query: string): void;
}

export function SearchField({label, query, onChange, ...inputProps}: SearchFieldProps): ReactElement {
  return (
    <TextField
      {...inputProps}
      label={null}
      aria-label={label}
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={
        <View style={styles.searchIcon}>
          <Icon name="search" />
        </View>
      }
      trailing={query !== '' && <IconButton label="Clear search" icon="circleX" isPlain onPress={() => onChange('')} />}
    />
  );
}

const styles = StyleSheet.create(({colors}) => ({
  frame: (borderColor: keyof Colors, isFocused: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    padding: isFocused ? 0 : 1,
    borderWidth: isFocused ? 2 : 1,
    borderRadius: RADII.field,
    borderColor: colors[borderColor],
    backgroundColor: colors.surface,
  }),
  input: (isMultiline: boolean, minLineCount: number, maxHeight: number | undefined) => ({
    flex: 1,
    minWidth: 0,
    minHeight: Math.min(maxHeight ?? Infinity, (minLineCount + 1) * TYPOGRAPHY.body.lineHeight),
    maxHeight,
    paddingHorizontal: SPACING.md,
    paddingTop: 11,
    paddingBottom: 11,
    fontSize: TYPOGRAPHY.body.fontSize,
    // iOS misplaces the text of a single-line input that has a line height.
    lineHeight: isMultiline ? TYPOGRAPHY.body.lineHeight : undefined,
    textAlignVertical: isMultiline ? 'top' : 'center',
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  }),
  searchIcon: {paddingLeft: SPACING.md},
}));
