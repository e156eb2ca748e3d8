import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { FactRow } from '../../../components/common/FactRow';
import { ADMISSIONS } from '../../../domain/dataset/types';
import { useServices } from '../../../store/ServicesContext';
import { useTranslation } from '../../../store/TranslationContext';

export function DatasetCard(): ReactNode {
  const { meta, schools } = useServices().catalog;
  const { strings, formatInteger, formatIsoDate } = useTranslation();
  const { settings, schoolFacts } = strings;
  return (
    <Card title={settings.datasetTitle}>
      <View>
        <FactRow label={settings.datasetVersion} value={meta.version} />
        <FactRow label={settings.datasetBuiltAt} value={formatIsoDate(meta.builtAt)} />
        <FactRow
          label={settings.datasetYears}
          value={`${Math.min(...meta.years)}–${Math.max(...meta.years)}`}
        />
        <FactRow label={settings.institutionCount} value={formatInteger(meta.institutionCount)} />
        <FactRow label={settings.programmeCount} value={formatInteger(schools.length)} />
        {ADMISSIONS.map(admission => (
          <FactRow
            key={admission}
            label={`– ${schoolFacts.admissions[admission]}`}
            value={formatInteger(meta.programmeCounts[admission])}
          />
        ))}
      </View>
    </Card>
  );
}
