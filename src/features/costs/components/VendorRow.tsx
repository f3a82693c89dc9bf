import HardHat from 'lucide-react-native/icons/hard-hat';
import Phone from 'lucide-react-native/icons/phone';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { callVendor } from './callVendor';
import type { Vendor } from '../../../shared/api/records';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import type { VendorTotal } from '../../../shared/domain/totals/calculateVendorTotals';
import { Badge } from '../../../shared/ui/Badge';
import { IconButton } from '../../../shared/ui/IconButton';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import type { Tone } from '../../../shared/ui/theme/tones';
import { useHasRoomForRowIcon } from '../../../shared/ui/useHasRoomForRowIcon';
import { NO_VENDOR_NAME } from '../domain/vendors';

function listBalances({
  paidCents,
  owedCents,
}: VendorTotal): { label: string; tone: Tone }[] {
  const balances: { label: string; tone: Tone }[] = [];
  if (paidCents !== 0) {
    balances.push({ label: `${formatMoney(paidCents)} paid`, tone: 'success' });
  }
  if (owedCents > 0) {
    balances.push({ label: `${formatMoney(owedCents)} owed`, tone: 'warning' });
  }
  if (owedCents < 0) {
    balances.push({
      label: `${formatMoney(-owedCents)} owed to you`,
      tone: 'accent',
    });
  }
  return balances.length > 0
    ? balances
    : [{ label: 'Nothing paid or owed', tone: 'neutral' }];
}

interface VendorRowProps {
  /** Undefined for the row of expenses that have no vendor. */
  vendor: Vendor | undefined;
  total: VendorTotal;
  onPress: () => void;
}

export function VendorRow({
  vendor,
  total,
  onPress,
}: VendorRowProps): ReactElement {
  const hasRoomForIcon = useHasRoomForRowIcon();
  const name = vendor?.name ?? NO_VENDOR_NAME;
  const balances = listBalances(total);
  const icon = vendor ? (
    <IconTile icon={HardHat} />
  ) : (
    <IconTile icon={Receipt} tone="neutral" />
  );
  return (
    <ListRow
      title={name}
      accessibilityLabel={[
        name,
        vendor?.trade,
        ...balances.map(({ label }) => label),
      ]
        .filter(Boolean)
        .join(', ')}
      subtitle={vendor?.trade}
      leading={hasRoomForIcon ? icon : null}
      accessory={
        vendor?.phone ? (
          <View className="pr-2">
            <IconButton
              icon={Phone}
              label={`Call ${vendor.name}`}
              variant="tonal"
              onPress={() => callVendor(vendor)}
            />
          </View>
        ) : undefined
      }
      onPress={onPress}
    >
      <View className="mt-1.5 flex-row flex-wrap gap-1.5">
        {balances.map(balance => (
          <Badge key={balance.label} {...balance} />
        ))}
      </View>
    </ListRow>
  );
}
