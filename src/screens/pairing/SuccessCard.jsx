import Animated, { ZoomIn } from 'react-native-reanimated';

import ProductSummaryCard from '../../components/devices/ProductSummaryCard.jsx';
import Icon from '../../components/Icon.jsx';
import { colors, durations } from '../../theme.js';
import { useSuccessChime } from './useSuccessChime.js';

export default function SuccessCard(summaryProps) {
  useSuccessChime();

  return (
    <ProductSummaryCard
      {...summaryProps}
      glowTint={colors.success}
      trailing={
        <Animated.View entering={ZoomIn.duration(durations.mediumMs)}>
          <Icon name="check-circle" size={32} color={colors.success} />
        </Animated.View>
      }
    />
  );
}
