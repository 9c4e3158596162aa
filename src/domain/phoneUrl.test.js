import { getPhoneUrl } from './phoneUrl';

test.each([
  ['(512) 555-0142', 'tel:5125550142'],
  ['+52 55 5555 0142', 'tel:+525555550142'],
  ['(+1) 512.555.0142', 'tel:+15125550142'],
  ['512-555-0142 ext. 12', 'tel:5125550142,12'],
  ['512-555-0142 x12', 'tel:5125550142,12'],
  ['Office, 512-555-0142', 'tel:5125550142'],
  ['Alex 512-555-0142', 'tel:5125550142'],
  ['ask at the gate', null],
])('converts %p to %p', (phoneText, expectedUrl) => {
  expect(getPhoneUrl(phoneText)).toBe(expectedUrl);
});
