import {runInAction} from 'mobx';
import {formatCount} from '../domain/text';
import type {Services} from '../services';
import {BACKUP_DIRECTORY} from '../storage/filePaths';
import {getBackupKeyPrefix, JOURNAL_KEY} from '../storage/keys';
import type {StorageChange} from '../storage/recordFormat';
import {ProtectedRecordError, RecordStorage, type ReadProblem} from '../storage/RecordStorage';
import type {ToastStore} from './ToastStore';

export const RETRY_MESSAGE = 'Nothing was changed. Check the free space on this device and try again.';

const READ_PROBLEM_MESSAGES: Record<ReadProblem['status'], string> = {
  corrupt: 'The data was damaged. A backup copy was kept, and everything else loaded.',
  newer: 'A newer version of the app saved it. It is untouched; update the app to open it.',
  unreadable: 'It is untouched. Close the app and open it again.',
};

/** Returns the message for a refused write to an unread record, or null for any other `error`. */
export function describeProtection(error: unknown): string | null {
  return error instanceof ProtectedRecordError ? READ_PROBLEM_MESSAGES[error.status] : null;
}

/** One write, and the change of observables that follows it. */
export interface Update {
  change: StorageChange;
  apply(): void;
}

/** The stores' access to storage: writes before it updates observables, and tells the judge about each failure. */
export class Persistence {
  readonly records: RecordStorage;
  private pendingProblems: ReadProblem[] = [];
  private lastFileTask: Promise<unknown> = Promise.resolve();

  constructor(
    readonly services: Services,
    readonly toasts: ToastStore,
  ) {
    this.records = new RecordStorage(
      services.storage,
      () => this.getTimestamp(),
      problem => this.queueProblem(problem),
    );
  }

  getTimestamp(): string {
    return this.services.getCurrentTime().toISOString();
  }

  /** Returns the time of an edit. It follows `previousTimestamp` even if the device's clock is behind. */
  getEditTimestamp(previousTimestamp: string): string {
    const time = Math.max(this.services.getCurrentTime().getTime(), Date.parse(previousTimestamp) + 1);
    return new Date(time).toISOString();
  }

  /** Calls `applyChanges` only if all of `changes` are stored, so the screen always shows what is stored. */
  commitChanges(changes: readonly StorageChange[], applyChanges: () => void, errorTitle = 'Could not save'): boolean {
    const isStored = this.accessStorage(errorTitle, () => this.records.writeChanges(changes));
    if (isStored) {
      runInAction(applyChanges);
    }
    return isStored;
  }

  commitUpdates(updates: readonly Update[]): boolean {
    return this.commitChanges(
      updates.map(({change}) => change),
      () => updates.forEach(update => update.apply()),
    );
  }

  /** Runs `task` after all earlier ones, so an export cannot write a file between the steps of a deletion. */
  queueFileTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastFileTask.then(task);
    this.lastFileTask = result.catch(() => undefined);
    return result;
  }

  /** Removes `paths`, then the keys from `listKeys`, then their bytes. An interruption leaves no file without its record. */
  deleteData(paths: readonly string[], listKeys: () => string[], applyChanges: () => void): Promise<boolean> {
    const errorTitle = 'Could not delete';
    const {records} = this;
    return this.queueFileTask(async () => {
      // A leftover backup file and a corrupt journal can hold the text of any record.
      const isDeleted =
        (await this.removePaths([...paths, BACKUP_DIRECTORY], errorTitle)) &&
        this.accessStorage(errorTitle, () =>
          records.deleteKeys([...listKeys(), ...records.keys.findKeys(getBackupKeyPrefix(JOURNAL_KEY))]),
        );
      if (!isDeleted) {
        return false;
      }
      runInAction(applyChanges);
      if (!records.eraseDeletedValues()) {
        this.toasts.showError(
          'Deleted, but not yet erased',
          'Check the free space on this device. The app finishes erasing it the next time it opens.',
        );
      }
      return true;
    });
  }

  /** Call it inside `queueFileTask`. */
  async removePaths(paths: readonly string[], errorTitle: string): Promise<boolean> {
    try {
      for (const path of paths) {
        await this.services.files.removePath(path);
      }
      return true;
    } catch {
      this.toasts.showError(errorTitle, 'A saved file could not be removed. Nothing was changed; try again.');
      return false;
    }
  }

  /** Returns false, after a toast, if `operation` throws. */
  private accessStorage(errorTitle: string, operation: () => void): boolean {
    try {
      operation();
      return true;
    } catch (error) {
      this.toasts.showError(errorTitle, describeProtection(error) ?? RETRY_MESSAGE);
      return false;
    }
  }

  /** Entries load during a render, which must not change observables, so the toast follows in a microtask. */
  private queueProblem(problem: ReadProblem): void {
    if (this.pendingProblems.push(problem) === 1) {
      void Promise.resolve().then(() => this.reportProblems());
    }
  }

  private reportProblems(): void {
    const problems = this.pendingProblems;
    this.pendingProblems = [];
    const subject =
      problems.length === 1 ? `a saved ${problems[0]?.recordLabel}` : formatCount(problems.length, 'saved item');
    const messages = new Set(problems.map(({status}) => READ_PROBLEM_MESSAGES[status]));
    this.toasts.showError(`Could not read ${subject}`, [...messages].join(' '));
  }
}
