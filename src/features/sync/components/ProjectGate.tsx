import type { ReactElement, ReactNode } from 'react';

import { useOpenProject } from '../../../shared/hooks/useOpenProject';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { ErrorState } from '../../../shared/ui/ErrorState';
import { useRootNavigation } from '../../../shared/ui/routes/useRootNavigation';
import { Screen } from '../../../shared/ui/Screen';
import { ScreenScroll } from '../../../shared/ui/ScreenScroll';
import { SkeletonState } from '../../../shared/ui/Skeleton';

interface ProjectGateProps {
  projectId: string;
  children: ReactNode;
}

function DeletedProjectState(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <EmptyState
      illustration="search"
      title="This project was deleted"
      message="It has been removed from all your devices."
      action={{
        label: 'Back to projects',
        onPress: () => navigation.popTo('Projects'),
      }}
    />
  );
}

/** Mounts `children` only while the project exists and its records are in memory. */
export function ProjectGate({
  projectId,
  children,
}: ProjectGateProps): ReactNode {
  const { status, retry } = useOpenProject(projectId);
  if (status === 'open') {
    return children;
  }
  return (
    <Screen title="Project">
      <ScreenScroll>
        {status === 'loading' ? <SkeletonState hasHero /> : null}
        {status === 'failed' ? (
          <ErrorState title="Can't open this project" onRetry={retry} />
        ) : null}
        {status === 'deleted' ? <DeletedProjectState /> : null}
      </ScreenScroll>
    </Screen>
  );
}
