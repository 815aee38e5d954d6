import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { BODY_MARK } from '@/device/dialer';
import { phoneRegion } from '@/device/region';

export const callLink = (phone: string): string => `tel:${phone}`;

/** Some SMS apps misread a link with a text, so there is none unless one is given. */
export const messageLink = (phone: string, text?: string): string =>
  text ? `sms:${phone}${BODY_MARK}body=${encodeURIComponent(text)}` : `sms:${phone}`;

/** A stored number as people write it: with its country code only when it is abroad. */
export function phoneText(phone: string): string {
  const number = parsePhoneNumberFromString(phone);
  if (!number) return phone;
  return number.country === phoneRegion() ? number.formatNational() : number.formatInternational();
}
