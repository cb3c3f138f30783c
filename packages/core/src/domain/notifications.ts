export const NOTIFICATION_KINDS = ['absence', 'exam', 'homework', 'program', 'general'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** The channels besides the in-app list, which always gets a notification. */
export const DELIVERY_CHANNELS = ['push', 'whatsapp'] as const;
export type DeliveryChannel = (typeof DELIVERY_CHANNELS)[number];

export const DELIVERY_STATUSES = ['sent', 'retrying', 'failed', 'not_configured'] as const;
export type DeliveryStatus = (typeof DELIVERY_STATUSES)[number];

export const DELIVERY_FAILURE_REASONS = ['timeout', 'sender_error'] as const;
export type DeliveryFailureReason = (typeof DELIVERY_FAILURE_REASONS)[number];
