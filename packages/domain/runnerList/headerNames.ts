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
    Schüler/innen, Schueler, Teilnehmer`,
  name: `name, names, nom, noms, nom élève, nom de l'élève, Namen, nom d'usage, nom d'usage élève`,
  firstName: `first name, first names, forename, forenames, given name, given names, first,
    student first name, legal first name, legal forename, preferred first name,
    preferred forename, prénom, prénoms, prénom 1, prénom élève, prénom de l'élève, Vorname,
    Vornamen, Rufname`,
  lastName: `last name, surname, family name, last, student last name, legal last name,
    legal surname, preferred last name, preferred surname, nom de famille, nom de naissance,
    Nachname, Familienname, longName`,
  group: `class, class name, classe, libellé classe, division, classe de rattachement, Klasse,
    klasse.name, registration group, reg group, reg, registration form, form, form group,
    tutor group, homeroom, classes, courses/classes, group, groups, group name, groupe, groupes,
    Gruppe, Lerngruppe, Kurs, section, team, équipe`,
};

type HeaderMatch = { kind: HeaderKind; rank: number };

function getHeaderKey(cell: string): string {
  return foldText(cell).replace(/[\s_.,:'’/&()*-]/g, "");
}

const MATCHES_BY_KEY: ReadonlyMap<string, HeaderMatch> = new Map(
  (Object.keys(HEADER_NAMES) as HeaderKind[]).flatMap((kind) =>
    HEADER_NAMES[kind].split(",").map((name, rank) => [getHeaderKey(name), { kind, rank }]),
  ),
);

/** Matches the whole `cell`, ignoring case, accents, spaces and punctuation. */
export function matchHeader(cell: string): HeaderMatch | undefined {
  return MATCHES_BY_KEY.get(getHeaderKey(cell));
}

export function isNameHeader(cell: string): boolean {
  const kind = matchHeader(cell)?.kind;
  return kind !== undefined && kind !== "group";
}
