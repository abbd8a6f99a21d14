import {
  AIR_CONDITIONER,
  FRIDGE,
  ROBOT_VACUUM,
  WASHING_MACHINE,
} from '../../illustrations/products/appliances';
import {
  AIR_FRYER,
  ESPRESSO_MACHINE,
  KETTLE,
} from '../../illustrations/products/kitchen';
import type {ProductRange} from '../productRange';

export const HOME_RANGES: ProductRange[] = [
  {
    categoryPath: 'Home Appliances > Washing Machines',
    illustration: WASHING_MACHINE,
    nameSuffix: 'Washing Machine {Load}',
    relatedCategories: ['Fridges', 'Robot Vacuums'],
    sharedSpecs: {Loading: 'Front'},
    modelTable: `
      Model | Price | Colour | Load | Spin speed | Energy class | Steam | Wi-Fi | Noise level | Depth | Warranty
      Boreas PureWash | 379; 429; 479 | White; Silver | 7 kg; 8 kg; 9 kg | 1,200 rpm | B | No | No | 76 dB | 55 cm | 2 years
      Boreas PureWash Steam | 599; 679; 799 | White; Graphite | 9 kg; 10 kg; 12 kg | 1,400 rpm | A | Yes | Yes | 71 dB | 60 cm | 5 years
      Thalia Slimline | 299; 339 | White | 6 kg; 7 kg | 1,000 rpm | C | No | No | 78 dB | 44 cm | 2 years
      Norvik SilentDrum | 729; 849 | Silver; Graphite | 9 kg; 10 kg | 1,600 rpm | A | Yes | Yes | 68 dB | 60 cm | 5 years`,
  },
  {
    categoryPath: 'Home Appliances > Fridges',
    illustration: FRIDGE,
    nameSuffix: 'Fridge Freezer {Capacity}',
    relatedCategories: ['Washing Machines', 'Air Fryers'],
    sharedSpecs: {Cooling: 'No frost'},
    modelTable: `
      Model | Price | Colour | Capacity | Energy class | Height | Width | Dispenser | Noise level | Warranty
      Boreas FreshLine | 849; 999 | Silver; White | 420 L; 510 L | D | 183 cm | 79 cm; 84 cm | Water | 39 dB | 2 years
      Boreas FreshLine Grand | 1499; 1799 | Graphite; Silver | 560 L; 640 L | B | 190 cm | 91 cm | Water and ice | 35 dB | 5 years
      Thalia Pantry | 699; 779 | Sage; White | 360 L; 400 L | E | 178 cm | 70 cm | Water | 41 dB | 2 years
      Norvik Glacier | 1099; 1249 | Graphite; Sage | 510 L; 560 L | C | 183 cm | 84 cm | Water and ice | 35 dB | 5 years`,
  },
  {
    categoryPath: 'Home Appliances > Air Conditioners',
    illustration: AIR_CONDITIONER,
    nameSuffix: '{Cooling capacity}',
    relatedCategories: ['Routers', 'Robot Vacuums'],
    sharedSpecs: {Refrigerant: 'R32'},
    modelTable: `
      Model | Price | Colour | Cooling capacity | Room size | Cooling class | Heating class | Wi-Fi | Noise level | Warranty
      Boreas Etesian Air Conditioner | 549; 629; 949; 1199 | White; Graphite | 9,000 BTU; 12,000 BTU; 18,000 BTU; 24,000 BTU | 18 m²; 25 m²; 40 m²; 55 m² | A+++ | A++ | Yes | 19 dB; 21 dB; 26 dB; 29 dB | 5 years
      Thalia Cool Air Conditioner | 329; 379; 599 | White | 9,000 BTU; 12,000 BTU; 18,000 BTU | 18 m²; 25 m²; 40 m² | A++ | A+ | No | 24 dB; 26 dB; 29 dB | 2 years`,
  },
  {
    categoryPath: 'Home Appliances > Robot Vacuums',
    illustration: ROBOT_VACUUM,
    nameSuffix: 'Robot Vacuum',
    relatedCategories: ['Routers', 'Air Conditioners'],
    sharedSpecs: {'App control': 'Yes', Warranty: '2 years'},
    modelTable: `
      Model | Price | Colour | Suction | Navigation | Mopping | Self-emptying | Battery life | Noise level
      Thalia Rover 3 | 179 | White; Graphite | 3,000 Pa | Laser | No | No | 110 min | 66 dB
      Thalia Rover 5 Mop | 299 | White; Graphite; Midnight | 5,500 Pa | Laser | Yes | No | 150 min | 64 dB
      Boreas Sweep Plus | 449 | White; Graphite | 8,000 Pa | Laser | Yes | Yes | 180 min | 62 dB
      Boreas Sweep Ultra | 799 | Midnight; White | 12,000 Pa | Laser and camera | Yes | Yes | 210 min | 60 dB`,
  },
  {
    categoryPath: 'Kitchen > Espresso Machines',
    illustration: ESPRESSO_MACHINE,
    nameSuffix: 'Espresso Machine',
    relatedCategories: ['Kettles', 'Air Fryers'],
    sharedSpecs: {Warranty: '2 years'},
    modelTable: `
      Model | Price | Colour | Pressure | Power | Water tank | Heating | Milk frother | Built-in grinder
      Aroma Crema | 139 | Coral; Sand; Sage; Black | 15 bar | 1,100 W | 1.1 L | Thermoblock | Manual | No
      Aroma Crema Barista | 449 | Silver; Black; Sage | 15 bar | 1,600 W | 2 L | Thermoblock | Manual | Yes
      Aroma Maestro Dual | 1099 | Silver; Black | 9 bar | 2,200 W | 2.5 L | Dual boiler | Automatic | Yes
      Thalia Morning | 89.9 | Sand; Black | 20 bar | 1,100 W | 1.1 L | Single boiler | Manual | No`,
  },
  {
    categoryPath: 'Kitchen > Kettles',
    illustration: KETTLE,
    nameSuffix: '{Capacity}',
    relatedCategories: ['Espresso Machines', 'Air Fryers'],
    sharedSpecs: {'Automatic shut-off': 'Yes', Warranty: '2 years'},
    modelTable: `
      Model | Price | Colour | Capacity | Power | Material | Temperature control | Keep warm
      Thalia Breeze Kettle | 29.9; 34.9 | Sky Blue | 1 L; 1.7 L | 2,200 W | Stainless steel | No | No
      Aroma Retro Kettle | 59.9; 69.9 | Sand; Coral; Sage | 1 L; 1.7 L | 2,400 W | Enamelled steel | Yes | Yes
      Thalia Βραστήρας Inox | 19.9; 23.9 | Silver | 1.2 L; 1.7 L | 1,800 W | Stainless steel | No | No`,
  },
  {
    categoryPath: 'Kitchen > Air Fryers',
    illustration: AIR_FRYER,
    nameSuffix: 'Air Fryer {Capacity}',
    relatedCategories: ['Kettles', 'Espresso Machines'],
    sharedSpecs: {'Dishwasher-safe basket': 'Yes', Warranty: '2 years'},
    modelTable: `
      Model | Price | Colour | Capacity | Power | Programmes | Top temperature | Serves | App control
      Thalia Crisp | 59.9; 79.9; 99.9 | Black; Sage; White | 3.5 L; 5 L; 6.5 L | 1,400 W; 1,700 W; 1,800 W | 8 | 200 °C | 2; 4; 6 | No
      Aroma AirChef Smart | 139; 179 | Black; Sand | 6.5 L; 8 L | 1,800 W; 2,200 W | 12 | 230 °C | 6; 8 | Yes`,
  },
];
