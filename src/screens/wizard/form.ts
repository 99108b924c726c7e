import { createContext, use } from 'react';
import type { DraftForm } from '../../widgets/setup/useSetupDraft';

/** Takes each change straight to the parts that show it, so the page around them is not drawn again. */
export const WizardForm = createContext<DraftForm | null>(null);

export function useWizardForm(): DraftForm {
  const form = use(WizardForm);
  if (!form) throw new Error('This belongs inside the wizard');
  return form;
}
