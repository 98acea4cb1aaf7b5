export const LISTED_ENTRIES = [
  {entryNumber: '2101', code: '21A', styleName: 'American IPA'},
  {entryNumber: '2102', code: '21C', styleName: 'Hazy IPA'},
  {entryNumber: '2103', code: '22A', styleName: 'Double IPA'},
  {entryNumber: '2104', code: '18B', styleName: 'American Pale Ale'},
  {entryNumber: '2105', code: '5B', styleName: 'Kölsch'},
  {entryNumber: '2106', code: '10A', styleName: 'Weissbier'},
  {entryNumber: '2107', code: '15B', styleName: 'Irish Stout'},
  {entryNumber: '2108', code: '23A', styleName: 'Berliner Weisse'},
  {entryNumber: '2109', code: '26C', styleName: 'Belgian Tripel'},
  {entryNumber: '2110', code: '29A', styleName: 'Fruit Beer', specialInfo: 'sour cherries'},
  {entryNumber: '2111', code: '1A', styleName: 'American Light Lager'},
  {entryNumber: '2112', code: '20C', styleName: 'Imperial Stout'},
];

export const VALID_LIST = LISTED_ENTRIES.map(({entryNumber, code, specialInfo = ''}) =>
  `${entryNumber} ${code} ${specialInfo}`.trim(),
).join('\n');

/** A title, an ambiguous style, a duplicate number and missing special ingredients. */
export const INVALID_LIST = ['Spring Open pull sheet', '2101 21A', '2102 Stout', '2101 21C', '2104 29A'].join('\n');
