import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { EstimateLine } from '../../../shared/api/records';
import {
  describeLimit,
  RECORD_LIMITS,
} from '../../../shared/application/store/recordLimits';
import { getCategoryName } from '../../../shared/domain/estimate/catalogueLookup';
import { createCustomLine } from '../../../shared/domain/estimate/createLine';
import { formatCount } from '../../../shared/domain/formatCount';
import { useCatalogue } from '../../../shared/hooks/useCatalogue';
import { useEstimate } from '../../../shared/hooks/useEstimate';
import { useProject } from '../../../shared/hooks/useProject';
import { useServices } from '../../../shared/hooks/useServices';
import { IconButton } from '../../../shared/ui/IconButton';
import { ListCardItem } from '../../../shared/ui/ListCardItem';
import { ListRow } from '../../../shared/ui/ListRow';
import { showNotice } from '../../../shared/ui/notices';
import type { ProjectTabProps } from '../../../shared/ui/routes';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenList } from '../../../shared/ui/ScreenList';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import { ShareButton } from '../../exports';
import { CategoryRow } from '../components/CategoryRow';
import { CustomLineSheet } from '../components/CustomLineSheet';
import { EstimateFooter } from '../components/EstimateFooter';
import { EstimateSummary } from '../components/EstimateSummary';
import { LineRow } from '../components/LineRow';
import { OverrideSheet } from '../components/OverrideSheet';
import { listEstimateRows, type EstimateRow } from '../domain/estimateRows';
import { formatCategoryCount } from '../domain/formatCategoryCount';
import { sortByBenchmarkCost } from '../domain/sortByBenchmarkCost';

interface LineEditor {
  record: EstimateLine;
  isNew: boolean;
}

export function EstimateScreen({
  projectId,
}: ProjectTabProps<'Estimate'>): ReactElement {
  const navigation = useRootNavigation();
  const { createId } = useServices();
  const project = useProject(projectId);
  const estimate = useEstimate(projectId);
  const catalogue = useCatalogue();
  const [collapsedIds, setCollapsedIds] = useState<string[]>([]);
  const [editor, setEditor] = useState<LineEditor | null>(null);
  const rows = useMemo(
    () =>
      listEstimateRows(
        sortByBenchmarkCost(estimate.categories, project.floorAreaSqm),
        collapsedIds,
      ),
    [estimate, project.floorAreaSqm, collapsedIds],
  );
  const isAllCollapsed = project.categoryIds.every(id =>
    collapsedIds.includes(id),
  );
  const closeEditor = () => setEditor(null);

  function addCustomLine(categoryId = '') {
    if (estimate.lines.length >= RECORD_LIMITS.estimateLine.maximum) {
      showNotice(describeLimit('estimateLine'), 'info');
      return;
    }
    const order =
      Math.max(0, ...estimate.lines.map(line => line.record.order)) + 1;
    setEditor({
      record: createCustomLine({
        id: createId(),
        projectId,
        categoryId,
        order,
      }),
      isNew: true,
    });
  }

  function renderContent(row: EstimateRow): ReactElement {
    switch (row.kind) {
      case 'category': {
        const { categoryId } = row.category;
        return (
          <CategoryRow
            name={getCategoryName(catalogue, categoryId)}
            category={row.category}
            totalCents={estimate.totalCents}
            isExpanded={row.isExpanded}
            onPress={() =>
              setCollapsedIds(ids =>
                row.isExpanded
                  ? [...ids, categoryId]
                  : ids.filter(id => id !== categoryId),
              )
            }
          />
        );
      }
      case 'line':
        return (
          <LineRow
            line={row.line}
            onPress={() => setEditor({ record: row.line.record, isNew: false })}
          />
        );
      case 'noBenchmark':
        return (
          <ListRow
            title="Add your own price"
            titleColor="primaryText"
            subtitle="Ask a contractor, then enter it here."
            hasChevron
            onPress={() => addCustomLine(row.categoryId)}
          />
        );
    }
  }

  return (
    <Screen
      title="Estimate"
      subtitle={project.name}
      actions={
        <>
          <IconButton
            icon={Plus}
            label="Add item"
            onPress={() => addCustomLine()}
          />
          <ShareButton
            projectId={projectId}
            documents={['estimate', 'scope']}
          />
        </>
      }
    >
      <ScreenList
        data={rows}
        keyExtractor={row => row.key}
        renderItem={({ item: row }) => (
          <View
            className={
              row.position === 'last' || row.position === 'only'
                ? 'pb-3'
                : undefined
            }
          >
            <ListCardItem position={row.position}>
              {renderContent(row)}
            </ListCardItem>
          </View>
        )}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <EstimateSummary projectId={projectId} />
            <SectionHeader
              variant="overline"
              title={`${formatCategoryCount(estimate.categories.length)} · ${formatCount(estimate.lines.length, 'item')}`}
              action={{
                label: isAllCollapsed ? 'Expand all' : 'Collapse all',
                onPress: () =>
                  setCollapsedIds(isAllCollapsed ? [] : project.categoryIds),
              }}
            />
          </View>
        }
        ListFooterComponent={
          <EstimateFooter
            totalCents={estimate.totalCents}
            onAddItem={() => addCustomLine()}
            onShowSources={() =>
              navigation.navigate('RateSources', { projectId })
            }
          />
        }
        isRefreshable
      />
      {editor?.record.benchmarkId === null ? (
        <CustomLineSheet {...editor} onClosed={closeEditor} />
      ) : null}
      {editor?.record.benchmarkId ? (
        <OverrideSheet record={editor.record} onClosed={closeEditor} />
      ) : null}
    </Screen>
  );
}
