import type {Retailer} from '@voltagora/domain';
import {retailerApi} from '../../services/retailerApi';
import type {AppThunk} from '../../store';

export function fetchRetailer(): AppThunk<Promise<Retailer>> {
  return dispatch =>
    dispatch(
      retailerApi.endpoints.getRetailer.initiate(undefined, {
        forceRefetch: true,
        subscribe: false,
      }),
    ).unwrap();
}
