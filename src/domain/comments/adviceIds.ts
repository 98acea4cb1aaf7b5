import type {Assessment} from '../assessment';
import type {DescriptorGroup} from '../descriptor';
import {normalizeSearchText} from '../text';
import {getRemark} from './remark';
import {TEMPLATE_SETS} from './templateSets';

/** Subdescriptors that have a cause, and so a remedy, in common. The others take the topic of their group. */
const SUBDESCRIPTOR_KEYS_BY_TOPIC: Record<string, readonly string[]> = {
  base_malt: ['grainy', 'bready', 'cracker', 'doughy'],
  toast: ['toasty', 'biscuit', 'bread_crust', 'nutty'],
  caramel: ['caramel', 'toffee', 'molasses'],
  sweet_malt: ['sweet_malt', 'honey'],
  roast: ['chocolate', 'coffee', 'roast', 'burnt', 'licorice'],
  adjunct_grain: ['wheat', 'rye', 'oat', 'corn'],
  banana: ['banana', 'bubblegum'],
  dark_fruit: ['plum', 'raisin', 'fig'],
  smoke: ['smoke', 'peat'],
  acetic: ['acetic'],
  brett: ['brett', 'barnyard', 'horse_blanket', 'leather', 'hay'],
  sourness: ['puckering'],
  fruit: ['fruit', 'cherry', 'raspberry', 'peach', 'mango', 'grape'],
  sugar: ['sugar', 'maple'],
  lactose: ['lactose'],
  salt: ['salt'],
  spirit: ['spirit'],
  age: ['sherry', 'vinous', 'tobacco'],
  warmth: ['alcohol'],
  mineral: ['mineral'],
  smooth: ['smooth'],
  creaminess: ['silky'],
  crisp: ['crisp'],
  body: ['chewy', 'viscous'],
  carbonation: ['prickly', 'effervescence'],
  tannin: ['tannic'],
  chili: ['chili', 'chili_heat'],
  lacing: ['lacing'],
  legs: ['legs'],
};

const TOPICS_BY_KEY = new Map(
  Object.entries(SUBDESCRIPTOR_KEYS_BY_TOPIC).flatMap(([topic, keys]) => keys.map(key => [key, topic] as const)),
);

/** The groups whose subdescriptors need other advice than their attribute. */
const TOPICS_BY_GROUP: Partial<Record<DescriptorGroup, string>> = {hops: 'hop_variety'};

/** The attributes for which "inappropriate" can only mean that there should be less. */
const OPTIONAL_ATTRIBUTE_KEYS = ['esters', 'warmth', 'creaminess', 'astringency'];

const EVEN_BALANCE = 2;

type Direction = 'tooLow' | 'tooHigh' | 'outOfPlace';

function getTopic({descriptor: {kind, key, group}, scale}: Assessment): string {
  if (kind === 'subdescriptor' && group !== null) {
    return TOPICS_BY_KEY.get(key) ?? TOPICS_BY_GROUP[group] ?? group;
  }
  return key === 'balance' && scale.labels.includes('sour') ? 'sour_balance' : key;
}

/** Returns null for an attribute that the judge marked inappropriate without showing which way it should move. */
function getDirection(assessment: Assessment): Direction | null {
  const {descriptor, value, range, appropriate, scale} = assessment;
  const remark = getRemark(assessment);
  if (remark === 'tooLow' || remark === 'missing') {
    return 'tooLow';
  }
  if (remark === 'tooHigh' || (range !== null && value > range.max)) {
    return 'tooHigh';
  }
  if (descriptor.kind !== 'attribute' || appropriate !== false || OPTIONAL_ATTRIBUTE_KEYS.includes(descriptor.key)) {
    return 'outOfPlace';
  }
  if (descriptor.key === 'balance' && range === null && (value !== EVEN_BALANCE || scale.labels.includes('sour'))) {
    return value > EVEN_BALANCE ? 'tooHigh' : 'tooLow';
  }
  return null;
}

/**
 * Returns the id of the advice for an off-style `assessment`. Answers with the same id are one cause.
 * The part before an optional colon selects the template; the part after it separates causes that share a template.
 */
export function getAdviceId(assessment: Assessment): string {
  const {kind, key, term} = assessment.descriptor;
  const direction = getDirection(assessment);
  if (kind === 'custom') {
    return `custom:${normalizeSearchText(term)}`;
  }
  if (direction === null) {
    return `unsuitable:${key}`;
  }
  if (kind === 'fault') {
    return direction === 'tooLow' ? `expected_fault:${key}` : key;
  }
  const topic = getTopic(assessment);
  const id = `${topic}.${direction}`;
  // A topic has `outOfPlace` advice only where removal takes another remedy than reduction.
  return direction === 'outOfPlace' && TEMPLATE_SETS.A.advice[id] === undefined ? `${topic}.tooHigh` : id;
}
