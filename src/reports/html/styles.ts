import { lightColors as colors } from '../../theme/colors';
import type { Markup } from './markup';

// WebKit paginates only blocks and tables reliably, and ignores
// `break-after: avoid`. There, `.lead::after` reserves room below a heading.
export const REPORT_STYLES: Markup = {
  html: `
* { box-sizing: border-box; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { margin: 0; color: ${colors.text}; font: 10pt/1.5 -apple-system, Roboto, sans-serif; font-variant-ligatures: no-common-ligatures no-contextual; text-rendering: geometricPrecision; overflow-wrap: break-word; }
bdi, .paragraphs { white-space: pre-wrap; }
.paragraphs { unicode-bidi: plaintext; }
table { width: 100%; table-layout: fixed; border-collapse: separate; border-spacing: 0; }
td, th { padding: 0; text-align: start; vertical-align: top; }
.end { text-align: end; }
.muted { color: ${colors.textMuted}; }
.small { color: ${colors.textMuted}; font-size: 8.5pt; }
.label, th { color: ${colors.textMuted}; font-size: 7.5pt; font-weight: 700; letter-spacing: 0.05em; text-transform: uppercase; }
.label:lang(ar), th:lang(ar), .label:lang(hi), th:lang(hi) { font-size: 8.5pt; letter-spacing: 0; }
.keep, tr, .lead { page-break-inside: avoid; break-inside: avoid; }

h1, h2, h3 { margin: 0; line-height: 1.25; page-break-after: avoid; break-after: avoid; }
h1 { padding: 20pt 0 3pt; font-size: 21pt; }
h2 { padding-top: 10pt; border-top: 1.5pt solid ${colors.text}; font-size: 14pt; }
h3 { padding: 18pt 0 6pt; color: ${colors.tints.primary.foreground}; font-size: 11.5pt; }
.lead::after { content: ''; display: block; height: 50pt; margin-bottom: -50pt; }
.findings { page-break-before: always; break-before: page; }
.finding + .finding { margin-top: 26pt; }
.finding > .lead:first-child::after { height: 90pt; margin-bottom: -90pt; }
.finding h3 { padding-top: 12pt; font-size: 10.5pt; }

.header { padding-bottom: 9pt; border-bottom: 1.5pt solid ${colors.primary}; }
.header .identity { width: 34%; }
.header .name { font-size: 12pt; font-weight: 700; line-height: 1.3; }
.header img { display: block; }

.row { margin-top: 10pt; }
h3 + .row { margin-top: 0; }
.gutter { width: 10pt; }
.box { padding: 9pt 12pt; border: 0.75pt solid ${colors.border}; border-radius: 6pt; }
.strip { padding: 9pt 0; border-radius: 6pt; background: ${colors.surfaceMuted}; }
.strip td { padding-inline-start: 12pt; }
.figure { padding-top: 2pt; font-weight: 600; line-height: 17pt; }
.count { font-size: 15pt; font-weight: 700; }
.badge { display: inline-block; padding: 2pt 7pt; border-radius: 9pt; font-size: 9pt; font-weight: 600; letter-spacing: 0; line-height: 13pt; text-transform: none; }
.badge svg, .checkbox { width: 9pt; height: 9pt; margin-inline-end: 3pt; vertical-align: -1pt; }
.notice { margin-top: 6pt; padding: 5pt 9pt; border-radius: 4pt; background: ${colors.tints.warning.background}; color: ${colors.tints.warning.foreground}; }
.warning { color: ${colors.tints.warning.foreground}; font-weight: 600; }

.list td, .list th { padding: 5.5pt 0; padding-inline-end: 8pt; border-bottom: 0.75pt solid ${colors.border}; }
.list td:last-child, .list th:last-child { padding-inline-end: 0; }
.list .narrow { width: 24%; }
.list .badge { margin: -1pt 0; }
.hanging { padding-inline-start: 16pt; }
.hanging .checkbox { width: 10pt; height: 10pt; margin-inline: -16pt 6pt; }
.note + .note { margin-top: 6pt; }

.photo img { display: block; height: auto; }
.photo .label { padding-bottom: 3pt; }
.caption { padding-top: 5pt; }
.gap { padding: 70pt 20pt; border: 1pt dashed ${colors.borderStrong}; color: ${colors.textMuted}; text-align: center; }
.legend { padding-top: 1pt; padding-inline-start: 18pt; }
.point { display: inline-block; min-width: 14pt; margin-inline: -18pt 4pt; padding: 0 2pt; border: 0.5pt solid rgba(0, 0, 0, 0.3); border-radius: 7pt; font-size: 8pt; font-weight: 700; line-height: 13pt; text-align: center; vertical-align: 0.5pt; }

.strokes { margin-bottom: 6pt; border-bottom: 0.75pt solid ${colors.borderStrong}; }
.strokes svg { display: block; width: 132pt; height: 66pt; }
.disclaimer { padding-top: 14pt; page-break-before: avoid; break-before: avoid; }
`,
};
