// Hermes has no Intl.PluralRules, and French treats 0 as singular.
import "intl-pluralrules";

import { createInstance, type i18n } from "i18next";

import type { Language } from "./language";
import { enResources } from "./locales/en";
import { frResources } from "./locales/fr";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof enResources;
  }
}

export type I18n = i18n;

/** The annotation makes a key that is missing in French a type error. */
const resources: Record<Language, typeof enResources> = { en: enResources, fr: frResources };

export function createI18n(language: Language): I18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: language,
    fallbackLng: "en",
    defaultNS: "common",
    initAsync: false,
    // React renders text nodes, and the reports package escapes its own HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}
