import type {OverallTemplates} from '../../templateSet';

export const OVERALL_TEMPLATES: OverallTemplates = {
  styleWithBase: '{style} on {a base} base',
  accuracy: {
    5: ['an exemplary {style}', 'a first-rate {style}'],
    4: ['a convincing {style}', 'a solid {style}'],
    3: ['a recognizable {style}', 'recognizably {a style}'],
    2: ['only loosely {a style}', 'some way from a typical {style}'],
    1: ['hard to recognize as {a style}', 'far from a typical {style}'],
  },
  technical: {
    withFaults: {
      5: 'very well made in most respects',
      4: 'well made for the most part',
      3: 'marked by some technical flaws',
      2: 'let down by clear technical flaws',
      1: 'marred by significant technical flaws',
    },
    withoutFaults: {
      5: 'very well made',
      4: 'well made',
      3: 'in need of some technical polish',
      2: 'in need of technical work',
      1: 'in need of substantial technical work',
    },
  },
  technicalOnly: 'the beer is {technical}',
  accuracyAndTechnical: {agreeing: '{accuracy}, and {technical}', contrasting: '{accuracy}, though {technical}'},
  intangibles: {
    5: ['it is a real pleasure to drink', 'it is memorable, and invites another glass'],
    4: ['it is enjoyable to drink', 'it drinks well'],
    3: ['it is drinkable without standing out', 'it is agreeable rather than memorable'],
    2: ['it is not yet as enjoyable as it could be', 'a full glass would be an effort for now'],
    1: ['as it stands, it is hard to enjoy', 'this sample is difficult to drink'],
  },
  strengths: [
    'its {nouns} {is|are} on target',
    'the {nouns} {is|are} right for the style',
    'the {nouns} {hits|hit} the mark',
  ],
  onlyCause: ['the beer is held back by {cause}', 'the one drawback is {cause}'],
  mainCauses: [
    'the beer is held back most by {cause}, then by {secondCause}',
    'the main drawback is {cause}, followed by {secondCause}',
  ],
};
