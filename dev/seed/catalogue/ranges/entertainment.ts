import {
  EARBUDS,
  HEADPHONES,
  SOUNDBAR,
  SPEAKER,
  TURNTABLE,
} from '../../illustrations/products/audio';
import {CAMERA, DRONE} from '../../illustrations/products/cameras';
import {TELEVISION} from '../../illustrations/products/computers';
import {CONSOLE, CONTROLLER} from '../../illustrations/products/gaming';
import type {ProductRange} from '../productRange';

export const ENTERTAINMENT_RANGES: ProductRange[] = [
  {
    categoryPath: 'TV & Audio > Televisions',
    illustration: TELEVISION,
    nameSuffix: '{Screen size} {Resolution} {Panel} Smart TV',
    relatedCategories: ['Soundbars', 'Consoles', 'Routers'],
    sharedSpecs: {Tuner: 'DVB-T2, DVB-S2', Warranty: '2 years'},
    modelTable: `
      Model | Price | Colour | Screen size | Resolution | Panel | Refresh rate | HDR | HDMI ports | Sound output | Energy class
      Helion Vista | 479; 579; 699; 899; 1299 | Sand | 43″; 50″; 55″; 65″; 75″ | 4K | QLED | 120 Hz | HDR10+ | 4 | 40 W | E
      Helion Cinema | 1049; 1299; 1799; 2799 | Black | 48″; 55″; 65″; 77″ | 4K | OLED | 144 Hz | HDR10+ | 4 | 60 W | F
      Helion Everyday | 169; 229; 289; 369 | Graphite | 32″; 40″; 43″; 55″ | Full HD; Full HD; 4K; 4K | LED | 60 Hz | HDR10 | 2 | 16 W | E
      Lumio Halo | 799; 1099; 1599; 3299 | Silver | 55″; 65″; 75″; 85″ | 4K; 4K; 4K; 8K | Mini LED | 144 Hz | HDR10+ | 4 | 60 W | F; F; F; G
      Norvik Horizon | 329; 399; 449; 599 | Midnight | 43″; 50″; 55″; 65″ | 4K | LED | 60 Hz | HDR10 | 3 | 20 W | D
      Norvik Gallery | 849; 999; 1349 | White | 50″; 55″; 65″ | 4K | QLED | 120 Hz | HDR10+ | 4 | 40 W | E
      Lumio Aurora | 1199; 1649; 2499 | Graphite | 55″; 65″; 77″ | 4K | OLED | 120 Hz | HDR10+ | 4 | 40 W | F`,
  },
  {
    categoryPath: 'TV & Audio > Personal Audio > Headphones',
    illustration: HEADPHONES,
    nameSuffix: 'Headphones',
    relatedCategories: ['Chargers', 'Turntables', 'Cables'],
    sharedSpecs: {Microphone: 'Built in', Warranty: '2 years'},
    modelTable: `
      Model | Price | Colour | Fit | Connection | Noise cancelling | Battery life | Driver | Foldable | Weight
      Sonara Quiet 700 Wireless ANC | 229 | Indigo; Black; Sand | Over-ear | Bluetooth 5.4 | Adaptive | 40 h | 40 mm | Yes | 250 g
      Sonara Lite 200 | 20 | Teal | On-ear | Bluetooth 5.3 | None | 20 h | 32 mm | Yes | 150 g
      Sonara Quiet 400 Wireless | 99.9 | Black; Rose; Teal | Over-ear | Bluetooth 5.3 | Active | 50 h | 40 mm | Yes | 230 g
      Lyra Reference One | 349 | Sand; Black | Over-ear | Bluetooth 5.4 | Adaptive | 30 h | 50 mm | No | 310 g
      Lumio Groove | 49.9 | Coral; Indigo; Rose | On-ear | Bluetooth 5.3 | None | 50 h | 32 mm | Yes | 170 g
      Orbis Recon Gaming | 119 | Black; Coral | Over-ear | 2.4 GHz receiver | None | 30 h | 50 mm | No | 290 g`,
  },
  {
    categoryPath: 'TV & Audio > Personal Audio > Earbuds',
    illustration: EARBUDS,
    nameSuffix: 'Earbuds',
    relatedCategories: ['Smartphones', 'Chargers'],
    sharedSpecs: {'Charging port': 'USB-C', Warranty: '2 years'},
    modelTable: `
      Model | Price | Colour | Noise cancelling | Battery life | Battery life with case | Connection | Water resistance | Wireless charging
      Sonara Drift Pro ANC | 159 | White; Midnight; Sage | Adaptive | 9 h | 36 h | Bluetooth 5.4 | IP55 | Yes
      Sonara Drift 2 | 79.9 | White; Midnight; Lavender | Active | 7 h | 30 h | Bluetooth 5.3 | IPX4 | No
      Lumio Nova Wireless | 59.9 | Lavender; White; Midnight | Active | 7 h | 28 h | Bluetooth 5.3 | IPX4 | Yes
      Kestrel Stride Sport | 29.9 | Sage; Midnight | None | 6 h | 24 h | Bluetooth 5.3 | IP67 | No`,
  },
  {
    categoryPath: 'TV & Audio > Personal Audio > Portable Speakers',
    illustration: SPEAKER,
    nameSuffix: 'Portable Speaker',
    relatedCategories: ['Power Banks', 'Chargers'],
    sharedSpecs: {'Charging port': 'USB-C', Warranty: '2 years'},
    modelTable: `
      Model | Price | Colour | Power | Battery life | Water resistance | Connection | Stereo pairing | Weight
      Sonara Roam 4 | 100 | Coral | 30 W | 16 h | IP67 | Bluetooth 5.3 | Yes | 620 g
      Sonara Roam Mini | 39.9 | Teal; Coral; Indigo; Black | 8 W | 10 h | IP67 | Bluetooth 5.3 | No | 240 g
      Sonara Roam Max | 219 | Black; Teal; Indigo | 80 W | 24 h | IP67 | Bluetooth 5.4 | Yes | 2.1 kg
      Lyra Veranda | 169 | Sand; Black; Teal | 40 W | 20 h | IPX4 | Wi-Fi, Bluetooth 5.4 | Yes | 1.2 kg`,
  },
  {
    categoryPath: 'TV & Audio > Home Audio > Soundbars',
    illustration: SOUNDBAR,
    nameSuffix: '{Channels} Soundbar',
    relatedCategories: ['Televisions', 'Turntables'],
    sharedSpecs: {Warranty: '2 years'},
    modelTable: `
      Model | Price | Colour | Channels | Power | Subwoofer | Spatial audio | TV connection | Wireless | Width
      Sonara Stage | 179; 279; 449 | Graphite; White | 2.1; 3.1; 5.1 | 200 W; 320 W; 500 W | Wireless | No; Yes; Yes | HDMI eARC | Wi-Fi, Bluetooth | 86 cm; 98 cm; 112 cm
      Helion Cinema Bar | 599; 849 | Black | 5.1.2; 7.1.4 | 560 W; 720 W | Wireless | Yes | HDMI eARC | Wi-Fi, Bluetooth | 122 cm
      Helion Everyday | 99.9 | Black | 2.1 | 120 W | Wired | No | HDMI ARC | Bluetooth | 76 cm`,
  },
  {
    categoryPath: 'TV & Audio > Home Audio > Turntables',
    illustration: TURNTABLE,
    nameSuffix: 'Turntable',
    relatedCategories: ['Headphones', 'Portable Speakers'],
    sharedSpecs: {Warranty: '2 years'},
    modelTable: `
      Model | Price | Colour | Drive | Speeds | Operation | Cartridge | Bluetooth | Built-in preamp
      Lyra Orpheus | 329 | Tan; Black; White | Belt | 33, 45 rpm | Manual | Moving magnet | No | Yes
      Lyra Orpheus Signature | 699 | Tan; Black | Direct | 33, 45, 78 rpm | Manual | Moving coil | No | No
      Sonara Revive Bluetooth | 169 | Teal; White; Black | Belt | 33, 45 rpm | Automatic | Moving magnet | Yes | Yes`,
  },
  {
    categoryPath: 'Gaming > Controllers',
    illustration: CONTROLLER,
    nameSuffix: 'Controller',
    relatedCategories: ['Consoles', 'Headphones', 'Cables'],
    sharedSpecs: {'Charging port': 'USB-C', Warranty: '2 years'},
    modelTable: `
      Model | Price | Colour | Works with | Connection | Sticks | Battery life | Rear buttons | Weight
      Orbis Strike Wireless | 59.9 | Indigo | Orbis Arc, PC | Bluetooth | Analogue | 20 h | 0 | 270 g
      Orbis Strike Elite | 149 | Black; White; Indigo | Orbis Arc, PC | Bluetooth, 2.4 GHz | Hall effect | 30 h | 4 | 320 g
      Kestrel Play | 34.9 | Coral; Teal; White; Black | PC, phones | Bluetooth | Analogue | 15 h | 0 | 210 g
      Kestrel Play Pro | 54.9 | Teal; Black; Coral | PC, phones | Bluetooth, 2.4 GHz | Hall effect | 20 h | 2 | 245 g`,
  },
  {
    categoryPath: 'Gaming > Consoles',
    illustration: CONSOLE,
    nameSuffix: 'Console {Storage}',
    relatedCategories: ['Controllers', 'Televisions', 'Headphones'],
    sharedSpecs: {'In the box': 'One wireless controller', Warranty: '2 years'},
    modelTable: `
      Model | Price | Colour | Storage | Resolution | Frame rate | Disc drive | Memory | Ray tracing
      Orbis Arc 5 | 499; 579 | White | 1 TB; 2 TB | 4K | 120 fps | Yes | 16 GB | Yes
      Orbis Arc 5 Digital | 379; 429 | White; Indigo | 512 GB; 1 TB | QHD | 120 fps | No | 12 GB | No
      Orbis Arc 5 Pro | 749; 879 | Black; White | 2 TB; 4 TB | 8K | 120 fps | Yes | 24 GB | Yes`,
  },
  {
    categoryPath: 'Cameras & Drones > Mirrorless Cameras',
    illustration: CAMERA,
    nameSuffix: 'Camera with {Lens} Lens',
    relatedCategories: ['External Drives', 'Power Banks', 'Drones'],
    sharedSpecs: {Viewfinder: 'Electronic', Warranty: '2 years'},
    modelTable: `
      Model | Price | Colour | Sensor | Resolution | Lens | Video | Stabilisation | Burst rate | Body weight
      Optera M20 | 699; 849 | Silver; Black; Tan | APS-C | 24 MP | 16–50 mm; 18–135 mm | 4K 30 fps | In lens | 11 fps | 380 g
      Optera M70 Classic | 1299; 1399 | Silver; Tan | APS-C | 40 MP | 35 mm; 16–50 mm | 4K 60 fps | In body | 15 fps | 480 g
      Optera F1 Pro | 2399; 2999 | Black | Full frame | 45 MP | 50 mm; 24–105 mm | 8K 30 fps | In body | 30 fps | 690 g`,
  },
  {
    categoryPath: 'Cameras & Drones > Drones',
    illustration: DRONE,
    nameSuffix: 'Drone {Kit} Kit',
    relatedCategories: ['External Drives', 'Power Banks'],
    sharedSpecs: {'Return to home': 'Automatic', Warranty: '2 years'},
    modelTable: `
      Model | Price | Colour | Kit | Batteries | Video | Flight time | Range | Obstacle sensing | EU class | Weight
      Optera Aeolus Mini | 349; 469 | White; Coral | Starter; Explorer | 1; 3 | 4K 30 fps | 31 min | 6 km | Downward | C0 | 246 g
      Optera Aeolus 3 | 949; 1199 | Graphite; White | Starter; Explorer | 1; 3 | 4K 60 fps | 45 min | 10 km | All directions | C1 | 720 g
      Kestrel Hover | 149; 199 | Graphite | Starter; Explorer | 1; 3 | Full HD 60 fps | 18 min | 2 km | None | C0 | 180 g`,
  },
];
