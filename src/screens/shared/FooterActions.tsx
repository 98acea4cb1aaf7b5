import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Row} from '../../components/Stack';
import {useLayout} from '../../theme/useLayout';

const COMPACT_WIDTH = 400;

export interface FooterActionsProps {
  /** For a screen that spans a tablet: its buttons stay at the right edge, under the thumb. */
  isCompact?: boolean;
}

export function FooterActions({isCompact = false, children}: FooterActionsProps & {children: ReactNode}): ReactElement {
  const {isWide} = useLayout();
  return (
    <View style={isWide && isCompact ? {alignSelf: 'flex-end', width: COMPACT_WIDTH} : undefined}>
      <Row wraps align="stretch">
        {children}
      </Row>
    </View>
  );
}
