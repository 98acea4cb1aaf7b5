import type {OverallTemplates} from '../../templateSet';

export const OVERALL_TEMPLATES: OverallTemplates = {
  styleWithBase: '{style} with {a base} base',
  accuracy: {
    5: ['this is just what I look for in {a style}', 'I would hold this up as a model {style}'],
    4: ['this is close to what I look for in {a style}', 'I find this a largely faithful {style}'],
    3: ['I can recognize this as {a style}', 'I can see the makings of {a style} here'],
    2: ['this misses much of what I look for in {a style}', 'I have trouble placing this as {a style}'],
    1: ['I would not have taken this for {a style}', 'this has little of what I look for in {a style}'],
  },
  technical: {
    withFaults: {
      5: 'the brewing shows real skill in most respects',
      4: 'the brewing is sound on the whole',
      3: 'there are some faults to iron out',
      2: 'technical faults get in the way',
      1: 'there are serious faults to address',
    },
    withoutFaults: {
      5: 'you brewed it with real skill',
      4: 'you brewed it well',
      3: 'the execution could use more polish',
      2: 'the execution needs work',
      1: 'the execution needs a good deal of work',
    },
  },
  technicalOnly: 'in my view, {technical}',
  accuracyAndTechnical: {agreeing: '{accuracy}, and {technical}', contrasting: '{accuracy}, but {technical}'},
  intangibles: {
    5: ['I would gladly order a second glass', 'I loved drinking it'],
    4: ['I would happily finish the glass', 'I enjoyed drinking it'],
    3: ['I could finish a glass, though I might not order another', 'I find it drinkable, if not distinctive'],
    2: ['I would struggle to finish a glass for now', 'I did not enjoy it as much as I had hoped'],
    1: ['I am sorry to say that I would not finish a glass', 'I am afraid I found this sample hard to drink'],
  },
  strengths: [
    'you got the {nouns} right',
    'I would keep the {nouns} as {it is|they are}',
    'I like what you did with the {nouns}',
  ],
  onlyCause: ['my one concern is {cause}', 'the thing to work on is {cause}'],
  mainCauses: [
    'my main concern is {cause}, and after that {secondCause}',
    'the first thing to work on is {cause}, then {secondCause}',
  ],
};
