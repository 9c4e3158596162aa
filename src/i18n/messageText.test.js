import { setDeviceLocale } from '../../test/deviceSettings';
import { getMessageText } from './messageText';

const SERVER_TEXT = { title: 'Server title', body: 'Server body' };
const LOAD_PARAMS = {
  loadNumber: 'L-2042',
  material: 'Concrete sand',
  quantity: 14,
  unit: 'yd3',
  scheduledAt: new Date(2027, 0, 11, 10, 15).toISOString(),
};

test.each(['written', 'kind_of_a_later_release'])('keeps the server text of kind %s', (kind) => {
  expect(getMessageText({ ...SERVER_TEXT, kind, params: {} })).toEqual(SERVER_TEXT);
});

test('summarizes an assigned load with an absolute date in the device time zone', () => {
  expect(getMessageText({ ...SERVER_TEXT, kind: 'load_assigned', params: LOAD_PARAMS })).toEqual({
    title: 'New load L-2042',
    body: expect.stringMatching(/^Concrete sand · 14 yd³\nMonday, Jan 11, 10:15\sAM$/),
  });
});

test.each([
  ['load_assigned', 'Nueva carga L-2042'],
  ['load_changed', 'Carga L-2042 modificada'],
  ['load_reassigned', 'Carga L-2042 reasignada'],
  ['load_cancelled', 'Carga L-2042 cancelada'],
  ['ticket_rejected', 'Ticket 447902 rechazado'],
])('translates the title of %s into Spanish', (kind, expectedTitle) => {
  setDeviceLocale('es-MX');
  const params = { ...LOAD_PARAMS, ticketNumber: '447902' };

  expect(getMessageText({ ...SERVER_TEXT, kind, params }).title).toBe(expectedTitle);
});

test('keeps placeholder syntax in a reason as typed', () => {
  const params = { ticketNumber: '447902', reason: 'Rate is $& %{ticketNumber}' };

  expect(getMessageText({ kind: 'ticket_rejected', params }).body).toBe(params.reason);
});

test('has a body for a cancellation without a reason', () => {
  const params = { loadNumber: 'L-2036', reason: null };

  expect(getMessageText({ kind: 'load_cancelled', params }).body).toBe(
    'Dispatch cancelled this load.',
  );
});
