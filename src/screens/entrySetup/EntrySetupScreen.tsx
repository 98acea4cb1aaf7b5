import {observer} from 'mobx-react-lite';
import {useState, type ReactElement, type ReactNode} from 'react';
import {Button} from '../../components/Button';
import type {EntrySetup} from '../../domain/entry';
import type {EntryModel} from '../../stores/EntryModel';
import type {FlightModel} from '../../stores/FlightModel';
import {useEntryDeletion} from '../shared/deletionHooks';
import {getContinueRoutes, getFlightRoute} from '../shared/entryRoutes';
import {FooterActions, FooterButton} from '../shared/FooterActions';
import {Screen} from '../shared/Screen';
import {useNavigator} from '../shared/ScreenContext';
import {useForm} from '../shared/useForm';
import {EntryFields} from './EntryFields';
import {buildEntryFormSchema, findDuplicate, getInitialEntryValues} from './entryFormSchema';

interface EntryFormScreenProps {
  flight: FlightModel;
  entry: EntryModel | undefined;
  renderActions(saveEntry: () => void): ReactNode;
  onSaved(entry: EntryModel): void;
}

const EntryFormScreen = observer(function EntryFormScreen({
  flight,
  entry,
  renderActions,
  onSaved,
}: EntryFormScreenProps) {
  const navigator = useNavigator();
  const requestDeletion = useEntryDeletion();
  // After saving, the new entry would otherwise show as its own duplicate while the modal closes.
  const [otherEntries] = useState(() => flight.entries.filter(item => item !== entry));
  const form = useForm(buildEntryFormSchema(otherEntries), () => getInitialEntryValues(flight, entry));
  const duplicate = findDuplicate(otherEntries, form.values.entryNumber);

  const saveEntry = async (setup: EntrySetup): Promise<void> => {
    if (entry === undefined) {
      const addedEntry = flight.addEntries([setup])?.[0];
      if (addedEntry) {
        onSaved(addedEntry);
      }
    } else if (await entry.updateSetup(setup)) {
      onSaved(entry);
    }
  };
  const deleteEntry = async (): Promise<void> => {
    if (entry && (await requestDeletion(entry))) {
      navigator.navigate(getFlightRoute(flight.id));
    }
  };

  return (
    <Screen footer={<FooterActions>{renderActions(() => form.submit(saveEntry))}</FooterActions>}>
      <EntryFields flight={flight} form={form} duplicate={duplicate} isNewEntry={!entry} />
      {entry && <Button label="Delete entry" icon="trash" variant="destructive" onPress={deleteEntry} />}
    </Screen>
  );
});

/** The step before tasting, for a new entry or an untouched one. */
export function EntrySetupScreen({flight, entry}: {flight: FlightModel; entry: EntryModel | undefined}): ReactElement {
  const navigator = useNavigator();
  return (
    <EntryFormScreen
      flight={flight}
      entry={entry}
      renderActions={saveEntry => <FooterButton label="Next" trailingIcon="arrowRight" onPress={saveEntry} />}
      onSaved={savedEntry => navigator.navigate(...getContinueRoutes(savedEntry))}
    />
  );
}

export function EntryDetailsScreen({entry}: {entry: EntryModel}): ReactElement {
  const navigator = useNavigator();
  return (
    <EntryFormScreen
      flight={entry.flight}
      entry={entry}
      renderActions={saveEntry => <FooterButton label="Save entry" onPress={saveEntry} />}
      onSaved={() => navigator.goBack()}
    />
  );
}
