/** An American IPA with diacetyl and too little bitterness, and the judge who tastes it. */
export const EXAMPLE_JUDGE = {
  name: 'Alex Morgan',
  judgeId: 'A1234',
  rank: 'Certified',
  email: 'alex@example.org',
} as const;

export const EXAMPLE_SETUP = {entryNumber: '1042', styleId: '21A', bottleNotes: 'Slightly low fill.'};

export const EXAMPLE_ANSWERS = {
  'aroma.malt': 1,
  'aroma.grainy': 1,
  'aroma.hops': 2,
  'aroma.citrus': 2,
  'aroma.pine': 2,
  'aroma.esters': 1,
  'aroma.diacetyl': 2,
  'appearance.color': 2,
  'appearance.clarity': 1,
  'appearance.head_size': 2,
  'appearance.retention': 3,
  'appearance.head_color': 1,
  'appearance.head_texture': 0,
  'flavor.malt': 1,
  'flavor.grainy': 1,
  'flavor.hops': 3,
  'flavor.citrus': 3,
  'flavor.pine': 3,
  'flavor.esters': 1,
  'flavor.bitterness': 2,
  'flavor.balance': 3,
  'flavor.finish': 1,
  'flavor.diacetyl': 2,
  'mouthfeel.body': 2,
  'mouthfeel.carbonation': 2,
  'mouthfeel.warmth': 0,
  'mouthfeel.creaminess': 0,
  'mouthfeel.astringency': 0,
};

export const EXAMPLE_RATINGS = {accuracy: 3, technical: 3, intangibles: 3};
