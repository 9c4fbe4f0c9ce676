import fc from "fast-check";
import Papa from "papaparse";
import { describe, expect, it } from "vitest";

import { parseRunnerList } from "./parseRunnerList";

const word = fc.constantFrom("Ana", "Zoé", "O'Neil", "DE LA FORÊT", "Grün", "李明", "Jean-Luc");
const group = fc.constantFrom("6B", "CM2 A", null);
const newline = fc.constantFrom("\n", "\r\n", "\r");
const padding = fc.constantFrom("", " ", "\u00a0");

describe("parseRunnerList properties", () => {
  it("reads headerless lines whatever their separators, padding and line ends", () => {
    const line = fc.record({
      word,
      group,
      padding,
      newline,
      separator: fc.constantFrom("\t", ";"),
    });

    fc.assert(
      fc.property(fc.array(line, { maxLength: 40 }), (lines) => {
        const text = lines
          .map((l) => [l.word, l.separator, l.group ?? "", l.newline].join(l.padding))
          .join("");

        expect(parseRunnerList(text).rows).toEqual(
          lines.map((l) => ({ displayName: l.word, group: l.group })),
        );
      }),
    );
  });

  it("reads a CSV table in any column order, delimiter and quoting", () => {
    const surname = fc.oneof(word, fc.constantFrom("Silva, Jr", 'Leo "Lion"', "A; B"));
    const record = fc.record({
      Forename: word,
      Surname: surname,
      Class: group,
      Notes: fc.string(),
    });
    const format = fc.record({
      columns: fc.shuffledSubarray(["Forename", "Surname", "Class", "Notes"], { minLength: 4 }),
      delimiter: fc.constantFrom(",", ";", "\t"),
      quotes: fc.boolean(),
      newline,
    });

    fc.assert(
      fc.property(fc.array(record, { minLength: 1, maxLength: 40 }), format, (records, config) => {
        expect(parseRunnerList(Papa.unparse(records, config)).rows).toEqual(
          records.map((r) => ({ displayName: `${r.Forename} ${r.Surname}`, group: r.Class })),
        );
      }),
    );
  });

  it("returns only trimmed, non-empty, single-line cells for any text", () => {
    const token = fc.oneof(
      fc.constantFrom('"', ";", "\t", ",", "\n", " ", "1.", "•", "Name", "Prénom", "Class"),
      fc.string({ unit: "binary", maxLength: 3 }),
    );

    fc.assert(
      fc.property(fc.array(token, { maxLength: 60, size: "max" }), (tokens) => {
        const cells = parseRunnerList(tokens.join("")).rows.flatMap(Object.values);

        expect(cells.filter((cell) => cell !== null && !/^\S+( \S+)*$/.test(cell))).toEqual([]);
      }),
      { numRuns: 500 },
    );
  });
});
