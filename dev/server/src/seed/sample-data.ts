import type { TestCardName } from '../stand-ins/processor/stripe-account.ts';

export const TEST_PASSWORD = 'wirehand-dev-password';
export const ADMIN_EMAIL = 'admin@wirehand.test';
export const STAFF_EMAIL = 'staff@mission.test';

export interface SampleShop {
  email: string;
  ownerName: string;
  legalName: string;
  address: string;
  cardName: TestCardName;
  description: string;
}

export const SAMPLE_SHOPS = {
  mission: {
    email: 'owner@mission.test',
    ownerName: 'Dana Reyes',
    legalName: 'Mission Electric',
    address: '1200 Folsom St, San Francisco, CA 94103',
    cardName: 'pm_card_visa',
    description: 'Owner with six weeks of jobs',
  },
  bayline: {
    email: 'owner@bayline.test',
    ownerName: 'Linh Nguyễn',
    legalName: 'Bayline Power & Light',
    address: '455 Hegenberger Rd, Oakland, CA 94621',
    cardName: 'pm_card_mastercard',
    description: 'Owner with a failed payment',
  },
  pena: {
    email: 'owner@pena.test',
    ownerName: 'Paul Peña',
    legalName: 'Peña Electric, Inc.',
    address: '88 S 4th St, San Jose, CA 95112',
    cardName: 'pm_card_visa',
    description: 'Owner waiting for review',
  },
  obrien: {
    email: 'owner@obrien.test',
    ownerName: "Kate O'Brien",
    legalName: "O'Brien Wiring",
    address: '310 Petaluma Blvd, Petaluma, CA 94952',
    cardName: 'pm_card_visa',
    description: 'Owner asked to make changes',
  },
  delta: {
    email: 'owner@delta.test',
    ownerName: 'Ray Coleman',
    legalName: 'Delta Voltage Co.',
    address: '2020 Waterloo Rd, Stockton, CA 95205',
    cardName: 'pm_card_visa',
    description: 'Owner suspended for an expired license',
  },
} satisfies Record<string, SampleShop>;

export const TEST_LOGINS = [
  { email: ADMIN_EMAIL, description: 'Admin' },
  ...Object.values(SAMPLE_SHOPS),
  { email: STAFF_EMAIL, description: 'Staff at Mission Electric' },
];

export const SAMPLE_TRAINEES = [
  'Marco D',
  'Aisha K',
  'Tyler B',
  'Sofia R',
  'Jamal W',
  'Priya S',
  'Owen L',
  'Bao T',
];

export const SAMPLE_SITES = [
  {
    title: 'Office lighting retrofit',
    address: '1455 Market St, San Francisco, CA 94103',
    lat: 37.77565,
    lng: -122.41801,
    details: 'Swap 120 troffers for LED panels on two floors.',
  },
  {
    title: 'Restaurant rough-in',
    address: '2301 Mission St, San Francisco, CA 94110',
    lat: 37.76009,
    lng: -122.41889,
    details: 'Bend and hang EMT, set boxes and pull branch circuits.',
  },
  {
    title: 'EV chargers, parking level 2',
    address: '250 King St, San Francisco, CA 94107',
    lat: 37.77752,
    lng: -122.39323,
    details: 'Run conduit and pull feeders for eight chargers.',
  },
  {
    title: 'Warehouse high bays',
    address: '7200 Edgewater Dr, Oakland, CA 94621',
    lat: 37.74735,
    lng: -122.20584,
    details: 'Replace high bay fixtures from a scissor lift.',
  },
  {
    title: 'Panel upgrade, 12 units',
    address: '640 Eddy St, San Francisco, CA 94109',
    lat: 37.78349,
    lng: -122.41822,
    details: 'Label circuits, strip old panels and help land the new ones.',
  },
];
