export const testLocale = {
  usesMetricSystem: () => true,
  uses24HourClock: () => true,
  getCurrency: () => 'EUR',
  getCountry: () => 'IE',
};
