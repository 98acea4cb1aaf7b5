import {observer} from 'mobx-react-lite';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Button, type ButtonProps} from '../../components/Button';
import {Row} from '../../components/Stack';
import {useLayout} from '../../theme/useLayout';
import {useStores} from './ScreenContext';

const COMPACT_STYLE = {alignSelf: 'flex-end', width: 400} as const;

export interface FooterActionsProps {
  /** For a screen that spans a tablet: its buttons stay at the right edge, under the thumb. */
  isCompact?: boolean;
}

/** Every screen has its main button here, so without the guard a double tap on Finish would also press Mark reviewed. */
export const FooterActions = observer(function FooterActions(props: FooterActionsProps & {children: ReactNode}) {
  const {isLocked} = useStores().doubleTapGuard;
  const {isWide} = useLayout();
  return (
    // Without `collapsable`, each change of `pointerEvents` would reparent the native buttons.
    <View
      collapsable={false}
      pointerEvents={isLocked ? 'none' : 'auto'}
      style={isWide && props.isCompact ? COMPACT_STYLE : undefined}
    >
      <Row wraps align="stretch">
        {props.children}
      </Row>
    </View>
  );
});

export function FooterButton({onPress, ...props}: ButtonProps): ReactElement {
  const {doubleTapGuard} = useStores();
  const pressButton = (): void => {
    doubleTapGuard.recordPress();
    onPress();
  };
  return <Button {...props} isFlexible onPress={pressButton} />;
}
