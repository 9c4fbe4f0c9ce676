import { MAX_RUNNER_NAME_LENGTH } from "@waypick/domain";

const GIVEN_NAMES = `
  Adam Aïcha Ana Arthur Chloé Diego Elif Emma Enzo Farah Gabriel Hana Hugo Inès Jade
  Kenji Léa Léa Leo Lina Malik Mia Nina Noah Omar Priya Sami Sofia Yanis Zoé
  Amara Anouk Bilal Björn Camille Chen Dalia Élise Emre Fatou Finn Giulia Ibrahim Iris Jonas
  Kofi Lucía Maëlle Mateo Mei Nadia Oskar Rafael Rosa Saoirse Tariq Théo Valentina Wiktor Yuki
`
  .trim()
  .split(/\s+/);

const FAMILY_NAMES = `
  Kowalski Diallo Silva Lefèvre Dubois Ramírez Yılmaz Schneider Rossi Haddad Costa Novak
  Lambert Benali Nguyen Tanaka Bernard Moreau Fischer Chérif Traoré Jensen Petrova Cohen
  Farouk Sharma Virtanen García Mansouri Girard Okafor O'Connor Lindqvist Kim Papadakis
  Mensah Müller
`
  .trim()
  .split(/\s+/);

const LONG_MIDDLE_NAME = "Wolfeschlegelsteinhausenbergerdorff";
const LONG_NAME_SUFFIX = " de Vasconcelos-Albuquerque";

/** Returns a distinct full name for each `index` below 1,000. */
export function getSampleName(index: number): string {
  return `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`;
}

/** The cut falls in the middle name, so that the result does not look clipped on a screen. */
export function padToLongestName(name: string): string {
  const prefixLength = MAX_RUNNER_NAME_LENGTH - LONG_NAME_SUFFIX.length;
  return `${name} ${LONG_MIDDLE_NAME}`.slice(0, prefixLength) + LONG_NAME_SUFFIX;
}
