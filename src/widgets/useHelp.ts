import { useQuery } from '@tanstack/react-query';
import type { Help } from '../i18n/help/load';
import { loadHelp } from '../i18n/help/load';
import { languageOf } from '../i18n/language';
import { useTranslation } from '../i18n/useTranslation';
import { queryClient } from '../state/database/queryClient';

/** The help texts in the current language, which load on first use. Undefined until then. */
export function useHelp(): Help | undefined {
  const language = languageOf(useTranslation().language) ?? 'en';
  const queryFn = () => loadHelp(language);
  return useQuery({ queryKey: ['help', language], queryFn, throwOnError: true }, queryClient).data;
}
