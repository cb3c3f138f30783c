export function useTaskQueueReplay(): void {}
