export const TEST_LOGINS = {
  newCustomer: {
    phone: '+919830011111',
    role: 'customer',
    name: 'Rohan Mitra',
    description: 'No address or booking yet',
  },
  regularCustomer: {
    phone: '+919830022222',
    role: 'customer',
    name: 'Ananya Sen',
    description: 'Four addresses and a year of bookings',
  },
  firstDriver: {
    phone: '+919830033333',
    role: 'driver',
    name: 'Ravi Das',
    employeeCode: 'D-014',
    vehicleNumber: 'WB 03 D 4821',
    description: 'Part-way through the day’s deliveries',
  },
  secondDriver: {
    phone: '+919830044444',
    role: 'driver',
    name: 'Imran Sheikh',
    employeeCode: 'D-021',
    vehicleNumber: 'WB 19 K 7306',
    description: 'Two stops, not started',
  },
};
