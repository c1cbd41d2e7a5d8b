import { fillField, pressButton } from '../preview/page-actions';
import { FRESH_INSTALL, getItemPath, type Scenarios, scrollToEnd } from './scenario';
import { emptyCurryItem } from './stock-scenarios';

const path = '/item-editor';

export const ITEM_SCENARIOS: Scenarios = {
  editor: {
    path: '/item-editor?presetId=water2L',
    hasVariants: true,
    interact: (page, t) => fillField(page, t('expiry.label'), '2029.03'),
  },
  'editor-new': { ...FRESH_INSTALL, path, hasVariants: true },
  'editor-suggestions': { path, interact: (page) => fillField(page, 'Name', 'wat') },
  'editor-editing': { path: getItemPath(path, 'rice') },
  'editor-several-lots': { path: getItemPath(path, 'water'), interact: scrollToEnd },
  'editor-errors': { ...FRESH_INSTALL, path, interact: (page) => pressButton(page, 'Save') },
  'editor-already-expired': { path: getItemPath(path, 'noodles') },
  'editor-picker': {
    path,
    hasVariants: true,
    interact: (page, t) => pressButton(page, t('expiry.openCalendar')),
  },
  'editor-unit-sheet': { path, interact: (page) => pressButton(page, 'Unit: Bottles') },
  'editor-delete': {
    path: getItemPath(path, 'rice'),
    interact: (page) => pressButton(page, 'Delete'),
  },
  'editor-discard': {
    path,
    async interact(page) {
      await fillField(page, 'Name', 'Candles');
      await pressButton(page, 'Close');
    },
  },
  detail: { path: getItemPath('/item', 'water'), hasVariants: true },
  'detail-one-lot': { path: getItemPath('/item', 'rice') },
  'detail-expired': { path: getItemPath('/item', 'noodles') },
  'detail-used-up': { path: getItemPath('/item', 'curry'), editState: emptyCurryItem },
  'detail-no-expiry': { path: getItemPath('/item', 'flashlight') },
  'detail-not-yet-scheduled': { path: getItemPath('/item', 'toiletKit'), itemCount: 200 },
  'detail-reminders-off': {
    path: getItemPath('/item', 'tuna'),
    settings: { permission: 'denied' },
  },
  'detail-not-found': { path: '/item?itemId=deleted' },
};
