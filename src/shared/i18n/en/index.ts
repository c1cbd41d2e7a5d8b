import { general } from './general';
import { items } from './items';
import { legal } from './legal';
import { planning } from './planning';
import { premium } from './premium';
import { presets } from './presets';
import { settings } from './settings';
import { sharing } from './sharing';

export const en = {
  ...general,
  ...items,
  ...planning,
  ...sharing,
  legal,
  premium,
  presets,
  settings,
};
