import {AxeBuilder} from '@axe-core/playwright';
import type {Page} from 'playwright-core';
import {expect} from 'vitest';
import {waitForStablePage} from './screenshots';

/** Fails on any serious or critical axe violation in the current screen. */
export async function expectAccessible(page: Page) {
  await waitForStablePage(page);
  const {violations} = await new AxeBuilder({page})
    // axe cannot run in HtmlView's frame, where scripts are disabled.
    .setLegacyMode()
    .options({iframes: false, resultTypes: ['violations']})
    // Checks a toast, but not the button that react-native-notifier wraps around it.
    .include('html')
    .exclude('button:has([role="alert"])')
    .include('[role="alert"]')
    .analyze();
  const failures = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
  expect(failures, 'axe violations').toEqual([]);
}
