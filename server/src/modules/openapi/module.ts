import type {Route} from '../../http/route';
import type {ServerModule} from '../serverModule';

/** `listRoutes` is a parameter because the registry imports this module. */
export function createOpenapiModule(_listRoutes: () => Route[]): ServerModule {
  return {routes: []};
}
