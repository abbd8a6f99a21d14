import {
  CABLE,
  CHARGER,
  POWER_BANK,
} from '../../illustrations/products/accessories';
import {SMARTPHONE, SMARTWATCH} from '../../illustrations/products/phones';
import type {ProductRange} from '../productRange';

export const PHONE_RANGES: ProductRange[] = [
  {
    categoryPath: 'Phones & Wearables > Smartphones',
    illustration: SMARTPHONE,
    nameSuffix: '{Network} {Storage}',
    relatedCategories: ['Chargers', 'Earbuds', 'Smartwatches', 'Power Banks'],
    sharedSpecs: {SIM: 'Nano-SIM and eSIM', Warranty: '2 years'},
    modelTable: `
      Model | Price | Colour | Storage | Memory | Screen size | Network | Panel | Main camera | Battery | Charging | Water resistance
      Lumio Nova 8 Pro | 649; 769 | Lavender; Midnight; Sand | 256 GB; 512 GB | 12 GB | 6.7″ | 5G | OLED | 108 MP | 5,000 mAh | 65 W | IP68
      Lumio Nova 8 | 449; 519 | Sky Blue; Rose; Black | 128 GB; 256 GB | 8 GB | 6.2″ | 5G | OLED | 50 MP | 4,500 mAh | 45 W | IP68
      Norvik Polar Ultra | 1099; 1249; 1479 | Silver; Black | 256 GB; 512 GB; 1 TB | 16 GB | 6.8″ | 5G | OLED | 200 MP | 5,500 mAh | 100 W | IP68
      Norvik Polar | 799; 899 | Sage; Sky Blue; Silver | 256 GB; 512 GB | 12 GB | 6.2″ | 5G | OLED | 50 MP | 4,500 mAh | 65 W | IP68
      Orbis Blaze | 599; 699 | Black; Coral | 256 GB; 512 GB | 12 GB; 16 GB | 6.8″ | 5G | OLED | 50 MP | 6,000 mAh | 100 W | IP54
      Kestrel Swift 5 | 249; 289 | Sage; Coral | 128 GB; 256 GB | 6 GB; 8 GB | 6.5″ | 5G | OLED | 50 MP | 5,000 mAh | 30 W | IP54
      Kestrel Swift Lite | 119; 149 | Teal; Midnight | 64 GB; 128 GB | 4 GB | 6.5″ | 4G | IPS | 32 MP | 5,000 mAh | 20 W | IP54`,
  },
  {
    categoryPath: 'Phones & Wearables > Smartwatches',
    illustration: SMARTWATCH,
    nameSuffix: '{Connectivity} {Case size}',
    relatedCategories: ['Earbuds', 'Smartphones', 'Chargers'],
    sharedSpecs: {Display: 'Always-on OLED', Warranty: '2 years'},
    modelTable: `
      Model | Price | Colour | Case size | Connectivity | Case material | Battery life | Sensors | Water resistance | Contactless payments
      Lumio Pulse 3 | 199; 229 | Coral; Midnight; Lavender | 42 mm; 46 mm | GPS | Aluminium | 3 days | Heart rate, blood oxygen | 5 ATM | Yes
      Norvik Summit | 399; 469 | Sage; Sand | 49 mm | GPS; LTE | Titanium | 14 days | Heart rate, blood oxygen, ECG | 10 ATM | Yes
      Lumio Pulse 3 Steel | 329; 359 | Sand; Midnight | 42 mm; 46 mm | LTE | Stainless steel | 3 days | Heart rate, blood oxygen, ECG | 5 ATM | Yes
      Kestrel Stride Watch | 69.9; 89.9 | Midnight; Sage | 40 mm | Bluetooth; GPS | Polymer | 10 days | Heart rate | 5 ATM | No`,
  },
  {
    categoryPath: 'Phones & Wearables > Power & Cables > Chargers',
    illustration: CHARGER,
    nameSuffix: '{Power}',
    relatedCategories: ['Cables', 'Power Banks'],
    sharedSpecs: {Plug: 'Europlug', Input: '100–240 V', Warranty: '2 years'},
    modelTable: `
      Model | Price | Colour | Power | Ports | Fast charging | Technology | Weight
      Ampera Φορτιστής USB-C | 12.9; 17.9; 24.9 | White | 20 W; 30 W; 45 W | 2 × USB-C, 1 × USB-A | Power Delivery 3.0 | Silicon | 52 g; 64 g; 88 g
      Ampera Cube GaN Charger | 34.9; 54.9; 74.9 | Graphite; Lavender; White | 65 W; 100 W; 140 W | 2 × USB-C, 1 × USB-A | Power Delivery 3.1 | GaN | 110 g; 180 g; 240 g
      Lumio Ταχυφορτιστής Nova | 29.9; 39.9 | Sky Blue | 45 W; 65 W | 2 × USB-C, 1 × USB-A | Power Delivery 3.0 | GaN | 78 g; 105 g`,
  },
  {
    categoryPath: 'Phones & Wearables > Power & Cables > Cables',
    illustration: CABLE,
    nameSuffix: '{Length}',
    relatedCategories: ['Chargers', 'Power Banks'],
    sharedSpecs: {Connectors: 'USB-C to USB-C', Warranty: '2 years'},
    modelTable: `
      Model | Price | Colour | Length | Power | Data speed | Jacket | Video output
      Ampera Link USB-C Cable | 7.9; 10.7; 12.9 | Sky Blue | 1 m; 2 m; 3 m | 60 W | 480 Mbps | Silicone | No
      Ampera Weave USB-C Cable | 13.9; 16.9 | Coral; Graphite; Sage | 1 m; 2 m | 100 W | 10 Gbps | Braided nylon | 4K
      Nexa Καλώδιο USB4 | 22.9; 29.9 | Graphite | 0.5 m; 1 m | 240 W | 40 Gbps | Braided nylon | 8K`,
  },
  {
    categoryPath: 'Phones & Wearables > Power & Cables > Power Banks',
    illustration: POWER_BANK,
    nameSuffix: 'Power Bank {Capacity}',
    relatedCategories: ['Cables', 'Chargers'],
    sharedSpecs: {'Cell type': 'Lithium polymer', Warranty: '2 years'},
    modelTable: `
      Model | Price | Colour | Capacity | Power | Ports | Wireless charging | Weight
      Ampera Pocket | 18.9; 24.9 | Teal; Lavender; Graphite | 5,000 mAh; 10,000 mAh | 20 W | 2 | No | 115 g; 195 g
      Ampera Voyage | 59.9; 84.9 | Graphite; Midnight | 20,000 mAh; 26,800 mAh | 65 W; 100 W | 3 | No | 410 g; 560 g
      Lumio Snap Wireless | 44.9 | Lavender; Midnight | 10,000 mAh | 30 W | 2 | Yes | 210 g`,
  },
];
