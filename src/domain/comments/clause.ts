import {buildSentence, type Sentence} from './writer';

/** A statement that starts a sentence or continues the previous one. Only the form that is used selects a variant. */
export interface Clause {
  descriptorIds: string[];
  writeMain(): string;
  /** Returns the text with its leading punctuation. Undefined if the clause must start a sentence. */
  writeContinuation?: () => string;
  /** Whether the next clause may continue this one. */
  isContinuable: boolean;
}

/** Returns sentences of one or two `clauses` each, in the same order. */
export function joinClauses([clause, ...rest]: readonly Clause[]): Sentence[] {
  if (clause === undefined) {
    return [];
  }
  const [next] = rest;
  if (!clause.isContinuable || next?.writeContinuation === undefined) {
    return [buildSentence(clause.writeMain(), clause.descriptorIds), ...joinClauses(rest)];
  }
  const text = clause.writeMain() + next.writeContinuation();
  return [buildSentence(text, [...clause.descriptorIds, ...next.descriptorIds]), ...joinClauses(rest.slice(1))];
}
