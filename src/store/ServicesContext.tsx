import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { createAppServices, type AppDependencies, type AppServices } from '../services/appServices';
import { createRequiredContext } from './createRequiredContext';

const [ServicesContext, useServices] = createRequiredContext<AppServices>('ServicesContext');
export { useServices };

export function ServicesProvider({
  children,
  ...dependencies
}: PropsWithChildren<AppDependencies>): ReactNode {
  const [services] = useState(() => createAppServices(dependencies));
  return <ServicesContext value={services}>{children}</ServicesContext>;
}
