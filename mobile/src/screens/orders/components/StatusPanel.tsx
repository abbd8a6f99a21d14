import type {Order} from '@voltagora/domain';
import type {ReactNode} from 'react';
import {Button} from '../../../components/Button';
import {HeadlinePanel} from '../../../components/HeadlinePanel';
import {useLinkOpener} from '../../../hooks/useLinkOpener';
import {createWebLink} from '../../../utils/externalLinks';
import {ORDER_STATUS_APPEARANCES} from '../orderStatusAppearances';

export function StatusPanel({order}: {order: Order}): ReactNode {
  const [openLink, fallbackSheet] = useLinkOpener();
  const {icon, headline, message} = ORDER_STATUS_APPEARANCES[order.status];
  const {trackingNumber, trackingUrl} = order;
  const isTracked = trackingNumber !== null && order.status !== 'cancelled';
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
          onPress={() => openLink(createWebLink(trackingUrl))}
        />
      )}
      {fallbackSheet}
    </HeadlinePanel>
  );
}
