import { describe, expect, it } from "vitest";

import { assignColumnRole } from "./columns";
import { parseRunnerList } from "./parseRunnerList";

/** Returns each row as "name|group", or as "name" when it has no group. */
function readRows(text, mapping) {
  return parseRunnerList(text, mapping).rows.map(({ displayName, group }) =>
    group === null ? displayName : `${displayName}|${group}`,
  );
}

describe("parseRunnerList without a header", () => {
  it("drops blank lines and gives a line with no separator a null group", () => {
    expect(parseRunnerList("Ana;6B\nLeo;6B\n\nMia").rows).toEqual([
      { displayName: "Ana", group: "6B" },
      { displayName: "Leo", group: "6B" },
      { displayName: "Mia", group: null },
    ]);
  });

  it.each([
    ["CRLF and trailing tabs", "Ana\t6B\t\r\nLeo\t6B\t\r\n\t\t\r\n", ["Ana|6B", "Leo|6B"]],
    ["CR and Unicode line separators", "Ana\rLeo\u2028Mia", ["Ana", "Leo", "Mia"]],
    ["mixed separators", "Ana\t6B\nLeo ; 6C\nMia;", ["Ana|6B", "Leo|6C", "Mia"]],
    ["a comma in a name", "Silva, Ana\nMartin, Leo;6B", ["Silva, Ana", "Martin, Leo|6B"]],
    ["quotes in a name", 'Leo "Lion" Martin;6B', ['Leo "Lion" Martin|6B']],
    ["a quoted line break", '"Ana\nSilva"\t6B\nLeo\t6B', ["Ana Silva|6B", "Leo|6B"]],
    ["a quoted separator", '"Silva; ""Ana""";6B', ['Silva; "Ana"|6B']],
    ["an unclosed quote", '"Ana;6B\n"Leo";6C', ['"Ana|6B', "Leo|6C"]],
    ["odd spaces and NFD", "\u00a0Zoe\u0301\u00a0 Balise\u200b ;5B", ["Zoé Balise|5B"]],
    ["other scripts", "李明;6B\nمريم حداد\nОлена", ["李明|6B", "مريم حداد", "Олена"]],
    ["list markers", "1. Ana\n2) Leo\n• Mia\n- Tom\n5.Eva", ["Ana", "Leo", "Mia", "Tom", "Eva"]],
    ["bare list numbers", "1 Ana\n2 Leo", ["Ana", "Leo"]],
    ["a row number column", "1\tAna\t6B\n2.\tLeo\t6B\nMia\t6C", ["Ana|6B", "Leo|6B", "Mia|6C"]],
    ["bib numbers as names", "101;6B\n102;6B", ["101|6B", "102|6B"]],
    ["empty columns", "\tBALISE ZOÉ\t\t5B\n\tANA\t\t5B", ["BALISE ZOÉ|5B", "ANA|5B"]],
    ["markup and formulas", "<b>Leo</b>\n=1+1\n-2+3", ["<b>Leo</b>", "=1+1", "-2+3"]],
    ["a lone name header", "Name\nSilva, Ana;6B", ["Silva, Ana|6B"]],
    ["trailing commas", "Ana,\nLeo,\nMia", ["Ana", "Leo", "Mia"]],
    ["a surname that is a header name", "Grün, Jo\nSchüler, Max", ["Grün, Jo", "Schüler, Max"]],
    ["a split name that is a header name", "Grün;Jo\nSchüler;Max", ["Grün|Jo", "Schüler|Max"]],
    ["a role that is a header name", "Ana\tStudent\nLeo\tStudent", ["Ana|Student", "Leo|Student"]],
    ["a Markdown fence", "```text\nAna\n```", ["Ana"]],
  ])("reads %s", (_, text, expected) => {
    expect(readRows(text)).toEqual(expected);
  });

  it.each([
    ["three columns", "Silva;Ana;6B", true],
    ["five distinct second cells", "A;Ana\nB;Leo\nC;Mia\nD;Tom\nE;Eva", true],
    ["four distinct second cells", "A;Ana\nB;Leo\nC;Mia\nD;Tom", false],
    ["two groups in five rows", "A;6B\nB;6B\nC;6B\nD;6C\nE;6C", false],
    ["a birth date as the second cell", "Ana;04/03/2014", true],
    ["an e-mail address as the second cell", "Ana;ana@example.org", true],
    ["a row number column", "1;Ana;6B\n2;Leo;6B", false],
  ])("for %s, isMappingUncertain is as expected", (_, text, expected) => {
    expect(parseRunnerList(text).isMappingUncertain).toBe(expected);
  });

  it.each(["Ana,6B", "Ana, Leo, Mia", '"Silva","Ana"'])(
    "warns that %j looks comma-separated",
    (text) => {
      expect(parseRunnerList(text).warning).toBe("commaSeparated");
    },
  );
});

