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
      noExamsTitle: 'Henüz {{examType}} sonucu yok',
      noExamsMessage:
        'İlk deneme yayınlandığında sınıfın gelişimini ve zayıf konularını burada göreceksiniz.',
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
    relative: {
      change: 'Ortalamaya göre değişim: {{change}}',
      shortChange: 'Göreli değişim {{change}}',
      sentence: '{{student}}, {{average}}.',
      contrastSentence: '{{student}} ama {{average}}.',
      student: { up: 'Neti {{net}} arttı', down: 'Neti {{net}} düştü', unchanged: 'Neti değişmedi' },
      average: {
        up: 'ortalama {{net}} arttı',
        down: 'ortalama {{net}} düştü',
        unchanged: 'ortalama aynı kaldı',
      },
    },
    missed: { label: '{{count}} ders eksik', sentence: 'Bu konunun işlendiği {{count}} derse katılmadı' },
    followUp: {
      title: 'Takip edilecek öğrenciler',
      showAll: 'Tümü ({{count}})',
      kinds: { decline: 'Düşüş', absences: 'Devamsızlık', program: 'Program' },
      shortDecline: 'Geride kalıyor',
      reasons: {
        decline: 'Son {{examCount}} {{examType}} denemesinde ortalamaya göre {{net}} net geriledi',
        absences: 'Son {{absenceDayCount}} günde {{lessonCount}} derse katılmadı',
        program: 'Son {{taskDayCount}} günde {{dueTaskCount}} görevden {{missedTaskCount}} tanesini yapmadı',
      },
      empty: {
        title: 'Takip gerektiren öğrenci yok',
        message:
          'Ortalamaya göre gerileyen, sık devamsızlık yapan ya da programını aksatan öğrenciler burada görünür.',
      },
      noMatch: { title: 'Bu filtreye uyan öğrenci yok', message: 'Başka bir filtre seçin.' },
    },
  },
  trInformal: {
    relative: {
      student: { up: 'Netin {{net}} arttı', down: 'Netin {{net}} düştü', unchanged: 'Netin değişmedi' },
    },
    missed: { sentence: 'Bu konunun işlendiği {{count}} derse katılmadın' },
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
      noExamsTitle: 'No {{examType}} results yet',
      noExamsMessage: "The class's progress and weakest topics will appear here once an exam is published.",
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
    relative: {
      change: 'Change vs. the average: {{change}}',
      shortChange: 'Relative change {{change}}',
      sentence: '{{student}}, and {{average}}.',
      contrastSentence: '{{student}}, but {{average}}.',
      student: { up: 'Net rose {{net}}', down: 'Net fell {{net}}', unchanged: 'Net did not change' },
      average: {
        up: 'the average rose {{net}}',
        down: 'the average fell {{net}}',
        unchanged: 'the average stayed the same',
      },
    },
    missed: {
      label: '{{count}} absences',
      label_one: '{{count}} absence',
      sentence: 'Missed {{count}} lessons on this topic',
      sentence_one: 'Missed a lesson on this topic',
    },
    followUp: {
      title: 'Students to follow up',
      showAll: 'All ({{count}})',
      kinds: { decline: 'Falling', absences: 'Absences', program: 'Program' },
      shortDecline: 'Falling behind',
      reasons: {
        decline: 'Fell {{net}} nets against the average over {{examCount}} {{examType}} exams',
        absences: 'Missed {{lessonCount}} lessons in {{absenceDayCount}} days',
        program: 'Missed {{missedTaskCount}} of {{dueTaskCount}} tasks in {{taskDayCount}} days',
      },
      empty: {
        title: 'Nobody needs following up',
        message:
          'Students who fall against the average, are often absent or miss most of their program appear here.',
      },
      noMatch: { title: 'No student matches this filter', message: 'Try another filter.' },
    },
  },
});
