import type { ReactNode } from 'react';
import type { SchoolIdentity } from '../../domain/dataset/types';
import { describeSchool } from '../../i18n/descriptions';
import { useTranslation } from '../../store/TranslationContext';
import { AppText } from '../common/AppText';
import { Hint } from '../common/Hint';
import { Column } from '../layout/Flex';

/** A school's name, with its location and the details that tell its programmes apart. */
export function SchoolName({ school }: { school: SchoolIdentity }): ReactNode {
  const { strings } = useTranslation();
  return (
    <Column gap="xxs">
      <AppText variant="cardTitle">{school.name}</AppText>
      <Hint>{describeSchool(school, strings)}</Hint>
    </Column>
  );
}
