import {observer} from 'mobx-react-lite';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Row} from '../../components/Stack';
import type {DeliveryMethod} from '../../stores/FileDelivery';
import {useLayout} from '../../theme/useLayout';
import {useNavigator, useServices, useStores} from './ScreenContext';

const WIDE_ACTIONS_WIDTH = 440;

/** The buttons of a footer. On a wide window they sit at the right edge, under the thumb. */
export function FooterActions({children}: {children: ReactNode}): ReactElement {
  const {isWide} = useLayout();
  return (
    <View style={isWide ? {alignSelf: 'flex-end', width: WIDE_ACTIONS_WIDTH} : undefined}>
      <Row wraps align="stretch">
        {children}
      </Row>
    </View>
  );
}

interface DeliveryActionsProps {
  isDisabled?: boolean;
  onDeliver(method: DeliveryMethod): Promise<unknown>;
}

/** Save to files and Share. Both ask for the profile first when it has no name. */
export const DeliveryActions = observer(function DeliveryActions({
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
    <FooterActions>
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
