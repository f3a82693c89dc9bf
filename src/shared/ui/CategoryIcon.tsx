import type { LucideIcon } from 'lucide-react-native';
import AirVent from 'lucide-react-native/icons/air-vent';
import Bath from 'lucide-react-native/icons/bath';
import Blinds from 'lucide-react-native/icons/blinds';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Cable from 'lucide-react-native/icons/cable';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Droplets from 'lucide-react-native/icons/droplets';
import FileText from 'lucide-react-native/icons/file-text';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import Hammer from 'lucide-react-native/icons/hammer';
import House from 'lucide-react-native/icons/house';
import LampCeiling from 'lucide-react-native/icons/lamp-ceiling';
import Layers from 'lucide-react-native/icons/layers';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import PanelTop from 'lucide-react-native/icons/panel-top';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Receipt from 'lucide-react-native/icons/receipt';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Ruler from 'lucide-react-native/icons/ruler';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Sofa from 'lucide-react-native/icons/sofa';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Stamp from 'lucide-react-native/icons/stamp';
import Table2 from 'lucide-react-native/icons/table-2';
import Truck from 'lucide-react-native/icons/truck';
import Waypoints from 'lucide-react-native/icons/waypoints';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { IconTile, type IconTileProps } from './IconTile';

const CATEGORY_ICONS = new Map<string | null, LucideIcon>([
  ['design', PencilRuler],
  ['preliminaries', Truck],
  ['hacking', Hammer],
  ['rewiring', Cable],
  ['repiping', Waypoints],
  ['bathrooms', Bath],
  ['tiling', BrickWall],
  ['windows', Grid2x2],
  ['ceiling', PanelTop],
  ['electrical', Zap],
  ['aircon', AirVent],
  ['flooring', Layers],
  ['painting', PaintRoller],
  ['kitchen_cabinets', CookingPot],
  ['carpentry', Ruler],
  ['countertops', Table2],
  ['doors', DoorOpen],
  ['plumbing', Droplets],
  ['glass', ShowerHead],
  ['lighting', LampCeiling],
  ['curtains', Blinds],
  ['exterior', House],
  ['cleaning', Sparkles],
  ['main_contract', FileText],
  ['appliances', Refrigerator],
  ['furniture', Sofa],
  ['fees', Stamp],
  ['other', Receipt],
]);

/** A category that the operator added, or no category, gets a general icon. */
export function getCategoryIcon(categoryId: string | null): LucideIcon {
  return CATEGORY_ICONS.get(categoryId) ?? Wrench;
}

interface CategoryIconProps extends Omit<IconTileProps, 'icon'> {
  categoryId: string | null;
}

export function CategoryIcon({
  categoryId,
  ...props
}: CategoryIconProps): ReactElement {
  return <IconTile icon={getCategoryIcon(categoryId)} {...props} />;
}
