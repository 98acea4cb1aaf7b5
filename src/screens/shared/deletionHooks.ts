// Each hook returns a function that asks for confirmation, then deletes. It resolves true if the record was deleted.
import type {CustomDescriptor} from '../../domain/customDescriptor';
import {formatCount} from '../../domain/text';
import type {EntryModel} from '../../stores/EntryModel';
import type {FlightModel} from '../../stores/FlightModel';
import {confirmDeletion} from './confirmations';
import {useServices, useStores} from './ScreenContext';

export function useFlightDeletion(): (flight: FlightModel) => Promise<boolean> {
  const {flights} = useStores();
  const {dialogs} = useServices();
  return async flight => {
    const {record, entries} = flight;
    const consequence =
      entries.length === 0 ? '' : `This also deletes its ${formatCount(entries.length, 'entry', 'entries')}. `;
    const isConfirmed = await confirmDeletion(
      dialogs,
      `Delete “${record.name}”?`,
      `${consequence}It cannot be undone.`,
    );
    return isConfirmed && flights.deleteFlight(flight);
  };
}

export function useEntryDeletion(): (entry: EntryModel) => Promise<boolean> {
  const {dialogs} = useServices();
  return async entry => {
    const message = 'Its answers, scores and comments are deleted. It cannot be undone.';
    const isConfirmed = await confirmDeletion(dialogs, `Delete entry ${entry.record.entryNumber}?`, message);
    return isConfirmed && entry.flight.deleteEntry(entry);
  };
}

export function useDescriptorDeletion(): (descriptor: CustomDescriptor) => Promise<boolean> {
  const {descriptorLibrary} = useStores();
  const {dialogs} = useServices();
  return async descriptor => {
    const usages = descriptorLibrary.findUsages(descriptor);
    if (usages === null) {
      return false;
    }
    if (usages.length > 0) {
      const usageLabel = formatCount(usages.length, 'entry', 'entries');
      dialogs.showMessage(`“${descriptor.name}” is in use`, `It is used in ${usageLabel}, so it cannot be deleted.`);
      return false;
    }
    const isConfirmed = await confirmDeletion(dialogs, `Delete “${descriptor.name}”?`, 'No entry uses it.');
    return isConfirmed && descriptorLibrary.deleteDescriptor(descriptor);
  };
}
