import type {Store} from '@voltagora/domain';
import type {CatalogueReader} from '../../catalogue/types';
import {useCatalogueRead, type CatalogueRead} from '../../hooks/useCatalogue';

function readStores(catalogue: CatalogueReader): Promise<readonly Store[]> {
  return catalogue.getStores();
}

export function useStores(): CatalogueRead<readonly Store[]> {
  return useCatalogueRead(readStores);
}
