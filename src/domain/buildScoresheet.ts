import type {Assessment} from './assessment';
import {AWARD_LABELS, getFinalComment, getFinalScore, getTotal, type Entry} from './entry';
import {formatFlightHeading, type Flight} from './flight';
import {formatRank, type Profile} from './profile';
import {formatRankLabel, rankEntries} from './ranking';
import type {FlightSummary, Scoresheet} from './scoresheet';
import {buildCheckboxes} from './scoresheetCheckboxes';
import {mapSections} from './sections';
import {joinDetails} from './text';

interface ScoresheetSources {
  profile: Profile;
  flight: Pick<Flight, 'competitionName' | 'name' | 'date'>;
  entry: Entry;
  styleLabel: string;
  assessments: readonly Assessment[];
  /** Null for a sheet outside a stored flight. */
  flightOrder: {entryIndex: number; entryCount: number} | null;
}

function getAwardLabel({awardRank}: Entry): string | null {
  return awardRank && AWARD_LABELS[awardRank];
}

export function buildScoresheet(sources: ScoresheetSources): Scoresheet {
  const {profile, flight, entry, styleLabel, assessments, flightOrder} = sources;
  const orderLabel = flightOrder && `${flightOrder.entryIndex + 1} of ${flightOrder.entryCount} in flight`;
  return {
    judgeName: profile.name,
    judgeId: profile.judgeId,
    judgeRank: formatRank(profile),
    judgeEmail: profile.email,
    subtitle: joinDetails([formatFlightHeading(flight), orderLabel]),
    entryNumber: entry.entryNumber,
    styleLabel,
    specialInfo: entry.specialInfo,
    isBottleAcceptable: entry.isBottleAcceptable,
    bottleNotes: entry.bottleNotes,
    checkboxes: buildCheckboxes(assessments),
    sections: mapSections(section => ({
      score: getFinalScore(entry.results[section]),
      comment: getFinalComment(entry.results[section]),
    })),
    overallRatings: entry.overallRatings,
    total: getTotal(entry),
    consensusScore: entry.consensusScore,
    advancesToMiniBos: entry.advancesToMiniBos,
    awardLabel: getAwardLabel(entry),
  };
}

export function buildFlightSummary(
  profile: Profile,
  flight: Flight,
  entries: readonly Entry[],
  getStyleLabel: (entry: Entry) => string,
): FlightSummary {
  return {
    subtitle: formatFlightHeading(flight),
    judgeName: profile.name,
    coJudgeName: flight.coJudge,
    rows: rankEntries(entries).map(rankedEntry => {
      const {entry} = rankedEntry;
      return {
        rankLabel: formatRankLabel(rankedEntry),
        entryNumber: entry.entryNumber,
        styleLabel: getStyleLabel(entry),
        total: getTotal(entry),
        coJudgeTotal: entry.coJudgeTotal,
        consensusScore: entry.consensusScore,
        advancesToMiniBos: entry.advancesToMiniBos,
        awardLabel: getAwardLabel(entry),
        isDraft: !entry.isReviewed,
      };
    }),
  };
}
