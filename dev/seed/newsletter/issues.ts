export interface DemoIssue {
  title: string;
  introduction: string;
  /** The two ends of the cover's gradient, both dark enough for white text. */
  coverColours: readonly [string, string];
  coverProductName: string;
  productsHeading: string;
  productNames: readonly string[];
  tip: {title: string; text: string};
}

/** One issue for each week, newest first. */
export const DEMO_ISSUES: readonly DemoIssue[] = [
  {
    title: 'Big screen week: cinema comes home',
    introduction:
      'Our best-selling television is at its lowest price in months. Add a soundbar, dim the lights and stay in.',
    coverColours: ['#312E81', '#5B4FE9'],
    coverProductName: 'Helion Vista 55″ 4K QLED Smart TV',
    productsHeading: 'Complete the living room',
    productNames: [
      'Sonara Stage 3.1 Soundbar Graphite',
      'Sonara Quiet 700 Wireless ANC Headphones Indigo',
      'Orbis Strike Wireless Controller',
      'Helion Cinema 55″ 4K OLED Smart TV',
    ],
    tip: {
      title: 'Which size suits your sofa?',
      text: 'Measure from the sofa to the wall in centimetres and divide by four. At 220 cm, that makes a 55″ screen just right for 4K films.',
    },
  },
  {
    title: 'Just landed: vinyl, drones and a new Polar',
    introduction:
      'The shelves have had a refresh. Start with the Orpheus, a walnut-toned turntable that plugs straight into the speakers you already own.',
    coverColours: ['#134E4A', '#0F766E'],
    coverProductName: 'Lyra Orpheus Turntable Tan',
    productsHeading: 'Also new this week',
    productNames: [
      'Norvik Polar 5G 256 GB Sage',
      'Optera Aeolus Mini Drone Starter Kit Coral',
      'Sonara Drift Pro ANC Earbuds Midnight',
      'Lumio Pulse 3 Steel LTE 42 mm Sand',
    ],
    tip: {
      title: 'Keep your records quiet',
      text: 'Give the turntable a shelf of its own, away from the speakers, and brush each side before you lower the needle.',
    },
  },
  {
    title: 'A desk you will want to sit at',
    introduction:
      'Eighteen hours of battery, an OLED screen and just 1.2 kg. Meet the laptop our own staff keep buying, and what goes with it.',
    coverColours: ['#172554', '#1D4ED8'],
    coverProductName: 'Norvik AeroBook 14 OLED 16 GB / 512 GB',
    productsHeading: 'Build your setup',
    productNames: [
      'Kestrel Studio View 27″ 4K Monitor',
      'Kestrel Type 65 Mechanical Keyboard (GR) Sage',
      'Kestrel Glide M3 Wireless Mouse',
      'Meltemi Metro Laptop Bag 14″ Teal',
    ],
    tip: {
      title: 'How much memory do you need?',
      text: '8 GB covers browsing and documents. Choose 16 GB if you live with dozens of tabs open, and 32 GB for video editing.',
    },
  },
  {
    title: 'The perfect freddo, made at home',
    introduction:
      'A double shot, plenty of ice and no queue. Here is the kit for slow mornings and quick dinners.',
    coverColours: ['#431407', '#9A3412'],
    coverProductName: 'Aroma Crema Espresso Machine Sand',
    productsHeading: 'Worth the counter space',
    productNames: [
      'Thalia Crisp Air Fryer 5 L Black',
      'Aroma Retro Kettle 1.7 L Coral',
      'Aroma Crema Barista Espresso Machine Sage',
      'Lyra Veranda Portable Speaker Teal',
    ],
    tip: {
      title: 'The secret is in the foam',
      text: 'Stir the sugar into the espresso while it is hot, then whisk it with two ice cubes for ten seconds before you pour it over a full glass of ice.',
    },
  },
  {
    title: 'Pack light for a weekend away',
    introduction:
      'A camera that fits a jacket pocket, and four more things that earn their room on the ferry.',
    coverColours: ['#4A044E', '#A21CAF'],
    coverProductName: 'Optera M20 Camera with 16–50 mm Lens Silver',
    productsHeading: 'In our bag',
    productNames: [
      'Sonara Roam 4 Portable Speaker',
      'Lumio Nova 8 Pro 5G 256 GB Lavender',
      'Lumio Slate 10.9″ Tablet 128 GB Sky Blue',
      'Ampera Weave USB-C Cable 2 m Coral',
    ],
    tip: {
      title: 'No signal on deck?',
      text: 'The whole catalogue is saved on your phone, so you can compare prices and specifications in the middle of the Aegean.',
    },
  },
];
