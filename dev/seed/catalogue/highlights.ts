import {KNOWN_PRODUCTS} from '../knownProducts';

export const TOP_PRODUCT_NAMES: readonly string[] = [
  KNOWN_PRODUCTS.flagship.name,
  'Lumio Nova 8 Pro 5G 512 GB Lavender',
  'Orbis Strike Elite Controller Indigo',
  'Sonara Roam Max Portable Speaker Teal',
  'Sonara Quiet 700 Wireless ANC Headphones Indigo',
  'Helion Vista 55″ 4K QLED Smart TV',
  'Lumio Pulse 3 GPS 42 mm Coral',
  'Aroma Crema Espresso Machine Coral',
  'Optera M20 Camera with 16–50 mm Lens Silver',
  'Thalia Crisp Air Fryer 5 L Black',
];

/** Newest first. */
export const NEW_PRODUCT_NAMES: readonly string[] = [
  'Norvik Polar 5G 256 GB Sage',
  'Lyra Orpheus Turntable Tan',
  'Norvik AeroBook 13 16 GB / 512 GB Sky Blue',
  'Optera Aeolus Mini Drone Starter Kit Coral',
  'Sonara Drift Pro ANC Earbuds Midnight',
  'Kestrel Type 65 Mechanical Keyboard (GR) Sand',
  'Orbis Arc 5 Pro Console 2 TB Black',
  'Lumio Pulse 3 Steel LTE 42 mm Sand',
  'Lumio Halo 65″ 4K Mini LED Smart TV',
  'Meltemi Heritage Leather Laptop Bag 14″ Tan',
  'Aroma Retro Kettle 1.7 L Sage',
  'Boreas Sweep Ultra Robot Vacuum Midnight',
];

type DemoOffer = readonly [
  productName: string,
  title: string,
  offerPrice: number,
  ageDays: number,
  remainingDays: number,
];

/** Newest first. */
// prettier-ignore
export const DEMO_OFFERS: readonly DemoOffer[] = [
  ['Helion Vista 55″ 4K QLED Smart TV', 'Big screen week', 549, 0.2, 6],
  ['Sonara Quiet 700 Wireless ANC Headphones Indigo', 'Web only', 179, 1, 2],
  ['Kestrel Studio 16 Pro 16 GB / 1 TB', 'Back to work', 1049, 2, 10],
  ['Lumio Pulse 3 GPS 42 mm Coral', 'Get moving', 169, 3, 24],
  ['Aroma Crema Espresso Machine Coral', 'Better mornings', 109, 4, 3],
  ['Sonara Roam Max Portable Speaker Teal', 'Last chance', 159, 5, 1],
  ['Lumio Nova 8 5G 128 GB Rose', 'Time to upgrade', 379, 5, 14],
  ['Thalia Crisp Air Fryer 5 L Black', 'Kitchen favourites', 54.9, 6, 18],
  ['Orbis Reflex 27″ QHD Monitor', 'Game on', 219, 8, 5],
  ['Optera M20 Camera with 16–50 mm Lens Tan', 'Ready for the islands', 599, 9, 45],
  ['Thalia Rover 5 Mop Robot Vacuum Graphite', 'Put your feet up', 229, 11, 30],
  ['Meltemi Metro Laptop Bag 14″ Teal', 'Commuter pick', 19.9, 12, 60],
];

export function hasOffer(name: string): boolean {
  return DEMO_OFFERS.some(([productName]) => productName === name);
}

export function isHighlighted(name: string): boolean {
  return (
    TOP_PRODUCT_NAMES.includes(name) ||
    NEW_PRODUCT_NAMES.includes(name) ||
    hasOffer(name)
  );
}
