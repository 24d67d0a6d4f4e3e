import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import IconButton from '../../../components/IconButton.jsx';
import CardSegment from '../../../components/lists/CardSegment.jsx';
import ZoneRow from '../../../components/zones/ZoneRow.jsx';
import { durations, sizes } from '../../../theme.js';

/** The left indent by depth. It grows more slowly at depth, to leave width for the name. */
const INDENTS = [16, 32, 42, 50, 56];

export default function ZoneTreeRow({ row, listData, isFlatList, onToggle }) {
  const { zone, depth, hasSubZones, isExpanded, isFirst, isLast } = row;

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ZoneRow
        zone={zone}
        listData={listData}
        style={{ paddingLeft: INDENTS[depth] }}
        actionsStyle={!isFlatList && styles.actions}
      >
        {hasSubZones && (
          // The key keeps a recycled row from animating the previous zone's state.
          <ExpansionButton
            key={zone.id}
            zoneName={zone.name}
            isExpanded={isExpanded}
            onPress={() => onToggle(zone.id)}
          />
        )}
      </ZoneRow>
    </CardSegment>
  );
}

function ExpansionButton({ zoneName, isExpanded, onPress }) {
  const { t } = useTranslation();
  const rotation = isExpanded ? '180deg' : '0deg';
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(rotation, { duration: durations.shortMs }) }],
  }));

  return (
    <Animated.View style={rotationStyle}>
      <IconButton
        variant="plain"
        icon="chevron-down"
        label={t('zones.subZonesOf', { name: zoneName })}
        aria-expanded={isExpanded}
        onPress={onPress}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // Rows with and without a button align their temperatures.
  actions: { minWidth: sizes.touchTarget },
});
