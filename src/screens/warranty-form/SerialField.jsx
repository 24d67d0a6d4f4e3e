import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import TextField from '../../components/fields/TextField.jsx';
import IconButton from '../../components/IconButton.jsx';
import { isValidSerial } from '../../helpers/warranty.js';
import ProductSelector from './ProductSelector.jsx';
import ScannerDialog from './ScannerDialog.jsx';

/** The serial, taken from a paired product, typed or scanned. */
export default function SerialField({ control }) {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control,
    name: 'serial',
    rules: {
      required: t('warranties.form.serialRequired'),
      validate: (serial) => isValidSerial(serial) || t('errors.serial_invalid'),
    },
  });

  function handleScan(serial) {
    setIsScanning(false);
    onChange(serial);
  }

  return (
    <>
      <ProductSelector serialText={value} onSelect={onChange} />
      <TextField
        ref={ref}
        label={t('warranties.serial')}
        value={value}
        error={error?.message}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        enterKeyHint="done"
        trailing={
          <IconButton
            variant="plain"
            icon="barcode-scan"
            label={t('warranties.scanner.title')}
            onPress={() => setIsScanning(true)}
          />
        }
        onChangeText={onChange}
        onBlur={onBlur}
      />
      {isScanning && <ScannerDialog onScan={handleScan} onDismiss={() => setIsScanning(false)} />}
    </>
  );
}
