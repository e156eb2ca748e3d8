import { SUBMISSION_RULES as RULES } from '../../domain/list/submissionRules';

export const listCheck = {
  title: 'Liste kontrolü',
  findingCount: (count: number) => `Göz atılacak ${count} konu var`,
  noFindings: 'Göze çarpan bir sorun yok',
  incomplete: 'Tam kontrol için bir sonuç kaydet',
  intro: 'Bunlar yalnızca öneri; karar senin ve ailenin.',
  needsPlan: 'Güvenli tercihleri ve geçmiş yılları görmek için Hesapla’da bir sonuç kaydet.',
  findings: {
    noSafeChoice: {
      title: 'Merkezî yerleştirmede Güvenli tercihin yok',
      advice: 'Bu okulların altına, gitmek isteyeceğin Güvenli bir okul ekle.',
    },
    higherBelowSafe: {
      title: 'Yüksek puanlı okul, güvenli okulun altında',
      advice:
        'Buradaki ilk okul büyük olasılıkla seni önce alır. Diğerlerini daha çok istiyorsan onun üstüne taşı.',
    },
    tooManyExamChoices: {
      title: `Sınavla öğrenci alan en fazla ${RULES.maxExamChoices} okul yazılabilir`,
      advice: 'Bunlar sınırın dışında kalıyor. Çıkar ya da başka bir okulun yerine koy.',
    },
    noLocalChoice: {
      title: 'Yerel tercihin yok',
      advice:
        'Yerel tercih zorunludur. Kayıt alanındaki, yerel yerleştirmeyle öğrenci alan okullardan ekle.',
    },
    tooManyLocalChoices: {
      title: `En fazla ${RULES.maxLocalChoices} yerel tercih yazılabilir`,
      advice: 'Bunlar sınırın dışında kalıyor. Hangilerinin kalacağına karar ver.',
    },
    tooManyLocalOfType: {
      title: `Aynı türden en fazla ${RULES.maxLocalChoicesPerType} yerel tercih yazılabilir`,
      advice: 'Fazlasını başka türden okullarla değiştir.',
    },
    girlsAndBoysOnly: {
      title: 'Listede hem kız hem erkek okulu var',
      advice: 'Başvuramayacağın okulları çıkar.',
    },
    talentSchool: {
      title: 'Yetenek sınavı için ayrı başvuru gerekir',
      advice: 'Başvuru tarihlerini okuldan öğren. Kayıt yaptırırsan diğer tercihlerin kapanır.',
    },
    familyAgainst: {
      title: 'Ailenin olumsuz baktığı okul var',
      advice: 'Listeyi teslim etmeden önce birlikte konuşun.',
    },
    noLongerListed: {
      title: 'Artık listelenmeyen okul var',
      advice: 'Bu yılın kılavuzuna bak; orada da yoksa listenden çıkar.',
    },
  },
  replayTitle: 'Geçmiş yıllarda bu liste',
  replayHint: 'Merkezî yerleştirme tercihlerin bu sırayla seni nereye yerleştirirdi?',
  noPlacement: 'Merkezî yerleştirmede bir okula yerleşemezdin',
  exceedsChoiceLimit: `Bu okul, merkezî yerleştirmedeki ilk ${RULES.maxExamChoices} tercihinin dışında.`,
  skippedChoices: 'O yıl verisi olmadığı için atlananlar:',
  stepsTitle: 'Tercihler nasıl teslim edilir?',
  stepsDate: `${RULES.guideYear} kılavuzuna göre. Son söz bu yılın kılavuzunundur.`,
  steps: [
    `e-Okul’da önce yerel tercihlerini yap: en fazla ${RULES.maxLocalChoices} okul. İlk ${RULES.registrationAreaChoices} okul kendi kayıt alanından olmalı.`,
    `Sonra sınavla öğrenci alan en fazla ${RULES.maxExamChoices} okulu, istersen ${RULES.maxBoardingChoices} pansiyonlu okulu da isteme sırana göre yaz.`,
    'Tercihlerini bir ortaokul müdürlüğüne onaylat.',
    'Puanının yettiği ilk tercihe yerleşirsin ve yerel tercihlerin düşer. Eşitlikte okul başarı puanına bakılır.',
  ],
};
