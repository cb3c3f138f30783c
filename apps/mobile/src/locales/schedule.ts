import { defineTranslations } from '../i18n/defineTranslations';

export const schedule = defineTranslations({
  tr: {
    title: 'Ders programı',
    hour: '{{hour}}. ders',
    weeklyCount: 'Haftada {{count}} ders',
    editorHint:
      'Ders eklemek için boş bir saate dokunun. Bir ders saatinin başlangıcını ve bitişini bir kez yazmanız yeterli.',
    emptyDay: {
      title: 'Seçili günde ders yok',
      message: 'Kurum bu gün için ders eklediğinde burada görünür.',
    },
    form: {
      create: 'Ders ekle',
      edit: 'Dersi düzenle',
      subject: 'Ders',
      teacher: 'Öğretmen',
      teacherHint: 'Seçtiğiniz öğretmen sınıfın öğretmenlerine eklenir.',
      noTeachers: 'Önce Kişiler sekmesinden bir öğretmen ekleyin.',
      start: 'Başlangıç',
      end: 'Bitiş',
      applyToWeek: 'Saatleri tüm haftaya uygula',
      applyToWeekHint: 'Sınıfın diğer günlerdeki {{hour}}. dersinin saati de değişir.',
      historyNote: 'Geçmiş dersler ve yoklamalar değişmez.',
      delete: 'Dersi sil',
      deleteMessage:
        'Bu ders haftalık programdan kaldırılacak. Geçmiş yoklamalar, işlenen konular ve ödevler kalır.',
      deleted: 'Ders silindi',
    },
    errors: {
      class_clash: 'Bu sınıfın aynı saatte başka bir dersi var.',
      teacher_clash: 'Bu öğretmenin aynı saatte başka bir dersi var.',
      invalid_time_range: 'Bitiş saati başlangıçtan sonra olmalı.',
    },
  },
  en: {
    title: 'Timetable',
    hour: 'Lesson {{hour}}',
    weeklyCount: '{{count}} lessons a week',
    weeklyCount_one: '{{count}} lesson a week',
    editorHint: 'Tap an empty hour to add a lesson. You enter each hour’s start and end only once.',
    emptyDay: {
      title: 'No lessons on this day',
      message: 'Lessons appear here once the institution adds them.',
    },
    form: {
      create: 'Add lesson',
      edit: 'Edit lesson',
      subject: 'Subject',
      teacher: 'Teacher',
      teacherHint: 'The teacher is added to the class’s teachers.',
      noTeachers: 'Add a teacher in the People tab first.',
      start: 'Start',
      end: 'End',
      applyToWeek: 'Apply the times to the whole week',
      applyToWeekHint: 'Lesson {{hour}} also changes on this class’s other days.',
      historyNote: 'Past lessons and their attendance do not change.',
      delete: 'Delete lesson',
      deleteMessage:
        'This lesson will be removed from the timetable. Past attendance, covered topics and homework stay.',
      deleted: 'Lesson deleted',
    },
    errors: {
      class_clash: 'This class has another lesson at that time.',
      teacher_clash: 'This teacher has another lesson at that time.',
      invalid_time_range: 'The end must be after the start.',
    },
  },
});
