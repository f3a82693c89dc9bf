/** Complete, valid records. A child belongs to `PROJECT_ID` unless `projectId` is given. */
import { randomUUID } from 'node:crypto';

import catalogueJson from './catalogue.generated.json';
import type { Catalogue } from '../src/shared/api/catalogue';
import type {
  ChatMessage,
  EntityRecord,
  Photo,
  Project,
} from '../src/shared/api/records';
import {
  type CreateFields,
  getDefaultFields,
  type UserCreatedEntity,
} from '../src/shared/application/store/entityRules';

export const catalogue = catalogueJson as Catalogue;

export const PROJECT_ID = '00000000-0000-4000-8000-000000000001';
const OWNER_ID = '00000000-0000-4000-8000-000000000002';
const CREATED_AT = '2027-02-01T04:00:00.000Z';

function defineFactory<Entity extends UserCreatedEntity>(
  entity: Entity,
  fields: CreateFields<Entity>,
) {
  return (overrides: Partial<EntityRecord<Entity>> = {}) =>
    ({
      id: randomUUID(),
      projectId: PROJECT_ID,
      ...getDefaultFields(entity, OWNER_ID, CREATED_AT),
      ...fields,
      ...overrides,
    }) as unknown as EntityRecord<Entity>;
}

export function buildProject(overrides: Partial<Project> = {}): Project {
  const id = overrides.id ?? PROJECT_ID;
  return {
    ...getDefaultFields('project', OWNER_ID, CREATED_AT),
    name: 'Tampines flat',
    propertyTypeId: 'hdb_4_room',
    ageYears: 5,
    floorAreaSqm: 90,
    tier: 'standard',
    categoryIds: ['flooring', 'painting'],
    startDate: '2027-03-01',
    ...overrides,
    id,
    projectId: id,
  };
}

/** A custom lot of $1,000 at the Standard tier. */
export const buildEstimateLine = defineFactory('estimateLine', {
  categoryId: 'flooring',
  item: 'Vinyl flooring',
  rateBudget: 800,
  rateStandard: 1000,
  ratePremium: 1500,
});

export const buildTask = defineFactory('task', {
  name: 'Flooring',
  durationDays: 5,
});

export const buildVendor = defineFactory('vendor', {
  name: 'Ah Seng Tiling',
  trade: 'Tiling',
});

export const buildExpense = defineFactory('expense', {
  amount: 100,
  date: '2027-03-01',
  categoryId: 'flooring',
});

export const buildChangeOrder = defineFactory('changeOrder', {
  title: 'Extra power points',
  costDelta: 2000,
  daysDelta: 3,
});

export const buildQuote = defineFactory('quote', {
  date: '2027-02-15',
  items: [{ categoryId: 'flooring', amount: 5000 }],
});

export const buildDefect = defineFactory('defect', {
  room: 'Kitchen',
  description: 'Chipped tile',
});

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  const { id = randomUUID(), projectId = PROJECT_ID } = overrides;
  return {
    id,
    projectId,
    kind: 'progress',
    source: 'own',
    caption: '',
    taskId: null,
    expenseId: null,
    defectId: null,
    takenAt: CREATED_AT,
    blobUrl: `/projects/${projectId}/photos/${id}/file`,
    thumbnailUrl: `/projects/${projectId}/photos/${id}/thumbnail`,
    width: 2000,
    height: 1500,
    ...overrides,
  };
}

export function buildChatMessage(
  overrides: Partial<ChatMessage> = {},
): ChatMessage {
  return {
    id: randomUUID(),
    projectId: PROJECT_ID,
    role: 'user',
    text: 'Do I need a permit for hacking?',
    questionId: null,
    articleIds: [],
    isInterrupted: false,
    isReported: false,
    createdAt: CREATED_AT,
    ...overrides,
  };
}
