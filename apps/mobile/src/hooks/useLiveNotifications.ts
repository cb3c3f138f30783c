export function useLiveNotifications(): void {}
