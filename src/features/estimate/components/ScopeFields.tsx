import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ScopePreset } from '../../../shared/api/catalogue';
import {
  findPropertyType,
  getCategoryName,
} from '../../../shared/domain/estimate/catalogueLookup';
import { formatMoney } from '../../../shared/domain/money/formatMoney';
import { useCatalogue } from '../../../shared/hooks/useCatalogue';
import { CategoryIcon } from '../../../shared/ui/CategoryIcon';
import { CheckboxRow } from '../../../shared/ui/CheckboxRow';
import { Chip } from '../../../shared/ui/Chip';
import { ChipRow } from '../../../shared/ui/ChipRow';
import { ListCard } from '../../../shared/ui/ListCard';
import { Text } from '../../../shared/ui/Text';
import { TIER_DESCRIPTIONS } from '../domain/tierDescriptions';
import type { ScopeDraft } from '../hooks/useScopeDraft';
import { TierControl } from './TierControl';

interface ScopeFieldsProps {
  draft: ScopeDraft;
  propertyTypeId: string;
}

function matchesPreset(categoryIds: string[], preset: ScopePreset): boolean {
  return (
    categoryIds.length === preset.categoryIds.length &&
    preset.categoryIds.every(id => categoryIds.includes(id))
  );
}

/** The tier, the presets and the checklist of work categories. */
export function ScopeFields({
  draft,
  propertyTypeId,
}: ScopeFieldsProps): ReactElement {
  const catalogue = useCatalogue();
  const { categoryIds, setCategoryIds } = draft;
  const group = findPropertyType(catalogue, propertyTypeId)?.group;
  const presets = catalogue.scopePresets.filter(
    preset => preset.group === group,
  );

  return (
    <>
      <View className="gap-1.5">
        <TierControl tier={draft.tier} onChange={draft.setTier} />
        <Text variant="footnote" color="mutedForeground">
          {TIER_DESCRIPTIONS[draft.tier]}
        </Text>
      </View>
      <ChipRow>
        {presets.map(preset => {
          const isSelected = matchesPreset(categoryIds, preset);
          return (
            <Chip
              key={preset.id}
              label={preset.name}
              isSelected={isSelected}
              onPress={() =>
                setCategoryIds(isSelected ? [] : preset.categoryIds)
              }
            />
          );
        })}
      </ChipRow>
      <ListCard>
        {draft.categories.map(({ categoryId, subtotalCents, lines }) => {
          const isChecked = categoryIds.includes(categoryId);
          const hasLines = lines.length > 0;
          return (
            <CheckboxRow
              key={categoryId}
              title={getCategoryName(catalogue, categoryId)}
              subtitle={
                catalogue.workCategories.find(({ id }) => id === categoryId)
                  ?.description
              }
              leading={
                <CategoryIcon
                  categoryId={categoryId}
                  tone={isChecked ? 'accent' : 'neutral'}
                />
              }
              trailing={
                <Text
                  variant="footnote"
                  color={isChecked && !hasLines ? 'warning' : 'mutedForeground'}
                  isTabular
                >
                  {hasLines ? formatMoney(subtotalCents) : 'No benchmark'}
                </Text>
              }
              isChecked={isChecked}
              onChange={shouldAdd =>
                setCategoryIds(
                  shouldAdd
                    ? [...categoryIds, categoryId]
                    : categoryIds.filter(id => id !== categoryId),
                )
              }
            />
          );
        })}
      </ListCard>
    </>
  );
}
