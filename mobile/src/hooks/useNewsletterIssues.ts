import type {NewsletterIssue} from '@voltagora/domain';
import type {CatalogueReader} from '../catalogue/types';
import {useCatalogueRead, type CatalogueRead} from './useCatalogue';

function readIssues(
  catalogue: CatalogueReader,
): Promise<readonly NewsletterIssue[]> {
  return catalogue.getNewsletterIssues();
}

/** Newest first. */
export function useNewsletterIssues(): CatalogueRead<
  readonly NewsletterIssue[]
> {
  return useCatalogueRead(readIssues);
}
