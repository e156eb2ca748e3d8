/** The GitHub repositories that the school tables were compiled from. See docs/data.md. */
export const DATA_SOURCES = [
  {
    content: 'programmes',
    name: 'Hasan Akgül, hasakguldev/acik-veri',
    license: 'CC BY 4.0, https://creativecommons.org/licenses/by/4.0/',
  },
  { content: 'history', name: 'Gerginix/eduselyum', license: null },
  { content: 'crossCheck', name: 'muhammerozturk55/lgs-taban-puanlar', license: null },
  { content: 'rescoring', name: 'HAKAN8080/lgs-platform', license: null },
  { content: 'percentiles', name: 'teknikanaliz/sinavveri', license: null },
  { content: 'quotas', name: 'busradogann/netify-lgs', license: null },
  { content: 'publicSchools', name: 'yemreyan/tcf-okul-sporlari', license: null },
  { content: 'locations', name: 'ubeydeozdmr/turkiye-api', license: 'MIT' },
  { content: 'coefficients', name: 'cerdonmez/lgs-puan-hesaplama', license: null },
] as const;
