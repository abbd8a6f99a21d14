import {expect, it, jest} from '@jest/globals';
import {NotificationPressQueue} from './NotificationPressQueue';

it('reports a press that preceded the subscription once, despite a duplicate', () => {
  const queue = new NotificationPressQueue();
  const listener = jest.fn();
  queue.addPress({id: 'a'});
  queue.subscribe(listener);
  queue.addPress({id: 'a'});
  queue.addPress({id: 'b'});
  expect(listener.mock.calls).toEqual([[{id: 'a'}], [{id: 'b'}]]);
});

it('holds a press that arrives between two subscriptions', () => {
  const queue = new NotificationPressQueue();
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];
  queue.subscribe(firstListener)();
  queue.addPress({id: 'a'});
  queue.subscribe(secondListener);
  expect(firstListener).not.toHaveBeenCalled();
  expect(secondListener.mock.calls).toEqual([[{id: 'a'}]]);
});
