import { createWeightEntry, parseWeights } from './weights';

/** In code points, as the server counts them. */
export const MAX_TEXT_LENGTHS = {
  ticketNumber: 30,
  pickupText: 200,
  deliveryText: 200,
  material: 100,
  note: 500,
  signatureName: 100,
};

const WEIGHT_FIELDS = ['gross', 'tare', 'net'];

const TICKET_NUMBER_PATTERN = /^[A-Za-z0-9-]+$/;
// Hyphen to horizontal bar, and the minus sign: keyboards substitute these for "-".
const TYPOGRAPHIC_DASHES = /[\u2010-\u2015\u2212]/g;

/** False for lone surrogates, and for control characters other than tab and line feed. */
function isStorableCharacter(character) {
  if (character === '\t' || character === '\n') return true;
  const codePoint = character.codePointAt(0);
  const isControl = codePoint < 0x20 || (codePoint >= 0x7f && codePoint <= 0x9f);
  const isLoneSurrogate = codePoint >= 0xd800 && codePoint <= 0xdfff;
  return !isControl && !isLoneSurrogate;
}

function normalizeText(text) {
  return Array.from(text).filter(isStorableCharacter).join('').trim();
}

export function normalizeTicketNumber(text) {
  return normalizeText(text).replace(TYPOGRAPHIC_DASHES, '-');
}

/**
 * Builds the form values from any subset of a ticket's fields. The values are stored in drafts,
 * so a change to their shape is a change to the stored format. See weights.js for weight entries.
 */
export function createFormValues(ticketFields) {
  const digital = ticketFields.digital ?? false;
  return {
    ticketNumber: ticketFields.ticketNumber ?? '',
    gross: createWeightEntry(ticketFields.grossTons),
    tare: createWeightEntry(ticketFields.tareTons),
    // A net that was computed from gross and tare must not outlive either of them.
    net: createWeightEntry(hasComputedNet(ticketFields) ? null : ticketFields.netTons),
    pickupText: ticketFields.pickupText ?? '',
    deliveryText: ticketFields.deliveryText ?? '',
    material: ticketFields.material ?? '',
    note: ticketFields.note ?? '',
    digital,
    isConfirmed: digital,
    signatureName: ticketFields.signatureName ?? '',
  };
}

function hasComputedNet({ grossTons, tareTons }) {
  return typeof grossTons === 'number' && typeof tareTons === 'number';
}

/** Text of a field that the form does not show is dropped: the driver could not correct it. */
function getVisibleTexts(values, { isScheduled, digital }) {
  return {
    ticketNumber: normalizeTicketNumber(values.ticketNumber),
    pickupText: isScheduled ? '' : normalizeText(values.pickupText),
    deliveryText: isScheduled ? '' : normalizeText(values.deliveryText),
    material: normalizeText(values.material),
    note: normalizeText(values.note),
    signatureName: digital ? normalizeText(values.signatureName) : '',
  };
}

/**
 * Validates the form values. `errors` maps a key of the values, or 'photos', to an error name;
 * `ticketFields` is null unless `errors` is empty.
 */
export function parseTicketForm(values, { photoCount, isScheduled, isDigitalAllowed }) {
  const digital = values.digital && isDigitalAllowed;
  const texts = getVisibleTexts(values, { isScheduled, digital });
  const weights = parseWeights(values);
  const errors = {};

  if (!digital && photoCount === 0) errors.photos = 'required';
  for (const [field, text] of Object.entries(texts)) {
    if (Array.from(text).length > MAX_TEXT_LENGTHS[field]) errors[field] = 'too_long';
  }
  if (!TICKET_NUMBER_PATTERN.test(texts.ticketNumber)) {
    errors.ticketNumber = texts.ticketNumber ? 'invalid_characters' : 'required';
  }
  for (const field of WEIGHT_FIELDS) {
    if (weights[field].errorName) errors[field] = weights[field].errorName;
  }
  if (digital && !values.isConfirmed) errors.isConfirmed = 'required';
  if (digital && !texts.signatureName) errors.signatureName = 'required';

  if (Object.keys(errors).length > 0) return { errors, ticketFields: null };
  return {
    errors,
    ticketFields: {
      ticketNumber: texts.ticketNumber,
      grossTons: weights.gross.tons ?? null,
      tareTons: weights.tare.tons ?? null,
      netTons: weights.net.tons ?? null,
      material: texts.material || null,
      pickupText: texts.pickupText || null,
      deliveryText: texts.deliveryText || null,
      note: texts.note || null,
      digital,
      signatureName: texts.signatureName || null,
    },
  };
}
