import partition from 'lodash/partition.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { foldText } from '../../helpers/text.js';
import { colors, radii, sizes, spacing } from '../../theme.js';
import AppText from '../AppText.jsx';
import Button from '../Button.jsx';
import SearchField, { MIN_SEARCHABLE_COUNT } from '../fields/SearchField.jsx';
import Icon from '../Icon.jsx';
import ListRow from '../lists/ListRow.jsx';
import RowDivider from '../lists/RowDivider.jsx';
import AppDialog from './AppDialog.jsx';

// The half row shows that the list scrolls.
const MAX_LIST_HEIGHT = 6.5 * sizes.row;

/**
 * Selecting an option calls `onDismiss`, then `onSelect` with the option's value. With a
 * `searchLabel`, a long list has a search field.
 */
export default function OptionDialog({ visible, title, onSelect, onDismiss, ...listProps }) {
  const { t } = useTranslation();

  function handleSelect(value) {
    onDismiss();
    onSelect(value);
  }

  return (
    <AppDialog
      visible={visible}
      title={title}
      scroll={false}
      onDismiss={onDismiss}
      actions={
        <Button variant="secondary" label={t('common.cancel')} onPress={() => onDismiss()} />
      }
    >
      <OptionList onSelect={handleSelect} {...listProps} />
    </AppDialog>
  );
}

function OptionList({
  options,
  value,
  searchLabel,
  minSearchableCount = MIN_SEARCHABLE_COUNT,
  onSelect,
}) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isSearchable = Boolean(searchLabel) && options.length >= minSearchableCount;

  return (
    <>
      {isSearchable && (
        <SearchField label={searchLabel} value={searchText} onChangeText={setSearchText} />
      )}
      <FlatList
        role="radiogroup"
        data={filterOptions(options, searchText)}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => (
          <OptionRow option={item} isSelected={item.value === value} onSelect={onSelect} />
        )}
        ItemSeparatorComponent={RowDivider}
        ListEmptyComponent={
          <AppText color={colors.textSecondary} style={styles.noResults}>
            {t('search.noResults')}
          </AppText>
        }
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        style={[styles.list, isSearchable && styles.searchableList]}
      />
    </>
  );
}

function OptionRow({ option, isSelected, onSelect }) {
  const { value, label, description, icon, iconColor, depth = 0 } = option;

  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      icon={icon}
      iconColor={iconColor}
      title={label}
      subtitle={description}
      trailing={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? colors.accent : colors.textSecondary}
        />
      }
      onPress={() => onSelect(value)}
      style={{ marginLeft: depth * spacing.gutter }}
    />
  );
}

/** `keywords` are searched but not shown. Labels that start with `searchText` come first. */
function filterOptions(options, searchText) {
  const foldedSearchText = foldText(searchText);
  const matches = options.filter(({ label, description = '', keywords = '' }) =>
    foldText(`${label} ${description} ${keywords}`).includes(foldedSearchText),
  );
  return partition(matches, ({ label }) => foldText(label).startsWith(foldedSearchText)).flat();
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 0,
    maxHeight: MAX_LIST_HEIGHT,
    borderRadius: radii.option,
    backgroundColor: colors.surface,
  },
  // A fixed height keeps the search field in position while the results change.
  searchableList: { height: MAX_LIST_HEIGHT },
  noResults: { padding: spacing.large, textAlign: 'center' },
});
