export interface QuizPlan {
  title: string;
  /** Selects the questions whose topic id matches. */
  topicPattern: RegExp;
  classNames: string[];
  /** Days from today. */
  openDayOffset: number;
  dueDayOffset: number;
  /** Whether the student test logins have submitted it. */
  hasLoginAttempt: boolean;
}

const LGS_CLASS_NAMES = ['8-A', '8-B'];
export const QUIZ_PLANS: QuizPlan[] = [
  {
    title: 'Çarpanlar ve Katlar Tarama Testi',
    topicPattern: /lgs_math_factors/,
    classNames: LGS_CLASS_NAMES,
    openDayOffset: -20,
    dueDayOffset: -17,
    hasLoginAttempt: true,
  },
  {
    title: 'Veri Analizi Mini Test',
    topicPattern: /lgs_math_data/,
    classNames: ['8-A'],
    openDayOffset: -13,
    dueDayOffset: -11,
    hasLoginAttempt: false,
  },
  {
    title: 'TYT Sayılar Tarama Testi',
    topicPattern: /tyt_math/,
    classNames: ['12-A'],
    openDayOffset: -9,
    dueDayOffset: -5,
    hasLoginAttempt: true,
  },
  {
    title: 'Üslü İfadeler Tekrar Testi',
    topicPattern: /lgs_math_exponents/,
    classNames: LGS_CLASS_NAMES,
    openDayOffset: -6,
    dueDayOffset: -3,
    hasLoginAttempt: true,
  },
  {
    title: 'Olasılık Mini Test',
    topicPattern: /lgs_math_probability/,
    classNames: LGS_CLASS_NAMES,
    openDayOffset: -2,
    dueDayOffset: 1,
    hasLoginAttempt: true,
  },
  {
    title: 'Kareköklü İfadeler Tekrar Testi',
    topicPattern: /lgs_math_square_roots/,
    classNames: ['8-A'],
    openDayOffset: -1,
    dueDayOffset: 2,
    hasLoginAttempt: false,
  },
  {
    title: 'AYT Matematik Isınma Testi',
    topicPattern: /ayt_math/,
    classNames: ['12-A'],
    openDayOffset: -1,
    dueDayOffset: 4,
    hasLoginAttempt: false,
  },
  {
    title: 'Cebirsel İfadeler ve Denklemler',
    topicPattern: /lgs_math_(algebraic|linear)/,
    classNames: LGS_CLASS_NAMES,
    openDayOffset: 3,
    dueDayOffset: 6,
    hasLoginAttempt: false,
  },
];
