import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {StyleSheet} from 'react-native-unistyles';
import {RADII, SPACING} from '../theme/tokens';
import {Icon} from './Icon';
import {Stack} from './Stack';
import {Heading, Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

/** A row's edges within its group. The rows of a virtualized list have no common parent to draw the card. */
export interface RowEdges {
  isFirst: boolean;
  isLast: boolean;
}

export const SINGLE_ROW: RowEdges = {isFirst: true, isLast: true};

export function getRowEdges(index: number, rowCount: number): RowEdges {
  return {isFirst: index === 0, isLast: index === rowCount - 1};
}

export function RowFrame({isFirst, isLast, children}: RowEdges & {children: ReactNode}): ReactElement {
  return <View style={styles.frame(isFirst, isLast)}>{children}</View>;
}

/** Pads the content of a `RowFrame`, and is a button when `onPress` is set. */
export function RowContent({
  children,
  ...props
}: Omit<TouchableProps, 'children'> & {children: ReactNode}): ReactElement {
  return props.onPress ? (
    <Touchable {...props} style={styles.content}>
      {children}
    </Touchable>
  ) : (
    <View style={styles.content}>{children}</View>
  );
}

interface ListRowProps extends RowEdges {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Defaults to a chevron on a row with `onPress`. */
  trailing?: ReactNode;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  onPress?(): void;
}

export function ListRow(props: ListRowProps): ReactElement {
  const {title, subtitle, leading, trailing, isDisabled, accessibilityLabel, onPress, isFirst, isLast} = props;
  return (
    <RowFrame isFirst={isFirst} isLast={isLast}>
      <RowContent aria-label={accessibilityLabel} disabled={isDisabled} onPress={onPress && (() => onPress())}>
        {leading}
        <Stack gap="none" isFlexible>
          <Text variant="headline">{title}</Text>
          {!!subtitle && (
            <Text variant="secondary" color="textMuted" numberOfLines={4}>
              {subtitle}
            </Text>
          )}
        </Stack>
        {trailing === undefined ? onPress && <Icon name="chevronRight" color="textMuted" /> : trailing}
      </RowContent>
    </RowFrame>
  );
}

/** The content above the first row of a list. */
export function ListHeaderStack({
  gap = 'md',
  children,
}: {
  gap?: keyof typeof SPACING;
  children: ReactNode;
}): ReactElement {
  return <View style={{gap: SPACING[gap], paddingBottom: SPACING.md}}>{children}</View>;
}

export function ListHeading({children}: {children: string}): ReactElement {
  return (
    <View style={styles.heading}>
      <Heading variant="captionStrong" color="textMuted">
        {children}
      </Heading>
    </View>
  );
}

const styles = StyleSheet.create(({colors}) => ({
  frame: (isFirst: boolean, isLast: boolean) => ({
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: isFirst ? 1 : 0,
    borderColor: colors.border,
    borderTopLeftRadius: isFirst ? RADII.card : 0,
    borderTopRightRadius: isFirst ? RADII.card : 0,
    borderBottomLeftRadius: isLast ? RADII.card : 0,
    borderBottomRightRadius: isLast ? RADII.card : 0,
    backgroundColor: colors.surface,
  }),
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  heading: {paddingTop: SPACING.md, paddingBottom: SPACING.sm},
}));
