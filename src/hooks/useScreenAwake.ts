import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** The system may refuse a wake lock, as in battery saver mode. The screen then dims as usual. */
function ignoreRefusal(): void {}

export function useScreenAwake(): void {
  const tag = useId();

  useEffect(() => {
    const activation = activateKeepAwakeAsync(tag);
    activation.catch(ignoreRefusal);
    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(ignoreRefusal);
    };
  }, [tag]);
}
