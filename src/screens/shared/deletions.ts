import {formatCount} from '../../domain/text';
import type {DialogService} from '../../services';
import type {EntryModel} from '../../stores/EntryModel';
import type {FlightModel} from '../../stores/FlightModel';

export function confirmDeletion(dialogs: DialogService, title: string, message: string): Promise<boolean> {
  return dialogs.requestConfirmation({
    title,
    message,
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
    isDestructive: true,
  });
}

export function confirmFlightDeletion(dialogs: DialogService, {record, entries}: FlightModel): Promise<boolean> {
  const consequence =
    entries.length === 0 ? '' : `This also deletes its ${formatCount(entries.length, 'entry', 'entries')}. `;
  return confirmDeletion(dialogs, `Delete “${record.name}”?`, `${consequence}It cannot be undone.`);
}

export function confirmEntryDeletion(dialogs: DialogService, {record}: EntryModel): Promise<boolean> {
  return confirmDeletion(
    dialogs,
    `Delete entry ${record.entryNumber}?`,
    'Its answers, scores and comments are deleted. It cannot be undone.',
  );
}
