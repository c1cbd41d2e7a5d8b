import assert from 'node:assert/strict';
import { millisecondsInHour } from 'date-fns/constants';
import { buildMergePlan } from '@/domain/merge-plan';
import { decodeShareCode } from '@/domain/share-code';
import { encodeStockpile } from '../../../dev/samples/share-code';
import { listSharedContent } from '../../merge-utilities';
import {
  expandLots,
  getExpectedEntry,
  listExpiredUnits,
  NO_EXPIRY,
  replaceUnits,
} from './unit-model';

const NEW_MODEL_ITEM = { units: [], usedQuantity: 0, dismissedExpiry: '' };

function importList({ phone, otherPhone, number, isOptionOn }) {
  const shareCode = encodeStockpile(otherPhone.stockpile, new Date());
  const mergePlan = buildMergePlan(
    phone.stockpile,
    decodeShareCode(shareCode).payload,
    phone.state.today,
  );
  const excludedRows = mergePlan.rows.filter((_, index) => isOptionOn && index === number % 3);
  phone.runtime.actions.importItems({
    mergePlan,
    excludedIds: new Set(excludedRows.map((row) => row.incoming.id)),
  });

  // The model follows the preview: each row that it shows as applied takes the sender's units.
  const changes = mergePlan.rows.flatMap((row) => {
    const { local, incoming } = row;
    const localModel = phone.model.get(local?.id) ?? null;
    const { units, usedQuantity } = otherPhone.model.get(incoming.id);
    const isApplied = row.kind !== 'unchanged' && !excludedRows.includes(row);
    const mergedModel = isApplied
      ? replaceUnits({ ...(localModel ?? NEW_MODEL_ITEM), usedQuantity }, units)
      : localModel;
    const mergedId = local?.aliasIds.includes(incoming.id) ? local.id : incoming.id;
    return [
      [local?.id, null],
      [mergedId, mergedModel],
    ];
  });
  phone.updateModel(changes, { hasUndo: true });
}

/** Each command acts on the app and its model, and does nothing if its control would be absent. */
export const COMMANDS = {
  importList,

  addItem({ phone, fields }) {
    phone.runtime.actions.addItem(fields);
    const modelItem = replaceUnits(NEW_MODEL_ITEM, expandLots(fields.lots));
    phone.updateModel([[phone.stockpile.items.at(-1).id, modelItem]], { hasUndo: false });
  },

  editItem({ phone, item, modelItem, fields }) {
    if (!item) return;
    phone.runtime.actions.editItem(item, fields);
    const units = expandLots(fields.lots);
    const addedCount = Math.max(0, units.length - modelItem.units.length);
    const usedQuantity = Math.max(0, modelItem.usedQuantity - addedCount);
    phone.updateModel([[item.id, replaceUnits({ ...modelItem, usedQuantity }, units)]], {
      hasUndo: true,
    });
  },

  recordUsage({ phone, item, modelItem, number }) {
    if (!modelItem?.units.length) return;
    const quantity = 1 + (number % modelItem.units.length);
    phone.runtime.actions.recordUsage(item, quantity);
    assert.ok(phone.stockpile.items.find(({ id }) => id === item.id).updatedAt > item.updatedAt);
    const usedQuantity = modelItem.usedQuantity + quantity;
    phone.updateModel(
      [[item.id, replaceUnits({ ...modelItem, usedQuantity }, modelItem.units.slice(quantity))]],
      { hasUndo: true },
    );
  },

  recordPurchase({ phone, item, modelItem, fields, number, isOptionOn }) {
    const { today } = phone.state;
    if (!item || !getExpectedEntry(modelItem, today)) return;
    const totalQuantity = 1 + number;
    const { expiry } = fields.lots[0];
    phone.runtime.actions.recordPurchase(item, {
      totalQuantity,
      expiry,
      shouldKeepOlderLots: isOptionOn,
    });
    const olderUnits = modelItem.units.filter((unitExpiry) => unitExpiry >= today);
    const keptUnits = isOptionOn && totalQuantity > olderUnits.length ? olderUnits : [];
    const newUnits = Array(totalQuantity - keptUnits.length).fill(expiry ?? NO_EXPIRY);
    phone.updateModel([[item.id, replaceUnits(NEW_MODEL_ITEM, [...keptUnits, ...newUnits])]], {
      hasUndo: true,
    });
  },

  dismissEntry({ phone, item, modelItem }) {
    const { today } = phone.state;
    if (!item || !getExpectedEntry(modelItem, today)) return;
    phone.runtime.actions.dismissRestockEntry(item);
    const dismissedExpiry = listExpiredUnits(modelItem, today).at(-1) ?? '';
    phone.updateModel([[item.id, { ...modelItem, usedQuantity: 0, dismissedExpiry }]], {
      hasUndo: true,
    });
  },

  deleteItem({ phone, item }) {
    if (!item) return;
    phone.runtime.actions.deleteItem(item);
    phone.updateModel([[item.id, null]], { hasUndo: true });
  },

  undoChange({ phone }) {
    phone.runtime.actions.undoLastChange();
    phone.model = phone.undoModel ?? phone.model;
    phone.undoModel = null;
  },

  exchangeLists({ phone, otherPhone }) {
    importList({ phone, otherPhone });
    importList({ phone: otherPhone, otherPhone: phone });
    assert.deepEqual(listSharedContent(phone.stockpile), listSharedContent(otherPhone.stockpile));
  },

  moveClock({ phone, hourCount }) {
    phone.device.settings.setState(({ clockOffsetMs }) => ({
      clockOffsetMs: clockOffsetMs + hourCount * millisecondsInHour,
    }));
  },

  async restartApp({ phone }) {
    const expectedStockpile = phone.stockpile;
    await phone.restartApp();
    expect(phone.stockpile).toEqual(expectedStockpile);
  },
};
