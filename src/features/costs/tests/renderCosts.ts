import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildEstimateLine,
  buildProject,
  buildTask,
} from '../../../../test/factories';
import { renderProject, type RenderOptions } from '../../../../test/renderApp';
import type { EntityName } from '../../../shared/api/records';
import type { ProjectTabRoutes } from '../../../shared/ui/routes';

type Records = NonNullable<RenderOptions['records']>;

export function buildFlooringProject(budgetSgd: number | null = null) {
  return buildProject({ categoryIds: ['flooring'], budgetSgd });
}

/** A flooring project estimated at $32,000, with Handover on Sat 8 May. */
function buildRecords() {
  return {
    project: [buildFlooringProject()],
    estimateLine: [
      buildEstimateLine({
        benchmarkId: 'vinyl',
        propertyTypeId: 'hdb_4_room',
        rateStandard: 32_000,
      }),
    ],
    task: [
      buildTask({ durationDays: 59 }),
      buildTask({
        name: 'Handover',
        durationDays: 1,
        isHandover: true,
        isMilestone: true,
      }),
    ],
  };
}

export async function renderCosts(
  records: Records = {},
  tab: keyof ProjectTabRoutes = 'Costs',
) {
  const app = await renderProject(tab, {
    records: { ...buildRecords(), ...records },
  });
  return {
    ...app,
    /** Waits until the server's records of `entity` match `expected`. */
    expectSynced: (entity: EntityName, expected: object[]) =>
      waitFor(() =>
        expect(app.api.listRecords(app.userId, entity)).toMatchObject(expected),
      ),
  };
}

export async function chooseSegment(name: string) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}
