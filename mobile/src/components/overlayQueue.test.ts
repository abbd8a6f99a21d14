import {expect, it} from '@jest/globals';
import {renderHook} from '@testing-library/react-native';
import {hasVisibleOverlay, useOverlayQueue} from './overlayQueue';

it('shows a second overlay only after the first closes', () => {
  const first = renderHook(useOverlayQueue, {initialProps: true});
  const second = renderHook(useOverlayQueue, {initialProps: true});
  expect([first.result.current, second.result.current]).toEqual([true, false]);

  first.rerender(false);
  expect([first.result.current, second.result.current]).toEqual([false, true]);
  expect(hasVisibleOverlay()).toBe(true);

  second.unmount();
  expect(hasVisibleOverlay()).toBe(false);
});
