import { MAX_COMPARISON_SIZE } from '../../domain/comparison';

export const compare = {
  title: 'Karşılaştır',
  add: 'Karşılaştırmaya ekle',
  selected: 'Seçildi',
  inComparison: 'Karşılaştırmada',
  selectedCount: (count: number) => `${count}/${MAX_COMPARISON_SIZE} okul seçildi`,
  pickAnother: 'Karşılaştırmak için bir okul daha seç',
  clearSelection: 'Seçimi temizle',
  remove: (name: string) => `Karşılaştırmadan çıkar: ${name}`,
  differencesTitle: 'Farklar',
  noDifferences: 'Bu okulların diğer bilgileri aynı.',
  noFigures: 'Bu okullar sınavla öğrenci almadığı için taban puanları yok.',
};
