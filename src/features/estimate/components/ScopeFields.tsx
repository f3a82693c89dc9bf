import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScopeRow } from './ScopeRow';
import { TierControl } from './TierControl';
import type { ScopePreset } from '../../../shared/api/catalogue';
import { findPropertyType } from '../../../shared/domain/estimate/catalogueLookup';
import { useCatalogue } from '../../../shared/hooks/useCatalogue';
import { Chip } from '../../../shared/ui/Chip';
import { ChipRow } from '../../../shared/ui/ChipRow';
import { ListCard } from '../../../shared/ui/ListCard';
import { Text } from '../../../shared/ui/Text';
import { TIER_DESCRIPTIONS } from '../domain/tierDescriptions';
import type { ScopeDraft } from '../hooks/useScopeDraft';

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
        {draft.options.map(({ category, subtotalCents }) => {
          const isChecked = categoryIds.includes(category.id);
          return (
            <ScopeRow
              key={category.id}
              category={category}
              subtotalCents={subtotalCents}
              isChecked={isChecked}
              onPress={() =>
                setCategoryIds(
                  isChecked
                    ? categoryIds.filter(id => id !== category.id)
                    : [...categoryIds, category.id],
                )
              }
            />
          );
        })}
      </ListCard>
    </>
  );
}
