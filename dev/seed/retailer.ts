import type {Retailer} from '@voltagora/domain';

const TERMS_OF_USE = `# Who we are

Voltagora is run by Voltagora Electronics S.A., Ermou 18, 105 63 Athens. These terms apply whenever you use the app or place an order through it.

# Your account

You can browse, scan and save favourites without an account. To order, you need an account and must be 18 or older. Keep your password to yourself, and tell us at once if you think that someone else has used it.

# Prices and availability

Prices are in euros and include VAT. Without a connection, the app shows the prices from its last update, with the date. We check every price again when you order, and ask you to confirm any that has changed.

A web offer lasts until the end of its last day, Greek time, or until stock runs out. The crossed-out price beside an offer is our lowest price in the 30 days before it began.

# Orders and payment

Your order becomes binding when we confirm it. You pay the courier in cash on delivery. The delivery and cash on delivery fees are shown before you place the order.

Choose a receipt or an invoice at checkout. The document is ready in the app once your order has shipped.

# Delivery

We deliver throughout Greece, usually in one to three working days on the mainland and in up to five on the islands. Please check the parcel for damage before you accept it.

# Returns

You may change your mind within 14 days of delivery, without giving a reason. Bring the product to any of our stores, complete and in good condition, or contact us to arrange collection. We refund you within 14 days of hearing from you.

# Guarantee

Every product has a legal guarantee of two years. A longer manufacturer's warranty, where there is one, is listed in the product's specifications.

# Your data

We use your name, address and contact details to deliver your orders and to issue their documents. Push notifications and cloud backup stay off until you switch them on. Your location is used only on your phone, to find the nearest store. You can delete your account in the app at any time.

# Questions and complaints

Write to support@voltagora.example or call us, and we will answer within two working days. Greek law governs these terms, and nothing in them limits your rights as a consumer.`;

export const DEMO_RETAILER: Retailer = {
  contact: {
    phone: '+30 210 000 0100',
    email: 'support@voltagora.example',
    hours: 'Mon–Sat, 09:00–21:00',
    socialLinks: [
      {name: 'Facebook', url: 'https://facebook.example/voltagora'},
      {name: 'Instagram', url: 'https://instagram.example/voltagora'},
    ],
  },
  seller: {
    legalName: 'Voltagora Electronics S.A.',
    address: 'Ermou 18, 105 63 Athens',
    taxId: '999000111',
    taxOffice: 'FAE Athinon',
  },
  vatRatePercent: 24,
  terms: TERMS_OF_USE,
  appVersions: {
    latest: '1.0.0',
    minimum: '1.0.0',
    androidStoreUrl: 'https://voltagora.example/app/android',
    iosStoreUrl: 'https://voltagora.example/app/ios',
  },
};
