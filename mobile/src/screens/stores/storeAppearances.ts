import type {StoreType} from '@voltagora/domain';
import type {IconName} from '../../components/Icon';
import type {ColorToken, Tone} from '../../theme';

interface StoreAppearance {
  label: string;
  icon: IconName;
  tone: Tone;
  pinColor: ColorToken;
}

export const STORE_APPEARANCES: Record<StoreType, StoreAppearance> = {
  store: {
    label: 'Store',
    icon: 'storefront',
    tone: 'primary',
    pinColor: 'primary',
  },
  pickup_point: {
    label: 'Pickup point',
    icon: 'package-variant-closed',
    tone: 'success',
    pinColor: 'pickupPin',
  },
};
