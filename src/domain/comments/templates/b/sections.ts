import type {SectionTemplates} from '../../templateSet';

/** In the first person, with the judge's impression in front of what was perceived. */
export const SECTION_TEMPLATES: SectionTemplates = {
  opening: {
    aroma: ['on the nose I get {levelsAndNouns}', 'my nose picks out {levelsAndNouns}', 'I smell {levelsAndNouns}'],
    appearance: ['I can see {levelsAndNouns}', 'I notice {levelsAndNouns} in the glass'],
    flavor: ['on the palate I get {levelsAndNouns}', 'I taste {levelsAndNouns}', 'tasting it, I find {levelsAndNouns}'],
    mouthfeel: ['I feel {levelsAndNouns}', 'I notice {levelsAndNouns}', 'I sense {levelsAndNouns}'],
  },
  strongest: [
    'what stands out to me is {levelsAndNouns}',
    'above all I get {levelsAndNouns}',
    'my main impression is of {levelsAndNouns}',
  ],
  following: {
    alongside: [
      'in addition, I get {levelsAndNouns}',
      'I pick up {levelsAndNouns} too',
      'I also note {levelsAndNouns}',
    ],
    weaker: ['after that I notice {levelsAndNouns}', 'next I find {levelsAndNouns}'],
    background: [
      'in the background I catch {levelsAndNouns}',
      'I can also make out {levelsAndNouns}',
      'more faintly, I sense {levelsAndNouns}',
    ],
  },
  continuations: {
    alongside: [', together with {levelsAndNouns}', ', plus {levelsAndNouns}'],
    weaker: [', then {levelsAndNouns}', ', followed by {levelsAndNouns}'],
    background: [', and further back {levelsAndNouns}', ', supported by {levelsAndNouns}'],
  },
  details: {
    main: [', accented by {details}', ', with {details}'],
    continued: [' showing {details}'],
    afterRemark: ['; within {it|them} I get {details}', '; {it also gives|they also give} {details}'],
  },
  statement: ['I find {phrases}', 'to me {clauses}', 'I would call {phrases}', 'in my glass {clauses}'],
  statementContinuation: [', while {clauses}'],
  statementsByKeys: {
    'body carbonation': [
      'it feels {body} in body, with {carbonation} carbonation',
      'the carbonation feels {carbonation} and the body {body}',
      'I get {carbonation} carbonation and {a body} body',
    ],
  },
  remarks: {
    tooLow: [
      ', and this style needs more',
      ', which leaves me wanting more in this style',
      ', less than I expect of this style',
    ],
    tooHigh: [
      ', which is too much for this style',
      ', more than I look for in this style',
      ', and this style calls for less',
    ],
    inappropriate: [', which seems out of place in this style', ', and that does not fit this style'],
    approved: [', and I think that works here', ', which seems right for this beer', ', and I would not change that'],
  },
  targetRemark: [
    ', but I expect {target} in this style',
    '; for this style I would want {target}',
    ', yet this style asks for {target}',
    '; {target} would suit this style better',
  ],
  absent: ['I detect no {nouns}', 'I do not get any {nouns}', 'I perceive no {nouns}'],
  absentContinuation: [', but no {nouns}'],
  missing: [
    'I looked for the {expectedNouns} that this style needs and found none',
    'I expect {expectedNouns} in this style, but I do not find any',
  ],
  faults: {
    inappropriate: [
      'I get {levelsAndNouns}, which {has|have} no place in this style',
      '{levelsAndNouns} {strikes|strike} me as out of place',
      'I consider {levelsAndNouns} wrong for this style',
    ],
    tooHigh: [
      'I get {levelsAndNouns}, more than this style can carry',
      '{levelsAndNouns} {is|are} too much for me in this style',
    ],
    tooLow: ['I get {levelsAndNouns}, but this style needs more'],
    tolerated: [
      'I note {levelsAndNouns}, which this style permits',
      'I do not mind the {levelsAndNouns}, which this style allows',
    ],
    approved: [
      'I note {levelsAndNouns}, which I do not count as a fault here',
      'I do not mind the {levelsAndNouns} in this beer',
    ],
  },
  faultContinuation: [', and I would say the same of the {levelsAndNouns}', '; that goes for the {levelsAndNouns} too'],
  faultFree: {
    aroma: ['nothing smells off to me', 'I noticed no off-aromas'],
    appearance: ['I spot no visual faults', 'nothing in the glass looks faulty to me'],
    flavor: ['nothing tastes off to me', 'I noticed no off-flavors'],
    mouthfeel: ['nothing in the texture strikes me as a fault', 'I have no faults to report in the mouthfeel'],
  },
  otherwiseFaultFree: {
    aroma: ['beyond that, I smell no faults'],
    appearance: ['beyond that, I see no faults'],
    flavor: ['beyond that, I taste no faults'],
    mouthfeel: ['beyond that, I feel no faults in the texture'],
  },
  appearance: {
    hue: 'tinged with {label}',
    beer: ['held to the light, it is {beer}', 'my sample is {beer}'],
    head: ['my pour raised {a head} head', 'I see {a head} head'],
    beerAndHead: [
      'I see {a head} head on a beer that is {beer}',
      'my pour raised {a head} head, and the beer below is {beer}',
      'beneath {a head} head, my sample is {beer}',
    ],
    absentHead: ['I see no head', 'my pour raised no head'],
    missingHead: ['my pour raised no head, and this style should have one'],
    foam: ['{foam} looks {adjectives} to me'],
    retention: ['{foam} shows {retention} retention'],
    foamAndRetention: [
      '{describedFoam} shows {retention} retention',
      '{foam} looks {adjectives}, with {retention} retention',
    ],
    retentionByValue: ['no', 'short', 'moderate', 'long', 'very long'],
  },
};
