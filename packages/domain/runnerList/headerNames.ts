import { foldText } from "./text";

/** `name` is a whole name on its own, and one part of a name beside a column for the other part. */
export type HeaderKind = "fullName" | "name" | "firstName" | "lastName" | "group";

/** Where a table has several columns of one kind, the name listed earliest wins. */
const HEADER_NAMES: Record<HeaderKind, string> = {
  fullName: `full name, student name, pupil name, runner name, display name, student, students,
    pupil, pupils, runner, runners, participant, participants, name and surname,
    first and last name, first name last name, last name first name, surname forename,
    nom complet, nom prénom, nom et prénom, prénom nom, prénom et nom, noms et prénoms, élève,
    élèves, coureur, coureurs, vollständiger Name, Name Vorname, Vorname Name, Nachname Vorname,
    Vorname Nachname, Vor- und Nachname, Schülername, Schüler, Schülerin, Schüler/in,
    Schüler/innen, Schueler, Teilnehmer, child, children, LastFirst, identité, Kind`,
  name: `name, names, nom, noms, Namen, known as`,
  firstName: `first name, first names, forename, forenames, given name, given names, first,
    prénom, prénoms, prénom 1, 1er prénom, Vorname, Rufname, Vornamen`,
  lastName: `last name, surname, family name, last, nom de famille, nom de naissance, Nachname,
    Familienname, Zuname, longName, Langname`,
  group: `class, class name, classe, libellé classe, division, div, classe de rattachement,
    code structure, Klasse, Kl, klasse.name, Klasse/Gruppe, Klasse/Information,
    registration group, reg group, reg, registration form, form, form group,
    tutor group, homeroom, classes, courses/classes, group, groups, group name, groupe, groupes,
    Gruppe, Lerngruppe, Kurs, section, team, équipe`,
};

/** Words that leave a header's meaning unchanged, as in "Pupil surname" or "Prénom de l'élève". */
const QUALIFIERS =
  /\b(?:(?:student|pupil|child)(?:['’]?s)?|legal|preferred|chosen|current|(?:de l['’])?eleve|usuel|d['’]usage|des schulers|aktuelle)\b/g;
/** Puts a qualified header after every exact one. */
const QUALIFIED_RANK_OFFSET = 100;

type HeaderMatch = { kind: HeaderKind; rank: number };

function removePunctuation(text: string): string {
  return text.replace(/[\s_.,:'’/&()*-]/g, "");
}

const MATCHES_BY_KEY: ReadonlyMap<string, HeaderMatch> = new Map(
  (Object.keys(HEADER_NAMES) as HeaderKind[]).flatMap((kind) =>
    HEADER_NAMES[kind]
      .split(",")
      .map((name, rank) => [removePunctuation(foldText(name)), { kind, rank }]),
  ),
);

/** Matches the whole `cell`, ignoring case, accents, spaces, punctuation and qualifiers. */
export function matchHeader(cell: string): HeaderMatch | undefined {
  const text = foldText(cell);
  const exactMatch = MATCHES_BY_KEY.get(removePunctuation(text));
  if (exactMatch) return exactMatch;
  const match = MATCHES_BY_KEY.get(removePunctuation(text.replace(QUALIFIERS, "")));
  return match && { ...match, rank: match.rank + QUALIFIED_RANK_OFFSET };
}

export function isNameHeader(cell: string): boolean {
  const kind = matchHeader(cell)?.kind;
  return kind !== undefined && kind !== "group";
}

/** One recognised cell is not enough: "Schüler" and "Last" are also surnames. */
export function isHeaderRow(cells: readonly string[]): boolean {
  return cells.some(isNameHeader) && cells.filter(matchHeader).length > 1;
}
