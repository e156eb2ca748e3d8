export const share = {
  title: 'Listeyi paylaş',
  action: 'Paylaş',
  preview: 'Önizleme',
  options: { notes: 'Notlar ve etiketler', opinions: 'Aile görüşleri ve notları', score: 'Puanım' },
  failed: 'Paylaşım açılamadı. Yeniden dene.',
  heading: 'LGS tercih listem',
  groups: {
    local: 'Yerel yerleştirme tercihleri',
    central_exam: 'Sınavla alan okul tercihleri',
    talent_exam: 'Yetenek sınavı (ayrı başvuru)',
  },
  footer: 'Basamak ile hazırlandı. Bilgileri bu yılın kılavuzundan doğrulayın.',
};
