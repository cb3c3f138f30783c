import type { Clock } from '../dependencies';

export const systemClock: Clock = { getCurrentTime: () => new Date() };
