import { PAGE_SIZE } from "./pageSize";

const FOREGROUND = "#1c1917";
const MUTED = "#57534e";
const BORDER = "#d6d3d1";
const LIGHT_BORDER = "#e7e5e4";
const ACCENT = "#f59e0b";
const ACCENT_TINT = "#fef3c7";
const SUCCESS = "#0f766e";
const DANGER = "#991b1b";
const DANGER_TINT = "#fca5a5";

/**
 * The printable area is 697 × 1026 px in Chromium and about 654 × 962 px in WebKit, which scales
 * pages differently; layouts are sized for the smaller. Android's WebView enlarges text under 8 px.
 * Only iOS supports -webkit-touch-callout, and there expo-print sets the margins.
 */
export const STYLES = `
@page { size: A4; }
@supports not (-webkit-touch-callout: none) {
  @page {
    margin: ${PAGE_SIZE.marginPt}pt;
    @bottom-right { content: counter(page) " / " counter(pages); font: 9px sans-serif; color: ${MUTED}; }
  }
}
@media screen { body { max-width: 697px; margin: 48px auto; } }
* { box-sizing: border-box; }
html { background: #fff; -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
@media print { body { margin: 0 1px; } }
body { font: 11px/14px -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif; font-variant-numeric: tabular-nums; color: ${FOREGROUND}; overflow-wrap: break-word; }
h1, h2, h3, p { margin: 0; }
h1 { font-size: 22px; line-height: 26px; letter-spacing: -0.3px; }
h2 { font-size: 14px; line-height: 18px; padding: 16px 0 6px; }
h3 { font-size: 13px; line-height: 16px; }
svg { display: block; overflow: visible; }
.block, tr { break-inside: avoid; page-break-inside: avoid; }
.page { break-before: page; page-break-before: always; }
.muted { color: ${MUTED}; font-weight: 400; }
.note { color: ${MUTED}; font-size: 9.5px; line-height: 13px; }
.method { padding-top: 8px; }
.row { display: flex; align-items: center; gap: 16px; }
.row.top { align-items: flex-start; }
.fill { flex: 1; min-width: 0; }

.brand { gap: 7px; padding-bottom: 8px; margin-bottom: 12px; border-bottom: 2px solid ${ACCENT}; }
.brand b { font-size: 17px; letter-spacing: -0.2px; }
.brand span { color: ${MUTED}; font-size: 10px; font-weight: 600; letter-spacing: 0.8px; text-transform: uppercase; }
.subtitle { color: ${MUTED}; font-size: 12px; line-height: 16px; padding-top: 2px; }
.provisional { padding: 2px 9px; border: 1px solid ${FOREGROUND}; border-radius: 10px; background: ${ACCENT_TINT}; font-weight: 700; }
.stats { margin-top: 10px; padding: 9px 16px; justify-content: space-between; border: 1px solid ${BORDER}; border-radius: 10px; }
.stat b { display: block; font-size: 16px; line-height: 20px; white-space: nowrap; }
.stat span { color: ${MUTED}; font-size: 10px; }
.stat .grade { font-size: 30px; line-height: 32px; }

table { width: 100%; table-layout: fixed; border-collapse: collapse; }
th { padding: 3px 5px; border-bottom: 1px solid ${FOREGROUND}; color: ${MUTED}; font-size: 9px; font-weight: 600; line-height: 11px; text-align: left; vertical-align: bottom; }
td { padding: 3px 5px; border-bottom: 1px solid ${LIGHT_BORDER}; }
.number { text-align: right; }
.center { text-align: center; }
.strong { font-weight: 700; }
.rank { display: inline-block; min-width: 22px; padding: 0 3px; border-radius: 8px; font-weight: 700; text-align: center; }
.rank.highlighted { background: #fbbf24; }
.failure { color: ${DANGER}; font-weight: 700; }

.card { margin-bottom: 7px; padding: 7px 12px; border: 1px solid ${BORDER}; border-radius: 10px; }
.card .row { gap: 12px; }
.card .stat { text-align: right; white-space: nowrap; }
.card .stat b { font-size: 12px; line-height: 15px; }
.card .stat span { font-size: 9px; }
.card .stat:last-child b { font-size: 15px; }
.card table { font-size: 9.5px; line-height: 12px; }
.card th, .card td { padding: 2.5px 3px; }
.card .path { flex: none; width: 44%; }
.card .top, .card .note { padding-top: 4px; }
.explanation { padding: 8px 12px; border-radius: 10px; background: #f5f5f4; }
.explanations { align-items: stretch; gap: 10px; margin-top: 10px; }
.explanation b { display: block; font-size: 13px; line-height: 20px; }
.dense td { padding: 2px 5px; font-size: 9.5px; line-height: 13px; }
.noted td { padding: 7px 5px 0; border: 0; font-size: 12px; line-height: 15px; }
td.note { padding: 1px 5px 7px; font-size: 10.5px; }
.total { padding: 8px 5px 0; align-items: baseline; }
.total > b { font-size: 14px; }

.legend { gap: 5px; padding-top: 6px; color: ${MUTED}; font-size: 10px; }
.legend span { padding-right: 10px; }
.bars { padding-bottom: 10px; }
.bar { gap: 0; font-size: 9.5px; line-height: 11px; }
.bar span { flex: none; padding: 2px 4px 2px 0; }
.bar rect { fill: ${ACCENT}; }
text { fill: ${FOREGROUND}; font-weight: 700; }
text.muted { fill: ${MUTED}; }
text.inverse { fill: #fff; }
.badge { fill: ${FOREGROUND}; }
.grid { stroke: ${BORDER}; stroke-width: 0.7; }
.line { fill: none; stroke: ${FOREGROUND}; stroke-width: 1.3; }
.glyph { fill: none; stroke: #fff; stroke-width: 1.3; stroke-linecap: round; stroke-linejoin: round; }
.withinThreshold { fill: ${SUCCESS}; }
circle.overThreshold { fill: ${DANGER}; }
circle.abandoned { fill: ${MUTED}; }
rect.overThreshold { fill: ${DANGER_TINT}; }
rect.abandoned { fill: #fff; stroke: ${MUTED}; stroke-width: 0.8; }
`;

export const LOGO_SVG = `<svg viewBox="0 0 64 64" width="24" height="24" aria-hidden="true">
<rect x="25" y="2" width="14" height="6" rx="3" fill="${FOREGROUND}"/>
<rect x="29.5" y="6" width="5" height="8" fill="${FOREGROUND}"/>
<path d="M47.9 21.1A22.5 22.5 0 0 1 16.1 52.9Z" fill="${ACCENT}"/>
<circle cx="32" cy="37" r="22.5" fill="none" stroke="${FOREGROUND}" stroke-width="5"/>
<path d="M32 37 42 27" stroke="${FOREGROUND}" stroke-width="4.5" stroke-linecap="round"/>
<circle cx="32" cy="37" r="4" fill="${FOREGROUND}"/>
</svg>`;
