import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii } from '../../theme.js';
import Button from '../Button.jsx';
import ListRow from '../lists/ListRow.jsx';
import RowGroup from '../lists/RowGroup.jsx';
import AppDialog from './AppDialog.jsx';

/** Pressing an item calls `onDismiss`, then the item's `onPress`. */
export default function MenuDialog({ visible, title, items, onDismiss }) {
  const { t } = useTranslation();

  function handleItemPress(item) {
    onDismiss();
    item.onPress();
  }

  return (
    <AppDialog
      visible={visible}
      title={title}
      onDismiss={onDismiss}
      actions={
        <Button variant="secondary" label={t('common.cancel')} onPress={() => onDismiss()} />
      }
    >
      <RowGroup style={styles.items}>
        {items.map((item) => (
          <ListRow
            key={item.label}
            icon={item.icon}
            iconColor={item.iconColor}
            title={item.label}
            subtitle={item.description}
            danger={item.danger}
            disabled={item.disabled}
            trailing={null}
            onPress={() => handleItemPress(item)}
          />
        ))}
      </RowGroup>
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  items: { borderRadius: radii.option },
});
