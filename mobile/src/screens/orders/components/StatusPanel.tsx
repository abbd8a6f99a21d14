import type {Order} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {Button} from '../../../components/Button';
import {HeadlinePanel} from '../../../components/HeadlinePanel';
import {useServices} from '../../../context/ServicesContext';
import {ORDER_STATUS_APPEARANCES} from '../orderStatusAppearances';

export function StatusPanel({order}: {order: Order}): ReactNode {
  const {platform, toasts} = useServices();
  const {icon, headline, message} = ORDER_STATUS_APPEARANCES[order.status];
  const {trackingNumber, trackingUrl, courierName} = order;
  const isTracked = trackingNumber !== null && order.status !== 'cancelled';

  function openTrackingPage(url: string): void {
    platform.links.openUrl(url).catch(() =>
      toasts.showToast({
        type: 'error',
        message: `We couldn’t open a browser. Ask ${courierName ?? 'the courier'} about parcel ${trackingNumber}.`,
      }),
    );
  }

  return (
    <HeadlinePanel
      icon={icon}
      title={headline}
      message={isTracked ? `Tracking number ${trackingNumber}` : message}>
      {isTracked && trackingUrl !== null && (
        <Button
          label="Track shipment"
          icon="open-in-new"
          variant="inverse"
          onPress={() => openTrackingPage(trackingUrl)}
        />
      )}
    </HeadlinePanel>
  );
}
