import { getHauledQuantity, getNextLoadStatus } from './loadProgress';

function buildTickets(...weights) {
  return weights.map((netTons, index) => ({ id: `${index}`, status: 'submitted', netTons }));
}

test.each([
  ['assigned', 'loaded'],
  ['loaded', 'delivered'],
  ['delivered', undefined],
  ['cancelled', undefined],
])('the status after %s is %s', (status, expectedStatus) => {
  expect(getNextLoadStatus(status)).toBe(expectedStatus);
});

test.each([
  ['the tons of several tickets', { quantity: 30, unit: 'ton' }, [10.1, 10.2], 20.3],
  ['the first ticket of a large order', { quantity: 300, unit: 'ton' }, [22.5], 22.5],
  ['the ticket count of an order in loads', { quantity: 5, unit: 'load' }, [null, 20], 2],
  ['null for a single trip', { quantity: 22, unit: 'ton' }, [22.5], null],
  ['null without tickets', { quantity: 300, unit: 'ton' }, [], null],
  ['null for cubic yards', { quantity: 300, unit: 'yd3' }, [20, 20], null],
])('the hauled quantity is %s', (_, load, weights, expectedQuantity) => {
  expect(getHauledQuantity(load, buildTickets(...weights))).toBe(expectedQuantity);
});

test('a rejected ticket is not hauled', () => {
  const tickets = [...buildTickets(20), { id: 'rejected', status: 'rejected', netTons: 21 }];

  expect(getHauledQuantity({ quantity: 300, unit: 'ton' }, tickets)).toBe(20);
});
