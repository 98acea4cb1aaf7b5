import type {Variants} from '../template';

/** How both template sets name a cause in Overall, by advice id. Each is a noun phrase with its article. */
export const CAUSE_NAMES: Partial<Record<string, string>> = {
  'color.tooLow': 'the overly pale color',
  'color.tooHigh': 'the overly dark color',
  'clarity.tooLow': 'the missing haze',
  'clarity.tooHigh': 'the haze',
  'head_size.tooLow': 'the lack of head',
  'head_size.tooHigh': 'the oversized head',
  'retention.tooLow': 'the limited head retention',
  'retention.tooHigh': 'the persistent head',
  'head_color.tooLow': 'the paleness of the head',
  'head_color.tooHigh': 'the tint of the head',
  'balance.tooLow': 'the malt-heavy balance',
  'balance.tooHigh': 'the overly bitter balance',
  'sour_balance.tooLow': 'the lack of acidity in the balance',
  'sour_balance.tooHigh': 'the overly sour balance',
  'finish.tooLow': 'the dryness of the finish',
  'finish.tooHigh': 'the sweetness of the finish',
  'body.tooLow': 'the lack of body',
  'body.tooHigh': 'the heaviness of the body',
};

/** The names of all other causes. */
export const GENERIC_CAUSE_NAMES = {
  tooLow: ['the subdued {nouns}', 'a shortage of {nouns}'],
  missing: ['the absence of {nouns}', 'the missing {nouns}'],
  tooHigh: ['the excess {nouns}', 'the overly strong {nouns}'],
  inappropriate: ['the {nouns}'],
} satisfies Record<string, Variants>;
