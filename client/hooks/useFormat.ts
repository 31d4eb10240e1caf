import { formatFor, type Format } from '@salver/core/format';
import { useLanguage } from '@/contexts/LanguageContext';

export const useFormat = (): Format => formatFor(useLanguage().locale);
