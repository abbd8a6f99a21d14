export interface TestLogin {
  email: string;
  password: string;
  name: string;
  phone: string;
  description: string;
}

/** Accounts of the demo shop. Only the first has a saved address and past orders. */
export const TEST_LOGINS: readonly [TestLogin, TestLogin] = [
  {
    email: 'eleni@example.com',
    password: 'olive-harbour-24',
    name: 'Eleni Papadaki',
    phone: '+30 690 000 0124',
    description: 'Saved address and past orders',
  },
  {
    email: 'nikos@example.com',
    password: 'lemon-ferry-57',
    name: 'Nikos Andreou',
    phone: '+30 690 000 0157',
    description: 'New customer',
  },
];
