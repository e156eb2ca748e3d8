import type { ReactNode } from 'react';
import type { SchoolIdentity } from '../../../domain/dataset/types';
import { describeSchool } from '../../../i18n/descriptions';
import { useTranslation } from '../../../store/TranslationContext';
import { AppText } from '../../../components/common/AppText';
import { Hint } from '../../../components/common/Hint';
import { Column } from '../../../components/layout/Flex';

interface SchoolNameProps {
  school: SchoolIdentity;
  variant?: 'cardTitle' | 'captionStrong';
}

/** A school's name, with its location and the details that tell its programmes apart. */
export function SchoolName({ school, variant = 'cardTitle' }: SchoolNameProps): ReactNode {
  const { strings } = useTranslation();
  return (
    <Column gap="xxs">
      <AppText variant={variant}>{school.name}</AppText>
      <Hint>{describeSchool(school, strings)}</Hint>
    </Column>
  );
}
