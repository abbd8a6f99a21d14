import {z} from 'zod';

export const settingsSchema = z.object({
  autoSignIn: z.boolean(),
  basketTransfer: z.boolean(),
  pushEnabled: z.boolean(),
  backupEnabled: z.boolean(),
  mobileDataSync: z.boolean(),
  shakeEnabled: z.boolean(),
  theme: z.enum(['system', 'light', 'dark']),
});
export type Settings = z.output<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  autoSignIn: true,
  basketTransfer: true,
  pushEnabled: false,
  backupEnabled: false,
  mobileDataSync: false,
  shakeEnabled: true,
  theme: 'system',
};
