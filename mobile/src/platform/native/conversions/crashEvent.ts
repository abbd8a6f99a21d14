import type {ErrorEvent} from '@sentry/react-native';

const MAX_TEXT_LENGTH = 1000;

// Applied in order.
const REDACTIONS: readonly (readonly [RegExp, string])[] = [
  [/\b[a-z][a-z\d+.-]*:\/\/\S+|\b(?:geo|mailto|tel):\S+/gi, '[url]'],
  [/\?\S+=\S*/g, '[query]'],
  [/[^\s@]+(?:@|%40)[^\s@]+/g, '[email]'],
  [/"(?:[^"\\]|\\.)*"?/g, '[string]'],
  [/\bBearer \S+|\beyJ[\w.-]+|(?=[\w-]*\d)[\w-]{20,}|[\w-]{40,}/g, '[token]'],
  [/\+?\d(?:[ .-]?\d){4,}/g, '[number]'],
];

/** Replaces URLs, e-mail addresses, double-quoted values, tokens and numbers of five or more digits. */
export function redactText(text: string): string {
  return REDACTIONS.reduce(
    (result, [pattern, placeholder]) => result.replace(pattern, placeholder),
    text.slice(0, MAX_TEXT_LENGTH),
  );
}

/**
 * Copies an allowlist of fields from `event`, so that the user, request, breadcrumbs,
 * extra data, device name and installation id are never sent.
 */
export function scrubCrashEvent(event: ErrorEvent): ErrorEvent {
  const {device, os} = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    sdk: event.sdk,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    debug_meta: event.debug_meta,
    fingerprint: event.fingerprint,
    message: event.message && redactText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map(exception => ({
        ...exception,
        value: exception.value && redactText(exception.value),
      })),
    },
    contexts: {
      device: {manufacturer: device?.manufacturer, model: device?.model},
      os: {name: os?.name, version: os?.version},
    },
  };
}
