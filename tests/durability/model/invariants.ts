import assert from 'node:assert/strict';
import { addCalendarDays } from '@/domain/calendar-date';
import { computeSupplyMeters } from '@/domain/preparedness';
import { parseStoredState } from '@/domain/stored-state';
import { STATE_KEY } from '@/store/persistence';
import { expandLots, getExpectedEntry, NO_EXPIRY } from './unit-model';

export async function checkInvariants(phone) {
  checkStorage(phone);
  checkItems(phone);
  checkEntries(phone);
  checkWaterMeter(phone);
  await checkReminders(phone);
}

/** The schema also checks the order, uniqueness and quantities of each item's lots. */
function checkStorage({ device, state }) {
  const storedText = device.storedValues.get(STATE_KEY);
  assert.equal(storedText, JSON.stringify(state.stored));
  assert.ok(parseStoredState(storedText).ok);
}

function checkItems({ stockpile, model }) {
  assert.deepEqual(stockpile.items.map((item) => item.id).sort(), [...model.keys()].sort());
  for (const item of stockpile.items) {
    assert.deepEqual(expandLots(item.lots), model.get(item.id).units);
  }
}

function checkEntries({ stockpile, model, state }) {
  assert.ok(stockpile.restockEntries.every((entry) => model.has(entry.itemId)));
  for (const [itemId, modelItem] of model) {
    const entries = stockpile.restockEntries.filter((entry) => entry.itemId === itemId);
    const openEntries = entries
      .filter((entry) => entry.state === 'open')
      .map(({ reason, quantityToBuy, usedQuantity }) => ({ reason, quantityToBuy, usedQuantity }));
    const expectedEntry = getExpectedEntry(modelItem, state.today);
    assert.deepEqual(openEntries, expectedEntry ? [expectedEntry] : []);
    assert.ok(entries.length - openEntries.length <= 1);
  }
}

function checkWaterMeter({ stockpile: { items }, model, state: { stored, today } }) {
  let expectedMillilitres = 0;
  for (const { id, unitAmount } of items.filter((item) => item.category === 'water')) {
    expectedMillilitres +=
      model.get(id).units.filter((expiry) => expiry >= today).length *
      Math.round(unitAmount * 1000);
  }
  assert.equal(
    computeSupplyMeters(items, stored.household, today).water.availableAmount,
    expectedMillilitres / 1000,
  );
}

async function checkReminders({ device, model }) {
  const now = device.services.getNow();
  const expiries = new Set([...model.values()].flatMap(({ units }) => units));
  expiries.delete(NO_EXPIRY);
  const dates = new Set([...expiries].flatMap((expiry) => [expiry, addCalendarDays(expiry, -30)]));
  const expectedTimes = [...dates]
    .sort()
    .map((date) => Date.parse(`${date}T09:00`))
    .filter((time) => time > now);

  const actualTimes = (await device.reminders.listPending())
    .filter(({ title, fireAt }) => fireAt > now && title !== 'Time to check your stock')
    .map(({ fireAt }) => fireAt.getTime());
  assert.deepEqual(actualTimes, expectedTimes);
}
