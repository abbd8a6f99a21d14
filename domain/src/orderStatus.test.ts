import {expect, test} from 'vitest';
import {canTransitionOrder, orderStatusSchema} from './orderStatus';

const statuses = orderStatusSchema.options;

test.each(statuses)(
  'the retailer moves %s only forward, unless it is final',
  from => {
    const isFinal = from === 'delivered' || from === 'cancelled';
    expect(
      statuses.filter(to => canTransitionOrder('retailer', from, to)),
    ).toEqual(isFinal ? [] : statuses.slice(statuses.indexOf(from) + 1));
  },
);

test('the customer only cancels a placed or confirmed order', () => {
  expect(
    statuses.flatMap(from =>
      statuses
        .filter(to => canTransitionOrder('customer', from, to))
        .map(to => [from, to]),
    ),
  ).toEqual([
    ['placed', 'cancelled'],
    ['confirmed', 'cancelled'],
  ]);
});
