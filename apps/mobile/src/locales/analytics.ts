import { defineTranslations } from '../i18n/defineTranslations';

export const analytics = defineTranslations({
  tr: {
    studentCount: '{{count}} öğrenci',
    classes: {
      averageCaption: 'Son {{count}} denemede ort. net',
      noResults: 'İlk deneme sonuçları yayınlandığında ders ortalamaları burada görünecek.',
      emptyTitle: 'Henüz sınıfınız yok',
      emptyMessage: 'Kurum yöneticisi sizi bir sınıfa eklediğinde o sınıfı burada göreceksiniz.',
    },
    class: {
      title: 'Sınıf',
      segments: { progress: 'Gelişim', students: 'Öğrenciler', programs: 'Programlar' },
      institutionAverage: 'Kurum ortalaması',
      weakestTopics: 'En zayıf konular',
      quizHint: 'Sınıfa test hazırlamak için bir konuya dokunun.',
      noTopics: 'Bu denemelerde yeterli konu bilgisi yok.',
      emptyTitle: 'Bu sınıfta öğrenci yok',
      emptyMessage: 'Öğrenciler eklendiğinde sınıfın gelişimini burada göreceksiniz.',
    },
    students: {
      sort: { fullName: 'Ada göre', averageNet: 'Nete göre', netChange: 'Değişime göre' },
      legend: 'Ortalama net ve son değişim',
      noResults: 'Bu kapsamda sonucu yok',
      termAbsences: 'Bu dönem {{count}} ders',
    },
    programs: {
      summary: '/ {{count}} öğrencinin programı hazır',
      none: 'Program yok',
      completion: '{{doneCount}} / {{taskCount}} görev',
      missed: '{{count}} yapılmadı',
    },
  },
  en: {
    studentCount: '{{count}} students',
    studentCount_one: '{{count}} student',
    classes: {
      averageCaption: 'Avg. net, last {{count}} exams',
      averageCaption_one: 'Avg. net, last exam',
      noResults: 'Subject averages will appear here once the first results are published.',
      emptyTitle: 'You have no classes yet',
      emptyMessage: 'A class will appear here once your admin adds you to it.',
    },
    class: {
      title: 'Class',
      segments: { progress: 'Progress', students: 'Students', programs: 'Programs' },
      institutionAverage: 'Institution average',
      weakestTopics: 'Weakest topics',
      quizHint: 'Tap a topic to build a quiz for the class.',
      noTopics: 'These exams have too little topic data.',
      emptyTitle: 'This class has no students',
      emptyMessage: 'Its progress will appear here once students are added.',
    },
    students: {
      sort: { fullName: 'By name', averageNet: 'By net', netChange: 'By change' },
      legend: 'Average net and latest change',
      noResults: 'No results in this scope',
      termAbsences: '{{count}} lessons this term',
      termAbsences_one: '{{count}} lesson this term',
    },
    programs: {
      summary: '/ {{count}} students have a program',
      summary_one: '/ {{count}} student has a program',
      none: 'No program',
      completion: '{{doneCount}} / {{taskCount}} tasks',
      missed: '{{count}} missed',
    },
  },
});
