/** Accounts that the development seed creates. */
export const testLogins = {
  admin: { email: 'admin@westcoast.example', displayName: 'Ruth Okafor' },
  manager: { email: 'manager@westcoast.example', displayName: 'Dylan Morgan' },
  staff: { email: 'staff@westcoast.example', displayName: 'Lena Górska' },
};

export type TestRole = keyof typeof testLogins;
