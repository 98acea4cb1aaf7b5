import type {SectionTemplates} from '../../templateSet';

/** Impersonal, with the intensity in front of the noun. */
export const SECTION_TEMPLATES: SectionTemplates = {
  opening: {
    aroma: [
      'the nose shows {levelsAndNouns}',
      'the nose offers {levelsAndNouns}',
      '{levelsAndNouns} {comes|come} through on the nose',
    ],
    appearance: ['the glass shows {levelsAndNouns}', 'the pour shows {levelsAndNouns}'],
    flavor: [
      'the palate shows {levelsAndNouns}',
      'a sip brings {levelsAndNouns}',
      '{levelsAndNouns} {comes|come} through on the palate',
    ],
    mouthfeel: [
      'it offers {levelsAndNouns}',
      '{levelsAndNouns} {comes|come} through',
      'the texture shows {levelsAndNouns}',
    ],
  },
  strongest: [
    '{levelsAndNouns} {leads|lead}',
    '{levelsAndNouns} {is|are} most prominent',
    '{levelsAndNouns} {sets|set} the tone',
  ],
  following: {
    alongside: [
      '{levelsAndNouns} {shows|show} as well',
      '{levelsAndNouns} {is|are} also evident',
      'the beer also has {levelsAndNouns}',
    ],
    weaker: ['next {comes|come} {levelsAndNouns}', 'in support {is|are} {levelsAndNouns}'],
    background: [
      '{levelsAndNouns} {sits|sit} in the background',
      'further back {is|are} {levelsAndNouns}',
      '{levelsAndNouns} {lies|lie} underneath',
    ],
  },
  continuations: {
    alongside: [', along with {levelsAndNouns}', ', joined by {levelsAndNouns}'],
    weaker: [', followed by {levelsAndNouns}', ', backed by {levelsAndNouns}'],
    background: [', over {levelsAndNouns}', ', underpinned by {levelsAndNouns}'],
  },
  details: {
    main: [', with {details}', ', carrying {details}'],
    continued: [' that {has|have} {details}'],
    afterRemark: ['; {it shows|they show} {details}', '; {it carries|they carry} {details}'],
  },
  statement: ['{clauses}'],
  statementContinuation: [', while {clauses}'],
  statementsByKeys: {
    'bitterness balance finish': [
      'bitterness is {bitterness}, the balance {balance} and the finish {finish}',
      'with {bitterness} bitterness, the balance is {balance} and the finish is {finish}',
      'bitterness is {bitterness} and the balance is {balance}, leading into a finish that is {finish}',
    ],
    'body carbonation': [
      '{body} body with {carbonation} carbonation',
      '{body} in body, with {carbonation} carbonation',
      'the body is {body} and the carbonation {carbonation}',
    ],
  },
  remarks: {
    tooLow: [
      ', softer than the style calls for',
      ', below what the style asks for',
      ', which is not enough for the style',
    ],
    tooHigh: [', more than the style allows', ', which is too much for the style', ', above the range for the style'],
    inappropriate: [', which is out of place here', ', which does not suit the style'],
    approved: [', which suits this beer', ', and appropriately so', ', which works here'],
  },
  targetRemark: [
    ', where the style expects {target}',
    '; {target} would be truer to style',
    ', but the style needs {target}',
    ', when the style calls for {target}',
  ],
  absent: ['no {nouns}', 'there is no sign of {nouns}', 'it shows no {nouns}'],
  absentContinuation: [', with no {nouns}', ', without any {nouns}'],
  missing: [
    'the style calls for {expectedNouns}, but none can be found',
    'the style expects {expectedNouns}, and the beer shows none',
  ],
  faults: {
    inappropriate: [
      '{levelsAndNouns} {is|are} out of place here',
      '{levelsAndNouns} {does|do} not belong in this style',
      '{levelsAndNouns} {is|are} at odds with the style',
    ],
    tooHigh: [
      '{levelsAndNouns} {is|are} more than the style tolerates',
      '{levelsAndNouns} {goes|go} beyond what the style accepts',
    ],
    tooLow: ['{levelsAndNouns} {is|are} less than the style calls for'],
    tolerated: [
      '{levelsAndNouns} {is|are} acceptable in this style',
      '{levelsAndNouns} {stays|stay} within what the style allows',
    ],
    approved: ['{levelsAndNouns} {is|are} acceptable in this beer', '{levelsAndNouns} {does|do} no harm here'],
  },
  faultContinuation: [', and the same goes for {levelsAndNouns}', '; the same applies to {levelsAndNouns}'],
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
  appearance: {
    hue: '{label}-tinted',
    beer: ['the beer pours {beer}', 'the beer is {beer} in the glass'],
    head: ['{a head} head forms', '{a head} head sits on top'],
    beerAndHead: ['{beer}, under {a head} head', 'pours {beer}, with {a head} head', '{beer}, topped by {a head} head'],
    absentHead: ['there is no head'],
    missingHead: ['there is no head, though the style calls for one'],
    foam: ['{foam} is {adjectives}'],
    retention: ['{foam} {retention}'],
    foamAndRetention: ['{foam} is {adjectives} and {retention}', '{describedFoam} {retention}'],
    retentionByValue: [
      'collapses at once',
      'fades quickly',
      'lasts moderately well',
      'lasts well',
      'lasts a very long time',
    ],
  },
};
