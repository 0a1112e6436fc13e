/** Display names by account key. An account signs in as `<key>@example.com`. */
export const ACCOUNT_NAMES = {
  customer: 'Amara Obi',
  designer: 'Léa Martin',
  folake: 'Folake Adeyemi',
  thomas: 'Thomas Hale',
  meera: 'Meera Anand',
  efua: 'Efua Mensah',
  ingrid: 'Ingrid Halden',
  priya: 'Priya Nair',
  sofia: 'Sofía Reyes',
  hannah: 'Hannah Brandt',
  mei: 'Mei Tanaka',
  zainab: 'Zainab Bello',
  grace: 'Grace Whitfield',
  noor: 'Noor Haddad',
  daniel: 'Daniel Okafor',
};

export type AccountKey = keyof typeof ACCOUNT_NAMES;
