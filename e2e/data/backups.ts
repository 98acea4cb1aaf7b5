import {encodeBackup} from '../../src/storage/backupFile';
import {RecordStorage} from '../../src/storage/RecordStorage';
import {runSeed, START_TIME, type Seed} from '../support/seededStorage';

/** Returns the backup file of a device that holds the records of `seed`. */
export async function buildBackup(seed: Seed): Promise<Uint8Array> {
  const {storage} = (await runSeed(seed)).services;
  const timestamp = START_TIME.toISOString();
  const records = new RecordStorage(
    storage,
    () => timestamp,
    () => undefined,
  );
  return encodeBackup(records, timestamp);
}
