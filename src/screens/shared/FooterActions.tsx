import {observer} from 'mobx-react-lite';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Row} from '../../components/Stack';
import type {DeliveryMethod} from '../../stores/FileDelivery';
import {useLayout} from '../../theme/useLayout';
import {useNavigator, useServices, useStores} from './ScreenContext';

const COMPACT_WIDTH = 400;

interface FooterActionsProps {
  /** For a screen that spans a tablet: its buttons stay at the right edge, under the thumb. */
  isCompact?: boolean;
}

/** The buttons of a footer. */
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

interface DeliveryActionsProps extends FooterActionsProps {
  isDisabled?: boolean;
  onDeliver(method: DeliveryMethod): Promise<unknown>;
}

/** Save to files and Share. Both ask for the profile first when it has no name. */
export const DeliveryActions = observer(function DeliveryActions({
  isCompact,
  isDisabled = false,
  onDeliver,
}: DeliveryActionsProps) {
  const {delivery, profile} = useStores();
  const {dialogs} = useServices();
  const navigator = useNavigator();

  const deliverWithName = async (method: DeliveryMethod): Promise<void> => {
    if (profile.hasName) {
      await onDeliver(method);
      return;
    }
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Add your name first',
      message: 'Every scoresheet carries the judge’s name.',
      confirmLabel: 'Open profile',
      cancelLabel: 'Not now',
      isDestructive: false,
    });
    if (isConfirmed) {
      navigator.navigate({name: 'Profile'});
    }
  };

  const sharedProps = {isFlexible: true, isDisabled: isDisabled || delivery.isBusy};
  return (
    <FooterActions isCompact={isCompact}>
      <Button
        {...sharedProps}
        label="Save to files"
        icon="download"
        variant="secondary"
        onPress={() => deliverWithName('save')}
      />
      <Button {...sharedProps} label="Share" icon="share" onPress={() => deliverWithName('share')} />
    </FooterActions>
  );
});
