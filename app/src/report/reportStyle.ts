import { LIGHT_PALETTE as colors } from '@/theme/palettes';

import { html } from './html';

export const REPORT_STYLE = html`<style>
  html {
    -webkit-print-color-adjust: exact;
    -webkit-text-size-adjust: none;
  }
  body {
    margin: 0;
    color: ${colors.onSurface};
    font:
      9pt/1.35 -apple-system,
      Roboto,
      Helvetica,
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header {
    padding-bottom: 8pt;
    border-bottom: 2pt solid ${colors.sun};
  }
  section,
  tr {
    page-break-inside: avoid;
  }
  h1 {
    margin: 0;
    font-size: 22pt;
  }
  h2 {
    margin: 14pt 0 4pt;
    color: ${colors.primary};
    font-size: 12pt;
    page-break-after: avoid;
  }
  p {
    margin: 3pt 0;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  th,
  td {
    padding: 2.5pt 4pt;
    border-bottom: 0.5pt solid ${colors.outlineVariant};
    text-align: left;
    vertical-align: top;
  }
  th {
    color: ${colors.onSurfaceVariant};
    font-size: 8pt;
    overflow-wrap: normal;
  }
  svg {
    display: block;
    width: 100%;
    fill: ${colors.onSurfaceVariant};
    font-size: 8px;
  }
  .brand {
    float: right;
    text-align: right;
  }
  .brand strong {
    color: ${colors.primary};
    font-size: 12pt;
  }
  .subject {
    font-size: 12pt;
  }
  .note {
    color: ${colors.onSurfaceVariant};
    font-size: 8pt;
  }
  .number {
    text-align: right;
    white-space: nowrap;
  }
  .total {
    font-weight: bold;
  }
  .fixed {
    table-layout: fixed;
  }
  .figures {
    display: flex;
    gap: 6pt;
    margin-top: 10pt;
  }
  .figures > div {
    flex: 1 1 auto;
    padding: 6pt 8pt;
    border-radius: 6pt;
    background: ${colors.card};
  }
  .figure {
    font-size: 13pt;
    font-weight: bold;
    white-space: nowrap;
  }
  .legend {
    text-align: center;
  }
  .swatch {
    display: inline-block;
    width: 7pt;
    height: 7pt;
    margin-left: 10pt;
  }
  .normal {
    color: ${colors.success};
  }
  .watch {
    color: ${colors.warning};
    font-weight: bold;
  }
  .conspicuous {
    color: ${colors.error};
    font-weight: bold;
  }
</style>`;
