import { LIGHT_COLORS } from '@/shared/colors';

const { text, textSecondary, primary, border, controlBorder, statusExpired } = LIGHT_COLORS;

/** Status uses weight and words as well as color, because many printers are monochrome. */
export const PRINT_STYLES = `
  @page { margin: 12mm; }
  body { margin: 0; color: ${text}; font: 11pt/1.3 system-ui, sans-serif; }
  body.two-columns { font-size: 9pt; }
  body.dense { font-size: 7pt; line-height: 1.12; }
  header { display: flex; justify-content: space-between; align-items: baseline; }
  h1 { margin: 0; color: ${primary}; font-size: 1.9em; }
  .meters { display: flex; gap: 0.8em; margin: 0.8em 0; }
  .meter { flex: 1; padding: 0.5em 0.8em; border: 0.5pt solid ${controlBorder}; border-radius: 0.7em; }
  .meter b { display: flex; justify-content: space-between; }
  .bar { margin: 0.3em 0; border-top: 0.4em solid ${border}; }
  .bar div { margin-top: -0.4em; border-top: 0.4em solid ${primary}; }
  .two-columns main { columns: 2; column-gap: 2em; }
  h2 { margin: 0; border-bottom: 1pt solid; color: ${primary}; font-size: 1.15em; break-after: avoid; }
  section { margin-bottom: 0.8em; }
  .item { padding: 0.3em 0; border-bottom: 0.5pt solid ${border}; break-inside: avoid; }
  .dense .item { padding: 0.06em 0; }
  .lot { display: grid; grid-template-columns: 1fr auto 10.5em; column-gap: 0.8em; }
  .name { overflow-wrap: anywhere; }
  .date { text-align: right; }
  .secondary { color: ${textSecondary}; }
  .expired { color: ${statusExpired}; font-weight: bold; }
`;
