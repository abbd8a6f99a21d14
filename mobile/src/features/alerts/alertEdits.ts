import type {AlertOwner} from '../../services/alertsApi';
import {findByProductId} from '../../utils/findByProductId';

export interface SavedAlert {
  productId: string;
  baselinePriceCents: number;
  /** Identifies a product that has left the catalogue. Absent for an alert from another device. */
  productName?: string;
}

/** `owner` is the owner at the time of the edit. */
export type AlertEdit =
  | ({type: 'add'; owner: AlertOwner} & SavedAlert)
  | {type: 'remove'; owner: AlertOwner; productId: string};

/** Applies `edit` as the server does: an addition leaves an existing alert unchanged. */
export function applyAlertEdit(
  alerts: SavedAlert[],
  edit: AlertEdit,
): SavedAlert[] {
  if (edit.type === 'remove') {
    return alerts.filter(({productId}) => productId !== edit.productId);
  }
  const {type, owner, ...alert} = edit;
  return findByProductId(alerts, alert.productId) ? alerts : [alert, ...alerts];
}

/** Returns the edits that create `alerts`, which are newest first. */
export function createAdditions(
  alerts: readonly SavedAlert[],
  owner: AlertOwner,
): AlertEdit[] {
  return alerts
    .map((alert): AlertEdit => ({...alert, type: 'add', owner}))
    .reverse();
}
