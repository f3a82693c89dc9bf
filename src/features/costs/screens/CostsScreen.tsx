import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';

import { useProject } from '../../../shared/hooks/useProject';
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
  const Section = {
    expenses: ExpensesSection,
    changes: ChangesSection,
    quotes: QuoteList,
    vendors: VendorsSection,
  }[section];
  return (
    <Screen
      title="Costs"
      subtitle={project.name}
      actions={<ShareButton projectId={projectId} documents={['expenses']} />}
      toolbar={
        <SegmentedControl
          label="Section"
          options={SECTIONS}
          value={section}
          onChange={nextSection =>
            navigation.setParams({ section: nextSection })
          }
        />
      }
    >
      <Section projectId={projectId} />
    </Screen>
  );
}
