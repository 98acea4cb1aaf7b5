/** How both template sets name a cause in Overall, by advice id. Each is a singular noun phrase. */
export const CAUSE_NAMES: Partial<Record<string, string>> = {
  'color.tooLow': 'the overly pale color',
  'color.tooHigh': 'the overly dark color',
  'clarity.tooLow': 'a lack of haze',
  'clarity.tooHigh': 'the haze',
  'head_size.tooLow': 'a lack of head',
  'head_size.tooHigh': 'the oversized head',
  'retention.tooLow': 'the lack of head retention',
  'retention.tooHigh': 'the overly persistent head',
  'head_color.tooLow': 'the overly pale head',
  'head_color.tooHigh': 'the overly dark head',
  'balance.tooLow': 'a balance too far toward malt',
  'balance.tooHigh': 'a balance too far toward bitterness',
  'sour_balance.tooLow': 'too little acidity in the balance',
  'sour_balance.tooHigh': 'a balance too far toward sourness',
  'finish.tooLow': 'the overly dry finish',
  'finish.tooHigh': 'the overly sweet finish',
  'warmth.tooLow': 'a lack of alcohol warmth',
  'warmth.tooHigh': 'the overly noticeable alcohol',
  'body.tooLow': 'a lack of body',
  'body.tooHigh': 'the overly full body',
};

/** The names of all other causes. */
export const GENERIC_CAUSE_NAMES = {
  tooLow: 'a shortage of {nouns}',
  missing: 'the absence of {nouns}',
  tooHigh: 'an excess of {nouns}',
  inappropriate: 'the {nouns}',
  fault: '{nouns}',
  custom: 'the presence of {nouns}',
};
