import type {ReactNode} from 'react';
import {DOCUMENT_TYPES} from '../../components/order/orderDocuments';
import {OrderLoader} from '../../components/order/OrderLoader';
import {PdfDocumentView} from '../../components/PdfDocumentView';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {usePlatform} from '../../context/ServicesContext';
import {selectOrder} from '../../features/orders/ordersSelectors';
import {ORDER_DOCUMENT_DIRECTORY} from '../../features/orders/ordersStorage';
import {useAppSelector} from '../../hooks/useAppStore';
import type {ScreenProps} from '../../navigation/routes';

export function OrderDocumentScreen({
  route,
}: ScreenProps<'OrderDocument'>): ReactNode {
  const {orderId} = route.params;
  const {config} = usePlatform();
  const documentType = useAppSelector(
    state => selectOrder(state, orderId)?.documentType,
  );
  const title = documentType ? DOCUMENT_TYPES[documentType].title : 'Document';
  const encodedId = encodeURIComponent(orderId);
  return (
    <Screen>
      <ScreenHeader title={title} />
      <OrderLoader orderId={orderId}>
        {order => (
          <PdfDocumentView
            isAuthorized
            title={`${title} for order ${order.number}`}
            url={`${config.apiUrl}/orders/${encodedId}/document`}
            path={`${ORDER_DOCUMENT_DIRECTORY}/${encodedId}.pdf`}
          />
        )}
      </OrderLoader>
    </Screen>
  );
}
