import { useLiveConnection } from '../hooks/useLiveConnection.js';

/** Runs what a signed-in account needs on every screen. */
export default function SessionHost() {
  useLiveConnection();
  return null;
}
