import { combineLabels, createLabelLookup, type LabelEntry } from './labels';

export const STUDENT_PREFIXES = ['', 'öğrenci', 'öğrencinin', 'öğr', 'student'];
export const NAME_LABELS = [
  ...combineLabels(['ad', 'adı', 'isim'], ['', 'soyad', 'soyadı', 'soyisim', 've soyad', 've soyadı']),
  ...combineLabels(['', 'full', 'first', 'given'], ['name']),
];
export const SURNAME_LABELS = ['soyad', 'soyadı', 'soyisim', 'surname', 'last name', 'family name'];
export const EMAIL_LABELS = combineLabels(
  ['e-posta', 'e-postası', 'e-mail', 'mail'],
  ['', 'adresi', 'address'],
);

export const IDENTITY_LABEL_ENTRIES: LabelEntry[] = [
  [
    'studentNumber',
    combineLabels([...STUDENT_PREFIXES, 'okul'], ['no', 'nu', 'numara', 'numarası', 'number']),
  ],
  ['name', ['öğrenci', 'student', ...combineLabels(STUDENT_PREFIXES, NAME_LABELS)]],
  ['surname', combineLabels(STUDENT_PREFIXES, SURNAME_LABELS)],
  ['email', combineLabels(STUDENT_PREFIXES, EMAIL_LABELS)],
  [
    'className',
    combineLabels(STUDENT_PREFIXES, [
      'sınıf',
      'sınıfı',
      'sınıf adı',
      'sınıf şube',
      'sınıfı şubesi',
      'class',
      'class name',
    ]),
  ],
  ['classSuffix', ['şube', 'şubesi', 'class letter']],
];

export const IDENTITY_LABELS = IDENTITY_LABEL_ENTRIES.flatMap(([, labels]) => labels);

export const findIdentityField = createLabelLookup(IDENTITY_LABEL_ENTRIES);
