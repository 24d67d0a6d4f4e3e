import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState.jsx';
import NewZoneDialog from '../../../components/zones/NewZoneDialog.jsx';
import { colors } from '../../../theme.js';

export default function NoZones({ installationId, searchText }) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);

  if (searchText !== '') {
    return (
      <EmptyState
        icon="magnify"
        color={colors.textSecondary}
        title={t('zones.noMatchTitle')}
        message={t('zones.noMatchMessage', { searchText })}
      />
    );
  }

  return (
    <>
      <EmptyState
        icon="floor-plan"
        title={t('zones.emptyTitle')}
        message={t('zones.emptyMessage')}
        actionIcon="plus"
        actionLabel={t('zoneForm.new')}
        onAction={() => setIsAdding(true)}
      />
      {isAdding && (
        <NewZoneDialog installationId={installationId} onDismiss={() => setIsAdding(false)} />
      )}
    </>
  );
}
