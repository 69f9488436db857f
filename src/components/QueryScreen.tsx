import type { ReactNode } from 'react';

import { QueryFallback, type QueryFallbackOptions, type QueryStatus } from './QueryFallback';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

type QueryScreenProps<Data> = QueryFallbackOptions & {
  query: QueryStatus & { data: Data | undefined };
  /** Shown until there is data. */
  header: ReactNode;
  children: (data: Data) => ReactNode;
};

/** `QueryContent` for children that render a whole screen, such as a form whose defaults are the data. */
export function QueryScreen<Data>({ query, header, children, ...fallbackOptions }: QueryScreenProps<Data>) {
  if (query.data !== undefined) return children(query.data);

  return (
    <Screen header={header}>
      <ScrollContent>
        <QueryFallback query={query} {...fallbackOptions} />
      </ScrollContent>
    </Screen>
  );
}
