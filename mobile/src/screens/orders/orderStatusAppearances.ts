import type {OrderStatus} from '@voltagora/domain';
import type {IconName} from '../../components/Icon';
import type {Tone} from '../../theme';

interface StatusAppearance {
  label: string;
  tone: Tone;
  icon: IconName;
  headline: string;
  message: string;
}

export const ORDER_STATUS_APPEARANCES: Record<OrderStatus, StatusAppearance> = {
  placed: {
    label: 'Placed',
    tone: 'warning',
    icon: 'clipboard-text-clock-outline',
    headline: 'Order received',
    message: 'We’ll confirm it shortly.',
  },
  confirmed: {
    label: 'Confirmed',
    tone: 'primary',
    icon: 'clipboard-check-outline',
    headline: 'Being prepared',
    message: 'We’re gathering your products.',
  },
  packed: {
    label: 'Packed',
    tone: 'primary',
    icon: 'package-variant-closed-check',
    headline: 'Ready to ship',
    message: 'Your parcel is waiting for the courier.',
  },
  shipped: {
    label: 'Shipped',
    tone: 'primary',
    icon: 'truck-fast-outline',
    headline: 'On its way',
    message: 'The courier has your parcel.',
  },
  delivered: {
    label: 'Delivered',
    tone: 'success',
    icon: 'check-decagram-outline',
    headline: 'It’s arrived',
    message: 'We hope you enjoy it.',
  },
  cancelled: {
    label: 'Cancelled',
    tone: 'danger',
    icon: 'close-circle-outline',
    headline: 'Order cancelled',
    message: 'There’s nothing to pay.',
  },
};
