import { screen, waitFor } from '@testing-library/react-native';

import type { RecordsByEntity } from '../../../../test/inMemoryApi/InMemoryApi';
import { renderProject } from '../../../../test/renderApp';
import {
  buildSmallProject,
  serveSmallCatalogue,
} from '../../../../test/smallCatalogue';
import type { EntityName } from '../../../shared/api/records';

export async function openEstimate(
  records: RecordsByEntity = buildSmallProject(),
) {
  const { api, userId } = await renderProject('Estimate', {
    records,
    prepare: serveSmallCatalogue,
  });
  return {
    listSynced: <Entity extends EntityName>(entity: Entity) =>
      api.listRecords(userId, entity),
  };
}

export function expectTotal(total: string) {
  return waitFor(() =>
    expect(screen.getByTestId('estimate-total')).toHaveTextContent(total),
  );
}
