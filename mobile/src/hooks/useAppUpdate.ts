import {usePlatform} from '../context/ServicesContext';
import {findAppUpdate, type AppUpdate} from '../features/retailer/appUpdate';
import {selectRetailer} from '../features/retailer/retailerSlice';
import {useAppSelector} from './useAppStore';

/** Compares the installed version with the versions that the retailer last sent. */
export function useAppUpdate(): AppUpdate | null {
  const {config} = usePlatform();
  return findAppUpdate(useAppSelector(selectRetailer)?.appVersions, config);
}
