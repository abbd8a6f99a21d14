import type {ServerModule} from '../serverModule';
import {newsletterDocumentRoute} from './documentRoute';
import {newsletterRoutes} from './routes';

export const newsletterModule: ServerModule = {
  routes: [newsletterDocumentRoute, ...newsletterRoutes],
};
