import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { Dialog } from './Dialog';
import {
  ConfirmContext,
  type Confirm,
  type ConfirmOptions,
} from './useConfirm';

interface Question {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
  outletId: string | undefined;
  answer?: boolean;
}

interface OutletState {
  question: Question | null;
  setQuestion: (question: Question | null) => void;
  registerOutlet: (outletId: string) => () => void;
}

const OutletContext = createContext<OutletState | null>(null);

export function ConfirmProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [question, setQuestion] = useState<Question | null>(null);
  const outletIdsRef = useRef<string[]>([]);

  const confirm = useCallback<Confirm>(
    options =>
      new Promise(resolve =>
        setQuestion({
          options,
          resolve,
          outletId: outletIdsRef.current.at(-1),
        }),
      ),
    [],
  );
  const registerOutlet = useCallback((outletId: string) => {
    outletIdsRef.current.push(outletId);
    return () => {
      outletIdsRef.current = outletIdsRef.current.filter(id => id !== outletId);
      // No other outlet would show this question, and its caller would wait forever.
      setQuestion(current => (current?.outletId === outletId ? null : current));
    };
  }, []);
  const outletState = useMemo(
    () => ({ question, setQuestion, registerOutlet }),
    [question, registerOutlet],
  );

  // A question that is replaced or removed counts as declined. Resolving twice has no effect.
  const resolve = question?.resolve;
  useEffect(() => () => resolve?.(false), [resolve]);

  return (
    <ConfirmContext value={confirm}>
      <OutletContext value={outletState}>
        <ConfirmOutlet />
        {children}
      </OutletContext>
    </ConfirmContext>
  );
}

/**
 * Shows the questions asked while it is the latest mounted outlet. iOS presents
 * a modal over another only from inside it, so each `Sheet` has its own outlet.
 */
export function ConfirmOutlet(): ReactElement | null {
  const outletState = useContext(OutletContext);
  if (!outletState) {
    throw new Error('ConfirmOutlet requires a ConfirmProvider.');
  }
  const { question, setQuestion, registerOutlet } = outletState;
  const outletId = useId();
  useEffect(() => registerOutlet(outletId), [registerOutlet, outletId]);

  if (question?.outletId !== outletId) {
    return null;
  }
  const {
    title,
    message,
    details,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
  } = question.options;
  const decline = () => setQuestion({ ...question, answer: false });
  return (
    <Dialog
      isOpen={question.answer === undefined}
      title={title}
      message={message}
      onClose={decline}
      onClosed={() => {
        question.resolve(question.answer === true);
        setQuestion(null);
      }}
      actions={[
        {
          label: confirmLabel,
          variant: isDestructive ? 'destructive' : 'primary',
          onPress: () => setQuestion({ ...question, answer: true }),
        },
        { label: cancelLabel, variant: 'secondary', onPress: decline },
      ]}
    >
      {details}
    </Dialog>
  );
}
