import type {Evaluation} from '../evaluation';
import type {Section} from '../sections';
import {writeOverall} from './overallSentences';
import {writeSection} from './sectionSentences';
import type {Sentence} from './writer';

function listSentences(evaluation: Evaluation, section: Section): Sentence[] {
  return section === 'overall' ? writeOverall(evaluation) : writeSection(evaluation, section);
}

/** Returns '' when `section` has nothing to say. */
export function draftComment(evaluation: Evaluation, section: Section): string {
  return listSentences(evaluation, section)
    .map(({text}) => text)
    .join(' ');
}

/**
 * Returns the sentence of the comment that states `descriptorId`, or else its last sentence, or ''.
 * `<section>.faults` identifies the "None of these" flag; in Overall, a rating key or an advice id is an id too.
 */
export function draftSentence(evaluation: Evaluation, section: Section, descriptorId: string | null): string {
  const sentences = listSentences(evaluation, section);
  const sentence = sentences.find(({descriptorIds}) => descriptorId !== null && descriptorIds.includes(descriptorId));
  return (sentence ?? sentences.at(-1))?.text ?? '';
}
