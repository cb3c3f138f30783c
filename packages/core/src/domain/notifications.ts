export const NOTIFICATION_KINDS = ['absence', 'exam', 'homework', 'program', 'general'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** The channels besides the in-app list, which always gets a notification. */
export const DELIVERY_CHANNELS = ['push', 'whatsapp'] as const;
export type DeliveryChannel = (typeof DELIVERY_CHANNELS)[number];

export const UNSENT_STATUSES = ['failed', 'not_configured'] as const;
export type UnsentStatus = (typeof UNSENT_STATUSES)[number];

export const DELIVERY_STATUSES = ['sent', ...UNSENT_STATUSES] as const;
export type DeliveryStatus = (typeof DELIVERY_STATUSES)[number];

export const MAX_DELIVERY_ATTEMPTS = 8;

export const DELIVERY_FAILURE_REASONS = ['timeout', 'sender_error'] as const;
export type DeliveryFailureReason = (typeof DELIVERY_FAILURE_REASONS)[number];
