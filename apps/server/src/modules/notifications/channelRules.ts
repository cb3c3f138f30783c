import type { UserRole } from '@netrota/core/domain/users';
import { institutions } from '../../db/schema/institutions';
import { users } from '../../db/schema/people';

export interface ChannelSettings {
  role: UserRole;
  phone: string | null;
  notificationsEnabled: boolean;
  messagingAllowed: boolean;
  whatsappAllowed: boolean;
}

/** Selects `ChannelSettings` from `users` joined with `institutions`. */
export const channelSettingColumns = {
  role: users.role,
  phone: users.phone,
  notificationsEnabled: users.notificationsEnabled,
  messagingAllowed: institutions.messagingAllowed,
  whatsappAllowed: institutions.whatsappAllowed,
};

/** Also decides whether the phone shows a local notification. */
export function isPushAllowed({ role, notificationsEnabled, messagingAllowed }: ChannelSettings): boolean {
  return notificationsEnabled && (role !== 'parent' || messagingAllowed);
}

/** The number to which a WhatsApp message may go, or `null` if none may be sent. */
export function getWhatsAppPhone({
  role,
  phone,
  messagingAllowed,
  whatsappAllowed,
}: ChannelSettings): string | null {
  return role === 'parent' && messagingAllowed && whatsappAllowed ? phone : null;
}
