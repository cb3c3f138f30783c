import { defineTranslations } from '../i18n/defineTranslations';

export const reports = defineTranslations({
  tr: {
    preparing: 'PDF hazırlanıyor…',
    shareResult: 'Sonucu PDF olarak paylaş',
    progress: {
      title: 'Gelişim raporunu paylaş',
      subtitle: 'Netler, öncelikler ve devamsızlık',
      fileName: 'gelişim raporu',
    },
    classProgress: { title: 'Veli toplantısı raporları', subtitle: 'Tek PDF, her öğrenciye bir sayfa' },
    classResults: {
      title: 'Sonuç belgelerini yazdır',
      subtitle: 'PDF, her öğrenci ayrı sayfada',
      selectClass: 'Hangi sınıfın belgeleri?',
    },
    slips: {
      title: 'Davet fişlerini yazdır',
      subtitle: 'Hesabını henüz açmayanlar için',
      confirmTitle: 'Yeni davet kodları oluşturulsun mu?',
      confirmMessage:
        'Bu sınıfta hesabını açmamış her öğrenci ve veli için yeni bir kod basılır. Bu kişilere daha önce e-postayla ya da elden verilen kodlar geçersiz olur.',
      confirm: 'Fişleri oluştur',
      fileName: 'davet fişleri',
    },
    errors: {
      report_exam_unpublished: 'Sonuç belgesi, deneme yayınlandıktan sonra alınabilir.',
      report_has_no_results: 'Bu seçimde rapora girecek bir sonuç yok.',
      class_has_no_pending_users: 'Bu sınıfta davet bekleyen öğrenci ya da veli yok.',
    },
  },
  en: {
    preparing: 'Preparing the PDF…',
    shareResult: 'Share the result as a PDF',
    progress: {
      title: 'Share progress report',
      subtitle: 'Nets, priorities and absences',
      fileName: 'progress report',
    },
    classProgress: { title: 'Parents’ meeting reports', subtitle: 'One PDF, a page for each student' },
    classResults: {
      title: 'Print result sheets',
      subtitle: 'PDF, each student on a new page',
      selectClass: 'Which class?',
    },
    slips: {
      title: 'Print invite slips',
      subtitle: 'For those who have not activated',
      confirmTitle: 'Issue new invite codes?',
      confirmMessage:
        'Each student and parent of this class who has not activated gets a new code. Codes that were e-mailed or handed to them earlier stop working.',
      confirm: 'Create slips',
      fileName: 'invite slips',
    },
    errors: {
      report_exam_unpublished: 'A result sheet is available once the exam is published.',
      report_has_no_results: 'This selection has no results to report.',
      class_has_no_pending_users: 'No student or parent of this class is waiting for an invite.',
    },
  },
});
