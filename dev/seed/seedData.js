// A time is [days from today, 'HH:MM'] in the local time zone.

const COMPANY = { code: 'REDROCK', name: 'Red Rock Hauling' };
const PASSWORD = 'gravel-2041';

const DRIVERS = {
  withLoads: {
    username: 'm.ortega',
    displayName: 'Marisol Ortega',
    email: 'm.ortega@example.com',
    truckNumber: 'T-214',
  },
  withoutLoads: {
    username: 'd.walker',
    displayName: 'Dale Walker',
    email: 'd.walker@example.com',
    truckNumber: 'T-108',
  },
};

const QUARRY = {
  name: 'Cedar Ridge Quarry',
  address: '4100 Quarry Rd, Georgetown, TX',
  lat: 30.6021,
  lng: -97.7003,
};

const STONE_JOB = {
  jobName: 'Route 29 Phase 2',
  material: '#57 Crushed stone',
  quantity: 22,
  unit: 'ton',
  pickup: QUARRY,
  delivery: {
    name: 'Route 29 widening, Gate B',
    address: '18200 W Hwy 29, Liberty Hill, TX',
    lat: 30.6649,
    lng: -97.8876,
  },
  contactNote: 'Site office',
  contactPhone: '(512) 555-0142',
};

const SAND_JOB = {
  jobName: 'Oak Hollow homes',
  material: 'Concrete sand',
  quantity: 14,
  unit: 'yd3',
  pickup: {
    name: 'Brushy Creek Sand Pit',
    address: '905 County Rd 137, Hutto, TX',
    lat: 30.5169,
    lng: -97.5561,
  },
  delivery: {
    name: 'Oak Hollow, Lot 14',
    address: '220 Oak Hollow Dr, Leander, TX',
    lat: 30.5788,
    lng: -97.8531,
  },
};

// The delivery site has no coordinates, so the app navigates by address.
const BASE_JOB = {
  jobName: 'Northgate parking lot',
  material: 'Flex base',
  quantity: 66,
  unit: 'ton',
  pickup: QUARRY,
  delivery: { name: 'Northgate Plaza', address: '1450 N Austin Ave, Georgetown, TX' },
};

// In the order of assignment. The message for the last load stays unread.
const LOADS = [
  {
    ...STONE_JOB,
    loadNumber: 'L-2030',
    scheduledAt: [-3, '10:30'],
    statusTimes: { loaded: [-3, '10:48'], delivered: [-3, '11:35'] },
  },
  {
    ...STONE_JOB,
    loadNumber: 'L-2031',
    scheduledAt: [-3, '13:30'],
    statusTimes: { loaded: [-3, '13:38'], delivered: [-3, '14:20'] },
  },
  {
    ...STONE_JOB,
    loadNumber: 'L-2033',
    scheduledAt: [-3, '15:00'],
    statusTimes: { loaded: [-3, '15:10'], delivered: [-3, '15:55'] },
  },
  {
    ...SAND_JOB,
    loadNumber: 'L-2036',
    scheduledAt: [-3, '16:15'],
    cancelReason: 'Rain delay at the site.',
  },
  { ...SAND_JOB, loadNumber: 'L-2037', scheduledAt: [-1, '15:30'] },
  {
    ...STONE_JOB,
    loadNumber: 'L-2039',
    scheduledAt: [0, '05:00'],
    statusTimes: { loaded: [0, '05:09'], delivered: [0, '05:48'] },
  },
  {
    ...STONE_JOB,
    loadNumber: 'L-2040',
    scheduledAt: [0, '06:15'],
    statusTimes: { loaded: [0, '06:24'], delivered: [0, '07:02'] },
  },
  {
    ...STONE_JOB,
    loadNumber: 'L-2041',
    scheduledAt: [0, '07:30'],
    dispatchNote: 'Use the east gate. Spotter meets you there.',
    statusTimes: { loaded: [0, '07:42'] },
  },
  {
    ...BASE_JOB,
    loadNumber: 'L-2043',
    scheduledAt: [0, '13:00'],
    dispatchNote: 'Three trips. Dump behind the light poles.',
  },
  { ...STONE_JOB, loadNumber: 'L-2044', scheduledAt: [1, '06:30'] },
  { ...SAND_JOB, loadNumber: 'L-2045', scheduledAt: [2, '08:00'], quantity: 2, unit: 'load' },
  { ...SAND_JOB, loadNumber: 'L-2042', scheduledAt: [0, '10:15'] },
];

const TARE_TONS = 13.65;

const TICKETS = [
  {
    ticketNumber: '447655',
    capturedAt: [-4, '14:05'],
    grossTons: 34.9,
    material: 'Fill dirt',
    pickupText: 'Wolf Ranch stockpile',
    deliveryText: 'Red Rock yard',
    isApproved: true,
  },
  {
    ticketNumber: '447820',
    loadNumber: 'L-2030',
    capturedAt: [-3, '10:50'],
    grossTons: 36.05,
    isApproved: true,
  },
  {
    ticketNumber: '447871',
    loadNumber: 'L-2031',
    capturedAt: [-3, '13:40'],
    grossTons: 36.7,
    isApproved: true,
  },
  {
    ticketNumber: '447902',
    loadNumber: 'L-2033',
    capturedAt: [-3, '15:12'],
    grossTons: 35.75,
    photoCount: 2,
    rejectReason: 'Net weight is cut off in the photo.',
  },
  {
    ticketNumber: '448174',
    loadNumber: 'L-2039',
    capturedAt: [0, '05:11'],
    grossTons: 35.55,
    isApproved: true,
  },
  { ticketNumber: '448190', loadNumber: 'L-2040', capturedAt: [0, '06:26'], grossTons: 36.59 },
  { ticketNumber: '448213', loadNumber: 'L-2041', capturedAt: [0, '07:44'], grossTons: 36.23 },
];

const UNREAD_MESSAGE = {
  loadNumber: 'L-2041',
  title: 'Gate change',
  body: 'Gate A is closed for paving. Come in by Gate B.',
};

module.exports = {
  COMPANY,
  DRIVERS,
  LOADS,
  PASSWORD,
  STONE_JOB,
  TARE_TONS,
  TICKETS,
  UNREAD_MESSAGE,
};
