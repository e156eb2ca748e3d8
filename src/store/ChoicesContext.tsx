import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { createChoices, type Choice } from '../domain/list/choices';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';
import { useStoredValue } from './useStoredValue';

const [ChoicesContext, useChoices] = createRequiredContext<Choice[]>('ChoicesContext');
export { useChoices };

export function ChoicesProvider({ children }: PropsWithChildren): ReactNode {
  const { catalog } = useServices();
  const entries = useStoredValue('listEntries');
  const tags = useStoredValue('tags');
  const links = useStoredValue('entryTags');
  const choices = useMemo(
    () => createChoices(catalog, entries, tags, links),
    [catalog, entries, tags, links],
  );
  return <ChoicesContext value={choices}>{children}</ChoicesContext>;
}
