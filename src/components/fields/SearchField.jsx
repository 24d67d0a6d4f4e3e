import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme.js';
import Icon from '../Icon.jsx';
import IconButton from '../IconButton.jsx';
import AppTextInput from './AppTextInput.jsx';

/** A shorter list is quicker to scan than to search. */
export const MIN_SEARCHABLE_COUNT = 9;

export default function SearchField({ label, value, onChangeText, ...inputProps }) {
  const { t } = useTranslation();

  return (
    <View style={styles.field}>
      <Icon name="magnify" color={colors.textSecondary} />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {Boolean(value) && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('search.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.card,
    paddingRight: spacing.tiny,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.searchField,
    paddingHorizontal: spacing.gap,
  },
});
