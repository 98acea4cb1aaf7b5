// Build-time only: the app never imports this module, so launch does not pay for validation.
import {z} from 'zod';
import {assessAnswer, isOffStyle} from '../domain/assessment';
import {SCALES, type Range} from '../domain/scales';
import {buildStyleProfile, matchesThreshold, type CommonProblem, type Style} from '../domain/style';
import {BUILT_IN_DESCRIPTORS} from './descriptorCatalog';

const REQUIRED_DESCRIPTOR_IDS = ['mouthfeel.body', 'mouthfeel.carbonation', 'flavor.bitterness'];

function buildRangeSchema(boundSchema: z.ZodNumber): z.ZodType<Range> {
  return z
    .strictObject({min: boundSchema, max: boundSchema})
    .refine(({min, max}) => min <= max, 'min must not exceed max');
}

const textSchema = z.string().trim().min(1);
const scaleValueSchema = z.number().int().nonnegative();
const statisticSchema = buildRangeSchema(z.number().nonnegative());

const styleSchema: z.ZodType<Style> = z.strictObject({
  id: textSchema,
  code: textSchema,
  name: textSchema,
  category: textSchema,
  needsSpecialInfo: z.boolean(),
  specialInfoPrompt: textSchema.nullable(),
  acceptsBaseStyle: z.boolean(),
  isSour: z.boolean(),
  vitalStatistics: z
    .strictObject({
      og: statisticSchema,
      fg: statisticSchema,
      ibu: statisticSchema,
      srm: statisticSchema,
      abv: statisticSchema,
    })
    .nullable(),
  expectations: z.record(z.string(), buildRangeSchema(scaleValueSchema)),
  inappropriate: z.array(z.string()),
  commonProblems: z.array(
    z.strictObject({
      descriptorId: z.string(),
      threshold: scaleValueSchema,
      isDeficiency: z.boolean().optional(),
      text: textSchema,
    }),
  ),
});

const recordIdSchema = z.object({id: textSchema});

function findExpectationError(style: Style, descriptorId: string): string | null {
  const descriptor = BUILT_IN_DESCRIPTORS.get(descriptorId);
  if (descriptor === undefined) {
    return `expectations: unknown descriptor id ${descriptorId}`;
  }
  const {isOrdinal, labels} = SCALES[descriptor.scaleId];
  const max = style.expectations[descriptorId]?.max ?? 0;
  if (max >= labels.length) {
    return `expectations: ${descriptorId} max ${max} is outside the scale range 0..${labels.length - 1}`;
  }
  if (max === 0 && !isOrdinal) {
    return `expectations: ${descriptorId} has the intensity range 0..0; list it in inappropriate instead`;
  }
  return style.isSour && descriptor.scaleId === 'balance'
    ? `expectations: ${descriptorId} must have no range when isSour is true`
    : null;
}

function findInappropriateError(style: Style, descriptorId: string): string | null {
  const descriptor = BUILT_IN_DESCRIPTORS.get(descriptorId);
  if (descriptor === undefined) {
    return `inappropriate: unknown descriptor id ${descriptorId}`;
  }
  if (SCALES[descriptor.scaleId].isOrdinal) {
    return `inappropriate: ${descriptorId} has an ordinal scale; give it a range instead`;
  }
  return descriptorId in style.expectations ? `inappropriate: ${descriptorId} is also in expectations` : null;
}

function findCommonProblemError(style: Style, problem: CommonProblem): string | null {
  const {descriptorId, threshold} = problem;
  const descriptor = BUILT_IN_DESCRIPTORS.get(descriptorId);
  if (descriptor === undefined) {
    return `commonProblems: unknown descriptor id ${descriptorId}`;
  }
  const {labels} = SCALES[descriptor.scaleId];
  if (threshold >= labels.length) {
    return `commonProblems: ${descriptorId} threshold ${threshold} is outside the scale range 0..${labels.length - 1}`;
  }
  const profile = buildStyleProfile(style, null);
  const inStyleValue = [...labels.keys()]
    .filter(value => matchesThreshold(problem, value))
    .find(value => !isOffStyle(assessAnswer(descriptor, {value, appropriate: null}, profile)));
  return inStyleValue === undefined
    ? null
    : `commonProblems: ${descriptorId} threshold ${threshold} matches the in-style value ${inStyleValue}`;
}

function findRequiredDescriptorError(style: Style, descriptorId: string): string | null {
  const isListed = descriptorId in style.expectations || style.inappropriate.includes(descriptorId);
  return isListed || style.acceptsBaseStyle
    ? null
    : `expectations: ${descriptorId} is required when acceptsBaseStyle is false`;
}

function findPromptError({needsSpecialInfo, specialInfoPrompt}: Style): string | null {
  return needsSpecialInfo && specialInfoPrompt === null
    ? 'specialInfoPrompt: must not be null when needsSpecialInfo is true'
    : null;
}

function listRecordErrors(record: unknown): string[] {
  const {success, data: style, error} = styleSchema.safeParse(record);
  if (!success) {
    return error.issues.map(({path, message}) => `${path.join('.') || 'record'}: ${message}`);
  }
  return [
    ...Object.keys(style.expectations).map(id => findExpectationError(style, id)),
    ...style.inappropriate.map(id => findInappropriateError(style, id)),
    ...style.commonProblems.map(problem => findCommonProblemError(style, problem)),
    ...REQUIRED_DESCRIPTOR_IDS.map(id => findRequiredDescriptorError(style, id)),
    findPromptError(style),
  ].filter(message => message !== null);
}

/** Returns one message per violation, prefixed with the record's id, or with its index when it has no id. */
export function validateStyles(records: readonly unknown[]): string[] {
  const labels = records.map((record, index) => recordIdSchema.safeParse(record).data?.id ?? `index ${index}`);
  return labels.flatMap((label, index) => {
    const duplicateErrors = labels.indexOf(label) < index ? ['id: duplicates an earlier record'] : [];
    return [...duplicateErrors, ...listRecordErrors(records[index])].map(message => `${label} ${message}`);
  });
}
