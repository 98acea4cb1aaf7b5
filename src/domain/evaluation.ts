import type {Assessment} from './assessment';
import type {TablePosition} from './position';
import type {OverallRatings} from './ratings';
import type {DescriptorSection} from './sections';
import type {StyleProfile} from './style';

/** All that the judge answered for one entry, compared with its style: the only input of scores, notes and comments. */
export interface Evaluation {
  /** Seeds the choice among equivalent templates. */
  entryId: string;
  position: TablePosition;
  style: StyleProfile;
  /** Of all sections, in catalog order. */
  assessments: Assessment[];
  /** The sections whose faults the judge answered with "None of these". */
  faultFreeSections: readonly DescriptorSection[];
  overallRatings: OverallRatings;
  acceptedAdviceIds: readonly string[];
}

export function getSectionAssessments({assessments}: Evaluation, section: DescriptorSection): Assessment[] {
  return assessments.filter(({descriptor}) => descriptor.section === section);
}
