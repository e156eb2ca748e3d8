import { MAX_COMPARISON_SIZE } from '../../domain/comparison';
import { MAX_DECIMAL_COUNT } from '../../domain/input/decimal';
import { MAX_ENTRY_COUNT, MAX_TAG_COUNT } from '../../domain/list/types';
import { MAX_RESULT_SET_COUNT } from '../../domain/resultSets/types';
import { MAX_SCORE, MIN_SCORE } from '../../domain/scoring/subjects';

export const errors = {
  violations: {
    resultSetLimit: `En fazla ${MAX_RESULT_SET_COUNT} sonuç saklanabilir. Önce eskilerden birini sil.`,
    duplicateEntry: 'Zaten listende',
    entryLimit: `Listeye en fazla ${MAX_ENTRY_COUNT} okul eklenebilir. Önce birini çıkar.`,
    duplicateTagName: 'Bu adla bir etiket zaten var.',
    tagLimit: `En fazla ${MAX_TAG_COUNT} etiket olabilir. Önce birini sil.`,
    comparisonLimit: `En fazla ${MAX_COMPARISON_SIZE} okul karşılaştırılabilir. Önce birini çıkar.`,
  },
  decimal: {
    required: 'Bu alanı doldur.',
    notNumber: 'Yalnızca rakam ve bir virgül ya da nokta kullan.',
    multipleSeparators: 'Yalnızca bir virgül ya da nokta olabilir.',
    tooManyDecimals: `Virgülden sonra en fazla ${MAX_DECIMAL_COUNT} basamak yaz.`,
    scoreOutOfRange: `Puan ${MIN_SCORE} ile ${MAX_SCORE} arasında olmalı.`,
    percentileOutOfRange: 'Yüzdelik dilim 0 ile 100 arasında olmalı.',
    zeroPercentile: 'Yüzdelik dilim sıfırdan büyük olmalı.',
    minAboveMax: 'Alt sınır üst sınırdan büyük olamaz.',
  },
  name: {
    required: () => 'Bir ad yaz.',
    tooLong: (maxLength: number) => `En fazla ${maxLength} karakter olabilir.`,
  },
  writeFailed: 'Kaydedilemedi. Telefonda boş yer olduğundan emin olup yeniden dene.',
  documentNames: {
    resultSets: 'kayıtlı sonuçlar',
    listEntries: 'tercih listesi',
    tags: 'etiketler',
    entryTags: 'okullara eklenen etiketler',
    settings: 'ayarlar',
  },
  documentBlocked: (name: string) => `Kaydedilmedi, çünkü ${name} okunamıyor. Ayarlar’a bak.`,
  unreadableTitle: (names: string) => `Açılamadı: ${names}`,
  unreadableBody: 'Bu kayıtlara dokunulmadı. Uygulamanın geri kalanını kullanabilirsin.',
  newerVersionBody:
    'Basamak’ın daha yeni bir sürümüyle kaydedilmiş. Kayıtlara dokunulmadı; açmak için uygulamayı güncelle.',
  stillUnreadable: 'Kayıtlar hâlâ açılamıyor.',
  reset: 'Sıfırdan başla',
  resetTitle: 'Sıfırdan başlansın mı?',
  resetBody: (names: string) => `Şunlar kalıcı olarak silinir: ${names}. Diğer kayıtların kalır.`,
  confirmReset: 'Sil ve sıfırdan başla',
};
