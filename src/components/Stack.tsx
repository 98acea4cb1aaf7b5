import type {ReactElement, ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {SPACING} from '../theme/tokens';
import {useLayout} from '../theme/useLayout';

interface StackProps extends Omit<ViewProps, 'style'> {
  gap?: keyof typeof SPACING | 'none';
  align?: 'stretch' | 'flex-start' | 'center' | 'flex-end' | 'baseline';
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
}

interface RowProps extends StackProps {
  justify?: 'flex-start' | 'center' | 'flex-end' | 'space-between';
  wraps?: boolean;
}

function getGap(gap: NonNullable<StackProps['gap']>): number {
  return gap === 'none' ? 0 : SPACING[gap];
}

export function Stack({gap = 'md', align = 'stretch', isFlexible, ...props}: StackProps): ReactElement {
  return <View {...props} style={{gap: getGap(gap), alignItems: align, flex: isFlexible ? 1 : undefined}} />;
}

export function Row({gap = 'sm', align = 'center', justify, wraps, isFlexible, ...props}: RowProps): ReactElement {
  return (
    <View
      {...props}
      style={{
        flexDirection: 'row',
        flexWrap: wraps ? 'wrap' : 'nowrap',
        gap: getGap(gap),
        alignItems: align,
        justifyContent: justify,
        flex: isFlexible ? 1 : undefined,
      }}
    />
  );
}

/** Side by side on a wide window, else stacked. The tree is the same in both, so rotation keeps the children's state. */
export function Columns({left, right}: {left: ReactNode; right: ReactNode}): ReactElement {
  const {isWide} = useLayout();
  return (
    <View style={{flexDirection: isWide ? 'row' : 'column', gap: isWide ? SPACING.lg : SPACING.md}}>
      <Stack isFlexible={isWide}>{left}</Stack>
      <Stack isFlexible={isWide}>{right}</Stack>
    </View>
  );
}
