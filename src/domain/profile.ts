import {z} from 'zod';
import {buildOptionalTextSchema, buildRequiredTextSchema, convertEmptyToNull, timestampSchema} from './fieldSchemas';
import {MAX_LENGTHS} from './limits';
import {TABLE_POSITIONS} from './position';
import {PAPER_SIZES} from './scoresheet';

export const RANKS = [
  'No rank',
  'Provisional',
  'Rank Pending',
  'Apprentice',
  'Recognized',
  'Certified',
  'Distinguished Certified',
  'National',
  'Distinguished National',
  'Master',
  'Grand Master',
  'Honorary Master',
  'Honorary Grand Master',
] as const;

export const QUALIFICATIONS = [
  'Mead Judge',
  'Cider Judge',
  'Professional Brewer',
  'Beer Sommelier',
  'Certified Cicerone',
  'Advanced Cicerone',
  'Master Cicerone',
  'Sensory Training',
] as const;

export const profileSchema = z.object({
  /** Empty until the judge saves the profile form. */
  name: z.string(),
  judgeId: z.string().nullable(),
  rank: z.enum(RANKS),
  qualifications: z.array(z.enum(QUALIFICATIONS)),
  otherQualification: z.string().nullable(),
  email: z.string().nullable(),
  defaultPosition: z.enum(TABLE_POSITIONS),
  paperSize: z.enum(PAPER_SIZES),
  updatedAt: timestampSchema,
});

export type Profile = z.infer<typeof profileSchema>;

export const EMPTY_PROFILE: Profile = {
  name: '',
  judgeId: null,
  rank: 'No rank',
  qualifications: [],
  otherQualification: null,
  email: null,
  defaultPosition: 'A',
  paperSize: 'letter',
  updatedAt: new Date(0).toISOString(),
};

export const profileFormSchema = profileSchema.pick({rank: true, qualifications: true}).extend({
  name: buildRequiredTextSchema(MAX_LENGTHS.judgeName, 'Enter your name.'),
  judgeId: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^(([A-Z]|TEMP)\d{4})?$/, 'Use a letter or TEMP, then four digits, like A1234.')
    .transform(convertEmptyToNull),
  otherQualification: buildOptionalTextSchema(MAX_LENGTHS.otherQualification),
  email: buildOptionalTextSchema(MAX_LENGTHS.email).pipe(
    z.email({pattern: /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, error: 'Enter an address like name@example.org.'}).nullable(),
  ),
});

export function formatRank({rank, qualifications, otherQualification}: Profile): string {
  return [rank, ...qualifications, otherQualification].filter(Boolean).join(', ');
}
