import { setAudioModeAsync, useAudioPlayer } from 'expo-audio';
import { useEffect } from 'react';

import chimeSource from '../../../assets/sounds/success.mp3';

/** Plays the chime on mount, unless the phone is silenced, without interrupting other audio. */
export function useSuccessChime() {
  const player = useAudioPlayer(chimeSource);

  useEffect(() => {
    let isMounted = true;
    setAudioModeAsync({ playsInSilentMode: false, interruptionMode: 'mixWithOthers' }).then(() => {
      if (isMounted) {
        player.play();
      }
    });
    return () => {
      isMounted = false;
    };
  }, [player]);
}
