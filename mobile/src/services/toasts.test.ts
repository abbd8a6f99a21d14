import {expect, it, jest} from '@jest/globals';
import {FakeCrashReporter} from '../../../dev/fakes/fakeDevicePorts';
import {ApiError} from './apiError';
import {createToasts} from './toasts';

it('retries every call that failed while one retry toast was visible', () => {
  const toasts = createToasts(new FakeCrashReporter());
  const callbacks = [jest.fn(), jest.fn()];
  callbacks.forEach(callback =>
    toasts.showError(new ApiError('network_error'), callback),
  );
  toasts.getCurrentToast()!.action!.onPress();
  expect(callbacks.map(callback => callback.mock.calls.length)).toEqual([1, 1]);
});

it('offers no retry for a refusal, and no toast for a cancelled call', () => {
  const toasts = createToasts(new FakeCrashReporter());
  toasts.showError(new ApiError('cancelled'), jest.fn());
  expect(toasts.getCurrentToast()).toBeNull();
  toasts.showError(new ApiError('invalid_transition', 409), jest.fn());
  expect(toasts.getCurrentToast()).toEqual({
    type: 'error',
    message: 'This order can no longer be cancelled.',
  });
});
