import type { ReactElement } from 'react';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { useAnnouncement } from '../useAnnouncement';

export interface SaveButtonProps {
  form: { submit: () => void; isSaving: boolean; saveError: string | null };
  label?: string;
}

/** A form's main button, under the reason why its last save failed. */
export function SaveButton({
  form,
  label = 'Save',
}: SaveButtonProps): ReactElement {
  useAnnouncement(form.saveError);
  return (
    <>
      {form.saveError ? (
        <Banner tone="destructive" message={form.saveError} />
      ) : null}
      <Button label={label} isLoading={form.isSaving} onPress={form.submit} />
    </>
  );
}
