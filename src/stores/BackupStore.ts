import {runInAction} from 'mobx';
import {formatLongDate, getLocalDate} from '../domain/calendarDate';
import {MAX_BACKUP_BYTES} from '../domain/limits';
import {formatCount, joinWords} from '../domain/text';
import {decodeBackup, encodeBackup, type Backup, type BackupProblem} from '../storage/backupFile';
import {BACKUP_DIRECTORY} from '../storage/filePaths';
import {BACKUP_PREFIX} from '../storage/keys';
import {planRestore, type RestorePlan} from '../storage/restorePlan';
import {RefusedFileError, type FileDelivery} from './FileDelivery';
import {createReference} from './observables';
import {describeProtection, type Persistence} from './Persistence';

const RESTORE_ERROR_TITLE = 'Could not restore';
const MAX_BACKUP_SIZE = `${MAX_BACKUP_BYTES / 1_000_000} MB`;

const PROBLEM_MESSAGES: Record<BackupProblem | 'tooLarge', string> = {
  wrongFile: 'This file is not a Scoresheet backup. Choose the file whose name starts with “scoresheet-backup”.',
  truncated: 'This backup is cut short or damaged. Copy the file to this device again.',
  damaged: 'This backup is damaged: its contents are not what the app saved.',
  newer: 'A newer version of the app made this backup. Update the app, then restore it.',
  tooLarge: `This file is over ${MAX_BACKUP_SIZE}, the most that a backup can be.`,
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
    const {services, toasts} = this.persistence;
    if (this.delivery.isBusy) {
      return false;
    }
    const isSaved = await this.delivery.deliverFile(
      {
        path: `${BACKUP_DIRECTORY}/scoresheet-backup-${getLocalDate(services.getCurrentTime())}.json`,
        mimeType: 'application/json',
        formatLabel: 'backup',
        confirmationTitle: null,
        buildBytes: () => this.buildBackupBytes(),
      },
      'save',
    );
    if (isSaved) {
      toasts.showSuccess('Backup saved');
    }
    // A copy that cannot be removed now is removed by the next backup or deletion.
    await this.persistence.queueFileTask(() => services.files.removePath(BACKUP_DIRECTORY)).catch(() => undefined);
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
    } catch (error) {
      this.persistence.toasts.showError(
        RESTORE_ERROR_TITLE,
        describeProtection(error) ?? 'The file could not be read. Nothing was changed; try again.',
      );
      return false;
    } finally {
      runInAction(() => this.restoringReference.set(false));
    }
  }

  private buildBackupBytes(): Uint8Array {
    const bytes = encodeBackup(this.persistence.records, this.persistence.getTimestamp());
    if (bytes.length > MAX_BACKUP_BYTES) {
      throw new RefusedFileError(
        `backup of ${bytes.length} bytes exceeds MAX_BACKUP_BYTES`,
        `Your data is over ${MAX_BACKUP_SIZE}, the most that a backup can be. Export and delete some old flights, then try again.`,
      );
    }
    return bytes;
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
    const buildPlan = (): RestorePlan => planRestore(records, backup, this.persistence.getTimestamp());
    const plannedRevision = records.revision;
    const plan = buildPlan();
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
    if (!isConfirmed) {
      return false;
    }
    // A plan from before a write would overwrite that write.
    const {changes} = records.revision === plannedRevision ? plan : buildPlan();
    const isRestored = this.persistence.commitChanges(changes, this.reloadStores, RESTORE_ERROR_TITLE);
    if (isRestored) {
      toasts.showSuccess('Backup restored');
    }
    return isRestored;
  }
}
