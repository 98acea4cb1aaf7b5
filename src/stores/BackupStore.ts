import {runInAction} from 'mobx';
import {formatLongDate, getLocalDate} from '../domain/calendarDate';
import {MAX_BACKUP_BYTES} from '../domain/limits';
import {formatCount, joinWords} from '../domain/text';
import {decodeBackup, encodeBackup, type Backup, type BackupProblem} from '../storage/backupFile';
import {BACKUP_DIRECTORY} from '../storage/filePaths';
import {BACKUP_PREFIX} from '../storage/keys';
import {planRestore, type RestorePlan} from '../storage/restorePlan';
import type {FileDelivery} from './FileDelivery';
import {createReference} from './observables';
import type {Persistence} from './Persistence';

const RESTORE_ERROR_TITLE = 'Could not restore';

const PROBLEM_MESSAGES: Record<BackupProblem | 'tooLarge', string> = {
  wrongFile: 'This file is not a Scoresheet backup. Choose the file whose name starts with “scoresheet-backup”.',
  truncated: 'This backup is cut short or damaged. Copy the file to this device again.',
  damaged: 'This backup is damaged: its contents are not what the app saved.',
  newer: 'A newer version of the app made this backup. Update the app, then restore it.',
  tooLarge: `This file is over ${MAX_BACKUP_BYTES / 1_000_000} MB, the most that a backup can be.`,
};

function describePlan({restoresProfile, addedDescriptorCount, flights, entries, unreadableCount}: RestorePlan): string {
  const describeCounts = (verb: string, counts: [count: number, singular: string, plural?: string][]): string => {
    const items = counts.filter(([count]) => count > 0).map(args => formatCount(...args));
    return items.length === 0 ? '' : `${verb} ${joinWords(items)}.`;
  };
  const sentences = [
    describeCounts('Adds', [
      [flights.addedCount, 'flight'],
      [entries.addedCount, 'entry', 'entries'],
      [addedDescriptorCount, 'descriptor'],
    ]),
    describeCounts('Updates', [
      [flights.updatedCount, 'older flight'],
      [entries.updatedCount, 'older entry', 'older entries'],
    ]),
    restoresProfile ? 'Restores your profile.' : '',
    describeCounts('Keeps, but cannot open,', [[unreadableCount, 'unreadable item']]),
    'Newer work on this device stays as it is.',
  ];
  return sentences.filter(Boolean).join(' ');
}

export class BackupStore {
  private readonly restoringReference = createReference(false);

  constructor(
    private readonly persistence: Persistence,
    private readonly delivery: FileDelivery,
    private readonly reloadStores: () => void,
  ) {}

  get isRestoring(): boolean {
    return this.restoringReference.get();
  }

  countUnreadableRecords(): number {
    return this.persistence.records.keys.findKeys(BACKUP_PREFIX).length;
  }

  async saveBackup(): Promise<boolean> {
    const {services, records, toasts} = this.persistence;
    if (this.delivery.isBusy) {
      return false;
    }
    const isSaved = await this.delivery.deliverFile(
      {
        path: `${BACKUP_DIRECTORY}/scoresheet-backup-${getLocalDate(services.getCurrentTime())}.json`,
        mimeType: 'application/json',
        formatLabel: 'backup',
        confirmationTitle: null,
        buildBytes: () => encodeBackup(records, this.persistence.getTimestamp()),
      },
      'save',
    );
    if (isSaved) {
      toasts.showSuccess('Backup saved');
    }
    // A copy that cannot be removed now is removed by the next backup or deletion.
    await services.files.removePath(BACKUP_DIRECTORY).catch(() => undefined);
    return isSaved;
  }

  /** Asks for a file, shows what it would add, and merges it. Resolves true if anything was restored. */
  async restoreBackup(): Promise<boolean> {
    if (this.isRestoring) {
      return false;
    }
    runInAction(() => this.restoringReference.set(true));
    try {
      const backup = await this.pickBackup();
      return backup !== null && (await this.mergeBackup(backup));
    } catch {
      this.persistence.toasts.showError(
        RESTORE_ERROR_TITLE,
        'The file could not be read. Nothing was changed; try again.',
      );
      return false;
    } finally {
      runInAction(() => this.restoringReference.set(false));
    }
  }

  private async pickBackup(): Promise<Backup | null> {
    const {documents, dialogs} = this.persistence.services;
    const result = await documents.pickFile(MAX_BACKUP_BYTES);
    if (result.status === 'cancelled') {
      return null;
    }
    const backup = result.status === 'tooLarge' ? 'tooLarge' : decodeBackup(result.bytes);
    if (typeof backup === 'string') {
      dialogs.showMessage(RESTORE_ERROR_TITLE, PROBLEM_MESSAGES[backup]);
      return null;
    }
    return backup;
  }

  private async mergeBackup(backup: Backup): Promise<boolean> {
    const {records, services, toasts} = this.persistence;
    const plan = planRestore(records, backup);
    if (plan.changes.length === 0) {
      services.dialogs.showMessage('Nothing to restore', 'This device already has everything in this backup.');
      return false;
    }
    const isConfirmed = await services.dialogs.requestConfirmation({
      title: `Restore the backup of ${formatLongDate(getLocalDate(new Date(backup.createdAt)))}?`,
      message: describePlan(plan),
      confirmLabel: 'Restore',
      cancelLabel: 'Cancel',
      isDestructive: false,
    });
    const isRestored =
      isConfirmed && this.persistence.commitChanges(plan.changes, this.reloadStores, RESTORE_ERROR_TITLE);
    if (isRestored) {
      toasts.showSuccess('Backup restored');
    }
    return isRestored;
  }
}
