/** Writes a Turkish E.164 number as `0532 123 45 67`, and leaves any other number unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+90(\d{3})(\d{3})(\d{2})(\d{2})$/, '0$1 $2 $3 $4');
}
