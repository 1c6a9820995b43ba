/** An IANA name, such as `Europe/Lisbon`. */
export function getPhoneTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
