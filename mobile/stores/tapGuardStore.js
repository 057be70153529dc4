import { create } from 'zustand';

const DOUBLE_TAP_INTERVAL_MS = 450;

/**
 * Active just after a button press. That press may put another button under the finger, such as a
 * sheet's Pay or the next row's Approve, which the second half of a double tap must not trigger.
 */
export const useTapGuardStore = create(() => ({ isActive: false }));

let timer;

export function activateTapGuard() {
  clearTimeout(timer);
  useTapGuardStore.setState({ isActive: true });
  timer = setTimeout(() => useTapGuardStore.setState({ isActive: false }), DOUBLE_TAP_INTERVAL_MS);
}
