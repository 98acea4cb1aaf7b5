import {observer} from 'mobx-react-lite';
import type {DeliveryMethod} from '../../stores/FileDelivery';
import {FooterActions, FooterButton, type FooterActionsProps} from './FooterActions';
import {useNavigator, useServices, useStores} from './ScreenContext';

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

  const deliverFile = async (method: DeliveryMethod): Promise<void> => {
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

  const isUnavailable = isDisabled || delivery.isBusy;
  return (
    <FooterActions isCompact={isCompact}>
      <FooterButton
        isDisabled={isUnavailable}
        label="Save to files"
        icon="download"
        variant="secondary"
        onPress={() => deliverFile('save')}
      />
      <FooterButton isDisabled={isUnavailable} label="Share" icon="share" onPress={() => deliverFile('share')} />
    </FooterActions>
  );
});
