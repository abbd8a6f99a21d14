import type {CommandGroup} from '../command';
import {auditCommands} from './audit';
import {categoryCommands} from './categories';
import {courierCommands} from './couriers';
import {mediaCommands} from './media';
import {newsletterCommands} from './newsletter';
import {offerCommands} from './offers';
import {orderCommands} from './orders';
import {productCommands} from './products';
import {retailerCommands} from './retailer';
import {storeCommands} from './stores';

export const COMMAND_GROUPS: readonly CommandGroup[] = [
  productCommands,
  categoryCommands,
  mediaCommands,
  offerCommands,
  orderCommands,
  courierCommands,
  storeCommands,
  newsletterCommands,
  retailerCommands,
  auditCommands,
];
