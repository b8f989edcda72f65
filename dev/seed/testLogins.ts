export const TEST_PASSWORD = 'weeklane-dev';

export const TEST_LOGINS = {
  mira: { email: 'mira@example.com', displayName: 'Mira K.', description: 'Leads a small studio' },
  jon: { email: 'jon@example.com', displayName: 'Jon O.', description: 'On Mira’s team' },
  ada: { email: 'ada@example.com', displayName: 'Ada L.', description: 'On Mira’s team' },
  teo: { email: 'teo@example.com', displayName: 'Teo S.', description: 'On Mira’s team' },
  noor: { email: 'noor@example.com', displayName: 'Noor H.', description: 'A freelancer with three client boards' },
  sam: { email: 'sam@example.com', displayName: 'Sam R.', description: 'An empty account' },
};

export type LoginName = keyof typeof TEST_LOGINS;
