import { create } from 'zustand';

/** `tokens` is `{accessToken, refreshToken}`, or null when signed out. */
export const useAuthenticationStore = create(() => ({ tokens: null }));

export function getTokens() {
  return useAuthenticationStore.getState().tokens;
}

/** Signs in with `tokens`, or replaces the present tokens after a rotation. */
export function startSession({ accessToken, refreshToken }) {
  useAuthenticationStore.setState({ tokens: { accessToken, refreshToken } });
}

export function endSession() {
  useAuthenticationStore.setState({ tokens: null });
}
