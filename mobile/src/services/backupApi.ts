import {
  backupResponseSchema,
  type Backup,
  type BackupUpdate,
} from '@voltagora/domain';
import {baseApi} from './baseApi';

const BACKUP_REQUEST = {route: '/account/backup', auth: 'customer'} as const;
const schema = backupResponseSchema.transform(({backup}) => backup);

export const backupApi = baseApi.injectEndpoints({
  endpoints: build => ({
    // A mutation, because the backup slice is the only cache of the result.
    fetchBackup: build.mutation<Backup | null, void>({
      query: () => ({...BACKUP_REQUEST, method: 'GET', schema}),
    }),
    updateBackup: build.mutation<Backup | null, BackupUpdate>({
      query: body => ({...BACKUP_REQUEST, method: 'PATCH', body, schema}),
    }),
    deleteBackup: build.mutation<null, void>({
      query: () => ({...BACKUP_REQUEST, method: 'DELETE'}),
    }),
  }),
});
