import { describe, expect, it } from "vitest";

import { createI18n, formatCalendarDate, resolveLanguage } from ".";
import { enResources } from "./locales/en";
import { frResources } from "./locales/fr";

function flattenMessages(node, path = "") {
  if (typeof node === "string") return [[path, node]];
  return Object.entries(node).flatMap(([key, child]) => flattenMessages(child, `${path}.${key}`));
}

function getPlaceholdersByKey(resources) {
  return Object.fromEntries(
    flattenMessages(resources).map(([key, message]) => [
      key,
      // A singular form may spell the number out, so `count` is optional.
      [...new Set(message.match(/{{(?!count}}).+?}}/g))].sort(),
    ]),
  );
}

describe("resources", () => {
  it("have the same keys and placeholders in French as in English", () => {
    expect(getPlaceholdersByKey(frResources)).toEqual(getPlaceholdersByKey(enResources));
  });

  it("use the French singular for a count of 0", () => {
    expect(createI18n("fr").t("runnerCount", { count: 0 })).toBe("0 élève");
  });
});

describe("resolveLanguage", () => {
  it("takes the first supported device language", () => {
    expect(resolveLanguage("system", ["de", "fr", "en"])).toBe("fr");
  });

  it("falls back to English", () => {
    expect(resolveLanguage("system", ["de"])).toBe("en");
  });

  it("prefers an explicit choice to the device language", () => {
    expect(resolveLanguage("en", ["fr"])).toBe("en");
  });
});

describe("formatCalendarDate", () => {
  it.each([
    ["en", "Tue 12 Jan"],
    ["fr", "mar. 12 janv."],
  ])("formats in %s", (language, expected) => {
    expect(formatCalendarDate("2027-01-12", createI18n(language))).toBe(expected);
  });
});
