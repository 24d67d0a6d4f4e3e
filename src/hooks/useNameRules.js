import { useTranslation } from 'react-i18next';

const MAX_NAME_LENGTH = 40;

/** Returns the react-hook-form rules for the name of an installation, zone, device or environment. */
export function useNameRules() {
  const { t } = useTranslation();

  function validateName(name) {
    const characterCount = [...name.trim().normalize()].length;
    if (characterCount === 0) {
      return t('nameRules.required');
    }
    return characterCount <= MAX_NAME_LENGTH || t('nameRules.tooLong', { max: MAX_NAME_LENGTH });
  }

  return { validate: validateName };
}
