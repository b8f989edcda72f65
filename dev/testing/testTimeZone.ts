export const TEST_TIME_ZONE = 'Europe/Berlin';
