import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { getStrengthLevel, type StrengthLevel } from '@netrota/core/domain/successRate';
import type { Tone } from './colors';

export const STRENGTH_APPEARANCES: Record<StrengthLevel, { tone: Tone; icon: LucideIcon }> = {
  weak: { tone: 'error', icon: TriangleAlert },
  medium: { tone: 'warning', icon: CircleMinus },
  strong: { tone: 'success', icon: CircleCheck },
};

export function getStrengthTone(successPercent: number): Tone {
  return STRENGTH_APPEARANCES[getStrengthLevel(successPercent)].tone;
}
