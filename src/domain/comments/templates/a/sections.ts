import type {SectionTemplates} from '../../templateSet';

/** Impersonal, with the intensity in front of the noun. */
export const SECTION_TEMPLATES: SectionTemplates = {
  neutral: {
    aroma: ['the nose shows {levelsAndNouns}', '{levelsAndNouns} on the nose', 'the nose offers {levelsAndNouns}'],
    appearance: ['the glass shows {levelsAndNouns}', '{levelsAndNouns} in the glass'],
    flavor: ['the palate shows {levelsAndNouns}', '{levelsAndNouns} on the palate', 'a sip brings {levelsAndNouns}'],
    mouthfeel: [
      'there is {levelsAndNouns}',
      '{levelsAndNouns} {comes|come} through',
      '{levelsAndNouns} {is|are} present',
    ],
  },
  strongest: [
    '{levelsAndNouns} {leads|lead}',
    '{levelsAndNouns} {is|are} most prominent',
    '{levelsAndNouns} {sets|set} the tone',
  ],
  equal: [
    '{levelsAndNouns} {sits|sit} alongside',
    '{levelsAndNouns} {comes|come} through as well',
    'along with that {comes|come} {levelsAndNouns}',
    '{levelsAndNouns} {joins|join} in',
  ],
  weaker: [
    '{levelsAndNouns} {sits|sit} further back',
    'underneath {is|are} {levelsAndNouns}',
    '{levelsAndNouns} {follows|follow}',
    'behind that {is|are} {levelsAndNouns}',
  ],
  custom: ['there is {a level} level of {nouns}', 'the beer shows {a level} level of {nouns}'],
  suffixes: {
    tooLow: [
      ', {both}softer than the style calls for',
      ', {both}too faint for the style',
      ', {both}below what the style asks for',
    ],
    tooHigh: [
      ', {both}stronger than the style calls for',
      ', {both}too strong for the style',
      ', {both}above what the style asks for',
    ],
    inappropriate: [', which is out of place here', ', which is out of place in this style'],
    approved: [', which suits this beer', ', {both}appropriate here'],
  },
  detail: '{level} {terms} notes',
  detailSuffix: [', with {details}', ', including {details}'],
  absent: ['no {nouns}', 'no {nouns} detected', 'no sign of {nouns}'],
  missing: ['no {nouns}, though the style calls for {it|them}', 'no {nouns}, which leaves the beer short of the style'],
  faults: {
    inappropriate: [
      '{levelsAndNouns} {is|are} out of place here',
      '{levelsAndNouns} {does|do} not belong in this style',
      '{levelsAndNouns} {is|are} out of place for the style',
    ],
    tooHigh: [
      '{levelsAndNouns} {is|are} more than the style tolerates',
      '{levelsAndNouns} {exceeds|exceed} what the style allows',
    ],
    tooLow: ['{levelsAndNouns} {is|are} less than the style calls for'],
    tolerated: [
      '{levelsAndNouns} {is|are} acceptable in this style',
      '{levelsAndNouns} {stays|stay} within what the style allows',
    ],
    approved: ['{levelsAndNouns} {is|are} acceptable in this beer', '{levelsAndNouns} {does|do} no harm here'],
  },
  faultFree: {
    aroma: ['no off-aromas', 'the aroma is free of faults'],
    appearance: ['no visual faults', 'the pour is free of faults'],
    flavor: ['no off-flavors', 'the flavor is free of faults'],
    mouthfeel: ['no faults in the mouthfeel', 'the texture is free of faults'],
  },
  otherwiseFaultFree: {
    aroma: ['the aroma is otherwise free of faults'],
    appearance: ['the pour is otherwise free of faults'],
    flavor: ['the flavor is otherwise free of faults'],
    mouthfeel: ['the texture is otherwise free of faults'],
  },
  clauses: {
    color: {
      clause: ['the color is {label}', '{label} in color'],
      tooLow: [', paler than the style calls for', ', too pale for the style'],
      tooHigh: [', darker than the style calls for', ', too dark for the style'],
    },
    clarity: {
      clause: ['the beer is {label}'],
      clauseByLabel: {brilliant: ['the clarity is brilliant']},
      tooLow: [', with less haze than the style calls for'],
      tooHigh: [', cloudier than the style allows', ', too cloudy for the style'],
    },
    head_size: {
      clause: ['the head is {label}'],
      clauseByLabel: {none: ['there is no head'], medium: ['the head is of medium size']},
      tooLow: [', short of what the style calls for', ', which is too little for the style'],
      tooHigh: [', more than the style calls for', ', which is too much for the style'],
    },
    head_color: {
      clause: ['{foam} is {label}'],
      tooLow: [', paler than the style calls for', ', too pale for the style'],
      tooHigh: [', darker than the style calls for', ', too dark for the style'],
    },
    retention: {
      clause: ['{foam} {retention}'],
      tooLow: [', short of the retention the style calls for', ', with too little retention for the style'],
      tooHigh: [', longer than the style calls for'],
    },
    bitterness: {
      clause: ['bitterness is {label}', 'the bitterness is {label}'],
      clauseByLabel: {none: ['there is no bitterness']},
      tooLow: [', below what the style asks for', ', which is too little for the style'],
      tooHigh: [', above what the style asks for', ', which is too much for the style'],
    },
    balance: {
      clause: ['the balance is {label}'],
      tooLow: [', not bitter enough for the style', ', further toward the malt than the style calls for'],
      tooHigh: [', not malty enough for the style', ', further from the malt than the style calls for'],
    },
    finish: {
      clause: ['the finish is {label}'],
      tooLow: [', with less sweetness than the style calls for', ', which is too dry for the style'],
      tooHigh: [', which is too sweet for the style', ', less dry than the style calls for'],
    },
    body: {
      clause: ['{label} body', 'the body is {label}'],
      tooLow: [', thinner than the style calls for', ', too thin for the style'],
      tooHigh: [', heavier than the style calls for', ', too heavy for the style'],
    },
    carbonation: {
      clause: ['carbonation is {label}', '{label} carbonation'],
      clauseByLabel: {none: ['there is no carbonation']},
      tooLow: [', below what the style asks for', ', less lively than the style calls for'],
      tooHigh: [', above what the style asks for', ', livelier than the style calls for'],
    },
  },
  clauseSuffixes: {
    missing: [', which falls short of the style'],
    inappropriate: [', which is out of place here', ', which is out of place for the style'],
    approved: [', which suits this beer', ', which is appropriate here'],
  },
  balanceAndFinish: [
    'the balance is {balance} and the finish is {finish}',
    '{a balance} balance leads into {a finish} finish',
    'the balance is {balance}, with {a finish} finish',
  ],
  bodyAndCarbonation: [
    '{body} body with {carbonation} carbonation',
    '{body} in body, with {carbonation} carbonation',
    'the body is {body} and the carbonation {carbonation}',
  ],
  appearance: {
    hue: '{label}-tinted',
    beer: ['{beer} in the glass'],
    head: ['{a head} head forms', '{a head} head sits on top'],
    beerAndHead: ['{beer}, under {a head} head', '{beer}, with {a head} head', '{beer}, topped by {a head} head'],
    foam: ['{foam} is {adjectives}'],
    foamAndRetention: ['{foam} is {adjectives}, and it {retention}'],
    retention: ['collapses at once', 'fades quickly', 'lasts moderately well', 'lasts well', 'lasts a very long time'],
  },
};
