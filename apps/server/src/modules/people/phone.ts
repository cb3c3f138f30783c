import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** Returns `phone` in E.164, or `null` if it is invalid. A number without a country code is Turkish. */
export function normalizePhone(phone: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(phone.trim(), { defaultCountry: 'TR', extract: false });
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}
