import type {DescriptorSection} from '../sections';
import type {Remark} from './remark';
import type {Variants} from './template';

// docs/comments.md lists the common placeholders. A sentence template has no initial capital and no final period.

/** How a finding compares with the previous one. `background`: weaker, and low. */
export type Relation = 'alongside' | 'weaker' | 'background';

/** A continuation and a remark start with their punctuation, because they are appended to a clause. */
export interface SectionTemplates {
  /** The first finding, when it is not stronger than all others. */
  opening: Record<DescriptorSection, Variants>;
  strongest: Variants;
  following: Record<Relation, Variants>;
  /** Must read well before `details.continued`. */
  continuations: Record<Relation, Variants>;
  /** Subdescriptors that do not fit in front of their attribute, by what precedes them. */
  details: Record<'main' | 'continued' | 'afterRemark', Variants>;
  /** States values and nothing else, so that any remark can follow. */
  statement: Variants;
  statementContinuation: Variants;
  /** Replaces `statement` for attributes without a remark, by their space-separated keys, which name the slots. */
  statementsByKeys: Partial<Record<string, Variants>>;
  remarks: Record<Exclude<Remark, 'missing'>, Variants>;
  /** Replaces `remarks.tooLow` and `remarks.tooHigh` for an attribute with `targets` in attributeWording.ts. */
  targetRemark: Variants;
  absent: Variants;
  absentContinuation: Variants;
  missing: Variants;
  /** `inappropriate` also serves descriptors that are not faults. */
  faults: Record<Exclude<Remark, 'missing'> | 'tolerated', Variants>;
  /** For a fault with the same remark as the previous one. */
  faultContinuation: Variants;
  faultFree: Record<DescriptorSection, Variants>;
  /** Replaces `faultFree` after a statement of something perceived that is a fault or out of place. */
  otherwiseFaultFree: Record<DescriptorSection, Variants>;
  appearance: {
    hue: string;
    beer: Variants;
    head: Variants;
    beerAndHead: Variants;
    absentHead: Variants;
    missingHead: Variants;
    foam: Variants;
    retention: Variants;
    foamAndRetention: Variants;
    /** Fills `{retention}`. */
    retentionByValue: readonly string[];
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
}