describe("parseRunnerList with a header", () => {
  it.each([
    ["a title", "Class list, spring term\n\nName;Class\nAna Silva;6B", "Ana Silva|6B"],
    ["a title that is a header name", "Students\nName,Email\nAna,a@example.org", "Ana"],
    ["any case and no accents", " ELEVE \tCLASSE\nAna\t6B", "Ana|6B"],
    [
      "a BOM and quoted cells",
      '\ufeffÉlèves;Né(e) le;Classe;;Tuteur\n"DE LA FORÊT--BALISE Zoé";"04/03/2014";"5B";"";""',
      "DE LA FORÊT--BALISE Zoé|5B",
    ],
    ["an empty group", "Élèves,Sexe,Classe de rattachement\nBALISE Zoé,F,", "BALISE Zoé"],
    ["a split name", "Nom de famille;Prénom 1;INE;Division\nBALISE;Zoé;0A;5B", "Zoé BALISE|5B"],
    [
      "a usage name",
      "Nom élève;Nom d'usage élève;Prénom élève;Niveau;Libellé classe\nBALISE;X;Zoé;CM2;CM2 A\n;;;;",
      "Zoé BALISE|CM2 A",
    ],
    ["a guardian", "Nom du responsable;NOM;PRENOM;Groupe\nDURAND;BALISE;Zoé;G1", "Zoé BALISE|G1"],
    ["a quoted header", '"First name",Surname,"ID number"\nZoé,Balise,7', "Zoé Balise"],
    ["metadata rows", "Last Name,First Name,Run\nDate,,Sep 1\nBalise,Zoé,14.5", "Zoé Balise"],
    ["tabs", "Surname\tForename\tRegistration Group\nSilva\tAna\t7B", "Ana Silva|7B"],
    ["legal names", "Legal First Name,Legal Last Name,Courses/classes\nZoe,Ba,7B", "Zoe Ba|7B"],
    ["a login as name", "name,longName,foreName,klasse.name\nBZ,Balise,Zoé,7b", "Zoé Balise|7b"],
    ["German names", "Nachname;Vorname;Klasse\nGrün;Jörg;7b", "Jörg Grün|7b"],
    ["Name beside Surname", "Name;Surname\nAna;Silva", "Ana Silva"],
    ["a full name beside a first name", "Élève;Prénom\nSILVA Ana;Ana", "SILVA Ana"],
    ["both a group and a class", "Groupe;Nom;Classe\nG1;Ana;6B", "Ana|6B"],
    ["a wrapped header cell", '"Date of\nbirth"\tName\n04/03/2014\tAna', "Ana"],
    ["a space before a quote", 'Class, Name\n6B, "Silva, Ana"', "Silva, Ana|6B"],
    ["English qualifiers", "Pupil Surname;Preferred name;Form\nSilva;Ana;7B", "Ana Silva|7B"],
    ["French qualifiers", "Nom;Prénom usuel;Classe de l’élève\nSILVA;Ana;6B", "Ana SILVA|6B"],
    ["German qualifiers", "Name des Schülers;Aktuelle Klasse\nJörg;7b", "Jörg|7b"],
    ["a qualified column beside an exact one", "Preferred name;Name\nAni;Ana Silva", "Ana Silva"],
    ["a class average", "Élève;Classe\nAna;6B\nMoyenne de la classe;", "Ana|6B"],
    ["a Markdown table", "| Name | Class |\n|---|---|\n| Ana | 6B |", "Ana|6B"],
  ])("reads a table with %s", (_, text, expected) => {
    expect(readRows(text)).toEqual([expected]);
  });

  it.each([
    "Name;Class\nAna;6B\nLeo\t6C",
    "Name\tClass\nAna\t6B\nLeo;6C",
    "Name,Class\nAna,6B\nLeo;6C",
  ])("splits a row typed with another separator in %j", (text) => {
    expect(readRows(text)).toEqual(["Ana|6B", "Leo|6C"]);
  });

  it("does not join lines after a stray quote", () => {
    expect(readRows('Name;Class\n"Lion" Leo;6B\nMia;"6C"')).toEqual(['"Lion" Leo|6B', "Mia|6C"]);
  });

  it("keeps a runner with one name part after the first complete row", () => {
    expect(readRows("Nom;Prénom\nSilva;Ana\n;Leo")).toEqual(["Ana Silva", "Leo"]);
  });

  it("lists each skipped row with its reason", () => {
    const text =
      "Term 2\nNom;Prénom;Classe\nDate;;\nSilva;Ana;6B\n;;6B\nNom;Prénom;Classe\nTotal;;1";

    expect(parseRunnerList(text).skippedRows).toEqual([
      { text: "Term 2", reason: "title" },
      { text: "Nom · Prénom · Classe", reason: "header" },
      { text: "Date", reason: "incompleteName" },
      { text: "6B", reason: "noName" },
      { text: "Nom · Prénom · Classe", reason: "header" },
      { text: "Total · 1", reason: "total" },
    ]);
  });

  it.each([
    ["more cells than the header", "Name,Class\nSilva, Ana,6B", "extraCells"],
    ["two tables side by side", "Nom;Classe;Nom;Classe\nAna;6B;Leo;6C", "severalTables"],
    ["a second, different header", "Nom;Classe\nAna;6B\nClasse;Nom\n6C;Leo", "severalTables"],
    ["a repeated header", "Nom;Classe\nAna;6B\nNom;Classe\nLeo;6C", null],
    ["an unrecognised first-name column", "Nom;Pr\ufffdnom\nSILVA;Ana", "partialNames"],
    ["whole names beside a discarded column", "Nom;Sexe\nSILVA Ana;F", null],
  ])("for %s, the warning is as expected", (_, text, expected) => {
    expect(parseRunnerList(text).warning).toBe(expected);
  });

  it("describes the non-empty columns", () => {
    expect(parseRunnerList("Name;Notes;Class\nAna;;6B\nLeo;;").columns).toEqual([
      { header: "Name", samples: ["Ana", "Leo"] },
      { header: "Class", samples: ["6B"] },
    ]);
  });
});

describe("parseRunnerList with chosen columns", () => {
  it("reads each role from its column", () => {
    expect(readRows("Silva;Ana;2014;6B", { lastName: 0, firstName: 1, group: 3 })).toEqual([
      "Ana Silva|6B",
    ]);
  });

  it("moves a role that another column held", () => {
    expect(assignColumnRole({ name: 0, group: 1 }, 2, "group")).toEqual({ name: 0, group: 2 });
  });

  it("discards a column whose role is null", () => {
    expect(assignColumnRole({ name: 0, group: 1 }, 1, null)).toEqual({ name: 0 });
  });
});

describe("parseRunnerList limits", () => {
  it("never truncates a long name", () => {
    expect(readRows("x".repeat(61))).toEqual(["x".repeat(61)]);
  });

  it.each([
    ["1 MB, measured in UTF-8 bytes", "é".repeat(600_000)],
    ["5,000 lines", "a\n".repeat(5001)],
    ["50,000 cells", "a;".repeat(50_001)],
  ])("refuses text over %s", (_, text) => {
    expect(parseRunnerList(text)).toMatchObject({ isTextTooLarge: true, rows: [] });
  });
});
