import {z} from 'zod';

export const publicationStatusSchema = z.enum(['scheduled', 'published']);

export function getPublicationStatus(
  isPublished: boolean,
): z.output<typeof publicationStatusSchema> {
  return isPublished ? 'published' : 'scheduled';
}
