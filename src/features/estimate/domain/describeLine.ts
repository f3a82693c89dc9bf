import type { EstimateLine } from '../../../shared/api/records';
import { formatDecimal } from '../../../shared/domain/estimate/formatDecimal';
import type { PricedLine } from '../../../shared/domain/estimate/priceLine';
import { toCents } from '../../../shared/domain/money/cents';
import { formatMoney } from '../../../shared/domain/money/formatMoney';

type NamedLine = Pick<EstimateLine, 'benchmarkId' | 'item' | 'unit'>;

interface UnitNames {
  singular: string;
  plural: string;
}

const UNIT_NAMES: Record<EstimateLine['unit'], UnitNames> = {
  sqm: { singular: 'm²', plural: 'm²' },
  lot: { singular: 'lot', plural: 'lots' },
  point: { singular: 'point', plural: 'points' },
  unit: { singular: 'unit', plural: 'units' },
};
const FOOT_RUN_NAMES: UnitNames = { singular: 'ft run', plural: 'ft run' };

/** The catalogue has no unit for a foot run: it uses `unit` and ends the item with this. */
const FOOT_RUN_SUFFIX = ', per foot run';

function isFootRun(line: NamedLine): boolean {
  return (
    line.benchmarkId !== null &&
    line.unit === 'unit' &&
    line.item.endsWith(FOOT_RUN_SUFFIX)
  );
}

export function getItemName(line: NamedLine): string {
  return isFootRun(line)
    ? line.item.slice(0, -FOOT_RUN_SUFFIX.length)
    : line.item;
}

export function getUnitNames(line: NamedLine): UnitNames {
  return isFootRun(line) ? FOOT_RUN_NAMES : UNIT_NAMES[line.unit];
}

/** "46.5 ft run". */
function describeQuantity(
  quantity: number,
  line: NamedLine,
  decimalPlaces?: number,
): string {
  const { singular, plural } = getUnitNames(line);
  const quantityText = formatDecimal(quantity, decimalPlaces);
  return `${quantityText} ${quantityText === '1' ? singular : plural}`;
}

/** "46.5 ft run × $140 × 1.10". An age factor of 1 is left out. */
export function describeArithmetic(
  line: PricedLine,
  quantityDecimalPlaces?: number,
): string {
  const factors = [
    describeQuantity(line.quantity, line.record, quantityDecimalPlaces),
    formatMoney(toCents(line.unitRate)),
  ];
  return (
    line.ageFactor === 1 ? factors : [...factors, line.ageFactor.toFixed(2)]
  ).join(' × ');
}
