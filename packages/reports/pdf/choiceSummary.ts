import type { RunnerResult } from "@waypick/domain";

import { describeLevel, describeSuggestion } from "../text";
import type { PdfContext } from "./pdfContext";

/**
 * Returns a function that gives a runner's level and suggestion as plain text. Many runners share a
 * sentence and `t` is slow, so each sentence is cached under the courses that it names.
 */
export function createChoiceSummarizer(context: PdfContext): (result: RunnerResult) => string {
  const sentencesByKey = new Map<string, string>();

  function getSentence(key: string, translate: () => string): string {
    const sentence = sentencesByKey.get(key) ?? translate();
    sentencesByKey.set(key, sentence);
    return sentence;
  }

  return (result) => {
    const { highestAttemptedCourseId, highestSuccessfulCourseId, suggestion } = result;
    const level = getSentence(`${highestAttemptedCourseId} ${highestSuccessfulCourseId}`, () =>
      describeLevel(result, context.results.courses, context),
    );
    if (!suggestion) return level;
    return `${level} ${getSentence(JSON.stringify(suggestion), () => describeSuggestion(suggestion, context))}`;
  };
}
