import {DRIVE} from '../../illustrations/products/accessories';
import {
  DESKTOP,
  LAPTOP,
  MONITOR,
  TABLET,
} from '../../illustrations/products/computers';
import {
  KEYBOARD,
  LAPTOP_BAG,
  MOUSE,
  PRINTER,
  ROUTER,
} from '../../illustrations/products/peripherals';
import type {ProductRange} from '../productRange';

export const COMPUTING_RANGES: ProductRange[] = [
  {
    categoryPath: 'Computing > Computers > Laptops',
    illustration: LAPTOP,
    nameSuffix: '{Memory} / {Storage}',
    relatedCategories: ['Laptop Bags', 'Mice', 'External Drives', 'Monitors'],
    sharedSpecs: {Keyboard: 'Greek and English, backlit', Warranty: '2 years'},
    modelTable: `
      Model | Price | Colour | Screen size | Memory | Storage | Processor | Panel | Refresh rate | Graphics | Battery life | Weight
      Norvik AeroBook 14 OLED | 899; 1029; 1249 | Silver | 14″ | 16 GB; 16 GB; 32 GB | 512 GB; 1 TB; 1 TB | Corvex 7 | OLED | 120 Hz | Integrated | 18 h | 1.2 kg
      Norvik AeroBook 13 | 649; 779 | Sky Blue; Rose | 13.3″ | 8 GB; 16 GB | 256 GB; 512 GB | Corvex 5 | IPS | 60 Hz | Integrated | 18 h | 1.0 kg
      Norvik AeroBook 16 Max | 1579; 1849; 2399 | Midnight | 16″ | 16 GB; 32 GB; 64 GB | 1 TB; 2 TB; 2 TB | Corvex 9 | OLED | 120 Hz | Radiant 60 8 GB | 14 h | 1.8 kg
      Kestrel Studio 16 Pro | 1249; 1449; 1699 | Graphite | 16″ | 16 GB; 32 GB; 32 GB | 1 TB; 1 TB; 2 TB | Corvex 7 | Mini LED | 120 Hz | Radiant 60 8 GB | 12 h | 1.9 kg
      Kestrel Campus 15 | 379; 429; 499 | Sand; Sage | 15.6″ | 8 GB; 8 GB; 16 GB | 256 GB; 512 GB; 512 GB | Corvex 3 | IPS | 60 Hz | Integrated | 10 h | 1.7 kg
      Orbis Forge 15 Gaming | 1199; 1399; 1799 | Black | 15.6″ | 16 GB; 16 GB; 32 GB | 512 GB; 1 TB; 2 TB | Corvex 7; Corvex 7; Corvex 9 | IPS | 165 Hz | Radiant 60 8 GB; Radiant 70 12 GB; Radiant 70 12 GB | 6 h | 2.3 kg
      Lumio Leaf 14 | 549; 669 | Lavender; Teal | 14″ | 8 GB; 16 GB | 512 GB | Corvex 5 | IPS | 60 Hz | Integrated | 14 h | 1.4 kg
      Kestrel Envoy 14 Business | 949; 1149; 1379 | Black; Silver | 14″ | 16 GB; 16 GB; 32 GB | 512 GB; 1 TB; 1 TB | Corvex 5; Corvex 7; Corvex 7 | IPS | 60 Hz | Integrated | 14 h | 1.3 kg
      Orbis Forge 17 Gaming | 2299; 2899 | Midnight | 17.3″ | 32 GB; 64 GB | 2 TB | Corvex 9 | Mini LED | 240 Hz | Radiant 80 16 GB | 6 h | 2.9 kg`,
  },
  {
    categoryPath: 'Computing > Computers > Desktops',
    illustration: DESKTOP,
    nameSuffix: '{Memory} / {Storage}',
    relatedCategories: ['Monitors', 'Keyboards', 'Mice'],
    sharedSpecs: {Wireless: 'Wi-Fi 6E, Bluetooth 5.3', Warranty: '3 years'},
    modelTable: `
      Model | Price | Colour | Processor | Memory | Storage | Graphics | Cooling | Power supply
      Orbis Citadel Gaming PC | 1099; 1399 | Black; White | Corvex 7 | 16 GB; 32 GB | 1 TB; 2 TB | Radiant 60 8 GB | Air | 650 W
      Orbis Citadel X Gaming PC | 2199; 2799 | Black; White | Corvex 9 | 32 GB; 64 GB | 2 TB; 4 TB | Radiant 80 16 GB | Liquid | 1000 W
      Kestrel Studio Tower PC | 1549; 1949 | Graphite | Corvex 9 | 32 GB; 64 GB | 1 TB; 2 TB | Radiant 70 12 GB | Liquid | 850 W
      Norvik Fjord Desktop PC | 529; 629; 699 | Graphite | Corvex 5 | 8 GB; 16 GB; 16 GB | 512 GB; 512 GB; 1 TB | Integrated | Air | 450 W`,
  },
  {
    categoryPath: 'Computing > Computers > Tablets',
    illustration: TABLET,
    nameSuffix: '{Screen size} Tablet {Storage}',
    relatedCategories: ['Chargers', 'Earbuds', 'Keyboards'],
    sharedSpecs: {Port: 'USB-C', Warranty: '2 years'},
    modelTable: `
      Model | Price | Colour | Screen size | Storage | Memory | Panel | Network | Battery | Pen | Weight
      Lumio Slate | 249; 299 | Sky Blue; Rose; Graphite | 10.9″ | 128 GB; 256 GB | 6 GB | IPS | Wi-Fi | 7,500 mAh | Sold separately | 470 g
      Lumio Slate Pro | 749; 899 | Silver; Graphite | 12.9″ | 256 GB; 512 GB | 12 GB | OLED | Wi-Fi and 5G | 10,200 mAh | Included | 590 g
      Norvik AeroTab | 429; 499 | Silver; Sky Blue | 11.5″ | 128 GB; 256 GB | 8 GB | OLED | Wi-Fi | 8,600 mAh | Included | 490 g
      Kestrel Campus | 139; 169 | Graphite | 10.1″ | 64 GB; 128 GB | 4 GB | IPS | Wi-Fi | 6,000 mAh | Sold separately | 460 g`,
  },
  {
    categoryPath: 'Computing > Peripherals > Monitors',
    illustration: MONITOR,
    nameSuffix: '{Screen size} {Resolution} Monitor',
    relatedCategories: ['Keyboards', 'Mice', 'Cables'],
    sharedSpecs: {'Wall mount': 'VESA 100 × 100', Warranty: '3 years'},
    modelTable: `
      Model | Price | Colour | Screen size | Resolution | Panel | Refresh rate | Response time | Inputs | Height adjustment
      Helion Clarity | 109; 139; 189 | White; Black | 24″; 27″; 27″ | Full HD; Full HD; QHD | IPS | 100 Hz | 5 ms | HDMI | No
      Kestrel Studio View | 449; 599 | Silver | 27″; 32″ | 4K | IPS | 60 Hz | 5 ms | HDMI, USB-C | Yes
      Norvik AeroView | 219; 299; 389 | Silver; Graphite | 24″; 27″; 32″ | QHD; 4K; 4K | IPS | 100 Hz | 5 ms | HDMI, USB-C | Yes
      Orbis Reflex | 179; 269; 349 | Graphite | 24″; 27″; 32″ | Full HD; QHD; QHD | VA | 165 Hz | 1 ms | HDMI, DisplayPort | Yes
      Orbis Reflex OLED | 699; 999 | Black | 27″; 32″ | QHD; 4K | OLED | 240 Hz | 0.1 ms | HDMI, DisplayPort | Yes`,
  },
  {
    categoryPath: 'Computing > Peripherals > Keyboards',
    illustration: KEYBOARD,
    nameSuffix: 'Keyboard ({Layout})',
    relatedCategories: ['Mice', 'Monitors'],
    sharedSpecs: {Warranty: '2 years'},
    modelTable: `
      Model | Price | Colour | Layout | Switches | Connection | Format | Backlight | Keycaps | Weight
      Kestrel Type 65 Mechanical | 89.9; 89.9 | Sand; Sage; Graphite | GR; US | Tactile | Bluetooth | 65% | White | PBT | 780 g
      Orbis Strike Gaming | 119; 119 | Graphite; White | GR; US | Linear | USB-C | 65% | RGB | PBT | 860 g
      Norvik Quill Wireless | 34.9; 34.9 | White; Sage | GR; US | Scissor | Bluetooth | 60% | None | ABS | 390 g`,
  },
  {
    categoryPath: 'Computing > Peripherals > Mice',
    illustration: MOUSE,
    nameSuffix: 'Mouse',
    relatedCategories: ['Keyboards', 'Laptop Bags'],
    sharedSpecs: {Sensor: 'Optical', Warranty: '2 years'},
    modelTable: `
      Model | Price | Colour | Connection | Resolution | Buttons | Power | Silent clicks | Weight
      Kestrel Glide M3 Wireless | 24.9 | Graphite | 2.4 GHz receiver | 2,400 dpi | 5 | 1 × AA | Yes | 84 g
      Kestrel Glide M7 Pro | 69.9 | Graphite; White; Sky Blue | Bluetooth | 8,000 dpi | 7 | Rechargeable | Yes | 110 g
      Norvik Drop Bluetooth | 19.9 | Rose; Sky Blue; White; Graphite | Bluetooth | 1,600 dpi | 5 | 1 × AA | Yes | 72 g
      Orbis Strike Ultralight Gaming | 89.9 | Graphite; White; Rose | 2.4 GHz receiver | 26,000 dpi | 7 | Rechargeable | No | 58 g`,
  },
  {
    categoryPath: 'Computing > Peripherals > Printers',
    illustration: PRINTER,
    nameSuffix: '{Functions} Printer',
    relatedCategories: ['Routers', 'Laptops'],
    sharedSpecs: {'Paper size': 'A4', Warranty: '2 years'},
    modelTable: `
      Model | Price | Colour | Technology | Functions | Prints in colour | Print speed | Two-sided printing | Connection | Paper tray
      Kestrel InkWell 2800 | 199; 249 | White; Graphite | Ink tank | 3-in-1; 4-in-1 | Yes | 15 ppm | Automatic | Wi-Fi, USB | 150 sheets
      Kestrel HomeJet 120 | 64.9 | White; Sage | Inkjet | 3-in-1 | Yes | 8 ppm | Manual | Wi-Fi, USB | 60 sheets
      Norvik LaserLine C40 | 379; 449 | White; Graphite | Laser | 3-in-1; 4-in-1 | Yes | 26 ppm | Automatic | Wi-Fi, Ethernet, USB | 250 sheets`,
  },
  {
    categoryPath: 'Computing > Networking & Storage > Routers',
    illustration: ROUTER,
    nameSuffix: '{Speed class} {Standard} Router',
    relatedCategories: ['External Drives', 'Printers'],
    sharedSpecs: {Security: 'WPA3', Warranty: '3 years'},
    modelTable: `
      Model | Price | Colour | Standard | Speed class | Bands | Coverage | Ethernet ports | Mesh
      Nexa Beam | 49.9; 79.9; 119 | White | Wi-Fi 6 | AX1800; AX3000; AX5400 | Dual band | 100 m²; 140 m²; 180 m² | 4 | Yes
      Nexa Beam Pro | 169; 249 | White; Midnight | Wi-Fi 7 | BE6500; BE9300 | Dual band; Tri-band | 180 m²; 240 m² | 4 | Yes
      Orbis Apex Gaming | 219; 399 | Black | Wi-Fi 6E; Wi-Fi 7 | AXE7800; BE19000 | Tri-band | 240 m² | 4 | No
      Kestrel HomeLink | 34.9; 59.9 | Black; White | Wi-Fi 6 | AX1800; AX3000 | Dual band | 100 m²; 140 m² | 4 | No`,
  },
  {
    categoryPath: 'Computing > Networking & Storage > External Drives',
    illustration: DRIVE,
    nameSuffix: '{Capacity}',
    relatedCategories: ['Cables', 'Laptops'],
    sharedSpecs: {Connector: 'USB-C'},
    modelTable: `
      Model | Price | Colour | Capacity | Drive type | Read speed | Interface | Water resistance | Weight | Warranty
      Nexa Vault Portable SSD | 64.9; 99.9; 169 | Sky Blue; Coral; Graphite | 512 GB; 1 TB; 2 TB | NVMe | 1,050 MB/s | USB 3.2 | IP55 | 58 g | 3 years
      Nexa Vault Pro SSD | 159; 249; 429 | Midnight | 1 TB; 2 TB; 4 TB | NVMe | 3,800 MB/s | USB4 | IP67 | 96 g | 5 years
      Kestrel Archive SSD | 79.9; 134; 249 | Graphite | 1 TB; 2 TB; 4 TB | SATA | 540 MB/s | USB 3.2 | None | 74 g | 2 years`,
  },
  {
    categoryPath: 'Computing > Laptop Bags',
    illustration: LAPTOP_BAG,
    nameSuffix: 'Laptop Bag {Fits screens up to}',
    relatedCategories: ['Mice', 'Power Banks'],
    sharedSpecs: {Warranty: '2 years'},
    modelTable: `
      Model | Price | Colour | Fits screens up to | Material | Volume | Pockets | Water repellent | Shoulder strap | Weight
      Meltemi Metro | 29.9; 34.9 | Teal; Graphite; Rose | 14″; 15.6″ | Recycled polyester | 8 L; 10 L | 3 | Yes | Yes | 480 g; 540 g
      Meltemi Heritage Leather | 109; 119 | Tan; Graphite | 14″; 16″ | Leather | 10 L; 12 L | 5 | No | Yes | 980 g; 1.1 kg
      Norvik AeroCase Slim | 22.9; 24.9; 27.9 | Midnight | 13.3″; 14″; 16″ | Canvas | 4 L | 2 | Yes | No | 310 g; 330 g; 380 g`,
  },
];
