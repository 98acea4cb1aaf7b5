import {z} from 'zod';
import {isOnScale} from '../../src/domain/assessment';
import {buildOptionalTextSchema, buildRequiredTextSchema} from '../../src/domain/fieldSchemas';
import {flightFormSchema} from '../../src/domain/flight';
import {MAX_LENGTHS} from '../../src/domain/limits';
import {profileFormSchema} from '../../src/domain/profile';
import {mapSections, MAX_SECTION_SCORES, MAX_TOTAL} from '../../src/domain/sections';
import {BUILT_IN_DESCRIPTORS} from '../../src/guidelines/descriptorCatalog';
import {findStyle} from '../../src/guidelines/styleCatalog';

const profileFields = profileFormSchema.shape;
const flightFields = flightFormSchema.shape;
const ratingSchema = z.int().min(1).max(5).nullable().default(null);

/** Passes a null or missing value to `fieldSchema` as the empty text of its form field. */
function allowMissingText(fieldSchema: z.ZodType<string | null, string>): z.ZodType<string | null> {
  return z
    .string()
    .nullish()
    .transform(text => text ?? '')
    .pipe(fieldSchema);
}

const styleIdSchema = z.string().refine(id => findStyle(id) !== undefined, {
  error: ({input}) => `unknown style id "${String(input)}"`,
});

const answerSchema = z.preprocess(
  answer => (typeof answer === 'object' ? answer : {value: answer}),
  z.strictObject({value: z.int().min(0), appropriate: z.boolean().nullable().default(null)}),
);

const answersSchema = z.record(z.string(), answerSchema).superRefine((answers, context) => {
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
      .strictObject({score: z.int().min(0).max(MAX_SECTION_SCORES[section]).optional(), comment: z.string().optional()})
      .optional(),
  ),
);

const caseSchema = z.strictObject({
  judge: z.strictObject({
    name: profileFields.name,
    judgeId: allowMissingText(profileFields.judgeId),
    rank: profileFields.rank.default('No rank'),
    qualifications: profileFields.qualifications.default([]),
    otherQualification: allowMissingText(profileFields.otherQualification),
    email: allowMissingText(profileFields.email),
  }),
  flight: z.strictObject({
    name: flightFields.name,
    competitionName: allowMissingText(flightFields.competitionName),
    date: flightFields.date,
    position: flightFields.position,
  }),
  entry: z.strictObject({
    id: z.string().nullish(),
    entryNumber: buildRequiredTextSchema(MAX_LENGTHS.entryNumber, 'entryNumber must not be empty'),
    styleId: styleIdSchema,
    baseStyleId: styleIdSchema.nullable().default(null),
    specialInfo: allowMissingText(buildOptionalTextSchema(MAX_LENGTHS.specialInfo)),
    isBottleAcceptable: z.boolean().default(false),
    bottleNotes: allowMissingText(buildOptionalTextSchema(MAX_LENGTHS.bottleNotes)),
  }),
  answers: answersSchema.default({}),
  overallRatings: z
    .strictObject({accuracy: ratingSchema, technical: ratingSchema, intangibles: ratingSchema})
    .nullish(),
  sectionOverrides: sectionOverridesSchema.nullish(),
  targetTotal: z.int().min(0).max(MAX_TOTAL).nullish(),
  acceptAdvice: z.boolean().default(false),
});

export const casesSchema = z.array(caseSchema);

export type ScoresheetCase = z.output<typeof caseSchema>;
