import { useEffect, useState, type FunctionComponent, type ReactNode } from 'react';

export type OnDemand<Props> = FunctionComponent<Props> & { preload: () => Promise<unknown> };

/**
 * A component in a chunk of its own. React's `lazy` would suspend even once the chunk is here, and
 * Suspense then holds the screen back for 300 ms, longer than Ionic's page transition waits.
 */
export function onDemand<Props extends object>(
  load: () => Promise<FunctionComponent<Props>>,
  Unavailable: FunctionComponent<Props>,
): OnDemand<Props> {
  let loaded: { View: FunctionComponent<Props> } | undefined;
  const preload = () =>
    load().then(
      (View) => (loaded ??= { View }),
      () => ({ View: Unavailable }),
    );

  function Part(props: Props): ReactNode {
    const [part, setPart] = useState(loaded);
    useEffect(() => void preload().then(setPart), []);
    return part && <part.View {...props} />;
  }
  return Object.assign(Part, { preload });
}
