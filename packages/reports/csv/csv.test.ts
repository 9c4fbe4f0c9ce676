import { createLiveLesson } from "@waypick/fakes";
import fc from "fast-check";
import Papa from "papaparse";
import { describe, expect, it } from "vitest";

import { createInputWithText, createReportInput, ENGLISH, FRENCH } from "../testing/reportFixtures";
import { buildRunnersCsv, buildRunsCsv } from ".";

const parseRows = ({ text }) => Papa.parse(text, { header: true, delimiter: "," }).data;
const getLines = ({ text }) => text.slice(1).split("\r\n");

describe("buildRunnersCsv", () => {
  it("has one row for each runner in ranking order, and no grade for an absent or excused one", () => {
    expect(getLines(buildRunnersCsv(createReportInput(), ENGLISH))).toEqual([
      "Rank,Runner,Group,Status,Grade (out of 20),Points,Run time (s),Strategic index,Average decision (s),Runs,Runs in time,Points A,Points B,Points C",
      "1,Noah Cohen,6C,Present,20.0,230,1115,8.25,15,3,2,40,190,0",
      "2,Ana Silva,6B,Present,12.2,140,480,17.50,11,2,2,40,100,0",
      "2,Leo Fischer,6B,Present,12.2,140,480,17.50,21,2,2,40,100,0",
      "4,Inès Benali,6B,Present,8.7,100,700,8.57,15,2,1,0,100,0",
      "5,Mia Jensen,6C,Present,3.5,40,850,1.41,20,3,1,40,0,0",
      ",Hugo Lambert,6B,Absent,,0,0,0.00,,0,0,0,0,0",
      ",Zoé Girard,6C,Excused,,40,200,12.00,8,1,1,40,0,0",
    ]);
  });

  it("uses semicolons with a decimal comma", () => {
    expect(getLines(buildRunnersCsv(createReportInput(), FRENCH))[1]).toBe(
      "1;Noah Cohen;6C;Présent;20,0;230;1115;8,25;15;3;2;40;190;0",
    );
  });
});

describe("buildRunsCsv", () => {
  it("has one row for each scored run, and none for a void run", () => {
    expect(getLines(buildRunsCsv(createReportInput(), ENGLISH))).toEqual([
      "Runner,Group,Status,Run,Course,Course value,Threshold (s),Decision (s),Run time (s),Outcome,Penalty,Points,Late,Corrected,Ran with",
      "Ana Silva,6B,Present,1,A,40,240,12,180,In time,0,40,No,No,Leo Fischer",
      "Ana Silva,6B,Present,2,B,100,420,9,300,In time,0,100,No,No,",
      "Inès Benali,6B,Present,1,B,100,420,20,320,Wrong controls,0,0,No,No,",
      "Inès Benali,6B,Present,2,B,100,420,10,380,In time,0,100,No,Yes,",
      "Leo Fischer,6B,Present,1,A,40,240,12,180,In time,0,40,No,No,Ana Silva",
      "Leo Fischer,6B,Present,2,B,100,420,30,300,In time,0,100,No,No,",
      "Mia Jensen,6C,Present,1,C,150,300,15,400,Over time,150,0,No,No,",
      "Mia Jensen,6C,Present,2,C,150,300,20,240,Gave up,0,0,No,No,",
      "Mia Jensen,6C,Present,3,A,40,240,25,210,In time,0,40,No,No,",
      "Zoé Girard,6C,Excused,1,A,40,240,8,200,In time,0,40,No,No,",
      "Noah Cohen,6C,Present,1,A,40,240,10,230,In time,0,40,No,No,",
      "Noah Cohen,6C,Present,2,B,100,420,15,410,In time,0,100,No,No,",
      "Noah Cohen,6C,Present,3,B,100,420,20,475,Over time,10,90,Yes,No,",
    ]);
  });
});

describe.each([
  ["runners", buildRunnersCsv],
  ["runs", buildRunsCsv],
])("the %s CSV", (_name, buildCsv) => {
  const getExportedName = (name) =>
    parseRows(buildCsv(createInputWithText(name), ENGLISH))[0].Runner;

  it("starts with a byte order mark", () => {
    expect(buildCsv(createReportInput(), ENGLISH).text[0]).toBe("\ufeff");
  });

  it("says that results are provisional while runners are out", () => {
    const [firstRow] = parseRows(buildCsv(createReportInput(createLiveLesson(2e12)), ENGLISH));

    expect(firstRow.Note).toBe("Provisional: 18 still out");
  });

  it.each(["<b>Leo</b>", 'Silva; "Ana"', "Silva, Ana"])("keeps the name %s as it is", (name) => {
    expect(getExportedName(name)).toBe(name);
  });

  it.each(["=1+1", "+1", "-1", "@SUM(A1)", "=1+1\nAna"])("escapes the formula %j", (name) => {
    expect(getExportedName(name)).toBe(`'${name}`);
  });

  it("keeps the column count whatever the text", () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...',;"\r\n =a'), minLength: 1 }), (text) => {
        const csvText = buildCsv(createInputWithText(text), FRENCH).text;
        const rows = Papa.parse(csvText, { delimiter: ";", newline: "\r\n" }).data;

        expect(new Set(rows.map((row) => row.length)).size).toBe(1);
      }),
    );
  });
});
