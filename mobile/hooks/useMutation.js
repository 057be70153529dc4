import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { refreshActiveQueries } from '../services/queries.js';
import { useIsOffline } from '../stores/connectionStore.js';

/**
 * The one way to write. `run` ignores a second tap, keeps a failure in `error`, and refreshes what
 * is on screen. A refusal refreshes too, because it usually means that the screen was stale.
 *
 * `onSuccess` is for navigating and closing, so it is skipped once the screen has been left.
 */
export function useMutation(mutate, { onSuccess, onError } = {}) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const isRunningRef = useRef(false);
  const [state, setState] = useState({ isPending: false, error: null });

  async function runMutation(input) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isPending: true, error: null });

    const { result, error } = await mutate(input).then(
      (value) => ({ result: value }),
      (reason) => ({ error: reason }),
    );
    const refresh = refreshActiveQueries();
    if (error) {
      onError?.(error);
    } else {
      if (navigation.isFocused()) onSuccess?.(result);
      // The control stays busy until the screen shows the change.
      await refresh;
    }
    isRunningRef.current = false;
    setState({ isPending: false, error });
  }

  return { ...state, run: runMutation, isDisabled: isOffline };
}
