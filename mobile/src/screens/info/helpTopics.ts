import {
  COD_FEE_CENTS,
  formatPrice,
  FREE_DELIVERY_THRESHOLD_CENTS,
  MAX_ALERT_COUNT,
  MAX_FAVOURITE_COUNT,
} from '@voltagora/domain';
import type {IconName} from '../../components/Icon';
import {MAX_COMPARED_COUNT} from '../../features/browsing/browsingSlice';

export interface HelpTopic {
  icon: IconName;
  title: string;
  text: string;
}

export const TIPS: readonly HelpTopic[] = [
  {
    icon: 'cloud-off-outline',
    title: 'Browse with no signal',
    text: 'After the first download, every price and specification is on your phone. So are the datasheets and newsletters you have opened.',
  },
  {
    icon: 'barcode-scan',
    title: 'Scan in the store',
    text: 'Point the Scan tab at a barcode to open that product. You can also type its code.',
  },
  {
    icon: 'bell-ring-outline',
    title: 'Wait for a better price',
    text: `Tap the bell on up to ${MAX_ALERT_COUNT} products. With push notifications on, we tell you when a price drops.`,
  },
  {
    icon: 'compare-horizontal',
    title: 'Compare side by side',
    text: `Tap the two arrows on up to ${MAX_COMPARED_COUNT} products, then open Compare to see where they differ.`,
  },
  {
    icon: 'vibrate',
    title: 'Shake for an offer',
    text: 'Shake your phone on any tab to draw an offer at random. You can turn this off in Settings.',
  },
  {
    icon: 'truck-fast-outline',
    title: 'Pay when it arrives',
    text: `Pay the courier in cash, for a fee of ${formatPrice(COD_FEE_CENTS)}. Delivery is free from ${formatPrice(FREE_DELIVERY_THRESHOLD_CENTS)}.`,
  },
  {
    icon: 'cloud-upload-outline',
    title: 'Move to a new phone',
    text: `Sign in and turn on cloud backup in Settings. Your settings and up to ${MAX_FAVOURITE_COUNT} favourites will be ready to restore.`,
  },
];

export const NAVIGATION_TOPICS: readonly HelpTopic[] = [
  {
    icon: 'home-variant-outline',
    title: 'Home',
    text: 'Search, offers, top products, new arrivals and the latest newsletter.',
  },
  {
    icon: 'view-grid-outline',
    title: 'Catalogue',
    text: 'Every category. Sort a list, or filter it by specification, price and online availability.',
  },
  {
    icon: 'barcode-scan',
    title: 'Scan',
    text: 'The barcode reader, with a torch for dark shelves.',
  },
  {
    icon: 'basket-outline',
    title: 'Basket',
    text: 'Change quantities, swipe an item left to remove it, and check out.',
  },
  {
    icon: 'dots-horizontal-circle-outline',
    title: 'More',
    text: 'Your account, orders, favourites and price alerts, our stores, and Settings.',
  },
];
