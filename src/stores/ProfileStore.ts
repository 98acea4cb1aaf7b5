import {EMPTY_PROFILE, type Profile} from '../domain/profile';
import {PROFILE_KEY} from '../storage/keys';
import {encodeRecord, PROFILE_RECORD} from '../storage/recordFormat';
import {createReference} from './observables';
import type {Persistence} from './Persistence';

export class ProfileStore {
  private readonly recordReference;

  constructor(private readonly persistence: Persistence) {
    this.recordReference = createReference(this.readProfile());
  }

  get record(): Profile {
    return this.recordReference.get();
  }

  get hasName(): boolean {
    return this.record.name !== '';
  }

  updateProfile(changes: Partial<Profile>): boolean {
    const record = {...this.record, ...changes, updatedAt: this.persistence.getEditTimestamp(this.record.updatedAt)};
    return this.persistence.commitChanges([encodeRecord(PROFILE_RECORD, record)], () =>
      this.recordReference.set(record),
    );
  }

  reloadProfile(): void {
    this.recordReference.set(this.readProfile());
  }

  private readProfile(): Profile {
    return this.persistence.records.readRecord(PROFILE_RECORD, PROFILE_KEY) ?? EMPTY_PROFILE;
  }
}
