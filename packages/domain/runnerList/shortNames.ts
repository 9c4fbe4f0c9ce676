import { groupBy } from "../common";
import type { Runner } from "../runner";
import { foldText } from "./text";

type NamedRunner = Pick<Runner, "id" | "displayName" | "group">;
type NameParts = { givenName: string; remainder: string };
type LabelledRunner = { runner: NamedRunner; label: string };

/** Two consecutive capitals also match "McDONALD", and exclude an initial. */
const CAPITALIZED_SURNAME = /\p{Lu}{2}/u;
const CAPITAL_INITIAL = /^\p{Lu}/u;

function splitName(displayName: string): NameParts {
  const [beforeComma = "", afterComma = ""] = displayName.split(/,(.*)/).map((part) => part.trim());
  if (afterComma !== "") return { givenName: afterComma, remainder: beforeComma };

  const words = displayName.split(" ");
  const isGivenName = (word: string): boolean =>
    CAPITAL_INITIAL.test(word) && !CAPITALIZED_SURNAME.test(word);
  if (words.some((word) => CAPITALIZED_SURNAME.test(word)) && words.some(isGivenName)) {
    return {
      givenName: words.filter(isGivenName).join(" "),
      remainder: words.filter((word) => !isGivenName(word)).join(" "),
    };
  }
  return { givenName: words[0] ?? displayName, remainder: words.slice(1).join(" ") };
}

/** Returns the shortest prefix of `remainder` that starts none of `otherKeys`. */
function abbreviateRemainder(remainder: string, otherKeys: readonly string[]): string {
  const characters = [...remainder];
  for (let length = 1; length < characters.length - 1; length++) {
    const prefix = characters.slice(0, length).join("");
    const prefixKey = foldText(prefix);
    if (!prefix.endsWith(" ") && !otherKeys.some((key) => key.startsWith(prefixKey))) {
      return `${prefix}.`;
    }
  }
  return remainder;
}

function labelByName(runners: readonly NamedRunner[]): LabelledRunner[] {
  const entries = runners.map((runner) => ({ runner, ...splitName(runner.displayName) }));
  return [...groupBy(entries, (entry) => foldText(entry.givenName)).values()].flatMap((matches) => {
    const remainderKeys = [...new Set(matches.map((entry) => foldText(entry.remainder)))];
    return matches.map(({ runner, givenName, remainder }) => {
      const ownKey = foldText(remainder);
      const otherKeys = remainderKeys.filter((key) => key !== ownKey);
      const suffix = otherKeys.length === 0 ? "" : abbreviateRemainder(remainder, otherKeys);
      return { runner, label: `${givenName} ${suffix}`.trim() };
    });
  });
}

function appendGroups(collisions: LabelledRunner[]): LabelledRunner[] {
  if (new Set(collisions.map(({ runner }) => runner.group)).size === 1) return collisions;
  return collisions.map(({ runner, label }) => ({
    runner,
    label: `${label} ${runner.group ?? ""}`.trim(),
  }));
}

/**
 * Returns a short, unique label per runner id: the given name, plus as much of the rest as tells
 * two runners apart. Identical names get their group, and then a number in the order of `runners`.
 */
export function getShortNames(runners: readonly NamedRunner[]): Map<string, string> {
  const collisionGroups = groupBy(labelByName(runners), ({ label }) => foldText(label));
  const shortNames = new Map<string, string>();
  const usedKeys = new Set<string>();
  for (const { runner, label } of [...collisionGroups.values()].flatMap(appendGroups)) {
    let shortName = label;
    for (let number = 2; usedKeys.has(foldText(shortName)); number++) {
      shortName = `${label} ${number}`;
    }
    usedKeys.add(foldText(shortName));
    shortNames.set(runner.id, shortName);
  }
  return shortNames;
}
