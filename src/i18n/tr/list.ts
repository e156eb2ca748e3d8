import { SUBMISSION_RULES } from '../../domain/list/submissionRules';
import { MAX_ENTRY_COUNT } from '../../domain/list/types';

const { guideYear, originalMaxExamChoices, maxExamChoices } = SUBMISSION_RULES;

export const list = {
  title: 'Tercih listem',
  summary: (count: number, examCount: number, localCount: number) =>
    `${count}/${MAX_ENTRY_COUNT} okul · ${examCount} sınavla · ${localCount} yerel`,
  empty: 'Ara sekmesinden okul ekle.',
  emptyHint: 'Sonra ailenle birlikte sıralar, not alır ve paylaşırsın.',
  findSchools: 'Okul ara',
  originalLimitBanner: `Sınavla öğrenci alan ${originalMaxExamChoices} okuldan fazlasını ekledin. Eskiden yalnızca ${originalMaxExamChoices} tercih yapılabiliyordu; ${guideYear} kılavuzu ${maxExamChoices} tercihe izin veriyor. Bu yılın kılavuzuna bak.`,
  overLimitBanner: (excessCount: number) =>
    `${guideYear} kılavuzu merkezî yerleştirmede ${maxExamChoices} tercihe izin veriyor; listende ${excessCount} tercih fazla var. Bu yılın kılavuzuna bak.`,
  familyFilter: 'Aile',
  filteredHint: 'Sürükleyerek sıralamak için filtreyi kaldır.',
  noMatches: 'Bu filtreye uyan okul yok.',
  showAll: 'Tüm listeyi göster',
  choice: (position: number) => `${position}. tercih`,
  reorder: (name: string) => `Sırasını değiştir: ${name}`,
  moveUp: 'Yukarı taşı',
  moveDown: 'Aşağı taşı',
  remove: 'Listeden çıkar',
  removed: 'Listenden çıkarıldı',
  openSchool: 'Okulu aç',
  noteKinds: { note: 'Notum', familyNote: 'Aile notu' },
  notePlaceholders: { note: 'Ulaşım, tanıtım günü, sorular…', familyNote: 'Ailen ne düşünüyor?' },
  noteTooLong: (excessCount: string, maxLength: string) =>
    `Bu metin eklenmedi: ${maxLength} karakter sınırını ${excessCount} karakter aşıyor.`,
  notesUnsaved: 'Yazdıkların henüz kaydedilemedi.',
  familyOpinion: 'Aile görüşü',
  clearOpinion: 'Görüşü kaldır',
  opinions: { agree: 'Olumlu', unsure: 'Kararsız', against: 'Olumsuz', none: 'Görüş yok' },
};
