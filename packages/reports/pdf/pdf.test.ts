import { createLiveLesson, generateEventData } from "@waypick/fakes";
import { describe, expect, it } from "vitest";

import {
  createInputWithText,
  createReportInput,
  ENGLISH,
  FRENCH,
  findResult,
} from "../testing/reportFixtures";
import { buildClassReport, buildRunnerReport } from ".";

const now = Date.UTC(2027, 0, 12, 10);

function getText({ html }) {
  return html
    .slice(html.indexOf("<body>"))
    .replace(/<[^>]*>|&nbsp;/g, " ")
    .replace(/\s+/g, " ");
}

function getRunnerReportText(displayName, input = createReportInput()) {
  return getText(buildRunnerReport(input, findResult(input, displayName).runnerId, ENGLISH));
}

describe("buildClassReport", () => {
  const text = getText(buildClassReport(createReportInput(), ENGLISH));

  it("ranks each runner with their figures", () => {
    expect(text).toContain(
      "1 Noah Cohen 6C 230 18:35 8.25 15 s 20.0 2 Ana Silva 6B 140 8:00 17.50",
    );
  });

  it("shows the attendance in place of an excused runner's grade", () => {
    expect(text).toContain("– Zoé Girard 6C 40 3:20 12.00 8 s Excused");
  });

  it("shows no zeros for an absent runner", () => {
    expect(text).toContain("– Hugo Lambert 6B – – – – Absent");
  });

  it("lists each course with its rule and its results", () => {
    expect(text).toContain("B 100 7:00 −10 per started minute over 6 6:13 80%");
  });

  it.each([
    ["a late run and its penalty", "B 20 s 7:55 Over time · late (−10) 90"],
    ["a corrected run", "B 10 s 6:20 In time · corrected 100"],
    ["a partner", "A 12 s 3:00 In time · with Leo 40"],
  ])("marks %s", (_name, expected) => {
    expect(text).toContain(expected);
  });

  it.each([
    "Tried up to B (100). In time up to B (100). The last two runs had time to spare.",
    "Tried up to C (150). In time up to A (40). Adjusted well: after missing C",
    "Tried up to A (40). In time up to A (40). Too few runs to say.",
  ])("gives each runner their own level and suggestion: %s", (expected) => {
    expect(text).toContain(expected);
  });

  it("is written in the context's language and decimal separator", () => {
    const frenchText = getText(buildClassReport(createReportInput(), FRENCH));

    expect(frenchText).toContain("mar. 12 janv. 2027 · Course d’orientation");
    expect(frenchText).toContain("Noah Cohen 6C 230 18:35 8,25 15 s 20,0");
  });

  it("gives each page of a long ranking its own header row", () => {
    const input = createReportInput(generateEventData({ seed: 1, now, runnerCount: 200 }));

    expect(buildClassReport(input, ENGLISH).html.match(/>Rank<\/th>/g)).toHaveLength(6);
  });

  it("lists every run of a runner whose runs exceed one card", () => {
    const data = generateEventData({ seed: 1, now, runnerCount: 1, runCount: 45 });

    const runTexts = getText(buildClassReport(createReportInput(data), ENGLISH)).match(
      / [A-F] \d+ s \d+:\d\d /g,
    );

    expect(runTexts).toHaveLength(45);
  });

  it("holds no invalid number for an event without runners or courses", () => {
    const data = generateEventData({
      seed: 1,
      now,
      status: "draft",
      runnerCount: 0,
      courseCount: 0,
    });

    expect(buildClassReport(createReportInput(data), ENGLISH).html).not.toMatch(
      /NaN|Infinity|undefined/,
    );
  });
});

describe("buildRunnerReport", () => {
  it("shows the arithmetic of the grade, the index and a penalty", () => {
    const text = getRunnerReportText("Noah Cohen");

    expect(text).toContain("230 ÷ 230 × 20 = 20.0");
    expect(text).toContain("230 ÷ (1115 s ÷ 60) × 2/3 = 8.25");
    expect(text).toContain("100 − 1 × 10 = 90");
  });

  it("names no classmate, not even a partner", () => {
    const input = createReportInput();
    const { html } = buildRunnerReport(input, findResult(input, "Ana Silva").runnerId, ENGLISH);

    expect(html).toContain("in a team");
    expect(html).not.toMatch(/Leo|Noah|Inès|Mia|Hugo|Zoé/);
  });

  it("omits the suggestion, which is for the teacher", () => {
    expect(getRunnerReportText("Ana Silva")).not.toContain("Suggest");
  });

  it("totals a long list of runs by course", () => {
    const data = generateEventData({ seed: 1, now, runnerCount: 1, courseCount: 1, runCount: 30 });
    const runs = data.runs.map((run) => ({
      ...run,
      status: "finished",
      finishedAt: run.chosenAt + 1000,
    }));

    expect(getRunnerReportText("Adam Kowalski", createReportInput({ ...data, runs }))).toContain(
      "A 30 30 × 20 600",
    );
  });

  it("explains why an absent runner has no grade", () => {
    expect(getRunnerReportText("Hugo Lambert")).toContain("An absent runner has no grade");
  });
});

describe.each([
  ["class", (input) => buildClassReport(input, ENGLISH)],
  ["runner", (input) => buildRunnerReport(input, input.results.runnerResults[1].runnerId, ENGLISH)],
])("the %s report", (_name, buildReport) => {
  it("escapes every name, group and course label", () => {
    const { html } = buildReport(createInputWithText('<i>"Leo"&'));

    expect(html).toContain("&lt;i&gt;&quot;Leo&quot;&amp;");
    expect(html).not.toContain("<i>");
  });

  it("refers to no external resource", () => {
    expect(buildReport(createReportInput()).html).not.toMatch(/https?:|url\(|@import|(src|href)=/);
  });

  it("says that results are provisional while runners are out", () => {
    expect(getText(buildReport(createReportInput(createLiveLesson(now))))).toContain(
      "Provisional: 18 still out",
    );
  });
});
