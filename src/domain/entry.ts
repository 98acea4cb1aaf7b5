import {z} from 'zod';
import {idSchema, timestampSchema} from './fieldSchemas';
import {
  DESCRIPTOR_SECTIONS,
  mapSections,
  MAX_SECTION_SCORES,
  MAX_TOTAL,
  SECTIONS,
  sumSections,
  type Section,
} from './sections';

export const AWARD_RANKS = ['first', 'second', 'third', 'honorableMention'] as const;

export type AwardRank = (typeof AWARD_RANKS)[number];

export const AWARD_LABELS: Record<AwardRank, string> = {
  first: '1st place',
  second: '2nd place',
  third: '3rd place',
  honorableMention: 'Honorable mention',
};

const noteSchema = z.object({descriptorId: z.string().nullable(), deductionTenths: z.int().min(0), text: z.string()});

function buildScoreSchema(maxScore: number): z.ZodNullable<z.ZodInt> {
  return z.int().min(0).max(maxScore).nullable();
}

const resultsSchema = z.object(
  mapSections(section =>
    z.object({
      suggestedScore: buildScoreSchema(MAX_SECTION_SCORES[section]),
      /** Null while the score follows the suggestion. */
      adjustedScore: buildScoreSchema(MAX_SECTION_SCORES[section]),
      draftedComment: z.string(),
      /** Null while the comment follows the draft. */
      editedComment: z.string().nullable(),
      notes: z.array(noteSchema),
      /** The answers or the style changed after the judge adjusted the score or edited the comment. */
      hasChangedAnswers: z.boolean(),
    }),
  ),
);

const ratingSchema = z.int().min(1).max(5).nullable();

export const entrySchema = z.object({
  id: idSchema,
  flightId: idSchema,
  /** Orders the entries of a flight. Unlike `entryIndex`, it has gaps after a deletion. */
  sortKey: z.int(),
  entryNumber: z.string(),
  styleId: z.string(),
  baseStyleId: z.string().nullable(),
  specialInfo: z.string().nullable(),
  isBottleAcceptable: z.boolean(),
  bottleNotes: z.string().nullable(),
  answers: z.record(z.string(), z.object({value: z.int().min(0), appropriate: z.boolean().nullable()})),
  faultFreeSections: z.array(z.enum(DESCRIPTOR_SECTIONS)),
  overallRatings: z.object({accuracy: ratingSchema, technical: ratingSchema, intangibles: ratingSchema}),
  acceptedAdviceIds: z.array(z.string()),
  currentSection: z.enum(SECTIONS),
  results: resultsSchema,
  /** The adjusted scores that undoing Set total restores. */
  scoresBeforeSetTotal: z.object(mapSections(section => buildScoreSchema(MAX_SECTION_SCORES[section]))).nullable(),
  hasChangedStyle: z.boolean(),
  coJudgeTotal: buildScoreSchema(MAX_TOTAL),
  consensusScore: buildScoreSchema(MAX_TOTAL),
  advancesToMiniBos: z.boolean(),
  awardRank: z.enum(AWARD_RANKS).nullable(),
  isReviewed: z.boolean(),
  exportRecord: z
    .object({exportedAt: timestampSchema, filePath: z.string(), flightHeading: z.string(), entryIndex: z.int()})
    .nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Entry = z.infer<typeof entrySchema>;
export type SectionResult = Entry['results'][Section];
export type Note = z.infer<typeof noteSchema>;
export type EntryState = 'draft' | 'reviewed' | 'exported';

/** The fields of the Entry setup form. */
export type EntrySetup = Pick<
  Entry,
  'entryNumber' | 'styleId' | 'baseStyleId' | 'specialInfo' | 'isBottleAcceptable' | 'bottleNotes'
>;

export function createEntry(fields: EntrySetup & Pick<Entry, 'id' | 'flightId' | 'sortKey' | 'createdAt'>): Entry {
  return {
    ...fields,
    answers: {},
    faultFreeSections: [],
    overallRatings: {accuracy: null, technical: null, intangibles: null},
    acceptedAdviceIds: [],
    currentSection: 'aroma',
    results: mapSections(() => ({
      suggestedScore: null,
      adjustedScore: null,
      draftedComment: '',
      editedComment: null,
      notes: [],
      hasChangedAnswers: false,
    })),
    scoresBeforeSetTotal: null,
    hasChangedStyle: false,
    coJudgeTotal: null,
    consensusScore: null,
    advancesToMiniBos: false,
    awardRank: null,
    isReviewed: false,
    exportRecord: null,
    updatedAt: fields.createdAt,
  };
}

export function getFinalScore(result: SectionResult): number | null {
  return result.adjustedScore ?? result.suggestedScore;
}

export function getFinalComment(result: SectionResult): string {
  return result.editedComment ?? result.draftedComment;
}

export function listUnscoredSections({results}: Entry): Section[] {
  return SECTIONS.filter(section => getFinalScore(results[section]) === null);
}

/** Returns null unless every section has a score. */
export function getTotal(entry: Entry): number | null {
  return listUnscoredSections(entry).length > 0
    ? null
    : sumSections(section => getFinalScore(entry.results[section]) ?? 0);
}

/**
 * An export counts only while `flightHeading` and `entryIndex` equal the printed ones. Deriving that makes a flight
 * edit a single write, which cannot leave an entry wrongly marked exported.
 */
export function getEntryState(
  {isReviewed, exportRecord}: Entry,
  flightHeading: string,
  entryIndex: number,
): EntryState {
  if (!isReviewed) {
    return 'draft';
  }
  const isExportCurrent = exportRecord?.flightHeading === flightHeading && exportRecord.entryIndex === entryIndex;
  return isExportCurrent ? 'exported' : 'reviewed';
}

/** Applies `changes` that alter the sheet: an exported entry returns to reviewed, and one without a total to draft. */
export function applyPrintedChanges(entry: Entry, changes: Partial<Entry>): Entry {
  const changedEntry = {...entry, ...changes, exportRecord: null};
  return {...changedEntry, isReviewed: changedEntry.isReviewed && getTotal(changedEntry) !== null};
}
