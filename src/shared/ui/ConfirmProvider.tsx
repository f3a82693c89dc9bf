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

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
  outletId: string | undefined;
  isConfirmed?: boolean;
}

interface OutletState {
  request: ConfirmRequest | null;
  setRequest: (request: ConfirmRequest | null) => void;
  registerOutlet: (outletId: string) => () => void;
}

const OutletContext = createContext<OutletState | null>(null);

export function ConfirmProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const outletIdsRef = useRef<string[]>([]);

  const confirm = useCallback<Confirm>(
    options =>
      new Promise(resolve =>
        setRequest({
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
      // No other outlet would show this request, and its caller would wait forever.
      setRequest(current => (current?.outletId === outletId ? null : current));
    };
  }, []);
  const outletState = useMemo(
    () => ({ request, setRequest, registerOutlet }),
    [request, registerOutlet],
  );

  // A request that is replaced or removed counts as declined. Resolving twice has no effect.
  const resolve = request?.resolve;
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
 * Shows the requests made while it is the latest mounted outlet. iOS presents
 * a modal over another only from inside it, so each `Sheet` has its own outlet.
 */
export function ConfirmOutlet(): ReactElement | null {
  const outletState = useContext(OutletContext);
  if (!outletState) {
    throw new Error('ConfirmOutlet requires a ConfirmProvider.');
  }
  const { request, setRequest, registerOutlet } = outletState;
  const outletId = useId();
  useEffect(() => registerOutlet(outletId), [registerOutlet, outletId]);

  if (request?.outletId !== outletId) {
    return null;
  }
  const {
    title,
    message,
    details,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
  } = request.options;
  const decline = () => setRequest({ ...request, isConfirmed: false });
  return (
    <Dialog
      isOpen={request.isConfirmed === undefined}
      title={title}
      message={message}
      onClose={decline}
      onClosed={() => {
        request.resolve(request.isConfirmed === true);
        setRequest(null);
      }}
      actions={[
        {
          label: confirmLabel,
          variant: isDestructive ? 'destructive' : 'primary',
          onPress: () => setRequest({ ...request, isConfirmed: true }),
        },
        { label: cancelLabel, variant: 'secondary', onPress: decline },
      ]}
    >
      {details}
    </Dialog>
  );
}
