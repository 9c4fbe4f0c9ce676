import {
  type Conflict,
  type ConflictAnswer,
  formatDuration,
  getElapsedSec,
  isUndoneStart,
  type Run,
} from "@waypick/domain";
import type { UseTranslationResponse } from "react-i18next";

type Translate = UseTranslationResponse<"conflicts", undefined>["t"];

type ConflictText = { question: string } & Record<ConflictAnswer, string>;

type TextContext = {
  t: Translate;
  /** The runner's name. */
  name: string;
  /** The name of the device whose version or clock is in question. */
  device: string;
  getCourseLabel(courseId: string): string;
};

function formatRunTime(run: Run, t: Translate): string {
  if (run.finishedAt === null) return t("stillOut");
  return formatDuration(getElapsedSec(run.chosenAt, run.finishedAt));
}

function getOutcomeKey(run: Run): Run["status"] | "removed" {
  return isUndoneStart(run) ? "removed" : run.status;
}

/** An alternative comes from a helper or replaces its version, so it is never a teacher's outcome. */
function getAlternativeKey({ status }: Run): "finished" | "running" | "removed" {
  return status === "finished" || status === "running" ? status : "removed";
}

function getKeepLabel(run: Run, t: Translate): string {
  return t(`keep.${getOutcomeKey(run)}`, { time: formatRunTime(run, t) });
}

function getReplaceLabel(run: Run, t: Translate): string {
  return t(`replace.${getAlternativeKey(run)}`, { time: formatRunTime(run, t) });
}

function describeVersions(run: Run, alternativeRun: Run, { t, name, device }: TextContext): string {
  const time = formatRunTime(run, t);
  const alternativeTime = formatRunTime(alternativeRun, t);
  if (
    run.status === "finished" &&
    alternativeRun.status === "finished" &&
    run.correctedAt === null
  ) {
    return t("question.twoFinishes", { name, firstTime: time, secondTime: alternativeTime });
  }
  return [
    t(`question.alternative.${getAlternativeKey(alternativeRun)}`, {
      name,
      device,
      time: alternativeTime,
    }),
    t(`question.current.${getOutcomeKey(run)}`, { time }),
  ].join(" ");
}

/** The question in the teacher's words, and the label of each answer. */
export function describeConflict(conflict: Conflict, context: TextContext): ConflictText {
  const { t, name, device, getCourseLabel } = context;
  const { run } = conflict;
  const keep = getKeepLabel(run, t);

  switch (conflict.kind) {
    case "version": {
      const question = describeVersions(run, conflict.alternativeRun, context);
      return { question, keep, replace: getReplaceLabel(conflict.alternativeRun, t) };
    }
    case "clockChange": {
      const replace = t("replace.finished", {
        time: formatRunTime(conflict.alternativeRun ?? run, t),
      });
      return { question: t("question.clockChange", { name, device }), keep, replace };
    }
    case "voidRunOverlap":
      return {
        question: t("question.voidRunOverlap", { name, device }),
        keep,
        replace: t("replace.void"),
      };
    case "afterCutoff": {
      const key = run.status === "running" ? "afterCutoffActive" : "afterCutoff";
      return {
        question: t(`question.${key}`, { name }),
        keep: t("replace.void"),
        replace: t("replace.count"),
      };
    }
    case "overlap": {
      const getLabel = (answer: ConflictAnswer, shownRun: Run): string =>
        t(`${answer}.run`, {
          course: getCourseLabel(shownRun.courseId),
          time: formatRunTime(shownRun, t),
        });
      return {
        question: t("question.overlap", { name }),
        keep: getLabel("keep", run),
        replace: getLabel("replace", conflict.excludedRun),
      };
    }
  }
}
