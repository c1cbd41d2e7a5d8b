import * as fc from 'fast-check';
import { itemFieldsArbitrary, PROPERTY_SEED } from '../arbitraries';
import { NOW } from '../factories';
import { flushPromises } from '../phone';
import { COMMANDS } from './model/commands';
import { checkInvariants } from './model/invariants';
import { ModeledPhone } from './model/modeled-phone';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 100);
const TIMEOUT_MS = SEQUENCE_COUNT * 1000;

const stepArbitrary = fc.record({
  commandName: fc.constantFrom('addItem', 'addItem', ...Object.keys(COMMANDS)),
  phoneIndex: fc.nat(1),
  itemIndex: fc.nat(20),
  number: fc.nat(20),
  isOptionOn: fc.boolean(),
  hourCount: fc.integer({ min: -100, max: 500 }),
  fields: itemFieldsArbitrary,
});

async function runSequence(steps) {
  jest.clearAllTimers();
  const phones = [new ModeledPhone('ios'), new ModeledPhone('android')];
  for (const phone of phones) await phone.restartApp();

  for (const step of steps) {
    const phone = phones[step.phoneIndex];
    const otherPhone = phones[1 - step.phoneIndex];
    const { items } = phone.stockpile;
    const item = items[step.itemIndex % items.length];
    await COMMANDS[step.commandName]({
      ...step,
      phone,
      otherPhone,
      item,
      modelItem: phone.model.get(item?.id),
    });
    await flushPromises();
    await Promise.all(phones.map(checkInvariants));
  }
}

test(
  'random actions on two phones keep every invariant',
  () => {
    jest.useFakeTimers({ now: NOW });
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
      runSequence,
    );
    return fc.assert(property, { seed: PROPERTY_SEED, numRuns: SEQUENCE_COUNT });
  },
  TIMEOUT_MS,
);
