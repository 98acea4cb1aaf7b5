import {STYLES} from './styleCatalog';
import {searchStyles} from './styleSearch';

const listIds = query => searchStyles(STYLES, query).map(({id}) => id);

describe('searchStyles', () => {
  it.each([
    ['kolsch', ['5B']],
    ['KÖLSCH', ['5B']],
    ['21a', ['21A']],
    [' 21 A ', ['21A']],
    ['01a', ['1A']],
    ['21A American IPA', ['21A']],
    ['biere de garde', ['24C']],
    ['ipa black', ['21B-black-ipa']],
    ['monastic', ['26A', '26B', '26C', '26D']],
    ['zzz', []],
    ['(*', []],
  ])('returns, for "%s", %j', (query, expectedIds) => {
    expect(listIds(query)).toEqual(expectedIds);
  });

  it('returns all 129 styles for an empty query', () => {
    expect(listIds(' ')).toHaveLength(129);
  });

  it('returns every variant of a shared code', () => {
    expect(listIds('21b')).toHaveLength(8);
  });

  it('lists category 2 before categories 20 to 29', () => {
    expect(listIds('2').slice(0, 4)).toEqual(['2A', '2B', '2C', '20A']);
  });

  it('lists an exact name before an earlier style that contains it', () => {
    expect(listIds('american lager').slice(0, 2)).toEqual(['1B', '1A']);
  });
});
