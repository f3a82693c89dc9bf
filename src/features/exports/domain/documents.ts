import type { paths } from '../../../shared/api/schema.generated';

export interface ExportFile {
  /** The API path, with its parameters filled in. */
  apiPath: string;
  name: string;
  mimeType: string;
}

interface DocumentFormat {
  route: keyof paths;
  nameSuffix: string;
  mimeType: string;
}

const DOCUMENT_FORMATS = {
  estimate: {
    route: '/projects/{project_id}/exports/estimate.pdf',
    nameSuffix: 'Estimate and timeline.pdf',
    mimeType: 'application/pdf',
  },
  scope: {
    route: '/projects/{project_id}/exports/scope.pdf',
    nameSuffix: 'Request for quotation.pdf',
    mimeType: 'application/pdf',
  },
  calendar: {
    route: '/projects/{project_id}/exports/schedule.ics',
    nameSuffix: 'Schedule.ics',
    mimeType: 'text/calendar',
  },
  expenses: {
    route: '/projects/{project_id}/exports/expenses.csv',
    nameSuffix: 'Expenses.csv',
    mimeType: 'text/csv',
  },
  defects: {
    route: '/projects/{project_id}/exports/defects.pdf',
    nameSuffix: 'Defect list.pdf',
    mimeType: 'application/pdf',
  },
} satisfies Record<string, DocumentFormat>;

export type DocumentKind = keyof typeof DOCUMENT_FORMATS;

export const ACCOUNT_DATA_FILE: ExportFile = {
  apiPath: '/me/export' satisfies keyof paths,
  name: 'RenoKira data.zip',
  mimeType: 'application/zip',
};

// A file name holds 255 bytes, and a character takes up to 4.
const MAX_PREFIX_LENGTH = 50;

/** Removes the characters that file systems and file URLs reserve. */
function createNamePrefix(projectName: string): string {
  const words = projectName.split(/[\s/\\:*?"<>|#%.]+/u).filter(Boolean);
  const prefix = [...words.join(' ')].slice(0, MAX_PREFIX_LENGTH).join('');
  return prefix.trim() || 'Renovation';
}

export function getDocumentFile(
  kind: DocumentKind,
  project: { id: string; name: string },
): ExportFile {
  const { route, nameSuffix, mimeType } = DOCUMENT_FORMATS[kind];
  return {
    apiPath: route.replace('{project_id}', project.id),
    name: `${createNamePrefix(project.name)} - ${nameSuffix}`,
    mimeType,
  };
}
