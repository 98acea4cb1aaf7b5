import {setAcceptedAdvice} from '../../src/domain/answerEdits';
import {getBand} from '../../src/domain/bands';
import {buildScoresheet} from '../../src/domain/buildScoresheet';
import {listAdvice} from '../../src/domain/comments/advice';
import {createEntry, getFinalComment, getFinalScore, type Entry, type SectionResult} from '../../src/domain/entry';
import {computeGuideBand} from '../../src/domain/guideBand';
import {listNotes} from '../../src/domain/notes';
import {EMPTY_PROFILE} from '../../src/domain/profile';
import {
  evaluateEntry,
  recomputeResults,
  setSectionComment,
  setSectionScore,
  type JudgingContext,
} from '../../src/domain/results';
import type {Scoresheet} from '../../src/domain/scoresheet';
import {mapSections, SECTIONS, type Section} from '../../src/domain/sections';
import {setTotal} from '../../src/domain/setTotal';
import {BUILT_IN_DESCRIPTORS} from '../../src/guidelines/descriptorCatalog';
import {getStyleLabel, getStyleProfile} from '../../src/guidelines/entryStyle';
import {listSheetWarnings} from '../../src/pdf/sheetWarnings';
import type {ScoresheetCase} from './caseSchema';

interface SectionReport {
  suggestedScore: number | null;
  finalScore: number | null;
  comment: string;
  notes: string[];
  deductions: {descriptorId: string | null; points: number}[];
}

interface CaseReport {
  sections: Record<Section, SectionReport>;
  total: number | null;
  band: string | null;
  guideBand: string | null;
  warnings: string[];
}

function buildEntry(scoresheetCase: ScoresheetCase, context: JudgingContext): Entry {
  const {entry: setup, answers, overallRatings, sectionOverrides, targetTotal, acceptAdvice} = scoresheetCase;
  // Without an id, the entry number seeds the phrasing, so the output is the same on every run.
  const id = setup.id ?? setup.entryNumber;
  const emptyEntry = createEntry({...setup, id, flightId: '', sortKey: 0, createdAt: ''});
  const answeredEntry = {...emptyEntry, answers, overallRatings: overallRatings ?? emptyEntry.overallRatings};
  let entry = recomputeResults(answeredEntry, context, SECTIONS);
  if (acceptAdvice) {
    const adviceIds = listAdvice(evaluateEntry(entry, context)).map(advice => advice.id);
    entry = setAcceptedAdvice(entry, context, adviceIds);
  }
  for (const section of SECTIONS) {
    const {score, comment} = sectionOverrides?.[section] ?? {};
    entry = score === undefined ? entry : setSectionScore(entry, section, score);
    entry = comment === undefined ? entry : setSectionComment(entry, section, comment);
  }
  return typeof targetTotal === 'number' ? setTotal(entry, targetTotal) : entry;
}

function buildSectionReport(result: SectionResult): SectionReport {
  return {
    suggestedScore: result.suggestedScore,
    finalScore: getFinalScore(result),
    comment: getFinalComment(result),
    notes: listNotes(result).map(({text}) => text),
    deductions: result.notes
      .filter(({deductionTenths}) => deductionTenths > 0)
      .map(({descriptorId, deductionTenths}) => ({descriptorId, points: deductionTenths / 10})),
  };
}

export function judgeCase(scoresheetCase: ScoresheetCase): {report: CaseReport; sheet: Scoresheet} {
  const {judge, flight} = scoresheetCase;
  const context = {
    style: getStyleProfile(scoresheetCase.entry),
    descriptors: BUILT_IN_DESCRIPTORS,
    position: flight.position,
  };
  const entry = buildEntry(scoresheetCase, context);
  const evaluation = evaluateEntry(entry, context);
  const sheet = buildScoresheet({
    profile: {...EMPTY_PROFILE, ...judge},
    flight,
    entry,
    styleLabel: getStyleLabel(entry),
    assessments: evaluation.assessments,
    flightOrder: null,
  });
  const report = {
    sections: mapSections(section => buildSectionReport(entry.results[section])),
    total: sheet.total,
    band: sheet.total === null ? null : getBand(sheet.total).label,
    guideBand: computeGuideBand(evaluation)?.band.label ?? null,
    warnings: listSheetWarnings(sheet, EMPTY_PROFILE.paperSize),
  };
  return {report, sheet};
}
