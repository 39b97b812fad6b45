import { useEffect, useState } from 'react';

import type { LazyResource } from './LazyResource';

type LoadState<Value> =
  { status: 'loading' } | { status: 'failed' } | { status: 'ready'; value: Value };

/** Unlike `React.lazy`, this has a prefetched value on the first render, and retries on remount. */
export function useLazyResource<Value>(resource: LazyResource<Value>): LoadState<Value> {
  const [state, setState] = useState<LoadState<Value>>(
    resource.value === null ? { status: 'loading' } : { status: 'ready', value: resource.value },
  );

  useEffect(() => {
    if (state.status !== 'loading') return;
    resource.load().then(
      (value) => setState({ status: 'ready', value }),
      () => setState({ status: 'failed' }),
    );
  }, [resource, state.status]);

  return state;
}
