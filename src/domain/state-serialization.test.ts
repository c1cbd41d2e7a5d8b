import { createItem, createStoredState } from '../../tests/factories';
import { serializeState } from './state-serialization';

test.each([
  ['no item', []],
  ['multi-byte text', ['水', '🐟', 'é']],
  ['text that resembles the syntax', ['"items":[]', "$& $' $$"]],
])('matches JSON.stringify and its UTF-8 size for %s', (_title, names) => {
  const state = createStoredState({
    items: names.map((name) => createItem({ name, id: name, daysLeft: -1 })),
  });
  const text = JSON.stringify(state);

  expect(serializeState(state)).toEqual({ text, byteCount: Buffer.byteLength(text) });
});
