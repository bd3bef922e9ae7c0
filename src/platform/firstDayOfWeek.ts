import type { Weekday } from './locale';

// The week data of Unicode CLDR 48. Neither Hermes nor react-native-localize exposes it.
const SUNDAY_COUNTRIES = `
  AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH
  MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW`
  .trim()
  .split(/\s+/);
const SATURDAY_COUNTRIES = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'.split(' ');
const FRIDAY_COUNTRIES = ['MV'];

/** `countryCode` is ISO 3166-1 alpha-2. An unknown code gives Monday, as in CLDR. */
export function getFirstDayOfWeek(countryCode: string): Weekday {
  if (SUNDAY_COUNTRIES.includes(countryCode)) {
    return 0;
  }
  if (SATURDAY_COUNTRIES.includes(countryCode)) {
    return 6;
  }
  return FRIDAY_COUNTRIES.includes(countryCode) ? 5 : 1;
}
