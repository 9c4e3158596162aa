const LEADING_TEXT = /^[^\d+]*/;
const EXTENSION_SEPARATOR = /(?:ext(?:ension|ensión)?\.?|x|#|,)\s*(?=\d)/i;

function extractDigits(text) {
  return text.replace(/\D/g, '');
}

/**
 * Returns the tel: URL for a number as dispatch typed it, or null if it holds no digit.
 * An extension follows a comma, which the dialer takes as a pause.
 */
export function getPhoneUrl(phoneText) {
  const [numberText, extensionText] = phoneText
    .replace(LEADING_TEXT, '')
    .split(EXTENSION_SEPARATOR);
  const digits = extractDigits(numberText);
  if (!digits) {
    return null;
  }
  const prefix = numberText.startsWith('+') ? '+' : '';
  const extension = extensionText ? `,${extractDigits(extensionText)}` : '';
  return `tel:${prefix}${digits}${extension}`;
}
