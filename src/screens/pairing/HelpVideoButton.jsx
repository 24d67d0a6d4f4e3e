import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button.jsx';
import AppDialog from '../../components/dialogs/AppDialog.jsx';
import CaptionedVideo from './CaptionedVideo.jsx';

export default function HelpVideoButton({ video }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);

  return (
    <>
      <Button
        variant="text"
        icon="play-circle-outline"
        label={t('pairing.video.help')}
        onPress={() => setIsOpen(true)}
      />
      <AppDialog
        visible={isOpen}
        title={t(`pairing.video.titles.${video}`)}
        actions={<Button variant="secondary" label={t('common.close')} onPress={closeDialog} />}
        onDismiss={closeDialog}
      >
        <CaptionedVideo video={video} />
      </AppDialog>
    </>
  );
}
