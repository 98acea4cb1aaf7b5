import type {OverallTemplates} from '../../templateSet';

export const OVERALL_TEMPLATES: OverallTemplates = {
  styleWithBase: '{style} on {a base} base',
  accuracy: {
    5: ['an exemplary {style}', 'a thoroughly true-to-style {style}'],
    4: ['a convincing {style}', 'a largely true-to-style {style}'],
    3: ['a recognizable {style}', 'recognizably {a style}'],
    2: ['only loosely {a style}', 'some way from a typical {style}'],
    1: ['hard to recognize as {a style}', 'far from a typical {style}'],
  },
  technical: {
    withFaults: {
      5: 'with skilled brewing in most respects',
      4: 'with sound brewing in most respects',
      3: 'with some technical flaws',
      2: 'with clear technical flaws',
      1: 'with significant technical flaws',
    },
    withoutFaults: {
      5: 'with excellent technical execution',
      4: 'with sound technical execution',
      3: 'with room to refine the execution',
      2: 'with execution that needs work',
      1: 'with execution that needs substantial work',
    },
  },
  technicalOnly: 'an entry {technical}',
  accuracyAndTechnical: {agreeing: '{accuracy}, {technical}', contrasting: '{accuracy}, though {technical}'},
  intangibles: {
    5: ['it is a real pleasure to drink', 'it is memorable, and invites another glass'],
    4: ['it is enjoyable to drink', 'it makes for an enjoyable glass'],
    3: ['it is drinkable without standing out', 'it is agreeable rather than memorable'],
    2: ['it is not yet as enjoyable as it could be', 'drinking pleasure is limited for now'],
    1: ['as it stands, it is hard to enjoy', 'there is little drinking pleasure in this sample'],
  },
  strengths: [
    'its {nouns} {is|are} on target',
    'the {nouns} {is|are} right for the style',
    'the {nouns} {hits|hit} the mark',
  ],
  onlyCause: ['it is held back by {cause}', 'what holds it back is {cause}'],
  mainCauses: [
    'it is held back most by {cause}, then by {secondCause}',
    'what holds it back most is {cause}, followed by {secondCause}',
  ],
};
