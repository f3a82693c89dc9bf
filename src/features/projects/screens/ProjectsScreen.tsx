import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  describeLimit,
  RECORD_LIMITS,
} from '../../../shared/application/store/recordLimits';
import { useProjects } from '../../../shared/hooks/useProjects';
import { useProjectSummaries } from '../../../shared/hooks/useProjectSummaries';
import { useToday } from '../../../shared/hooks/useToday';
import { FloatingButton } from '../../../shared/ui/FloatingButton';
import { IconButton } from '../../../shared/ui/IconButton';
import { showNotice } from '../../../shared/ui/notices';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenList } from '../../../shared/ui/ScreenList';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { PasskeyOffer } from '../../auth';
import { NoProjectsState } from '../components/NoProjectsState';
import { RenovationCard } from '../components/RenovationCard';

export function ProjectsScreen(): ReactElement {
  const navigation = useRootNavigation();
  const projects = useProjects();
  const summaries = useProjectSummaries();
  const today = useToday();

  function startNewProject() {
    if (projects.length < RECORD_LIMITS.project.maximum) {
      navigation.navigate('NewProject');
    } else {
      showNotice(describeLimit('project'), 'info');
    }
  }

  return (
    <Screen
      title="Projects"
      variant="large"
      actions={
        <IconButton
          icon={User}
          label="Account"
          variant="tonal"
          onPress={() => navigation.navigate('Account')}
        />
      }
    >
      {projects.length === 0 ? (
        <ScreenScroll isRefreshable>
          <NoProjectsState onCreate={startNewProject} />
        </ScreenScroll>
      ) : (
        <>
          <ScreenList
            data={projects}
            keyExtractor={project => project.id}
            renderItem={({ item: project }) => (
              <View className="pb-3">
                <RenovationCard
                  project={project}
                  summary={summaries[project.id]}
                  today={today}
                />
              </View>
            )}
            ListFooterComponent={<PasskeyOffer />}
            isRefreshable
            hasFloatingButton
          />
          <FloatingButton label="New project" onPress={startNewProject} />
        </>
      )}
    </Screen>
  );
}
