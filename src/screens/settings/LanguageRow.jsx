import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import OptionDialog from '../../components/dialogs/OptionDialog.jsx';
import ListRow from '../../components/lists/ListRow.jsx';
import { usePreferences } from '../../hooks/usePreferences.js';
import { SUPPORTED_LOCALES } from '../../locales/index.js';

export default function LanguageRow() {
  const { t } = useTranslation();
  const { locale, changePreferences } = usePreferences();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const options = SUPPORTED_LOCALES.map((value) => ({
    value,
    label: t('settings.languageName', { lng: value }),
  }));

  return (
    <>
      <ListRow
        icon="translate"
        title={t('settings.language')}
        value={t('settings.languageName')}
        onPress={() => setIsDialogVisible(true)}
      />
      <OptionDialog
        visible={isDialogVisible}
        title={t('settings.language')}
        options={options}
        value={locale}
        onSelect={(value) => changePreferences({ locale: value })}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </>
  );
}
