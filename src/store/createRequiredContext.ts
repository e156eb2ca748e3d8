import { createContext, useContext, type Context } from 'react';

/** Creates a context, and a hook that throws when no provider is above it. */
export function createRequiredContext<Value>(
  name: string,
): [Context<Value | undefined>, () => Value] {
  const context = createContext<Value | undefined>(undefined);
  context.displayName = name;

  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === undefined) {
      throw new Error(`Missing provider: context=${name}`);
    }
    return value;
  }

  return [context, useRequiredContext];
}
