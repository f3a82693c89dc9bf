import { useRef } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useDiscardGuard, type LeaveScreen } from './useDiscardGuard';
import {
  useSaveForm,
  type SaveForm,
  type SaveFormOptions,
} from './useSaveForm';

interface ScreenFormOptions<
  Values extends FieldValues,
  Output extends FieldValues,
> extends SaveFormOptions<Values, Output> {
  /** Also asks before discarding content that is not a field, such as picked photos. */
  hasUnsavedContent?: boolean;
}

export interface ScreenForm<
  Values extends FieldValues,
  Output extends FieldValues,
> extends SaveForm<Values, Output> {
  /** Closes the screen without the discard question, as after a deletion. */
  leave: LeaveScreen;
}

/**
 * A form that fills a screen. It asks before discarding edits, and saves once.
 * After the save it goes back, unless `onSaved` navigates instead.
 */
export function useScreenForm<
  Values extends FieldValues,
  Output extends FieldValues,
>({
  onSaved,
  hasUnsavedContent = false,
  ...options
}: ScreenFormOptions<Values, Output>): ScreenForm<Values, Output> {
  // The screen still takes taps during its closing transition.
  const isSavedRef = useRef(false);
  const form = useSaveForm({
    ...options,
    onSaved: () => {
      isSavedRef.current = true;
      leave(onSaved);
    },
  });
  const leave = useDiscardGuard(form.isDirty || hasUnsavedContent);

  function submit() {
    if (!isSavedRef.current) {
      form.submit();
    }
  }

  return { ...form, submit, leave };
}
