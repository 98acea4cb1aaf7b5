import type {SectionTemplates} from '../../templateSet';

/** In the first person, with the intensity after the noun. */
export const SECTION_TEMPLATES: SectionTemplates = {
  neutral: {
    aroma: ['I pick up {nouns} on the nose, {both}at {a level} level', 'on the nose I get {nouns} at {a level} level'],
    appearance: ['I see {nouns} at {a level} level', 'to my eye, the {nouns} {is|are} {both}{level}'],
    flavor: ['tasting it, I find {nouns} at {a level} level', 'on the palate I get {nouns} at {a level} level'],
    mouthfeel: [
      'I feel {nouns} at {a level} level',
      'for me the {nouns} {is|are} {both}{level}',
      'I notice {nouns} at {a level} intensity',
    ],
  },
  strongest: [
    'what I notice most is the {nouns}, at {a level} level',
    'the {nouns} {stands|stand} out to me, at {a level} level',
    'my main impression is of {nouns}, {level} in intensity',
  ],
  equal: [
    'the {nouns} {is|are} {level} too',
    'I also get {nouns}, again at {a level} level',
    'at the same {level} level I find {nouns}',
    'I rate the {nouns} {level} as well',
  ],
  weaker: [
    'behind that, the {nouns} {is|are} {both}{level}',
    'below that I get {nouns}, {both}{level} in intensity',
    'I also pick up {nouns} at {a level} level',
    'in support, the {nouns} {is|are} {both}{level}',
  ],
  custom: ['I note {nouns} at {a level} level', 'I perceive {nouns} at {a level} intensity'],
  suffixes: {
    tooLow: [
      ', but this style needs more',
      ', which is too little for this style',
      ', where I would expect more in this style',
    ],
    tooHigh: [
      ', but this style needs less',
      ', which is too much for this style',
      ', where I would expect less in this style',
    ],
    inappropriate: [', which to me is out of place in this style', ', and that does not fit this beer'],
    approved: [', and I think that works here', ', which I find fitting'],
  },
  detail: '{terms} notes are {level}',
  detailSuffix: ['; within that, {details}', '; {its|their} {details}'],
  absent: ['I find no {nouns}', 'I do not get any {nouns}', 'I pick up no {nouns}'],
  missing: [
    'I find no {nouns}, but this style needs {it|them}',
    'I get no {nouns}, where I would expect some in this style',
  ],
  faults: {
    inappropriate: [
      'I get {nouns} at {a level} level, and {it has|they have} no place in this beer',
      'the {nouns} {is|are} {both}{level}, and to me out of place in this style',
      'I find {nouns} at {a level} level, which I consider out of place',
    ],
    tooHigh: [
      'this style allows some {nouns}, but {a level} level is too much',
      'I get {nouns} at {a level} level, which is too much for this style',
    ],
    tooLow: ['I get {nouns} at {a level} level, but this style needs more'],
    tolerated: [
      'I get {nouns} at {a level} level, which this style permits',
      'this style has room for the {nouns} that I find at {a level} level',
    ],
    approved: ['I get {nouns} at {a level} level, and I do not count that as a fault here'],
  },
  faultFree: {
    aroma: ['I smell nothing faulty', 'I find no faults on the nose'],
    appearance: ['I see nothing faulty', 'I find no faults in the glass'],
    flavor: ['I taste nothing faulty', 'I find no faults on the palate'],
    mouthfeel: ['I feel nothing faulty in the texture', 'I find no faults in how it feels'],
  },
  otherwiseFaultFree: {
    aroma: ['beyond that, I smell no faults'],
    appearance: ['beyond that, I see no faults'],
    flavor: ['beyond that, I taste no faults'],
    mouthfeel: ['beyond that, I feel no faults in the texture'],
  },
  clauses: {
    color: {
      clause: ['I see {a label} color', 'I would call the color {label}'],
      tooLow: [', but this style should be darker', ', which is too light for this style'],
      tooHigh: [', but this style should be paler', ', which is too deep for this style'],
    },
    clarity: {
      clause: ['held to the light it is {label}', 'I would call it {label}'],
      tooLow: [', but this style should be hazier'],
      tooHigh: [', but this style should be clearer', ', which is too much haze for this style'],
    },
    head_size: {
      clause: ['I see {a label} head', 'my pour raised {a label} head'],
      clauseByLabel: {none: ['I see no head', 'my pour raised no head']},
      tooLow: [', but this style needs a bigger one', ', which is too little for this style'],
      tooHigh: [', but this style needs a smaller one', ', which is too much for this style'],
    },
    head_color: {
      clause: ['{foam} looks {label} to me'],
      tooLow: [', but I would expect it darker in this style'],
      tooHigh: [', but I would expect it paler in this style'],
    },
    retention: {
      clause: ['I find the head retention {label}'],
      clauseByLabel: {none: ['I see no head retention']},
      tooLow: [', but this style should hold its foam longer', ', which is too little for this style'],
      tooHigh: [', which is more than this style needs'],
    },
    bitterness: {
      clause: ['I rate the bitterness {label}', 'I find the bitterness {label}', 'to me the bitterness is {label}'],
      clauseByLabel: {none: ['I taste no bitterness']},
      tooLow: [', but this style needs more', ', which is too little for this style'],
      tooHigh: [', but this style needs less', ', which is too much for this style'],
    },
    balance: {
      clause: ['the balance strikes me as {label}', 'I would call the balance {label}'],
      tooLow: [', but this style needs more bitterness against the malt'],
      tooHigh: [', but this style should lean further toward the malt'],
    },
    finish: {
      clause: ['I get {a label} finish', 'it ends on {a label} finish'],
      tooLow: [', but this style needs more sweetness there', ', where I would expect a sweeter one in this style'],
      tooHigh: [', but this style should end drier', ', where I would expect a drier one in this style'],
    },
    body: {
      clause: ['it feels {label} in body', 'I find the body {label}'],
      tooLow: [', but this style needs more weight', ', which is lighter than I expect in this style'],
      tooHigh: [', but this style needs less weight', ', which is fuller than I expect in this style'],
    },
    carbonation: {
      clause: ['I find the carbonation {label}', 'the carbonation feels {label}'],
      clauseByLabel: {none: ['I feel no carbonation']},
      tooLow: [', but this style needs more', ', which is too little for this style'],
      tooHigh: [', but this style needs less', ', which is too much for this style'],
    },
  },
  clauseSuffixes: {
    missing: [', but this style needs some'],
    inappropriate: [', which to me is out of place in this style'],
    approved: [', and I think that works here', ', which I find fitting'],
  },
  balanceAndFinish: [
    'the finish strikes me as {finish} and the balance as {balance}',
    'I get {a finish} finish and {a balance} balance',
    'I find it {finish} in the finish and {balance} in balance',
  ],
  bodyAndCarbonation: [
    'the carbonation feels {carbonation}, in a beer of {body} body',
    'I find the carbonation {carbonation} and the body {body}',
    'I feel {carbonation} carbonation and {a body} body',
  ],
  appearance: {
    hue: 'tinged with {label}',
    beer: ['it pours {beer}', 'my sample is {beer}'],
    head: ['my pour raised {a head} head', 'I see {a head} head'],
    beerAndHead: [
      '{a head} head tops a beer that is {beer}',
      'I see {a head} head, and the beer below is {beer}',
      'beneath {a head} head, it pours {beer}',
    ],
    foam: ['{foam} looks {adjectives} to me'],
    foamAndRetention: [
      '{foam} looks {adjectives} to me and shows {retention} retention',
      '{foam} looks {adjectives}, with {retention} retention',
    ],
    retention: ['no', 'short', 'moderate', 'long', 'very long'],
  },
};
