import {runInAction} from 'mobx';
import {createReference} from './observables';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/** Shared by all screens, because the second tap of a double tap lands on whatever the first one opened. */
export class DoubleTapGuard {
  private readonly lockReference = createReference(false);
  private timeoutId: ReturnType<typeof setTimeout> | undefined;

  get isLocked(): boolean {
    return this.lockReference.get();
  }

  recordPress(): void {
    this.setLocked(true);
    clearTimeout(this.timeoutId);
    this.timeoutId = setTimeout(() => this.setLocked(false), DOUBLE_TAP_INTERVAL_MS);
  }

  private setLocked(isLocked: boolean): void {
    runInAction(() => this.lockReference.set(isLocked));
  }
}
