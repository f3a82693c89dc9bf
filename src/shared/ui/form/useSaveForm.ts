import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { diffFields } from '../../application/store/diffFields';
import { getWriteErrorMessage } from '../../application/store/recordLimits';

export interface SaveFormOptions<
  Values extends FieldValues,
  Output extends FieldValues,
> {
  schema: z.ZodType<Output, Values>;
  /** Read once, at mount. */
  defaultValues: DefaultValues<Values>;
  /**
   * `changes` holds the entries of `values` that differ from the parsed `defaultValues`.
   * Resolve with `false` to stay in the form, as after a declined confirmation.
   */
  onSave: (values: Output, changes: Partial<Output>) => Promise<unknown>;
  onSaved?: () => void;
}

export interface SaveForm<
  Values extends FieldValues,
  Output extends FieldValues,
> extends UseFormReturn<Values, unknown, Output> {
  /** Validates and saves. A call during a save is ignored. */
  submit: () => void;
  isDirty: boolean;
  isSaving: boolean;
  /** Why the last save failed, in the user's words. Show it with `SaveButton`. */
  saveError: string | null;
}

/** A validated form. A whole screen uses `useScreenForm`, and a sheet `FormSheet`. */
export function useSaveForm<
  Values extends FieldValues,
  Output extends FieldValues,
>({
  schema,
  defaultValues,
  onSave,
  onSaved,
}: SaveFormOptions<Values, Output>): SaveForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
    mode: 'onTouched',
  });
  const { isDirty, isSubmitting } = form.formState;
  const [saveError, setSaveError] = useState<string | null>(null);
  const isSavingRef = useRef(false);

  async function save(values: Output) {
    const changes = diffFields(
      schema.safeParse(form.formState.defaultValues).data ?? {},
      values,
    );
    setSaveError(null);
    let result;
    try {
      result = await onSave(values, changes);
    } catch (error) {
      setSaveError(getWriteErrorMessage(error));
      return;
    }
    if (result !== false) {
      onSaved?.();
    }
  }

  function submit() {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    void form
      .handleSubmit(save)()
      .finally(() => {
        isSavingRef.current = false;
      });
  }

  return { ...form, submit, isDirty, isSaving: isSubmitting, saveError };
}
