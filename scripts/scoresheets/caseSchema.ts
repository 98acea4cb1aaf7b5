import {z} from 'zod';
import {isOnScale} from '../../src/domain/assessment';
import {calendarDateSchema} from '../../src/domain/fieldSchemas';
import {TABLE_POSITIONS} from '../../src/domain/position';
import {RANKS} from '../../src/domain/profile';
import {mapSections, MAX_SECTION_SCORES, MAX_TOTAL} from '../../src/domain/sections';
import {BUILT_IN_DESCRIPTORS} from '../../src/guidelines/descriptorCatalog';
import {findStyle} from '../../src/guidelines/styleCatalog';

const optionalTextSchema = z.string().nullable().default(null);
const ratingSchema = z.int().min(1).max(5).nullable().default(null);
const valueSchema = z.int().min(0);

const styleIdSchema = z.string().refine(id => findStyle(id) !== undefined, {
  error: ({input}) => `unknown style id "${String(input)}"`,
});

const answersSchema = z
  .record(
    z.string(),
    z.union([
      valueSchema.transform(value => ({value, appropriate: null})),
      z.object({value: valueSchema, appropriate: z.boolean().nullable().default(null)}),
    ]),
  )
  .superRefine((answers, context) => {
    for (const [id, answer] of Object.entries(answers)) {
      const descriptor = BUILT_IN_DESCRIPTORS.get(id);
      if (descriptor === undefined || !isOnScale(descriptor, answer)) {
        const message = descriptor
          ? `value ${answer.value} is outside the scale of "${id}"`
          : `unknown descriptor id "${id}"`;
        context.addIssue({code: 'custom', path: [id], message});
      }
    }
  });

const sectionOverridesSchema = z.strictObject(
  mapSections(section =>
    z
      .object({score: z.int().min(0).max(MAX_SECTION_SCORES[section]).optional(), comment: z.string().optional()})
      .optional(),
  ),
);

const caseSchema = z.object({
  judge: z.object({
    name: z.string(),
    judgeId: optionalTextSchema,
    rank: z.enum(RANKS).default('No rank'),
    email: optionalTextSchema,
  }),
  flight: z.object({
    name: z.string(),
    competitionName: optionalTextSchema,
    date: calendarDateSchema,
    position: z.enum(TABLE_POSITIONS),
  }),
  entry: z.object({
    id: z.string().optional(),
    entryNumber: z.string(),
    styleId: styleIdSchema,
    baseStyleId: styleIdSchema.nullable().default(null),
    specialInfo: optionalTextSchema,
    isBottleAcceptable: z.boolean().default(false),
    bottleNotes: optionalTextSchema,
  }),
  answers: answersSchema.default({}),
  overallRatings: z.object({accuracy: ratingSchema, technical: ratingSchema, intangibles: ratingSchema}).nullish(),
  sectionOverrides: sectionOverridesSchema.nullish(),
  targetTotal: z.int().min(0).max(MAX_TOTAL).nullish(),
  acceptAdvice: z.boolean().default(false),
});

export const casesSchema = z.array(caseSchema);

export type ScoresheetCase = z.output<typeof caseSchema>;
