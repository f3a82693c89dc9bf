import { listDerivedEdits } from './listDerivedEdits';
import type { Project } from '../../api/records';
import { toCalendarDate } from '../../domain/calendar/calendarDate';
import { selectLines } from '../../domain/estimate/selectLines';
import type { CatalogueCache } from '../CatalogueCache';
import type { Clock } from '../ports/Clock';
import type { RecordEdit } from '../store/applyEdit';
import type { LocalStore } from '../store/LocalStore';
import type { ProjectRecords } from '../store/ProjectRecords';
import type { RecordWriter } from '../store/RecordWriter';

/** Stores what the device calculates, for the exports and the assistant to read on the server. */
export class DerivedFieldsWriter {
  constructor(
    private readonly store: LocalStore,
    private readonly writer: RecordWriter,
    private readonly catalogueCache: CatalogueCache,
    private readonly clock: Clock,
  ) {}

  writeDerivedFields(projectId: string): Promise<void> {
    return this.writeEdits(projectId, (project, records) =>
      listDerivedEdits(
        project,
        records,
        this.catalogueCache.getCatalogue(),
        toCalendarDate(this.clock.getTime()),
      ),
    );
  }

  /** Saves the lines that the estimate so far takes from the catalogue. */
  saveGeneratedLines(projectId: string): Promise<void> {
    return this.writeEdits(projectId, (project, records) =>
      selectLines(
        project,
        records.listRecords('estimateLine'),
        this.catalogueCache.getCatalogue().benchmarks,
      ).unsavedLines.map(({ id, projectId: _projectId, ...fields }) => ({
        action: 'create',
        entity: 'estimateLine',
        id,
        fields,
        isGenerated: true,
      })),
    );
  }

  private async writeEdits(
    projectId: string,
    listEdits: (project: Project, records: ProjectRecords) => RecordEdit[],
  ): Promise<void> {
    await this.store.loadProjects([projectId]);
    const project = this.store.findProject(projectId);
    const edits = project
      ? listEdits(project, this.store.getProjectRecords(projectId))
      : [];
    if (edits.length > 0) {
      await this.writer.write(projectId, edits);
    }
  }
}
