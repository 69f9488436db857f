import type { ReactNode } from 'react';

import { QueryFallback, type QueryFallbackOptions, type QueryStatus } from './QueryFallback';
import { ScrollContent } from './ScrollContent';

type QueryContentProps<Data> = QueryFallbackOptions & {
  query: QueryStatus & { data: Data | undefined };
  /** Set for a section of a screen whose parent already scrolls and has the gutter. */
  inline?: boolean;
  children: (data: Data) => ReactNode;
};

/** Renders the query's data whenever there is any, even if a refetch has failed, and otherwise its state. */
export function QueryContent<Data>({
  query,
  inline = false,
  children,
  ...fallbackOptions
}: QueryContentProps<Data>) {
  if (query.data !== undefined) return children(query.data);

  const fallback = <QueryFallback query={query} {...fallbackOptions} />;
  return inline ? fallback : <ScrollContent>{fallback}</ScrollContent>;
}
