import {observer} from 'mobx-react-lite';
import {useRef} from 'react';
import {Button} from '../../components/Button';
import {markReviewed} from '../../domain/results';
import type {EntryModel} from '../../stores/EntryModel';
import type {Route} from '../routes';
import {getFlightRoute, getOpenRoutes} from '../shared/entryRoutes';
import {FooterActions} from '../shared/FooterActions';
import {useNavigator, useServices} from '../shared/ScreenContext';

/** The next entry's button replaces Mark reviewed, so it ignores presses for the length of a double tap. */
const DOUBLE_TAP_INTERVAL_MS = 500;

export const ReviewFooter = observer(function ReviewFooter({entry}: {entry: EntryModel}) {
  const navigator = useNavigator();
  const {getCurrentTime} = useServices();
  const reviewTimeRef = useRef(-Infinity);
  const {flight, state, total} = entry;
  const nextDraft = flight.findNextDraft(entry);

  const finishReview = (): void => {
    reviewTimeRef.current = getCurrentTime().getTime();
    entry.applyEdit(markReviewed);
  };
  const openNextEntry = (): void => {
    if (Math.abs(getCurrentTime().getTime() - reviewTimeRef.current) >= DOUBLE_TAP_INTERVAL_MS) {
      const newEntryRoutes: Route[] = [getFlightRoute(flight.id), {name: 'EntrySetup', flightId: flight.id}];
      navigator.navigate(...(nextDraft ? getOpenRoutes(nextDraft) : newEntryRoutes));
    }
  };

  return (
    <FooterActions isCompact>
      <Button
        label="Export"
        isFlexible
        variant="secondary"
        icon={state === 'draft' ? undefined : 'share'}
        isDisabled={state === 'draft'}
        onPress={() => navigator.navigate({name: 'ExportPreview', ...entry.routeParams})}
      />
      {state === 'draft' ? (
        <Button label="Mark reviewed" icon="check" isFlexible isDisabled={total === null} onPress={finishReview} />
      ) : (
        <Button
          label={nextDraft ? `Next: ${nextDraft.getField('entryNumber')}` : 'Next entry'}
          trailingIcon="arrowRight"
          isFlexible
          isDisabled={!nextDraft && flight.remainingCapacity === 0}
          onPress={openNextEntry}
        />
      )}
    </FooterActions>
  );
});
