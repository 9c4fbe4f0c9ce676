import type { Event, Results } from "@waypick/domain";
import { formatCalendarDate } from "@waypick/i18n";

import type { TextContext } from "../text";
import { escapeHtml } from "./html";
import { LOGO_SVG, STYLES } from "./styles";

/** Every field but `bodyHtml` is plain text. */
type DocumentParts = { documentType: string; title: string; subtitle: string; bodyHtml: string };

export function describeDateAndActivity({ date, activity }: Event, { i18n }: TextContext): string {
  return `${formatCalendarDate(date, i18n, "long")} · ${i18n.t(`activity.${activity}`)}`;
}

/** Wraps a report in Waypick's heading. The Content-Security-Policy forbids every request. */
export function renderDocument(
  { documentType, title, subtitle, bodyHtml }: DocumentParts,
  { activeRunCount }: Results,
  { t, i18n }: TextContext,
): string {
  const provisionalHtml =
    activeRunCount > 0
      ? `<p class="provisional">${t("provisional", { runnerCount: activeRunCount })}</p>`
      : "";
  return `<!DOCTYPE html>
<html lang="${i18n.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escapeHtml(title)} · ${documentType}</title>
<style>${STYLES}</style>
</head>
<body>
<header>
<div class="row brand">${LOGO_SVG}<b class="fill">Waypick</b>${provisionalHtml}<span>${documentType}</span></div>
<h1>${escapeHtml(title)}</h1>
<p class="subtitle">${escapeHtml(subtitle)}</p>
</header>
${bodyHtml}
</body>
</html>`;
}
