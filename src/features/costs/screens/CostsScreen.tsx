import { useNavigation, type NavigationProp } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ComponentType, type ReactElement } from 'react';

import { useProject } from '../../../shared/hooks/useProject';
import { useRecords } from '../../../shared/hooks/useRecords';
import { IconButton } from '../../../shared/ui/IconButton';
import type { Option } from '../../../shared/ui/option';
import type {
  ProjectTabProps,
  ProjectTabRoutes,
} from '../../../shared/ui/routes';
import type { CostsSection } from '../../../shared/ui/routes/costsRoutes';
import { Screen } from '../../../shared/ui/Screen';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import { ShareButton } from '../../exports';
import { ChangesSection } from '../components/ChangesSection';
import { ExpenseSearch } from '../components/ExpenseSearch';
import { ExpensesSection } from '../components/ExpensesSection';
import { VendorsSection } from '../components/VendorsSection';

const SECTIONS: Option<CostsSection>[] = [
  { value: 'expenses', label: 'Expenses' },
  { value: 'changes', label: 'Changes' },
  { value: 'quotes', label: 'Quotes' },
  { value: 'vendors', label: 'Vendors' },
];

interface CostsScreenProps extends ProjectTabProps<'Costs'> {
  /** Passed in because the quotes feature imports this one. */
  QuoteList: ComponentType<{ projectId: string }>;
}

export function CostsScreen({
  projectId,
  params,
  QuoteList,
}: CostsScreenProps): ReactElement {
  const project = useProject(projectId);
  const navigation = useNavigation<NavigationProp<ProjectTabRoutes, 'Costs'>>();
  const section = params?.section ?? 'expenses';
  const hasExpenses = useRecords('expense', projectId).length > 0;
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const canSearch = section === 'expenses' && (hasExpenses || isSearchOpen);
  const Section = {
    expenses: isSearchOpen ? ExpenseSearch : ExpensesSection,
    changes: ChangesSection,
    quotes: QuoteList,
    vendors: VendorsSection,
  }[section];

  function selectSection(nextSection: CostsSection) {
    setIsSearchOpen(false);
    navigation.setParams({ section: nextSection });
  }

  return (
    <Screen
      title="Costs"
      subtitle={project.name}
      actions={
        <>
          {canSearch ? (
            <IconButton
              icon={isSearchOpen ? X : Search}
              label={isSearchOpen ? 'Close search' : 'Search and filter'}
              onPress={() => setIsSearchOpen(!isSearchOpen)}
            />
          ) : null}
          <ShareButton projectId={projectId} documents={['expenses']} />
        </>
      }
      toolbar={
        <SegmentedControl
          label="Section"
          options={SECTIONS}
          value={section}
          onChange={selectSection}
        />
      }
    >
      <Section projectId={projectId} />
    </Screen>
  );
}
