import { useTranslation } from 'react-i18next';

import Icon from '../../components/Icon.jsx';
import ListRow from '../../components/lists/ListRow.jsx';
import { getSignalLevel } from '../../helpers/wifi.js';
import { colors } from '../../theme.js';

export default function NetworkRow({ network, isSelected, onPress }) {
  const { t } = useTranslation();
  const color = isSelected && !network.isSupported ? colors.danger : colors.accent;
  const band = network.isSupported
    ? t('pairing.network.supportedBand')
    : t('pairing.network.unsupportedBand');

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      icon={`wifi-strength-${getSignalLevel(network.rssi)}`}
      iconColor={color}
      title={network.ssid}
      subtitle={network.secured ? band : t('pairing.network.open', { band })}
      trailing={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? color : colors.textSecondary}
        />
      }
      onPress={onPress}
    />
  );
}
