import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '../../../shared/ui/ListRow';
import { useAddPasskey } from '../hooks/usePasskeys';

interface AddPasskeyRowProps extends Pick<
  ListRowProps,
  'leading' | 'accessory'
> {
  isFirstPasskey: boolean;
}

export function AddPasskeyRow({
  isFirstPasskey,
  ...rowProps
}: AddPasskeyRowProps): ReactElement {
  const addPasskey = useAddPasskey();
  return (
    <ListRow
      title="Add a passkey"
      titleColor="primaryText"
      subtitle={
        isFirstPasskey ? 'Sign in with your face or fingerprint' : undefined
      }
      isDisabled={addPasskey.isPending}
      onPress={() => addPasskey.mutate()}
      {...rowProps}
    />
  );
}
