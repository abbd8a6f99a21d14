import {isOrderDocumentReady} from '@voltagora/domain';
import type {ServerContext} from '../../../context';
import {ApiError} from '../../../http/ApiError';
import {getRetailer} from '../../retailer/service';
import {getOrderRecord, toAdminOrder, type OrderSelector} from '../queries';
import {renderInWorker} from './renderInWorker';

export interface OrderDocument {
  fileName: string;
  content: Buffer;
}

/** Throws 409 `document_not_ready` unless the order is shipped or delivered. */
export async function getOrderDocument(
  {db, config}: ServerContext,
  selector: OrderSelector,
): Promise<OrderDocument> {
  const record = await getOrderRecord(db, selector);
  const {status, documentDetails} = record.row;
  if (!documentDetails || !isOrderDocumentReady(status)) {
    throw new ApiError(
      'document_not_ready',
      `status must be shipped or delivered, but is ${status}`,
    );
  }
  // An order can ship before the retailer has entered the seller details.
  const seller = documentDetails.seller ?? (await getRetailer(db)).seller;
  const order = toAdminOrder(record);
  return {
    fileName: `${order.documentType}-${order.number}.pdf`,
    content: await renderInWorker({
      order,
      details: {...documentDetails, seller},
      timeZone: config.retailerTimeZone,
    }),
  };
}
