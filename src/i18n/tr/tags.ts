export const tags = {
  title: 'Etiketler',
  tagCount: (count: number) => (count === 0 ? 'Henüz etiket yok' : `${count} etiket`),
  emptyHint: '“Eve yakın” gibi etiketlerle listendeki okulları gruplayabilirsin.',
  newTag: 'Yeni etiket',
  editTag: 'Etiketi düzenle',
  name: 'Etiket adı',
  add: 'Ekle',
  color: 'Renk',
  colorNames: {
    teal: 'Turkuaz',
    pink: 'Pembe',
    amber: 'Turuncu',
    blue: 'Mavi',
    green: 'Yeşil',
    purple: 'Mor',
    red: 'Kırmızı',
    gray: 'Gri',
  },
  usage: (count: number) => (count === 0 ? 'Kullanılmıyor' : `${count} okulda`),
  deleteLabel: (name: string) => `Etiketi sil: ${name}`,
  deleteTitle: (name: string) => `“${name}” silinsin mi?`,
  deleteBody: (count: number) =>
    count === 0
      ? 'Bu etiket hiçbir okulda kullanılmıyor.'
      : `Etiket ${count} okuldan kaldırılır. Listenden okul çıkarılmaz.`,
};
