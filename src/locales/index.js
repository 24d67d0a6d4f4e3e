import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';

export const DEFAULT_LOCALE = 'en';

export const translationsByLocale = { en, it, es, fr, de };

export const SUPPORTED_LOCALES = Object.keys(translationsByLocale);
