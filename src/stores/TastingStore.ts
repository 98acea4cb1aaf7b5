import {runInAction} from 'mobx';
import {createReference, createSelector} from './observables';

/** State of the tasting screen that other screens set. It is not stored. */
export class TastingStore {
  private readonly lastAnswerReference = createReference<string | null>(null);
  private readonly scrollTargetReference = createReference<string | null>(null);

  readonly isScrollTarget = createSelector((descriptorId: string) => this.scrollTargetReference.get() === descriptorId);

  /** Selects the sentence in the footer. */
  get lastAnswerId(): string | null {
    return this.lastAnswerReference.get();
  }

  setLastAnswerId(descriptorId: string | null): void {
    runInAction(() => this.lastAnswerReference.set(descriptorId));
  }

  setScrollTarget(descriptorId: string | null): void {
    runInAction(() => this.scrollTargetReference.set(descriptorId));
  }
}
