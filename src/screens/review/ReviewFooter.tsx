import {observer} from 'mobx-react-lite';
import {markReviewed} from '../../domain/results';
import type {EntryModel} from '../../stores/EntryModel';
import type {Route} from '../routes';
import {getFlightRoute, getOpenRoutes} from '../shared/entryRoutes';
import {FooterActions, FooterButton} from '../shared/FooterActions';
import {useNavigator} from '../shared/ScreenContext';

export const ReviewFooter = observer(function ReviewFooter({entry}: {entry: EntryModel}) {
  const navigator = useNavigator();
  const {flight, state, total} = entry;
  const nextDraft = flight.findNextDraft(entry);

  const openNextEntry = (): void => {
    const newEntryRoutes: Route[] = [getFlightRoute(flight.id), {name: 'EntrySetup', flightId: flight.id}];
    navigator.navigate(...(nextDraft ? getOpenRoutes(nextDraft) : newEntryRoutes));
  };

  return (
    <FooterActions isCompact>
      <FooterButton
        label="Export"
        variant="secondary"
        icon={state === 'draft' ? undefined : 'share'}
        isDisabled={state === 'draft'}
        onPress={() => navigator.navigate({name: 'ExportPreview', ...entry.routeParams})}
      />
      {state === 'draft' ? (
        <FooterButton
          label="Mark reviewed"
          icon="check"
          isDisabled={total === null}
          onPress={() => entry.applyEdit(markReviewed)}
        />
      ) : (
        <FooterButton
          label={nextDraft ? `Next: ${nextDraft.getField('entryNumber')}` : 'Next entry'}
          trailingIcon="arrowRight"
          isDisabled={!nextDraft && flight.remainingCapacity === 0}
          onPress={openNextEntry}
        />
      )}
    </FooterActions>
  );
});
