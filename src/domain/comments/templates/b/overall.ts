import type {OverallTemplates} from '../../templateSet';

export const OVERALL_TEMPLATES: OverallTemplates = {
  styleWithBase: '{style} built on {a base}',
  accuracy: {
    5: ['this is just what I look for in {a style}', 'I would hold this up as a model {style}'],
    4: ['this is close to what I look for in {a style}', 'I find this a faithful {style} in most ways'],
    3: ['I can recognize this as {a style}', 'this has part of what I look for in {a style}'],
    2: ['this misses much of what I look for in {a style}', 'I find this a distant match for {a style}'],
    1: ['I would not have known this for {a style}', 'this has little of what I look for in {a style}'],
  },
  technical: {
    withFaults: {
      5: 'most of the brewing shows real skill',
      4: 'the brewing is mostly under control',
      3: 'the brewing has some faults to iron out',
      2: 'the brewing has faults that get in the way',
      1: 'the brewing has serious faults to address',
    },
    withoutFaults: {
      5: 'the brewing shows real skill',
      4: 'the brewing is well under control',
      3: 'the brewing could use more polish',
      2: 'the brewing needs closer control',
      1: 'the brewing needs much closer control',
    },
  },
  technicalOnly: 'in my view {technical}',
  accuracyAndTechnical: {agreeing: '{technical}; as for style, {accuracy}', contrasting: '{technical}, but {accuracy}'},
  intangibles: {
    5: ['I would gladly order a second glass', 'I loved drinking it'],
    4: ['I would happily finish the glass', 'I enjoyed drinking it'],
    3: ['I could finish a glass, though it does not excite me', 'I find it drinkable, if not distinctive'],
    2: ['I would struggle to finish a glass for now', 'I did not enjoy it as much as I had hoped'],
    1: ['I am sorry to say that I would not finish a glass', 'I am afraid I found this sample hard to drink'],
  },
  strengths: [
    'you got the {nouns} right',
    'I would keep the {nouns} as {it is|they are}',
    'the {nouns} {is|are} where I want {it|them}',
  ],
  onlyCause: ['the one thing I would work on is {cause}', 'I marked it down for {cause}'],
  mainCauses: [
    'my main concern is {cause}, and after that {secondCause}',
    'I marked it down mostly for {cause}, and also for {secondCause}',
  ],
};
