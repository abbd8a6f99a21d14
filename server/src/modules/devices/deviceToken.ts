import {createHash} from 'node:crypto';
import {DEVICE_TOKEN_HEADER, deviceTokenSchema} from '@voltagora/domain';
import {z} from 'zod';

const HEADER_NAME = DEVICE_TOKEN_HEADER.toLowerCase() as Lowercase<
  typeof DEVICE_TOKEN_HEADER
>;

export const deviceHeadersSchema = z.object({[HEADER_NAME]: deviceTokenSchema});
export type DeviceHeaders = z.output<typeof deviceHeadersSchema>;

export function hashDeviceToken(deviceToken: string): string {
  return createHash('sha256').update(deviceToken).digest('hex');
}

export function getTokenHash(headers: DeviceHeaders): string {
  return hashDeviceToken(headers[HEADER_NAME]);
}
