import {buildEvaluation} from '../../test/builders';
import {buildCheckboxes} from './scoresheetCheckboxes';

const BOXES = [
  ['Acetaldehyde', 'aroma.acetaldehyde'],
  ['Alcoholic', 'mouthfeel.warmth'],
  ['Astringent', 'mouthfeel.astringency'],
  ['Diacetyl', 'flavor.diacetyl'],
  ['DMS', 'aroma.dms'],
  ['Estery', 'aroma.esters'],
  ['Grassy', 'aroma.grassy'],
  ['Light-struck', 'aroma.lightstruck'],
  ['Metallic', 'flavor.metallic'],
  ['Musty', 'aroma.musty'],
  ['Oxidized', 'flavor.oxidized'],
  ['Phenolic', 'aroma.clove'],
  ['Solvent', 'aroma.solvent'],
  ['Sour / acidic', 'flavor.sourness'],
  ['Sulfur', 'aroma.sulfur'],
  ['Vegetal', 'aroma.vegetal'],
  ['Yeasty', 'aroma.yeasty'],
];

function listCheckedLabels(answers) {
  return buildCheckboxes(buildEvaluation({answers}).assessments)
    .filter(({isChecked}) => isChecked)
    .map(({label}) => label);
}

describe('buildCheckboxes', () => {
  it('returns the 17 boxes in print order', () => {
    expect(buildCheckboxes([]).map(({label}) => label)).toEqual(BOXES.map(([label]) => label));
  });

  it.each([
    ...BOXES,
    ['Estery', 'flavor.banana'],
    ['Phenolic', 'flavor.smoke'],
    ['Phenolic', 'flavor.medicinal'],
    ['Sour / acidic', 'aroma.acetic'],
  ])('checks only %s for %s', (label, id) => {
    expect(listCheckedLabels({[id]: 1})).toEqual([label]);
  });

  it('checks the box of a fault marked appropriate', () => {
    expect(listCheckedLabels({'aroma.diacetyl': {value: 1, appropriate: true}})).toEqual(['Diacetyl']);
  });

  it('checks nothing for intensity 0', () => {
    expect(listCheckedLabels({'aroma.diacetyl': 0, 'aroma.esters': 0})).toEqual([]);
  });

  it('checks nothing for descriptors without a box', () => {
    expect(listCheckedLabels({'aroma.hops': 4, 'aroma.citrus': 4, 'mouthfeel.body': 4})).toEqual([]);
  });
});
