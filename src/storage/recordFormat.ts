import {z} from 'zod';
import {customDescriptorSchema, type CustomDescriptor} from '../domain/customDescriptor';
import {entrySchema, type Entry} from '../domain/entry';
import {flightSchema, type Flight} from '../domain/flight';
import {profileSchema, type Profile} from '../domain/profile';
import {ACTIVE_ENTRY_KEY, DESCRIPTORS_KEY, getEntryKey, getFlightKey, PROFILE_KEY} from './keys';

/** Of records and of backup files. Raising it requires a migration in `decodeRecord`: see docs/data.md. */
export const FORMAT_VERSION = 1;

export interface RecordType<Value> {
  /** Its name in messages to the judge. */
  label: string;
  schema: z.ZodType<Value>;
  getKey(record: Value): string;
}

interface ActiveEntry {
  flightId: string;
  entryId: string;
}

export const PROFILE_RECORD: RecordType<Profile> = {label: 'profile', schema: profileSchema, getKey: () => PROFILE_KEY};

export const DESCRIPTORS_RECORD: RecordType<{descriptors: CustomDescriptor[]}> = {
  label: 'descriptor library',
  schema: z.object({descriptors: z.array(customDescriptorSchema)}),
  getKey: () => DESCRIPTORS_KEY,
};

export const ACTIVE_ENTRY_RECORD: RecordType<ActiveEntry> = {
  label: 'shortcut to the last entry',
  schema: z.object({flightId: z.string(), entryId: z.string()}),
  getKey: () => ACTIVE_ENTRY_KEY,
};

export const FLIGHT_RECORD: RecordType<Flight> = {
  label: 'flight',
  schema: flightSchema,
  getKey: ({id}) => getFlightKey(id),
};

export const ENTRY_RECORD: RecordType<Entry> = {label: 'entry', schema: entrySchema, getKey: getEntryKey};

/** A null `text` removes `key`. */
export interface StorageChange {
  key: string;
  text: string | null;
}

export function encodeRecord<Value extends object>(type: RecordType<Value>, record: Value): StorageChange {
  return {key: type.getKey(record), text: JSON.stringify({formatVersion: FORMAT_VERSION, ...record})};
}

/** Returns undefined for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function getFormatVersion(json: unknown): number | null {
  const hasVersion = typeof json === 'object' && json !== null && 'formatVersion' in json;
  return hasVersion && typeof json.formatVersion === 'number' ? json.formatVersion : null;
}

type DecodeResult<Value> = {status: 'valid'; record: Value} | {status: 'corrupt' | 'newer'};

/** A record whose ids disagree with `key` is corrupt, because its next write would go to another key. */
export function decodeRecord<Value>(type: RecordType<Value>, key: string, text: string): DecodeResult<Value> {
  const json = parseJson(text);
  const formatVersion = getFormatVersion(json);
  if (formatVersion !== FORMAT_VERSION) {
    return {status: formatVersion !== null && formatVersion > FORMAT_VERSION ? 'newer' : 'corrupt'};
  }
  const {success, data} = type.schema.safeParse(json);
  return success && type.getKey(data) === key ? {status: 'valid', record: data} : {status: 'corrupt'};
}
