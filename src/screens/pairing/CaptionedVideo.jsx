import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import pairingModeSource from '../../../assets/videos/pairing-mode.mp4';
import wifiHelpSource from '../../../assets/videos/wifi-help.mp4';
import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import IconButton from '../../components/IconButton.jsx';
import ProgressBar from '../../components/ProgressBar.jsx';
import { colors, spacing, typography } from '../../theme.js';
import { formatTimer } from './formatTimer.js';
import { findChapter, VIDEO_TIMELINES } from './videoTimelines.js';

const VIDEO_SOURCES = { pairingMode: pairingModeSource, wifiHelp: wifiHelpSource };

function configurePlayer(player) {
  player.loop = true;
  player.muted = true;
  player.audioMixingMode = 'mixWithOthers';
  player.timeUpdateEventInterval = 0.2;
}

/** `video` is a key of VIDEO_TIMELINES. It plays by itself unless reduced motion is on. */
export default function CaptionedVideo({ video }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const player = useVideoPlayer(VIDEO_SOURCES[video], configurePlayer);
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: false });
  const { currentTime } = useEvent(player, 'timeUpdate', { currentTime: 0 });
  // The area never shrinks, so the layout does not jump with each caption's line count.
  const [captionHeight, setCaptionHeight] = useState(2 * typography.caption.lineHeight);
  const timeline = VIDEO_TIMELINES[video];

  useEffect(() => {
    if (!isMotionReduced) {
      player.play();
    }
  }, [isMotionReduced, player]);

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.frame}>
        {/* Android's default surface ignores the card's rounded corners and the dialog's fade. */}
        <VideoView
          player={player}
          surfaceType="textureView"
          contentFit="cover"
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          playsInline
          style={styles.video}
        />
      </View>
      <View
        style={[styles.captionArea, { minHeight: captionHeight }]}
        onLayout={(event) => setCaptionHeight(Math.round(event.nativeEvent.layout.height))}
      >
        <AppText variant="caption" style={styles.caption}>
          {t(`pairing.video.captions.${findChapter(timeline, currentTime)}`)}
        </AppText>
      </View>
      <View style={styles.controls}>
        <IconButton
          variant="plain"
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? t('pairing.video.pause') : t('pairing.video.play')}
          onPress={() => (isPlaying ? player.pause() : player.play())}
        />
        <ProgressBar
          label={t('pairing.video.progress')}
          progress={currentTime / timeline.durationSeconds}
          style={styles.progress}
        />
        <AppText variant="caption" color={colors.textSecondary} style={styles.timer}>
          {formatTimer(currentTime)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  frame: { aspectRatio: 9 / 5 },
  video: { width: '100%', height: '100%' },
  captionArea: {
    justifyContent: 'center',
    marginTop: spacing.tiny,
    marginBottom: -spacing.small,
    paddingHorizontal: spacing.gap,
  },
  caption: { textAlign: 'center' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.tiny,
    paddingRight: spacing.card,
  },
  progress: { flex: 1, height: 4, marginRight: spacing.gap },
  timer: { fontVariant: ['tabular-nums'] },
});
