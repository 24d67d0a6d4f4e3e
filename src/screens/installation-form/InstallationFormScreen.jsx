import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import QueryBoundary from '../../components/QueryBoundary.jsx';
import Screen from '../../components/Screen.jsx';
import Skeleton from '../../components/Skeleton.jsx';
import { useInstallation } from '../../hooks/useInstallations.js';
import { sizes, spacing } from '../../theme.js';
import InstallationForm from './InstallationForm.jsx';

const TYPE_FIELD_HEIGHT = 136;

export default function InstallationFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { installationId, focusedField } = route.params ?? {};
  const installationQuery = useInstallation(installationId);

  // The last loaded record is kept, so the form stays mounted while a deletion closes the screen.
  const [installation, setInstallation] = useState(null);
  if (installationQuery.data && installationQuery.data !== installation) {
    setInstallation(installationQuery.data);
  }

  if (installation || !installationId) {
    return <InstallationForm installation={installation} focusedField={focusedField} />;
  }
  return (
    <Screen title={t('installationForm.editTitle')} onClose={() => navigation.goBack()}>
      <QueryBoundary query={installationQuery} placeholder={<FormSkeleton />} />
    </Screen>
  );
}

function FormSkeleton() {
  return (
    <>
      <View style={styles.types}>
        <Skeleton height={TYPE_FIELD_HEIGHT} style={styles.type} />
        <Skeleton height={TYPE_FIELD_HEIGHT} style={styles.type} />
      </View>
      <Skeleton height={sizes.field} />
      <Skeleton height={sizes.field} />
      <Skeleton height={sizes.field} />
    </>
  );
}

const styles = StyleSheet.create({
  types: { flexDirection: 'row', gap: spacing.gap },
  type: { flex: 1 },
});
