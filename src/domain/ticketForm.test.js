import * as fc from 'fast-check';

import { createFormValues, parseTicketForm } from './ticketForm';

const PROPERTY_OPTIONS = { seed: 448213, numRuns: 300 };
const SIGNED_VALUES = { digital: true, isConfirmed: true, signatureName: 'Ana Ruiz' };

function parseValues(values, options) {
  return parseTicketForm(
    { ...createFormValues({ ticketNumber: 'T-100' }), ...values },
    { photoCount: 1, isScheduled: false, isDigitalAllowed: true, ...options },
  );
}

test('a ticket number and a photo are enough, and empty fields become null', () => {
  expect(parseValues({})).toEqual({
    errors: {},
    ticketFields: {
      ticketNumber: 'T-100',
      grossTons: null,
      tareTons: null,
      netTons: null,
      material: null,
      pickupText: null,
      deliveryText: null,
      note: null,
      digital: false,
      signatureName: null,
    },
  });
});

test('returns no ticket fields when there is an error', () => {
  expect(parseValues({}, { photoCount: 0 })).toEqual({
    errors: { photos: 'required' },
    ticketFields: null,
  });
});

describe('ticket number', () => {
  test.each([
    [' 00481 ', '00481'],
    ['t\u2013100', 't-100'],
    ['A'.repeat(30), 'A'.repeat(30)],
  ])('normalizes "%s" to "%s"', (ticketNumber, expected) => {
    expect(parseValues({ ticketNumber }).ticketFields.ticketNumber).toBe(expected);
  });

  test.each([
    ['  ', 'required'],
    ['#481', 'invalid_characters'],
    ['48 1', 'invalid_characters'],
    ['Ñ-1', 'invalid_characters'],
    ['A'.repeat(31), 'too_long'],
  ])('rejects "%s" with %s', (ticketNumber, errorName) => {
    expect(parseValues({ ticketNumber }).errors).toEqual({ ticketNumber: errorName });
  });
});

describe('weights', () => {
  test('converts pounds that are still as typed at Submit', () => {
    const { ticketFields } = parseValues({ gross: { text: '72460' }, tare: { text: '13,65' } });

    expect(ticketFields).toMatchObject({ grossTons: 36.23, tareTons: 13.65, netTons: 22.58 });
  });

  test.each(['gross', 'tare', 'net'])('reports an invalid %s under its own field', (field) => {
    expect(parseValues({ [field]: { text: '-3' } }).errors).toEqual({ [field]: 'not_a_number' });
  });

  test('blocks until the pounds question is answered', () => {
    expect(parseValues({ gross: { text: '72,460' } }).errors).toEqual({ gross: 'unit_ambiguous' });
  });

  test('accepts a weight over 60 tons', () => {
    expect(parseValues({ gross: { text: '72.46' } }).ticketFields.grossTons).toBe(72.46);
  });

  test('keeps a stored weight of 22.125 tons through an edit', () => {
    const values = createFormValues({ ticketNumber: 'T-100', netTons: 22.125 });

    expect(parseValues(values).ticketFields.netTons).toBe(22.125);
  });

  test('drops the computed net of a stored ticket when its tare is cleared', () => {
    const values = createFormValues({
      ticketNumber: '1',
      grossTons: 30,
      tareTons: 12,
      netTons: 18,
    });

    expect(parseValues({ ...values, tare: { text: '' } }).ticketFields.netTons).toBeNull();
  });
});

describe('text', () => {
  test('accepts a 500-character note with emoji and accents unchanged', () => {
    const note = 'Báscula\n🚚ñ'.repeat(50);

    expect(parseValues({ note }).ticketFields.note).toBe(note);
  });

  test.each([
    ['material', 101],
    ['pickupText', 201],
    ['deliveryText', 201],
    ['note', 501],
    ['signatureName', 101],
  ])('rejects a %s of %d characters', (field, length) => {
    const { errors } = parseValues({ ...SIGNED_VALUES, [field]: '🚚'.repeat(length) });

    expect(errors).toEqual({ [field]: 'too_long' });
  });

  test('removes NUL and lone surrogates', () => {
    expect(parseValues({ note: 'a\0b\ud83dc\ude9a' }).ticketFields.note).toBe('abc');
  });

  test('drops the site texts of a scheduled ticket', () => {
    const sites = { pickupText: 'Pit 4', deliveryText: 'x'.repeat(201) };

    const { ticketFields } = parseValues(sites, { isScheduled: true });

    expect(ticketFields).toMatchObject({ pickupText: null, deliveryText: null });
  });

  test('turns any UTF-16 text into text that encodes as UTF-8 and has no NUL', () => {
    const codeUnits = fc.constantFrom('a', ' ', '\0', '\ud83d', '\ude9a', 'é');
    const property = fc.property(fc.string({ unit: codeUnits }), (text) => {
      const { note } = parseValues({ note: `x${text}` }).ticketFields;

      expect(Buffer.from(note).toString()).toBe(note);
      expect(note).not.toContain('\0');
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('digital ticket', () => {
  test('needs no photo', () => {
    const { ticketFields } = parseValues(SIGNED_VALUES, { photoCount: 0 });

    expect(ticketFields).toMatchObject({ digital: true, signatureName: 'Ana Ruiz' });
  });

  test('needs the confirmation and a signature', () => {
    expect(parseValues({ digital: true, signatureName: ' ' }).errors).toEqual({
      isConfirmed: 'required',
      signatureName: 'required',
    });
  });

  test('needs a photo once the company no longer allows it', () => {
    const { errors } = parseValues(SIGNED_VALUES, { photoCount: 0, isDigitalAllowed: false });

    expect(errors).toEqual({ photos: 'required' });
  });

  test('becomes a photo ticket without a signature once the company no longer allows it', () => {
    const { ticketFields } = parseValues(SIGNED_VALUES, { isDigitalAllowed: false });

    expect(ticketFields).toMatchObject({ digital: false, signatureName: null });
  });
});

test('any accepted ticket is unchanged by an edit that is stored as a draft', () => {
  const weightEntry = fc
    .oneof(fc.constant(''), fc.nat(90_000).map(String), fc.stringMatching(/^\d\d[.,]\d{1,4}$/))
    .map((text) => ({ text }));
  const anyText = fc.string({ unit: 'binary' });
  const anyValues = fc.record({
    gross: weightEntry,
    tare: weightEntry,
    net: weightEntry,
    pickupText: anyText,
    material: anyText,
    note: anyText,
    digital: fc.boolean(),
  });
  const property = fc.property(anyValues, (values) => {
    const { ticketFields } = parseValues({ ...SIGNED_VALUES, ...values });
    fc.pre(ticketFields !== null);

    const storedValues = JSON.parse(JSON.stringify(createFormValues(ticketFields)));

    expect(parseValues(storedValues).ticketFields).toEqual(ticketFields);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
