import { BAND_SCORE_MARGIN } from '../../domain/scoring/percentiles';

export const calculate = {
  subtitle: 'Doğru ve yanlış sayılarını gir',
  subjects: {
    turkish: 'Türkçe',
    mathematics: 'Matematik',
    science: 'Fen Bilimleri',
    history: 'İnkılap Tarihi',
    religion: 'Din Kültürü',
    english: 'İngilizce',
  },
  answerKinds: { correct: 'Doğru', wrong: 'Yanlış' },
  net: 'Net',
  questionCount: (count: number) => `${count} soru`,
  answerErrors: {
    notWholeNumber: () => 'Yalnızca tam sayı yaz.',
    negative: () => 'Cevap sayısı eksi olamaz.',
    tooManyAnswers: (count: number) => `Doğru + yanlış en fazla ${count} olabilir.`,
  },
  cleared: 'Cevaplar temizlendi',
  estimatedScore: 'Tahmini puan',
  enterAnswers: 'Tahmini puanını görmek için cevaplarını gir.',
  enterOrLoadAnswers: 'Cevaplarını gir ya da kayıtlı bir sonuca dokun.',
  weightedNet: 'Ağırlıklı net',
  percentileBand: 'Yüzdelik dilim aralığı',
  rowsNeedFixing: 'Kaydetmek için kırmızı satırları düzelt.',
  examScaleEstimate: (year: number) => `${year} sınav ölçeğiyle tahmin`,
  yearTitle: 'Sınav yılı',
  yearHint: 'Yalnızca bu karttaki yüzdelik dilimi ve sınav ölçeğini değiştirir.',
  examScalesTitle: 'Yıllara göre aynı cevaplar',
  examScalesBody:
    'Temel tahmin her yıl aynı basit formülü, sınav ölçeği ise o yılın zorluğuna göre oluşan katsayıları kullandığı için iki tahmin farklı çıkar.',
  methodTitle: 'Nasıl hesaplanıyor?',
  methodSteps: [
    'Her derste üç yanlış bir doğruyu götürür: net = doğru − yanlış ÷ 3.',
    'Türkçe, matematik ve fen netleri 4 ile, diğerleri 1 ile çarpılır. Ağırlıklı net en fazla 270 olur.',
    'Tahmini puan = 100 + 400 × ağırlıklı net ÷ 270.',
    `Yüzdelik dilim aralığı, bu puanın ${BAND_SCORE_MARGIN} fazlası ile ${BAND_SCORE_MARGIN} eksiğinin seçili yıldaki karşılığıdır.`,
  ],
  methodCaveat:
    'Resmî puan, sınava giren herkesin sonucuna göre standartlaştırılır; bu yüzden tahminden farklı çıkar. Sınav ölçeğiyle tahmin gerçeğe daha yakındır.',
  exemptionsTitle: 'Ders muafiyeti',
  exemptionsHint:
    'Muaf olduğun dersin neti, diğer derslerdeki ağırlıklı başarı oranınla doldurulur.',
  exemptions: { religion: 'Din Kültürü’nden muafım', english: 'Yabancı dilden muafım' },
  exempt: 'Muaf',
};
