import { randomBytes } from 'node:crypto';
import { deflateSync, inflateSync } from 'node:zlib';
import * as fc from 'fast-check';
import { PROPERTY_SEED, stockpileArbitrary } from '../../tests/arbitraries';
import {
  createItem,
  createItems,
  createLot,
  createShareCode,
  createStockpile,
  NOW,
} from '../../tests/factories';
import cases from '../../tests/fixtures/share-codes.json';
import { decodeShareCode, encodeShareCode } from './share-code';
import { buildSharePayload, toSharedItem } from './share-payload';

const payload = buildSharePayload(createStockpile([createItem()]), NOW);
const { shareCode } = encodeShareCode(payload);

function encodeText(text) {
  return `STK1:${deflateSync(text).toString('base64url')}`;
}

function decodeItems(...overrides) {
  const items = overrides.map((fields) => ({ ...payload.items[0], ...fields }));
  return decodeShareCode(encodeText(JSON.stringify({ ...payload, items })));
}

describe('encodeShareCode', () => {
  test('writes unpadded base64url that another zlib implementation reads', () => {
    const [, base64Url] = /^STK1:([\w-]+)$/.exec(shareCode);
    expect(JSON.parse(inflateSync(Buffer.from(base64Url, 'base64url')).toString())).toEqual(
      payload,
    );
  });

  test('omits optional fields that hold their default', () => {
    expect(Object.keys(payload.items[0]).join()).toBe(
      'id,name,category,quantity,unitAmount,expiry,note,updatedAt',
    );
  });

  test('writes no expiry as 9999-12-31', () => {
    expect(
      decodeShareCode(createShareCode([createItem({ daysLeft: null })])).payload.items[0].expiry,
    ).toBe('9999-12-31');
  });

  test.each([
    [
      'a code above 60,000 characters',
      () =>
        createItems(400).map((item) => ({ ...item, note: randomBytes(150).toString('base64') })),
    ],
    [
      'a payload above 1 MiB',
      () =>
        createItems(1500).map((item, index) => ({
          ...item,
          id: `${index}`,
          note: '水'.repeat(200),
        })),
    ],
  ])('refuses %s', (_title, createLargeList) => {
    expect(encodeShareCode(buildSharePayload(createStockpile(createLargeList()), NOW))).toEqual({
      ok: false,
      errorCode: 'tooLarge',
    });
  });
});

describe('decodeShareCode', () => {
  test.each(cases)('gives the expected names for: $title', ({ text, expectedNames }) => {
    expect(decodeShareCode(text).payload?.items.map((item) => item.name) ?? null).toEqual(
      expectedNames,
    );
  });

  test.each([
    [
      'full-width characters',
      shareCode.replace(/./g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0)),
    ],
    ['a line break inside the prefix', shareCode.replace('STK', 'ST\r\n> K')],
    ['zero-width spaces', [...shareCode].join('\u200b')],
    ['an unreadable code before it', `${shareCode.slice(0, 40)} sorry, again: "${shareCode}"`],
  ])('reads a code with %s', (_title, text) => {
    expect(decodeShareCode(text)).toEqual({ ok: true, payload });
  });

  test.each([
    ['text without a prefix', 'hello', 'notFound'],
    ['a bare prefix', 'STK1:', 'corrupt'],
    ['a payload that is not JSON', encodeText('{'), 'corrupt'],
    ['payload version 2', encodeText('{"v":2}'), 'unsupportedVersion'],
    ['the prefix STK2', 'STK2:abcd', 'unsupportedVersion'],
    ['200,001 characters', shareCode.padEnd(200_001), 'tooLarge'],
    ['a payload above 1 MiB', encodeText(' '.repeat(1024 * 1024 + 1)), 'tooLarge'],
  ])('rejects %s', (_title, text, errorCode) => {
    expect(decodeShareCode(text)).toEqual({ ok: false, errorCode });
  });

  test.each([
    { name: ' ' },
    { name: 'x'.repeat(41) },
    { quantity: 1.5 },
    { category: 'fuel' },
    { lots: [createLot(5, 365)] },
    { lots: [createLot(6, 364)] },
    { usedQuantity: 9994 },
    { updatedAt: '2027-01-08T09:00:00' },
    { updatedAt: '9999-12-31T23:59:59.999Z' },
  ])('rejects the whole code for an item with %j', (fields) => {
    expect(decodeItems({ id: 'valid' }, fields)).toEqual({ ok: false, errorCode: 'corrupt' });
  });

  test('rejects a repeated id', () => {
    expect(decodeItems({}, {}).ok).toBe(false);
  });

  test.each([
    [{ unit: 'barrel' }, { unit: 'bottle' }],
    [{ name: '🐟'.repeat(40) }, { name: '🐟'.repeat(40) }],
    [{ updatedAt: '2027-01-08T09:00:00+09:00' }, { updatedAt: '2027-01-08T00:00:00.000Z' }],
  ])('reads an item with %j', (fields, expectedFields) => {
    expect(toSharedItem(decodeItems(fields).payload.items[0])).toMatchObject(expectedFields);
  });
});

describe('properties', () => {
  const payloadArbitrary = stockpileArbitrary.map((stockpile) => buildSharePayload(stockpile, NOW));

  test('decoding returns the encoded payload', () => {
    const property = fc.property(payloadArbitrary, (original) => {
      expect(decodeShareCode(encodeShareCode(original).shareCode).payload).toEqual(original);
    });
    return fc.assert(property, { seed: PROPERTY_SEED });
  });

  test.each([
    ['truncation', (code, index) => code.slice(0, index)],
    [
      'one-character change',
      (code, index, character) => code.slice(0, index) + character + code.slice(index + 1),
    ],
  ])('no %s decodes to different data', (_title, corruptCode) => {
    const property = fc.property(
      payloadArbitrary,
      fc.stringMatching(/^[\w -]$/),
      (original, character) => {
        const code = encodeShareCode(original).shareCode;
        for (let index = 0; index < code.length; index++) {
          const result = decodeShareCode(corruptCode(code, index, character));
          expect(result.ok ? result.payload : original).toEqual(original);
        }
      },
    );
    return fc.assert(property, { seed: PROPERTY_SEED, numRuns: 20 });
  });
});
