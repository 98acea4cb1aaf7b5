import type {Assessment} from './assessment';
import type {Scoresheet} from './scoresheet';

/** The descriptor boxes of the standard paper sheet. `keys` are the descriptor keys that tick each one. */
const CHECKBOXES: readonly {label: string; reference: string; keys: readonly string[]}[] = [
  {label: 'Acetaldehyde', reference: 'Green apple, cut pumpkin', keys: ['acetaldehyde']},
  {label: 'Alcoholic', reference: 'Spirit-like, warming or hot', keys: ['alcohol', 'fusel', 'warmth', 'alcohol_burn']},
  {label: 'Astringent', reference: 'Drying, like over-steeped tea', keys: ['astringency', 'tannic']},
  {label: 'Diacetyl', reference: 'Butter, butterscotch', keys: ['diacetyl']},
  {label: 'DMS', reference: 'Creamed corn', keys: ['dms']},
  {label: 'Estery', reference: 'Fruity, from the yeast', keys: ['esters']},
  {label: 'Grassy', reference: 'Mown lawn', keys: ['grassy']},
  {label: 'Light-struck', reference: 'Skunky', keys: ['lightstruck']},
  {label: 'Metallic', reference: 'Coins, iron', keys: ['metallic']},
  {label: 'Musty', reference: 'Damp cellar', keys: ['musty']},
  {label: 'Oxidized', reference: 'Wet paper, sherry', keys: ['oxidized', 'sherry']},
  {label: 'Phenolic', reference: 'Clove, smoke, bandage', keys: ['phenols', 'medicinal', 'plastic']},
  {label: 'Solvent', reference: 'Nail polish remover', keys: ['solvent']},
  {label: 'Sour / acidic', reference: 'Yogurt, vinegar', keys: ['sourness', 'acetic']},
  {label: 'Sulfur', reference: 'Struck match, egg', keys: ['sulfur', 'rotten_egg']},
  {label: 'Vegetal', reference: 'Boiled cabbage, celery', keys: ['vegetal', 'onion']},
  {label: 'Yeasty', reference: 'Raw dough', keys: ['yeasty', 'autolysis']},
];

/** A box is ticked when one of its descriptors was perceived, whether or not the style allows it. */
export function buildCheckboxes(assessments: readonly Assessment[]): Scoresheet['checkboxes'] {
  const perceivedKeys = new Set(
    assessments
      .filter(({value}) => value > 0)
      .map(({descriptor: {group, key}}) => (group === 'esters' || group === 'phenols' ? group : key)),
  );
  return CHECKBOXES.map(({label, reference, keys}) => ({
    label,
    reference,
    isChecked: keys.some(key => perceivedKeys.has(key)),
  }));
}
