import type {Assessment} from '../assessment';
import type {Descriptor, DescriptorGroup} from '../descriptor';
import {computeDistance} from '../scales';
import {DESCRIPTOR_SECTIONS} from '../sections';
import type {StyleProfile} from '../style';
import {normalizeSearchText} from '../text';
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
  phenols: ['clove', 'pepper', 'allspice'],
  smoke: ['smoke'],
  peat: ['peat'],
  acetic: ['acetic'],
  brett: ['brett', 'barnyard', 'horse_blanket', 'leather', 'hay'],
  sourness: ['sourness', 'sourdough', 'puckering'],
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

function getTopic({kind, key, group}: Descriptor, style: StyleProfile): string {
  if (kind === 'subdescriptor' && group !== null) {
    return TOPICS_BY_KEY.get(key) ?? TOPICS_BY_GROUP[group] ?? group;
  }
  return key === 'balance' && style.isSour ? 'sour_balance' : key;
}

/** Returns null for an answer that the judge marked inappropriate without showing which way it should move. */
function getDirection(assessment: Assessment, style: StyleProfile): Direction | null {
  const {descriptor, value, range, appropriate} = assessment;
  if (range !== null && computeDistance(value, range) > 0) {
    return value < range.min ? 'tooLow' : 'tooHigh';
  }
  if (descriptor.key === 'balance' && range === null && (value !== EVEN_BALANCE || style.isSour)) {
    return value > EVEN_BALANCE ? 'tooHigh' : 'tooLow';
  }
  const isDispensable = descriptor.kind !== 'attribute' || OPTIONAL_ATTRIBUTE_KEYS.includes(descriptor.key);
  return appropriate !== false || (isDispensable && (range?.min ?? 0) === 0) ? 'outOfPlace' : null;
}

/** Whether `style` has a use for the source of `topic`, as a stout has for roasted grain even if it must not be burnt. */
function isSourceInStyle(topic: string, {isSour, expectations}: StyleProfile): boolean {
  const hasRange = (key: string): boolean => DESCRIPTOR_SECTIONS.some(section => `${section}.${key}` in expectations);
  return (topic === 'sourness' && isSour) || (SUBDESCRIPTOR_KEYS_BY_TOPIC[topic]?.some(hasRange) ?? false);
}

/**
 * Returns the id of the advice for an off-style `assessment`. Answers with the same id are one cause.
 * The part before an optional colon selects the template; the part after it separates causes that share a template.
 */
export function getAdviceId(assessment: Assessment, style: StyleProfile): string {
  const {kind, key, term} = assessment.descriptor;
  const direction = getDirection(assessment, style);
  if (kind === 'custom') {
    return `custom:${normalizeSearchText(term)}`;
  }
  if (kind === 'fault') {
    return direction === 'tooLow' ? `expected_fault:${key}` : key;
  }
  if (direction === null) {
    return `unsuitable:${key}`;
  }
  const topic = getTopic(assessment.descriptor, style);
  const id = `${topic}.${direction}`;
  // A topic has `outOfPlace` advice only where removal takes another remedy than reduction.
  const isReduction = direction === 'outOfPlace' && (!(id in TEMPLATE_SETS.A.advice) || isSourceInStyle(topic, style));
  return isReduction ? `${topic}.tooHigh` : id;
}
