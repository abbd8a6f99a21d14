import type {Page} from 'playwright-core';

const IGNORED_MESSAGES = [
  // The browser's own lines for a failed request, which offline and error tests cause.
  /^Failed to load resource: /,
  /^WebSocket connection to .* failed/,
  // Playwright injects its scripts into every frame, including the sandboxed HtmlView.
  /^Blocked script execution in 'about:(srcdoc|blank)'/,
  // React Navigation and react-native-notifier pass pointerEvents as a prop.
  /^props\.pointerEvents is deprecated/,
  // react-native-notifier asks for the native driver, which a browser lacks.
  /^Animated: `useNativeDriver` is not supported/,
  // react-native-notifier wraps a toast in a touchable, which the web build renders as a button.
  // React reports each invalid nesting twice, and only the first report names the components.
  /^In HTML, .*<NotifierRoot/s,
  /^<%s> cannot contain a nested/,
  // react-native-svg's web build misspells this attribute for react-native-chart-kit's labels.
  /^Invalid DOM property .* transform-origin/,
  // Reanimated's notice of the reduced motion that openApp emulates.
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

/** Returns a live list of the page's console errors, warnings and uncaught exceptions. */
export function collectConsoleProblems(page: Page) {
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(error.stack || error.message));
  page.on('console', message => {
    const text = message.text();
    if (
      ['error', 'warning'].includes(message.type()) &&
      !IGNORED_MESSAGES.some(pattern => pattern.test(text))
    ) {
      problems.push(text);
    }
  });
  return problems;
}
