export const school = {
  title: 'Okul',
  addToList: 'Listeye ekle',
  onList: 'Listende',
  added: 'Listene eklendi',
  chartTitle: 'Yıllara göre',
  chartMetricLabel: 'Grafikteki değer',
  chartEmpty: 'Bu değer hiçbir yıl için bilinmiyor.',
  pupilSeries: 'Sen, sınav ölçeğiyle',
  percentileAxisHint: 'Küçük dilim daha iyidir; grafikte yukarıdadır.',
  columns: { year: 'Yıl', baseScore: 'Taban', percentile: 'Yüzdelik', quota: 'Kont.', rank: 'Sen' },
  cleared: 'Yeterdi',
  notCleared: 'Yetmezdi',
  clearedSummary(clearedCount: number, yearCount: number): string {
    if (clearedCount === 0 || clearedCount === yearCount) {
      const years = yearCount === 1 ? 'tek yılda' : `${yearCount} yılda da`;
      return `Sınav ölçeğiyle puanın, verisi olan ${years} ${clearedCount === 0 ? 'yetmezdi' : 'yeterdi'}`;
    }
    return `Sınav ölçeğiyle puanın, ${yearCount} yılın ${clearedCount} tanesinde yeterdi`;
  },
  chanceOnExamScale: (chance: string) => `Sınav ölçeğiyle bu okul “${chance}” olurdu.`,
  interpolated: '≈ Bu yüzdelik dilim resmî değil; ara değer olarak hesaplandı.',
  historyNeedsPlan: 'Puanının hangi yıllarda yeteceğini görmek için Hesapla’da bir sonuç kaydet.',
  compareYears: 'Yılları karşılaştır',
  yearEnds: { from: 'İlk yıl', to: 'İkinci yıl' },
  factsTitle: 'Okul bilgileri',
  codeHint: 'Tercih kodları her yıl değişir. Kodu o yılın kılavuzundan doğrula.',
  notesTitle: (position: number) => `Listende ${position}. sırada`,
  otherProgrammes: 'Bu okulun diğer programları',
  admissionTitle: 'Nasıl öğrenci alır?',
  admissionAccounts: {
    local:
      'Yerel yerleştirmede adresine ve okul başarı puanına bakılır; LGS puanı kullanılmaz. Bu yüzden taban puanı yoktur. Kayıt alanını e-Okul’dan ya da ortaokulundan öğrenebilirsin.',
    talent_exam:
      'Yetenek sınavıyla öğrenci alır; LGS taban puanı yoktur. Başvuru, tercih listesinden ayrı yapılır. Buraya kayıt yaptırırsan diğer tercihlerin kapanır.',
  },
};
