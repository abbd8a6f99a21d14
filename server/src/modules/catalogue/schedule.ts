import {z} from 'zod';
import type {ServerContext} from '../../context';
import {defineJob} from '../../jobs/job';
import {publishDueIssues} from '../newsletter/service';
import {announceNewOffers, isAnnouncementHour} from '../offers/announcement';
import {expireOffers, publishDueOffers} from '../offers/service';
import {writeCatalogue} from './writeCatalogue';

/** Applies everything that is due by now. A missed or repeated run changes no result. */
export function applyCatalogueSchedule(context: ServerContext): Promise<void> {
  return writeCatalogue(context, async write => {
    await expireOffers(write);
    await publishDueOffers(write);
    await publishDueIssues(write);
    if (isAnnouncementHour(write)) {
      await announceNewOffers(write);
    }
  });
}

export const catalogueScheduleJob = defineJob({
  name: 'applyCatalogueSchedule',
  payloadSchema: z.unknown(),
  run: applyCatalogueSchedule,
});
