import {buildEntry} from '../../test/builders';
import {formatRankLabel, rankEntries} from './ranking';
import {setTotal} from './setTotal';

function buildEntryWithTotal(entryNumber, total, consensusScore = null) {
  return setTotal(buildEntry({entryNumber, consensusScore}), total);
}

function listRanks(...entries) {
  return rankEntries(entries).map(rankedEntry => [formatRankLabel(rankedEntry), rankedEntry.entry.entryNumber]);
}

describe('rankEntries', () => {
  it('ranks by the agreed score, else by the own total', () => {
    expect(listRanks(buildEntryWithTotal('A', 40, 30), buildEntryWithTotal('B', 35))).toEqual([
      ['1', 'B'],
      ['2', 'A'],
    ]);
  });

  it('gives tied entries one rank, in flight order, and skips the next rank', () => {
    expect(listRanks(buildEntryWithTotal('A', 20), buildEntryWithTotal('B', 35), buildEntryWithTotal('C', 35))).toEqual(
      [
        ['1=', 'B'],
        ['1=', 'C'],
        ['3', 'A'],
      ],
    );
  });

  it('lists entries without a score after a score of 0, unranked and not tied', () => {
    expect(
      listRanks(buildEntry({entryNumber: 'A'}), buildEntry({entryNumber: 'B'}), buildEntryWithTotal('C', 0)),
    ).toEqual([
      ['1', 'C'],
      ['', 'A'],
      ['', 'B'],
    ]);
  });
});
