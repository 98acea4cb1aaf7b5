import {runInAction} from 'mobx';
import {formatCount} from '../domain/text';
import type {Services} from '../services';
import type {StorageChange} from '../storage/recordFormat';
import {ProtectedRecordError, RecordStorage, type ReadProblem} from '../storage/RecordStorage';
import type {ToastStore} from './ToastStore';

export const RETRY_MESSAGE = 'Nothing was changed. Check the free space on this device and try again.';

const READ_PROBLEM_MESSAGES: Record<ReadProblem['status'], string> = {
  corrupt: 'The data was damaged. A backup copy was kept, and everything else loaded.',
  newer: 'A newer version of the app saved it. It is untouched; update the app to open it.',
  unreadable: 'It is untouched. Close the app and open it again.',
};

/** One write, and the change of observables that follows it. */
export interface Update {
  change: StorageChange;
  apply(): void;
}

/** The stores' access to storage: writes before it updates observables, and tells the judge about each failure. */
export class Persistence {
  readonly records: RecordStorage;
  private pendingProblems: ReadProblem[] = [];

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

  /** Calls `applyChanges` only if all of `changes` are stored, so the screen always shows what is stored. */
  commitChanges(changes: readonly StorageChange[], applyChanges: () => void, errorTitle = 'Could not save'): boolean {
    try {
      this.records.writeChanges(changes);
    } catch (error) {
      const message = error instanceof ProtectedRecordError ? READ_PROBLEM_MESSAGES[error.status] : RETRY_MESSAGE;
      this.toasts.showError(errorTitle, message);
      return false;
    }
    runInAction(applyChanges);
    return true;
  }

  commitUpdates(updates: readonly Update[]): boolean {
    return this.commitChanges(
      updates.map(({change}) => change),
      () => updates.forEach(update => update.apply()),
    );
  }

  /** Removes `paths`, then `keys` in order, then their bytes. An interruption leaves no file without its record. */
  async deleteData(paths: readonly string[], keys: readonly string[], applyChanges: () => void): Promise<boolean> {
    const errorTitle = 'Could not delete';
    if (!(await this.removePaths(paths, errorTitle))) {
      return false;
    }
    const removals = keys.map(key => ({key, text: null}));
    if (!this.commitChanges(removals, applyChanges, errorTitle)) {
      return false;
    }
    try {
      this.records.compact();
    } catch {
      this.toasts.showError('Deleted, but not yet erased', 'The space is erased with your next deletion.');
    }
    return true;
  }

  async removePaths(paths: readonly string[], errorTitle: string): Promise<boolean> {
    try {
      await Promise.all(paths.map(path => this.services.files.removePath(path)));
      return true;
    } catch {
      this.toasts.showError(errorTitle, 'A saved file could not be removed. Nothing was changed; try again.');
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
