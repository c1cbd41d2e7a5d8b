import { LIGHT_COLORS } from '@/shared/colors';

const { text, textSecondary, primary, border, controlBorder, statusExpired } = LIGHT_COLORS;

/** Status uses weight and an underline as well as color, because many printers are monochrome. */
export const PRINT_STYLES = `
  @page { margin: 12mm; }
  body { margin: 0; color: ${text}; font: 11pt/1.3 Helvetica, Roboto, Arial, sans-serif; }
  body.columns-2 { font-size: 9pt; }
  body.columns-3 { font-size: 7pt; line-height: 1.14; }
  header { display: flex; justify-content: space-between; align-items: baseline; }
  h1 { margin: 0; color: ${primary}; font-size: 1.9em; }
  .meters { display: flex; gap: 0.8em; margin: 0.8em 0; }
  .meter { flex: 1; padding: 0.5em 0.8em; border: 0.5pt solid ${controlBorder}; border-radius: 0.7em; }
  .meter b { display: flex; justify-content: space-between; }
  .bar { margin: 0.3em 0; border-top: 0.4em solid ${border}; }
  .bar div { margin-top: -0.4em; border-top: 0.4em solid ${primary}; }
  main { display: grid; column-gap: 1.4em; }
  .columns-2 main { grid-template-columns: 1fr 1fr; }
  .columns-3 main { grid-template-columns: 1fr 1fr 1fr; }
  h2 { margin: 0 0 0.1em; border-bottom: 1pt solid; color: ${primary}; font-size: 1.15em; break-after: avoid; }
  section { margin-bottom: 0.8em; }
  .item { display: flex; gap: 0.4em; padding: 0.3em 0; border-bottom: 0.5pt solid ${border}; break-inside: avoid; }
  .columns-3 .item { padding: 0.12em 0; }
  .name { flex: 1; overflow-wrap: anywhere; }
  .lots { display: grid; grid-template-columns: auto minmax(6.2em, auto); column-gap: 0.5em; align-content: start; text-align: right; white-space: nowrap; }
  .secondary { color: ${textSecondary}; }
  .expired { color: ${statusExpired}; font-weight: bold; text-decoration: underline; }
`;
