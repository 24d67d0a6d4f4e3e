import { act } from '@testing-library/react-native';

/** Advances Jest's fake clock by `durationMs`, and renders the result. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, then advances the clock by `durationMs`. */
export async function runAndAdvance(durationMs, action) {
  await act(async () => action());
  await advanceTime(durationMs);
}
