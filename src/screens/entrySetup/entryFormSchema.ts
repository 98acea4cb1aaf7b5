import {z} from 'zod';
import type {EntrySetup} from '../../domain/entry';
import {describeDuplicate, findEntryNumberProblem, findSpecialInfoProblem} from '../../domain/entryFieldRules';
import {normalizeEntryNumber} from '../../domain/entryNumber';
import {buildOptionalTextSchema, convertEmptyToNull} from '../../domain/fieldSchemas';
import {MAX_LENGTHS} from '../../domain/limits';
import {findStyle} from '../../guidelines/styleCatalog';
import type {EntryModel} from '../../stores/EntryModel';
import type {FlightModel} from '../../stores/FlightModel';

export interface EntryFormValues extends Pick<EntrySetup, 'entryNumber' | 'baseStyleId' | 'isBottleAcceptable'> {
  /** Empty until a style is chosen. */
  styleId: string;
  specialInfo: string;
  bottleNotes: string;
}

export function findDuplicate(otherEntries: readonly EntryModel[], entryNumber: string): EntryModel | undefined {
  return otherEntries.find(
    ({record}) => normalizeEntryNumber(record.entryNumber) === normalizeEntryNumber(entryNumber),
  );
}

export function buildEntryFormSchema(otherEntries: readonly EntryModel[]): z.ZodType<EntrySetup, EntryFormValues> {
  return z
    .object({
      entryNumber: z.string().trim(),
      styleId: z.string(),
      baseStyleId: z.string().nullable(),
      specialInfo: z.string().trim(),
      isBottleAcceptable: z.boolean(),
      bottleNotes: buildOptionalTextSchema(MAX_LENGTHS.bottleNotes),
    })
    .superRefine(({entryNumber, styleId, specialInfo}, context) => {
      const style = findStyle(styleId) ?? null;
      const duplicate = findDuplicate(otherEntries, entryNumber);
      const problems = {
        entryNumber: duplicate ? describeDuplicate(duplicate.record.entryNumber) : findEntryNumberProblem(entryNumber),
        styleId: style === null ? 'Choose the style that the beer was entered as.' : null,
        specialInfo: findSpecialInfoProblem(specialInfo, style),
      };
      for (const [key, message] of Object.entries(problems)) {
        if (message !== null) {
          context.addIssue({code: 'custom', path: [key], message});
        }
      }
    })
    .transform(values => ({...values, specialInfo: convertEmptyToNull(values.specialInfo)}));
}

/** A new entry starts with the style of the previous one, since a flight is usually one category. */
export function getInitialEntryValues(flight: FlightModel, entry: EntryModel | undefined): EntryFormValues {
  const record = entry?.record;
  return {
    styleId: '',
    baseStyleId: null,
    ...(entry ?? flight.entries.at(-1))?.styleIds,
    entryNumber: record?.entryNumber ?? '',
    specialInfo: record?.specialInfo ?? '',
    isBottleAcceptable: record?.isBottleAcceptable ?? false,
    bottleNotes: record?.bottleNotes ?? '',
  };
}
