import { MAX_TEXT_LENGTHS } from '../../../../domain/ticketForm';
import { translate } from '../../../../i18n';
import { formatNumber, formatTons } from '../../../../i18n/format';

const EXAMPLE_TONS = 22.45;

const LABEL_KEYS = {
  ticketNumber: 'capture.fields.ticketNumber',
  gross: 'capture.fields.gross',
  tare: 'capture.fields.tare',
  net: 'capture.fields.net',
  pickupText: 'capture.fields.pickupText',
  deliveryText: 'capture.fields.deliveryText',
  material: 'capture.fields.material',
  note: 'capture.fields.note',
  signatureName: 'capture.fields.signatureName',
};

/** By error name: one message key, or a message key for each field that can have the error. */
const ERROR_KEYS = {
  required: {
    photos: 'capture.errors.photoRequired',
    ticketNumber: 'capture.errors.ticketNumberRequired',
    isConfirmed: 'capture.errors.confirmationRequired',
    signatureName: 'capture.errors.signatureRequired',
  },
  unit_ambiguous: {
    gross: 'capture.weights.grossQuestion',
    tare: 'capture.weights.tareQuestion',
    net: 'capture.weights.netQuestion',
  },
  invalid_characters: 'capture.errors.ticketNumberCharacters',
  too_long: 'capture.errors.tooLong',
  not_a_number: 'capture.errors.notANumber',
  too_large: 'capture.errors.tooLarge',
  too_many_decimals: 'capture.errors.tooManyDecimals',
  fractional_pounds: 'capture.errors.fractionalPounds',
  exceeds_gross: 'capture.errors.exceedsGross',
};

export function formatPounds(pounds) {
  return translate('capture.weights.pounds', { amount: formatNumber(pounds) });
}

export function getFieldLabel(field) {
  return translate(LABEL_KEYS[field]);
}

export function getErrorText(field, errorName) {
  if (!errorName) return undefined;

  const keys = ERROR_KEYS[errorName];
  if (typeof keys !== 'string') return translate(keys[field]);
  return translate(keys, {
    label: getFieldLabel(field),
    maxLength: MAX_TEXT_LENGTHS[field],
    example: formatTons(EXAMPLE_TONS),
  });
}
