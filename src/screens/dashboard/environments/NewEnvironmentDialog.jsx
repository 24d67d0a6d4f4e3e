import { useTranslation } from 'react-i18next';

import MenuDialog from '../../../components/dialogs/MenuDialog.jsx';
import { ENVIRONMENT_ICONS } from '../../../components/environmentIcons.js';
import { ENVIRONMENT_SUGGESTIONS } from '../../../helpers/environments.js';

/** `onSelect` receives the name of a suggestion, or nothing for the current settings. */
export default function NewEnvironmentDialog({ visible, onSelect, onDismiss }) {
  const { t } = useTranslation();

  const currentSettingsItem = {
    icon: 'tune-variant',
    label: t('environments.fromCurrent.name'),
    description: t('environments.fromCurrent.description'),
    onPress: () => onSelect(),
  };
  const suggestionItems = Object.entries(ENVIRONMENT_SUGGESTIONS).map(
    ([suggestion, { icon, mode }]) => ({
      icon: ENVIRONMENT_ICONS[icon].name,
      iconColor: ENVIRONMENT_ICONS[icon].color,
      label: t(`environments.suggestions.${suggestion}.name`),
      description: t('environments.suggestions.description', { mode: t(`modes.${mode}`) }),
      onPress: () => onSelect(suggestion),
    }),
  );

  return (
    <MenuDialog
      visible={visible}
      title={t('environments.new')}
      items={[currentSettingsItem, ...suggestionItems]}
      onDismiss={onDismiss}
    />
  );
}
