import { TEST_LOGINS } from './testLogins.js';

const CITY = 'Kolkata';

const REGULAR_CUSTOMER_ADDRESSES = [
  {
    label: 'Home',
    line1: 'Flat 3B, Palash Apartments',
    line2: '14/2 Dover Lane',
    area: 'Ballygunge',
    city: CITY,
    postalCode: '700029',
    landmark: 'Off Gariahat Road, north of the crossing',
    lat: 22.5219,
    lng: 88.3634,
    instructions: 'Third floor. Use the service lift beside the parking.',
  },
  {
    label: 'Ma’s house',
    line1: 'BD-212, Sector I',
    area: 'Salt Lake',
    city: CITY,
    postalCode: '700064',
    landmark: 'Behind BD Market',
    lat: 22.5951,
    lng: 88.4102,
    instructions: 'Ground floor, green gate. Ring twice, and please connect the cylinder for her.',
    contactName: 'Mitali Sen',
    contactPhone: '+919831064212',
  },
  {
    label: 'Shop',
    line1: 'Sen Sweets, 128 Bidhan Sarani',
    area: 'Shyambazar',
    city: CITY,
    postalCode: '700004',
    landmark: 'Near the five-point crossing',
    lat: 22.6003,
    lng: 88.3731,
    instructions: 'Kitchen door is in the side lane. Closed from 2 to 4 pm.',
    contactName: 'Gopal Modak',
    contactPhone: '+919831004128',
  },
  // Incomplete and without a pin: its delivery failed for a wrong address.
  { label: 'New flat', line1: 'Flat 702, Action Area I', area: 'New Town', city: CITY, postalCode: '700156' },
];

// Columns: name, line1, area, postalCode, landmark, lat, lng.
const OTHER_CUSTOMER_ROWS = [
  ['Subrata Ghosh', '41 Selimpur Road', 'Dhakuria', '700031', 'Near the level crossing', 22.5056, 88.3712],
  ['Farida Begum', '9B Nasiruddin Road', 'Park Circus', '700017', 'Near the maidan', 22.5418, 88.3648],
  ['Amit Agarwal', 'P-88, Block G', 'New Alipore', '700053', 'Near Triangular Park', 22.5102, 88.3321],
  ['Kakoli Dutta', '27 Central Road', 'Jadavpur', '700032', 'Near 8B bus stand', 22.4951, 88.3686],
  ['Joseph Gomes', '63 Ripon Street', 'Taltala', '700016', 'Above the bakery', 22.5531, 88.3602],
  ['Priya Nair', '18 Lake View Road', 'Lake Market', '700029', 'Near Vivekananda Park', 22.5165, 88.3552],
  ['Tapan Saha', '52 Bosepukur Road', 'Kasba', '700042', 'Near Sitala Mandir', 22.5192, 88.3849],
  ['Moumita Roy', '7 Hindustan Park', 'Gariahat', '700029', 'Near Basanti Devi College', 22.5183, 88.3622],
  ['Harpreet Singh', '34 Elgin Road', 'Bhowanipore', '700020', 'Near Netaji Bhawan', 22.5378, 88.3512],
  ['Debashis Pal', '22 Sadananda Road', 'Kalighat', '700026', 'Near Tapan Theatre', 22.5196, 88.3449],
  ['Nasreen Ali', '5 Bondel Road', 'Ballygunge', '700019', 'Near Ballygunge Phari', 22.5284, 88.3678],
  ['Sujata Basu', '310 Jodhpur Park', 'Jodhpur Park', '700068', 'Opposite the lake', 22.5048, 88.3637],
  ['Vikram Jain', '162/A Lake Gardens', 'Lake Gardens', '700045', 'Near the flyover', 22.5061, 88.3548],
  ['Arpita Bose', '11 Golf Club Road', 'Tollygunge', '700033', 'Beside the pharmacy', 22.4982, 88.3492],
  ['Manoj Shaw', '76 Raja Dinendra Street', 'Maniktala', '700006', 'Near the market', 22.5862, 88.3771],
  ['Rina Halder', 'P-214, Block A', 'Lake Town', '700089', 'Near the clock tower', 22.6018, 88.4052],
  ['Sourav Nandi', '48 Garfa Main Road', 'Santoshpur', '700075', 'Near Sukanta Setu', 22.4968, 88.3789],
  ['Leela Menon', '15 Judges Court Road', 'Alipore', '700027', 'Near the post office', 22.5243, 88.3334],
];

const DOOR_INSTRUCTIONS = [
  'Second floor, no lift.',
  null,
  'Call from the gate; the bell does not work.',
  'Sign in with the guard, then take the back stairs.',
];

export const CUSTOMERS = [
  { ...TEST_LOGINS.newCustomer, addresses: [] },
  { ...TEST_LOGINS.regularCustomer, addresses: REGULAR_CUSTOMER_ADDRESSES },
  ...OTHER_CUSTOMER_ROWS.map(([name, line1, area, postalCode, landmark, lat, lng], index) => {
    const instructions = DOOR_INSTRUCTIONS[index % DOOR_INSTRUCTIONS.length];
    return {
      phone: `+9198310${20_417 + index * 3571}`,
      role: 'customer',
      name,
      addresses: [{ label: 'Home', line1, area, city: CITY, postalCode, landmark, lat, lng, instructions }],
    };
  }),
];
