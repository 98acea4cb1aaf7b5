import {compareShallow, computed} from 'mobx';
import {isOnScale, type Answer} from '../domain/assessment';
import {
  applyPrintedChanges,
  getEntryState,
  getFinalComment,
  getFinalScore,
  getTotal,
  type Entry,
  type EntrySetup,
  type EntryState,
  type SectionResult,
} from '../domain/entry';
import type {Evaluation} from '../domain/evaluation';
import {formatFlightHeading} from '../domain/flight';
import type {RatingKey} from '../domain/ratings';
import {evaluateEntry, recomputeResults, type JudgingContext} from '../domain/results';
import {SECTIONS, type Section} from '../domain/sections';
import type {StyleProfile} from '../domain/style';
import {getStyleLabel, getStyleProfile} from '../guidelines/entryStyle';
import {getEntryDirectory, getFlightExportDirectory} from '../storage/filePaths';
import {getEntryKey} from '../storage/keys';
import {encodeRecord, ENTRY_RECORD} from '../storage/recordFormat';
import type {DescriptorStore} from './DescriptorStore';
import type {FlightModel} from './FlightModel';
import {createReference, createSelector} from './observables';
import type {Persistence, Update} from './Persistence';

/** One stored entry. Its getters are fine-grained, so a tap re-renders only the components that show what changed. */
export class EntryModel {
  readonly id: string;
  private readonly recordReference;
  private readonly selectField = createSelector((key: keyof Entry) => this.record[key]);
  private readonly styleValue = computed(() => getStyleProfile(this.styleIds));
  private readonly evaluationValue = computed(() => evaluateEntry(this.record, this.judgingContext));
  private readonly totalValue = computed(() => getTotal(this.record));
  private readonly stateValue = computed(() =>
    getEntryState(this.record, formatFlightHeading(this.flight.record), this.entryIndex),
  );
  private readonly unknownAnswerIdsValue = computed(
    () =>
      Object.entries(this.getField('answers'))
        .filter(([id, answer]) => {
          const descriptor = this.descriptors.descriptorsById.get(id);
          return descriptor === undefined || !isOnScale(descriptor, answer);
        })
        .map(([id]) => id),
    {equals: compareShallow},
  );

  /** Undefined for an unanswered descriptor, and for a stored answer that this version cannot interpret. */
  readonly getAnswer = createSelector((descriptorId: string): Answer | undefined =>
    this.unknownAnswerIds.includes(descriptorId) ? undefined : this.record.answers[descriptorId],
  );

  readonly getResult = createSelector((section: Section): SectionResult => this.record.results[section]);

  readonly getRating = createSelector((key: RatingKey) => this.record.overallRatings[key]);

  readonly isFaultFree = createSelector((section: Section) =>
    this.record.faultFreeSections.some(item => item === section),
  );

  constructor(
    record: Entry,
    readonly flight: FlightModel,
    private readonly persistence: Persistence,
    private readonly descriptors: DescriptorStore,
  ) {
    this.id = record.id;
    this.recordReference = createReference(record);
  }

  get record(): Entry {
    return this.recordReference.get();
  }

  get routeParams(): {flightId: string; entryId: string} {
    return {flightId: this.flight.id, entryId: this.id};
  }

  /** False after a deletion. A late event from a closing screen must not write the entry again. */
  get isStored(): boolean {
    return this.persistence.records.keys.hasKey(getEntryKey(this.record));
  }

  get entryIndex(): number {
    return this.flight.entries.indexOf(this);
  }

  get state(): EntryState {
    return this.stateValue.get();
  }

  get total(): number | null {
    return this.totalValue.get();
  }

  /** Whether the judge has answered, rated, scored or written anything. */
  get hasResults(): boolean {
    const results = Object.values(this.record.results);
    return results.some(result => getFinalScore(result) !== null || getFinalComment(result) !== '');
  }

  get styleIds(): Pick<Entry, 'styleId' | 'baseStyleId'> {
    return {styleId: this.getField('styleId'), baseStyleId: this.getField('baseStyleId')};
  }

  get style(): StyleProfile {
    return this.styleValue.get();
  }

  get styleLabel(): string {
    return getStyleLabel(this.styleIds);
  }

  get judgingContext(): JudgingContext {
    return {style: this.style, descriptors: this.descriptors.descriptorsById, position: this.flight.record.position};
  }

  get evaluation(): Evaluation {
    return this.evaluationValue.get();
  }

  /** The stored answers whose descriptor no longer exists. They stay in the record and count for nothing. */
  get unknownAnswerIds(): string[] {
    return this.unknownAnswerIdsValue.get();
  }

  /** The directories of every file that contains this entry's text. */
  get fileDirectories(): string[] {
    return [getEntryDirectory(this.record), getFlightExportDirectory(this.flight.id)];
  }

  getField<Key extends keyof Entry>(key: Key): Entry[Key] {
    return this.selectField(key) as Entry[Key];
  }

  /** Stores the result of `edit`, one of the pure entry functions of the domain layer, in a single write. */
  applyEdit(edit: (entry: Entry, context: JudgingContext) => Entry): boolean {
    const record = edit(this.record, this.judgingContext);
    // Only this method advances `updatedAt`, by which a restore tells the judge's newer work from older.
    return (
      record === this.record ||
      this.saveRecord({...record, updatedAt: this.persistence.getEditTimestamp(this.record.updatedAt)})
    );
  }

  showSection(currentSection: Section): boolean {
    return currentSection === this.record.currentSection || this.saveRecord({...this.record, currentSection});
  }

  async updateSetup(setup: EntrySetup): Promise<boolean> {
    if (setup.entryNumber === this.record.entryNumber) {
      return this.applySetup(setup);
    }
    // A file under the old number could be handed in for another brewer's beer.
    return this.persistence.queueFileTask(
      async () =>
        (await this.persistence.removePaths(this.fileDirectories, 'Could not save')) && this.applySetup(setup),
    );
  }

  prepareUpdate(record: Entry): Update {
    return {change: encodeRecord(ENTRY_RECORD, record), apply: () => this.setRecord(record)};
  }

  /** Shows `record`, which must be stored already. */
  setRecord(record: Entry): void {
    this.recordReference.set(record);
  }

  private applySetup(setup: EntrySetup): boolean {
    return this.applyEdit((entry, context) => {
      if (setup.styleId !== entry.styleId || setup.baseStyleId !== entry.baseStyleId) {
        const changedEntry = {...entry, ...setup, hasChangedStyle: this.hasResults};
        return recomputeResults(changedEntry, {...context, style: getStyleProfile(setup)}, SECTIONS);
      }
      const isChanged = (Object.keys(setup) as (keyof EntrySetup)[]).some(key => setup[key] !== entry[key]);
      return isChanged ? applyPrintedChanges(entry, setup) : entry;
    });
  }

  private saveRecord(record: Entry): boolean {
    return this.isStored && this.persistence.commitUpdates([this.prepareUpdate(record)]);
  }
}
