import type {DescriptorSection} from '../sections';
import type {Remark} from './remark';
import type {Variants} from './template';

// docs/comments.md lists the placeholders. A sentence template has no initial capital and no final period.

/** The attributes that get a clause of their own instead of a position in the order of intensity. */
export const CLAUSE_KEYS = [
  'color',
  'clarity',
  'head_size',
  'head_color',
  'retention',
  'bitterness',
  'balance',
  'finish',
  'body',
  'carbonation',
] as const;

export type ClauseKey = (typeof CLAUSE_KEYS)[number];

export interface ClauseTemplates {
  clause: Variants;
  /** Replaces `clause` for a scale label. */
  clauseByLabel?: Partial<Record<string, Variants>>;
  tooLow: Variants;
  tooHigh: Variants;
}

export interface SectionTemplates {
  /** For a statement that compares nothing. */
  neutral: Record<DescriptorSection, Variants>;
  /** Stronger than everything else in the section. */
  strongest: Variants;
  /** As strong as the previous statement. */
  equal: Variants;
  /** Weaker than the previous statement. */
  weaker: Variants;
  /** Must not make a verb agree with `{nouns}`, nor start with them. */
  custom: Variants;
  /** Appended to the statements above. */
  suffixes: Record<Exclude<Remark, 'missing'>, Variants>;
  /** Subdescriptors of one intensity that do not fit in front of their attribute. */
  detail: string;
  detailSuffix: Variants;
  absent: Variants;
  missing: Variants;
  /** `inappropriate` also serves descriptors that are not faults. */
  faults: Record<Exclude<Remark, 'missing'> | 'tolerated', Variants>;
  faultFree: Record<DescriptorSection, Variants>;
  /** Replaces `faultFree` after a statement of something perceived that is a fault or out of place. */
  otherwiseFaultFree: Record<DescriptorSection, Variants>;
  clauses: Record<ClauseKey, ClauseTemplates>;
  clauseSuffixes: Record<'missing' | 'inappropriate' | 'approved', Variants>;
  balanceAndFinish: Variants;
  bodyAndCarbonation: Variants;
  appearance: {
    hue: string;
    beer: Variants;
    head: Variants;
    beerAndHead: Variants;
    foam: Variants;
    foamAndRetention: Variants;
    /** Fills `{retention}`, by scale value. */
    retention: readonly string[];
  };
}

export type Rating = 1 | 2 | 3 | 4 | 5;

export interface OverallTemplates {
  styleWithBase: string;
  accuracy: Record<Rating, Variants>;
  /** `withFaults` applies when a fault cost points, so that the wording never contradicts the other sections. */
  technical: Record<'withFaults' | 'withoutFaults', Record<Rating, string>>;
  technicalOnly: string;
  /** `contrasting`: one of the two ratings is favorable and the other is not. */
  accuracyAndTechnical: Record<'agreeing' | 'contrasting', string>;
  intangibles: Record<Rating, Variants>;
  strengths: Variants;
  onlyCause: Variants;
  mainCauses: Variants;
}

export interface TemplateSet {
  sections: SectionTemplates;
  overall: OverallTemplates;
  /** Complete sentences, by advice id. */
  advice: Partial<Record<string, string>>;
  /** Fills `{opener}` in `advice`, so that consecutive sentences start differently. */
  adviceOpeners?: Variants;
}
