import type {OverallRatings} from './ratings';
import type {Section} from './sections';

export const PAPER_SIZES = ['letter', 'a4'] as const;

export type PaperSize = (typeof PAPER_SIZES)[number];

/** Everything that prints for one entry. It has no notes field, so judging notes cannot print. */
export interface Scoresheet {
  judgeName: string;
  judgeId: string | null;
  /** The rank followed by the qualifications. */
  judgeRank: string;
  judgeEmail: string | null;
  /** Competition, flight, date and the entry's position, as one line. */
  subtitle: string;
  entryNumber: string;
  /** Code and name, with the base style. */
  styleLabel: string;
  specialInfo: string | null;
  isBottleAcceptable: boolean;
  bottleNotes: string | null;
  /** The 17 descriptor boxes, in print order. */
  checkboxes: {label: string; reference: string; isChecked: boolean}[];
  sections: Record<Section, {score: number | null; comment: string}>;
  overallRatings: OverallRatings;
  total: number | null;
  consensusScore: number | null;
  advancesToMiniBos: boolean;
  /** "1st place", "Honorable mention". */
  awardLabel: string | null;
}

export interface FlightSummaryRow {
  /** "1", or "2=" for a tie. Empty for an entry without a total. */
  rankLabel: string;
  entryNumber: string;
  styleLabel: string;
  total: number | null;
  coJudgeTotal: number | null;
  consensusScore: number | null;
  advancesToMiniBos: boolean;
  awardLabel: string | null;
  isDraft: boolean;
}

export interface FlightSummary {
  /** Competition, flight and date, as one line. */
  subtitle: string;
  judgeName: string;
  coJudgeName: string | null;
  /** In rank order. */
  rows: FlightSummaryRow[];
}
