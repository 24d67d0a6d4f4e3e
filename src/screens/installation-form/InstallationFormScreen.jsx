import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import QueryBoundary from '../../components/QueryBoundary.jsx';
import Screen from '../../components/Screen.jsx';
import Skeleton from '../../components/Skeleton.jsx';
import { useInstallation } from '../../hooks/useInstallations.js';
import { sizes } from '../../theme.js';
import InstallationForm from './InstallationForm.jsx';

const TYPE_FIELD_HEIGHT = 136;

export default function InstallationFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const installationId = route.params?.installationId;
  const installationQuery = useInstallation(installationId);

  // The last loaded record is kept, so the form stays mounted while a deletion closes the screen.
  const [installation, setInstallation] = useState(null);
  if (installationQuery.data && installationQuery.data !== installation) {
    setInstallation(installationQuery.data);
  }

  if (installation || !installationId) {
    return <InstallationForm installation={installation} />;
  }
  return (
    <Screen title={t('installationForm.editTitle')} onClose={() => navigation.goBack()}>
      <QueryBoundary query={installationQuery} placeholder={<FormSkeleton />}>
        {() => null}
      </QueryBoundary>
    </Screen>
  );
}

function FormSkeleton() {
  return (
    <>
      <Skeleton height={TYPE_FIELD_HEIGHT} />
      <Skeleton height={sizes.field} />
      <Skeleton height={sizes.field} />
    </>
  );
}
