import { CHANCE_SCORE_MARGIN } from '../../domain/planning/chance';

export const planning = {
  title: 'Planlama puanı',
  hint: 'Okulların durumu ve hazır puan aralığı bu puana göre belirlenir.',
  activeSet: 'Etkin sonuç',
  sourceQuestion: 'Hangi puanla plan yapalım?',
  sourceNames: { estimate: 'Temel tahmin', examScale: 'Sınav ölçeğiyle tahmin' },
  estimateHint: 'Basit formül; çoğunlukla temkinli',
  examScaleHint: (year: number) => `${year} katsayıları; gerçeğe daha yakın`,
  scoreKinds: {
    estimate: 'tahmin',
    examScale: 'sınav ölçeği',
    official: 'resmî puan',
    convertedOfficial: 'çevrilmiş resmî puan',
  },
  examScaleOffer: (score: string) => `Sınav ölçeğiyle ≈\u00a0${score}`,
  useExamScale: 'Bunu kullan',
  conversion: (examYear: number, percentile: string, latestYear: number, score: string) =>
    `${examYear} sınavındaki ${percentile} dilim, ${latestYear} ölçeğinde ${score} puana denk gelir. Plan bu puanla yapılır.`,
  rankOrigins: {
    officialPercentile: (percentile: string, year: number) =>
      `Yüzdelik dilimin ${percentile}; ${year} resmî sonucundan alındı.`,
    officialScore: (percentile: string, year: number) =>
      `Yüzdelik dilimin ${percentile}; ${year} resmî puanından hesaplandı.`,
    examScale: (percentile: string, year: number) =>
      `Yüzdelik dilimin ${percentile}; cevaplarından ${year} sınav ölçeğiyle tahmin edildi.`,
  },
  chances: { safe: 'Güvenli', target: 'Hedef', reach: 'İddialı' },
  chancesTitle: 'Güvenli, Hedef, İddialı ne demek?',
  chanceRules: {
    safe: `Taban puan, senin puanından en az ${CHANCE_SCORE_MARGIN} puan düşük.`,
    target: `Taban puanla aranda en fazla ${CHANCE_SCORE_MARGIN} puan var.`,
    reach: `Taban puan, senin puanını ${CHANCE_SCORE_MARGIN} puandan fazla aşıyor.`,
  },
  successRate: 'yerleşebilirdi',
  recordScope: (firstYear: number, lastYear: number, percentiles: string) =>
    `Oranlar ${firstYear}–${lastYear} taban puanlarıyla ölçüldü: gerçek yüzdelik dilimi ${percentiles} arasındaki öğrenciler ve önceki yılki dilimi öğrencininkinin yarısı ile iki katı arasındaki programlar için.`,
  cautiousEstimate:
    'Şu an temel tahminle plan yapıyorsun. Bu puan gerçek ölçeğin altında kaldığı için değerlendirmeler temkinlidir. Ölçülen oranlar için sınav ölçeğini seç ya da resmî sonucunu gir.',
  optimisticEstimate:
    'Şu an temel tahminle plan yapıyorsun. Senin cevaplarında bu puan sınav ölçeğinin üstünde çıktığı için değerlendirmeler iyimser olabilir. Sınav ölçeğini seç ya da resmî sonucunu gir.',
  chancesNeedPlan: 'Okulların durumunu görmek için Hesapla’da bir sonuç kaydet.',
  noGuarantee: 'Hiçbiri garanti değildir: taban puanlar her yıl yeniden oluşur.',
};
