import type {IconName} from './Icon';

// The first match wins, so a specific word precedes a general one: "Car Audio", "Video Games".
const ICON_RULES: readonly [RegExp, IconName][] = [
  [/\bgift/i, 'gift-outline'],
  [/\bcar\b|\bgps\b/i, 'car-outline'],
  [/\bgam(e|ing)|console/i, 'controller-classic-outline'],
  [/batter|charger/i, 'battery-charging-outline'],
  [/cable|adapter/i, 'power-plug-outline'],
  [/headphone|headset|earbud/i, 'headphones'],
  [/microphone/i, 'microphone-outline'],
  [/music/i, 'guitar-acoustic'],
  [/camera|camcorder|photo/i, 'camera-outline'],
  [/phone/i, 'cellphone'],
  [/wearable|watch/i, 'watch'],
  [/comput|laptop/i, 'laptop'],
  [/tablet/i, 'tablet'],
  [/\btvs?\b|television/i, 'television'],
  [/audio|speaker/i, 'speaker'],
  [/network|router/i, 'router-wireless'],
  [/printer|office/i, 'printer-outline'],
  [/kitchen|cook|oven/i, 'stove'],
  [/washer|washing|laundry/i, 'washing-machine'],
  [/appliance|fridge|refrigerator/i, 'fridge-outline'],
  [/health|fitness|beauty/i, 'heart-pulse'],
  [/furniture/i, 'sofa-outline'],
  [/\bhome\b|\bhouse/i, 'home-outline'],
];

/** Returns the icon of a category that has no picture, from the words of its `name`. */
export function getCategoryIcon(name: string): IconName {
  return (
    ICON_RULES.find(([pattern]) => pattern.test(name))?.[1] ?? 'tag-outline'
  );
}
