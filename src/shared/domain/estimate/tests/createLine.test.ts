import { getLineId } from '../createLine';

const PROJECT_ID = '00000000-0000-4000-8000-000000000001';

describe('getLineId', () => {
  it("equals the result of Python's uuid5", () => {
    expect(getLineId(PROJECT_ID, 'hdb_4_room.vinyl')).toBe(
      'a0f874b5-89d0-5396-8aba-e2450d41707d',
    );
  });

  it('differs between projects', () => {
    const otherProjectId = '00000000-0000-4000-8000-000000000002';

    expect(getLineId(otherProjectId, 'vinyl')).not.toBe(
      getLineId(PROJECT_ID, 'vinyl'),
    );
  });
});
