/**
 * A weight field holds an entry in one of three forms:
 *
 *   { text }           as typed, still to be interpreted
 *   { tons }           from a stored ticket, the last tare or the driver's answer
 *   { tons, pounds }   converted from pounds
 *
 * Only `text` is ever interpreted, so a known weight such as 22.125 tons cannot be misread as
 * 22,125 lb. Arithmetic is on integer ten-thousandths of a ton.
 */

const DECIMAL_PLACES = 4;
const UNITS_PER_TON = 10 ** DECIMAL_PLACES;
const POUNDS_PER_TON = 2000;
const UNITS_PER_POUND = UNITS_PER_TON / POUNDS_PER_TON;

/** Exclusive limit of a weight. A typed number at or above it can only be pounds. */
const TONS_LIMIT = 1000;

export const HIGH_WEIGHT_TONS = 60;

const PLAIN_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_NUMBERS = [
  /^(\d{1,3}(?:\s\d{3})+)(?:[.,](\d*))?$/,
  /^(\d{1,3}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^(\d{1,3}(?:\.\d{3})+)(?:,(\d*))?$/,
];
// The separator is either a thousands separator (pounds) or a decimal separator (tons).
const AMBIGUOUS_NUMBER = /^(\d{1,3})[.,](\d{3})$/;
// "0,125" has no thousands, so its separator cannot be a thousands separator.
const ZERO_FIRST_GROUP = /^0+\D/;

function toUnits(tons) {
  return Math.round(tons * UNITS_PER_TON);
}

function toTons(units) {
  return units / UNITS_PER_TON;
}

export function sumTons(tonsList) {
  return toTons(tonsList.reduce((totalUnits, tons) => totalUnits + toUnits(tons), 0));
}

function convertPounds(pounds) {
  return { tons: toTons(pounds * UNITS_PER_POUND), pounds };
}

function combineTonDigits(wholeTons, fractionDigits) {
  const fractionUnits = Number(fractionDigits.padEnd(DECIMAL_PLACES, '0'));
  return { tons: toTons(wholeTons * UNITS_PER_TON + fractionUnits) };
}

function parseWeightText(text) {
  const canHaveThousands = !ZERO_FIRST_GROUP.test(text);

  const ambiguousMatch = canHaveThousands && AMBIGUOUS_NUMBER.exec(text);
  if (ambiguousMatch) {
    const [, leadingDigits, trailingDigits] = ambiguousMatch;
    return {
      errorName: 'unit_ambiguous',
      choices: {
        asPounds: convertPounds(Number(leadingDigits + trailingDigits)),
        asTons: combineTonDigits(Number(leadingDigits), trailingDigits),
      },
    };
  }

  const patterns = canHaveThousands ? [PLAIN_NUMBER, ...GROUPED_NUMBERS] : [PLAIN_NUMBER];
  const match = patterns.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match || !/\d/.test(text)) return { errorName: 'not_a_number' };

  const wholeNumber = Number(match[1].replace(/\D/g, ''));
  const fractionDigits = (match[2] ?? '').replace(/0+$/, '');
  if (wholeNumber >= TONS_LIMIT * POUNDS_PER_TON) return { errorName: 'too_large' };
  if (wholeNumber >= TONS_LIMIT) {
    // Truck scales print whole pounds, so a fraction indicates a misplaced separator.
    return fractionDigits ? { errorName: 'fractional_pounds' } : convertPounds(wholeNumber);
  }
  if (fractionDigits.length > DECIMAL_PLACES) return { errorName: 'too_many_decimals' };
  return combineTonDigits(wholeNumber, fractionDigits);
}

export function createWeightEntry(tons) {
  return typeof tons === 'number' ? { tons } : { text: '' };
}

function isEmptyEntry(entry) {
  return entry.text?.trim() === '';
}

/**
 * Returns `{}` for an empty entry, `{ tons, pounds? }` for a valid one, else `{ errorName }`.
 * With the errorName 'unit_ambiguous', `choices` holds the two entries that the text can mean.
 */
export function parseWeight(entry) {
  if (entry.text === undefined) return entry;
  return isEmptyEntry(entry) ? {} : parseWeightText(entry.text.trim());
}

function isHeavier(weight, otherWeight) {
  return (
    weight.tons !== undefined && otherWeight.tons !== undefined && weight.tons > otherWeight.tons
  );
}

/**
 * Parses the three weight entries together. While gross and tare are both filled in, net is
 * locked to their difference and its own entry is ignored.
 */
export function parseWeights(entries) {
  const gross = parseWeight(entries.gross);
  const tare = parseWeight(entries.tare);
  const isNetLocked = !isEmptyEntry(entries.gross) && !isEmptyEntry(entries.tare);

  if (!isNetLocked) {
    const net = parseWeight(entries.net);
    const checkedNet = isHeavier(net, gross) ? { ...net, errorName: 'exceeds_gross' } : net;
    return { gross, tare, net: checkedNet, isNetLocked };
  }
  if (gross.errorName || tare.errorName) return { gross, tare, net: {}, isNetLocked };
  if (isHeavier(tare, gross)) {
    return { gross, tare: { ...tare, errorName: 'exceeds_gross' }, net: {}, isNetLocked };
  }
  return { gross, tare, net: { tons: sumTons([gross.tons, -tare.tons]) }, isNetLocked };
}

export function isHighWeight(weight) {
  return weight.tons > HIGH_WEIGHT_TONS;
}
