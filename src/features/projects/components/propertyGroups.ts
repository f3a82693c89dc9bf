import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import Building2 from 'lucide-react-native/icons/building-2';
import House from 'lucide-react-native/icons/house';
import Store from 'lucide-react-native/icons/store';

import type { PropertyGroup } from '../../../shared/api/catalogue';
import type { Option } from '../../../shared/ui/option';

export const GROUP_OPTIONS: readonly Option<PropertyGroup>[] = [
  { value: 'hdb', label: 'HDB' },
  { value: 'condo', label: 'Condo' },
  { value: 'landed', label: 'Landed' },
  { value: 'other', label: 'Other' },
];

export const GROUP_ICONS: Record<PropertyGroup, LucideIcon> = {
  hdb: Building2,
  condo: Building,
  landed: House,
  other: Store,
};
