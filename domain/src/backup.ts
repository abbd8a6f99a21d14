import {z} from 'zod';
import {idSchema, instantSchema} from './fields';
import {settingsSchema} from './settings';

export const MAX_FAVOURITE_COUNT = 200;

const favouriteSchema = z.object({
  productId: idSchema,
  addedAt: instantSchema,
});
export type Favourite = z.output<typeof favouriteSchema>;

/** Response of `GET` and `PATCH /account/backup`; `backup` is null when none is stored. */
export const backupResponseSchema = z.object({
  backup: z
    .object({
      settings: settingsSchema.partial(),
      favourites: z.array(favouriteSchema),
      updatedAt: instantSchema,
    })
    .nullable(),
});
export type Backup = NonNullable<
  z.output<typeof backupResponseSchema>['backup']
>;

/** Body of `PATCH /account/backup`: only changes, so that two devices never overwrite each other. */
export const backupUpdateSchema = z.object({
  settings: settingsSchema.partial().default({}),
  addedFavourites: z
    .array(favouriteSchema)
    .max(MAX_FAVOURITE_COUNT)
    .default([]),
  removedProductIds: z.array(idSchema).max(MAX_FAVOURITE_COUNT).default([]),
});
export type BackupUpdate = z.output<typeof backupUpdateSchema>;
