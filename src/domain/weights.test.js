import * as fc from 'fast-check';

import { isHighWeight, parseWeight, parseWeights, sumTons } from './weights';

const PROPERTY_OPTIONS = { seed: 2041, numRuns: 500 };
const SERVER_WEIGHT_PATTERN = /^\d{1,3}(\.\d{1,4})?$/;

const tenThousandths = fc.integer({ min: 0, max: 9_999_999 });
const wholePounds = fc.integer({ min: 1000, max: 1_999_999 });

/** Builds the decimal text from digits alone, so that it shares no arithmetic with the parser. */
function formatTenThousandths(count, separator = '.') {
  const digits = String(count).padStart(5, '0');
  return `${digits.slice(0, -4)}${separator}${digits.slice(-4)}`;
}

function parseTypedWeights({ gross = '', tare = '', net = '' }) {
  return parseWeights({ gross: { text: gross }, tare: { text: tare }, net: { text: net } });
}

describe('parseWeight', () => {
  test.each([
    ['22.45', 22.45],
    ['22,45', 22.45],
    [' 22.45 ', 22.45],
    ['.5', 0.5],
    ['22.', 22],
    ['0', 0],
    ['022.5', 22.5],
    ['0.125', 0.125],
    [',125', 0.125],
    ['22.1255', 22.1255],
    ['22.450000', 22.45],
    ['999.9999', 999.9999],
  ])('reads "%s" as %d tons', (text, tons) => {
    expect(parseWeight({ text })).toEqual({ tons });
  });

  test.each(['72460', '72 460', '72\u202f460', '72,460.0', '72.460,00', '72460.', '072460'])(
    'reads "%s" as 72,460 lb',
    (text) => {
      expect(parseWeight({ text })).toEqual({ tons: 36.23, pounds: 72460 });
    },
  );

  test('takes 1000 as the first number of pounds', () => {
    expect(parseWeight({ text: '1000' })).toEqual({ tons: 0.5, pounds: 1000 });
  });

  test.each(['72,460', '72.460'])('offers pounds or tons for "%s"', (text) => {
    expect(parseWeight({ text })).toEqual({
      errorName: 'unit_ambiguous',
      choices: { asPounds: { tons: 36.23, pounds: 72460 }, asTons: { tons: 72.46 } },
    });
  });

  test('does not ask about a converted value with three decimals', () => {
    const convertedEntry = parseWeight({ text: '44250' });

    expect(parseWeight(convertedEntry)).toEqual({ tons: 22.125, pounds: 44250 });
  });

  test('does not ask again after the answer "tons"', () => {
    const { choices } = parseWeight({ text: '22.125' });

    expect(parseWeight(choices.asTons)).toEqual({ tons: 22.125 });
  });

  test.each(['-3', '1e3', '12.3.4', 'abc', '.', '22 45', '7,24,60', '72.460.0', '0 125', '0x10'])(
    'rejects "%s" as not a number',
    (text) => {
      expect(parseWeight({ text })).toEqual({ errorName: 'not_a_number' });
    },
  );

  test.each([
    ['2000000', 'too_large'],
    ['99999999999999999999999', 'too_large'],
    ['22.12345', 'too_many_decimals'],
    ['7246.5', 'fractional_pounds'],
  ])('rejects "%s" with %s', (text, errorName) => {
    expect(parseWeight({ text })).toEqual({ errorName });
  });

  test('treats blank text as no weight', () => {
    expect(parseWeight({ text: '  ' })).toEqual({});
  });

  test('reads any tons with four decimals exactly, with either separator', () => {
    const property = fc.property(tenThousandths, fc.constantFrom('.', ','), (count, separator) => {
      const weight = parseWeight({ text: formatTenThousandths(count, separator) });

      expect(weight).toEqual({ tons: Number(formatTenThousandths(count)) });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('converts any pounds exactly, in any grouping style', () => {
    const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'es-ES');
    const property = fc.property(wholePounds, locales, (pounds, locale) => {
      const text = pounds.toLocaleString(locale, { minimumFractionDigits: 1 });

      expect(parseWeight({ text })).toEqual({
        tons: Number(formatTenThousandths(pounds * 5)),
        pounds,
      });
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('never guesses the unit of a number with three digits after one separator', () => {
    const pounds = fc.integer({ min: 1000, max: 999_999 });
    const property = fc.property(pounds, fc.constantFrom('en-US', 'de-DE'), (number, locale) => {
      const { errorName } = parseWeight({ text: number.toLocaleString(locale) });

      expect(errorName).toBe('unit_ambiguous');
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('gives any text an error or a weight within the limits of the server', () => {
    const characters = fc.constantFrom(...'00112345678999.,. -e');
    const texts = fc.string({ unit: characters, minLength: 1, maxLength: 10 });
    const property = fc.property(texts, (text) => {
      const { tons, errorName } = parseWeight({ text });
      fc.pre(text.trim() !== '' && !errorName);

      expect(JSON.stringify(tons)).toMatch(SERVER_WEIGHT_PATTERN);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('parseWeights', () => {
  test('computes net 25.62 exactly from gross 39.98 and tare 14.36', () => {
    expect(parseTypedWeights({ gross: '39.98', tare: '14.36' }).net).toEqual({ tons: 25.62 });
  });

  test('computes net from gross in pounds and tare in tons', () => {
    expect(parseTypedWeights({ gross: '72460', tare: '13.65' }).net).toEqual({ tons: 22.58 });
  });

  test('locks net and ignores its entry while gross and tare are filled in', () => {
    expect(parseTypedWeights({ gross: '30', tare: '12', net: 'abc' })).toMatchObject({
      net: { tons: 18 },
      isNetLocked: true,
    });
  });

  test('unlocks net when tare is empty', () => {
    expect(parseTypedWeights({ gross: '30', net: '17.5' })).toMatchObject({
      net: { tons: 17.5 },
      isNetLocked: false,
    });
  });

  test('computes no net while the unit of gross is ambiguous', () => {
    expect(parseTypedWeights({ gross: '72,460', tare: '13.65' }).net).toEqual({});
  });

  test('rejects a tare above gross', () => {
    expect(parseTypedWeights({ gross: '30', tare: '40' }).tare.errorName).toBe('exceeds_gross');
  });

  test('accepts a tare equal to gross', () => {
    expect(parseTypedWeights({ gross: '15', tare: '30000' }).net).toEqual({ tons: 0 });
  });

  test('rejects a typed net above gross', () => {
    expect(parseTypedWeights({ gross: '30', net: '31' }).net.errorName).toBe('exceeds_gross');
  });

  test('computes net as the exact decimal difference of any gross and tare', () => {
    const property = fc.property(tenThousandths, tenThousandths, (first, second) => {
      const [tare, gross] = [first, second].sort((left, right) => left - right);

      const { net } = parseTypedWeights({
        gross: formatTenThousandths(gross),
        tare: formatTenThousandths(tare),
      });

      expect(net.tons).toBe(Number(formatTenThousandths(gross - tare)));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test.each([
  [60, false],
  [60.0005, true],
  [undefined, false],
])('isHighWeight for %s tons is %s', (tons, expected) => {
  expect(isHighWeight({ tons })).toBe(expected);
});

test('sumTons adds without a floating-point error', () => {
  expect(sumTons([0.1, 0.2, 22.125])).toBe(22.425);
});
