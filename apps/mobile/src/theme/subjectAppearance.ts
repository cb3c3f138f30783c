import type { LucideIcon } from 'lucide-react-native';
import Atom from 'lucide-react-native/icons/atom';
import BookOpen from 'lucide-react-native/icons/book-open';
import Dna from 'lucide-react-native/icons/dna';
import Earth from 'lucide-react-native/icons/earth';
import Feather from 'lucide-react-native/icons/feather';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Landmark from 'lucide-react-native/icons/landmark';
import Languages from 'lucide-react-native/icons/languages';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Sigma from 'lucide-react-native/icons/sigma';
import type { ColorName } from './colors';

export interface SubjectAppearance {
  icon: LucideIcon;
  color: ColorName;
}

const APPEARANCES_BY_DISCIPLINE: Record<string, SubjectAppearance> = {
  turkish: { icon: BookOpen, color: 'pink' },
  literature: { icon: Feather, color: 'pink' },
  math: { icon: Sigma, color: 'blue' },
  science: { icon: FlaskConical, color: 'teal' },
  physics: { icon: Atom, color: 'cyan' },
  chemistry: { icon: FlaskConical, color: 'teal' },
  biology: { icon: Dna, color: 'violet' },
  history: { icon: Landmark, color: 'amber' },
  geography: { icon: Earth, color: 'teal' },
  philosophy: { icon: Lightbulb, color: 'cyan' },
  religion: { icon: ScrollText, color: 'violet' },
  english: { icon: Languages, color: 'cyan' },
};

/** A subject id is `<exam type>_<discipline>[_<number>]`; a discipline looks the same in every exam type. */
export function getSubjectAppearance(subjectId: string): SubjectAppearance {
  const [, discipline = ''] = subjectId.split('_');
  const appearance = APPEARANCES_BY_DISCIPLINE[discipline];
  if (!appearance) throw new RangeError(`subjectId "${subjectId}" has no appearance`);
  return appearance;
}
