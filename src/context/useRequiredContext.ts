import { useContext, type Context } from 'react';

export function useRequiredContext<T>(context: Context<T | null>, providerName: string): T {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`The calling component must be a descendant of ${providerName}`);
  }
  return value;
}
