import { formatCount } from '@/domain/format/text';
import { combineResults, getAirflowResult, getFanResult, type AirflowResult } from './results';
import type { Fan, Ventilation } from './schema';
import { listWholeDwellingTests, type WholeDwellingTest } from './wholeDwelling';

export interface ResultSummary {
  result: AirflowResult;
  /** One or more sentences that explain `result`, in the user's words. */
  summary: string;
}

function describeSingleFan(result: AirflowResult): string {
  if (result === 'incomplete') return 'The fan is missing a measured or required rate.';
  return `The fan ${result === 'pass' ? 'meets' : 'is below'} its required rate.`;
}

function describeFans(result: AirflowResult, matchCount: number, fanCount: number): string {
  if (fanCount === 0) return 'No fans have been recorded.';
  if (fanCount === 1) return describeSingleFan(result);
  if (result === 'pass') {
    return `${fanCount === 2 ? 'Both' : `All ${fanCount}`} fans meet their required rates.`;
  }
  const subject = `${matchCount} of ${fanCount} fans ${matchCount === 1 ? 'is' : 'are'}`;
  if (result === 'incomplete') return `${subject} missing a measured or required rate.`;
  return `${subject} below ${matchCount === 1 ? 'its required rate' : 'their required rates'}.`;
}

/** Judges the fans alone, as a survey does. */
export function summarizeFanResults(fans: Fan[]): ResultSummary {
  const results = fans.map(getFanResult);
  const result = combineResults(results);
  const matchCount = results.filter((fanResult) => fanResult === result).length;
  return { result, summary: describeFans(result, matchCount, fans.length) };
}

function summarizeWholeDwelling(tests: WholeDwellingTest[]): ResultSummary[] {
  if (tests.length === 0) return [];
  const result = combineResults(tests.map(getAirflowResult));
  const unmeasuredDirections = tests
    .filter(({ measuredLps }) => measuredLps === null)
    .map(({ direction }) => direction);
  const summaries: Record<AirflowResult, string> = {
    pass: 'The background rates meet the whole-dwelling rate.',
    fail: 'The background rates add up to less than the whole-dwelling rate.',
    incomplete:
      unmeasuredDirections.length > 0
        ? `Background ${unmeasuredDirections.join(' and ')} rates are missing.`
        : 'The whole-dwelling rate has not been set.',
  };
  return [{ result, summary: summaries[result] }];
}

function summarizeChecklist(checklist: Ventilation['checklist']): ResultSummary[] {
  const failureCount = Object.values(checklist).filter((result) => result === 'fail').length;
  if (failureCount === 0) return [];
  return [
    { result: 'fail', summary: `${formatCount(failureCount, 'installation check')} failed.` },
  ];
}

/** Judges a certificate: its fans, the whole-dwelling totals and the installation checklist. */
export function getOverallResult(document: {
  fans: Fan[];
  ventilation: Pick<Ventilation, 'wholeDwellingRateLps' | 'checklist'>;
}): ResultSummary {
  const parts = [
    summarizeFanResults(document.fans),
    ...summarizeWholeDwelling(listWholeDwellingTests(document)),
    ...summarizeChecklist(document.ventilation.checklist),
  ];
  const result = combineResults(parts.map((part) => part.result));
  const decidingParts = parts.filter((part) => part.result === result);
  return { result, summary: decidingParts.map(({ summary }) => summary).join(' ') };
}
