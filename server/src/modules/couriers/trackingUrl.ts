import {httpUrlSchema} from '@voltagora/domain';

const TRACKING_NUMBER_PLACEHOLDER = '{trackingNumber}';

export const trackingUrlTemplateSchema = httpUrlSchema.includes(
  TRACKING_NUMBER_PLACEHOLDER,
  `must contain ${TRACKING_NUMBER_PLACEHOLDER}`,
);

export function formatTrackingUrl(
  template: string,
  trackingNumber: string,
): string {
  return template.replaceAll(
    TRACKING_NUMBER_PLACEHOLDER,
    encodeURIComponent(trackingNumber),
  );
}
