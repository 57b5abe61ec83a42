import type { FunctionComponent } from 'react';
import { QueryProvider } from '../../providers/QueryProvider';

/** Lets a screen and its parts use queries and mutations. */
export function withQueries<Props extends object>(
  View: FunctionComponent<Props>,
): FunctionComponent<Props> {
  return function WithQueries(props) {
    return (
      <QueryProvider>
        <View {...props} />
      </QueryProvider>
    );
  };
}
