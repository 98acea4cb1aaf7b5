import type {DialogService} from '../../services';

export function confirmDeletion(dialogs: DialogService, title: string, message: string): Promise<boolean> {
  return dialogs.requestConfirmation({
    title,
    message,
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
    isDestructive: true,
  });
}

export function confirmDiscard(dialogs: DialogService, title: string, message: string): Promise<boolean> {
  return dialogs.requestConfirmation({
    title,
    message,
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

export function confirmFormDiscard(dialogs: DialogService): Promise<boolean> {
  return confirmDiscard(dialogs, 'Discard changes?', 'What you entered here has not been saved.');
}
