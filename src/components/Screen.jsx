import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '../theme.js';
import KeyboardSafeView from './KeyboardSafeView.jsx';
import PullToRefresh from './PullToRefresh.jsx';
import ScreenHeader from './ScreenHeader.jsx';
import ScrollFade from './ScrollFade.jsx';

/**
 * The frame of a screen. `backdrop` is drawn from the top of the window, behind the header.
 * `onRefresh` returns a promise; the indicator shows until it settles. Other props go to
 * ScreenHeader.
 */
export default function Screen({
  backdrop,
  footer,
  scroll = true,
  onRefresh,
  wide = false,
  children,
  ...headerProps
}) {
  const insets = useSafeAreaInsets();
  const columnStyle = [styles.column, wide && styles.wideColumn];
  const bottomInset = footer ? 0 : insets.bottom;

  return (
    <KeyboardSafeView style={styles.screen}>
      {backdrop && <View style={styles.backdrop}>{backdrop}</View>}
      <ScreenHeader {...headerProps} style={[columnStyle, { marginTop: insets.top }]} />
      {scroll ? (
        <ScrollView
          contentContainerStyle={[
            columnStyle,
            styles.content,
            { paddingBottom: bottomInset + spacing.gutter },
          ]}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          indicatorStyle="white"
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[columnStyle, styles.fixedContent, { paddingBottom: bottomInset }]}>
          {children}
        </View>
      )}
      {footer && (
        <View style={[columnStyle, styles.footer, { marginBottom: insets.bottom }]}>
          <ScrollFade />
          {footer}
        </View>
      )}
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  column: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
  },
  wideColumn: { maxWidth: sizes.wideContentWidth },
  content: { flexGrow: 1, gap: spacing.gap, paddingTop: spacing.tiny },
  fixedContent: { flex: 1, gap: spacing.gap, paddingTop: spacing.tiny },
  footer: { gap: spacing.small, paddingTop: spacing.small, paddingBottom: spacing.gutter },
});
