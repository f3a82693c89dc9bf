import { buildProject, catalogue } from '../../../../test/factories';
import { calculateEstimate } from '../../../shared/domain/estimate/calculateEstimate';
import { findNewlyCoveredLineIds } from '../domain/findNewlyCoveredLineIds';

function estimateDoorsAndAircon(propertyTypeId: string) {
  const project = buildProject({
    propertyTypeId,
    categoryIds: ['doors', 'aircon'],
  });
  return calculateEstimate({ project, lines: [], catalogue });
}

/** Covers `items` of a 3-room flat, and returns the items covered in a 5-room flat. */
function listNewlyCoveredItems(items: string[]): string[] {
  const estimate = estimateDoorsAndAircon('hdb_3_room');
  const nextEstimate = estimateDoorsAndAircon('hdb_5_room');
  const lineIds = findNewlyCoveredLineIds(
    estimate.lines
      .filter(line => items.includes(line.record.item))
      .map(line => line.id),
    estimate,
    nextEstimate,
  );
  return nextEstimate.lines
    .filter(line => lineIds.includes(line.id))
    .map(line => line.record.item);
}

describe('findNewlyCoveredLineIds', () => {
  it('covers the same lot when its count differs', () => {
    expect(listNewlyCoveredItems(['Bedroom door (2)'])).toEqual([
      'Bedroom door (3)',
    ]);
  });

  it('covers a different item in a category that was wholly covered', () => {
    expect(
      listNewlyCoveredItems(['Aircon isolator', 'System 3 aircon, installed']),
    ).toEqual(['Aircon isolator', 'System 4 aircon, installed']);
  });

  it('skips a different item in a category that was partly covered', () => {
    expect(listNewlyCoveredItems(['Aircon isolator'])).toEqual([
      'Aircon isolator',
    ]);
  });
});
