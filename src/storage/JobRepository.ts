import { z } from 'zod';

import type { ConversionJob } from '@/domain/conversionJob';
import { getUserMessage, type AppError } from '@/domain/errors';
import type { LibraryDocument } from '@/domain/library';

import type { Database } from './Database';
import { selectDocuments } from './documentRows';
import { insertRow, updateRow } from './rowStatements';
import { storedLayoutSchema } from './storedSettings';

export interface JobListItem extends ConversionJob {
  /** Null until the job is done, and after its document is deleted. */
  document: LibraryDocument | null;
}

type JsonColumnName = 'selectionRules' | 'layout';
type JobRow = Omit<ConversionJob, JsonColumnName> & Record<JsonColumnName, string>;

const NO_LIMIT = -1;

const selectionRulesSchema = z.array(
  z.looseObject({
    selector: z.string(),
    action: z.enum(['keep', 'hide']),
    label: z.string().optional(),
  }),
);

function toJob(row: JobRow): ConversionJob {
  return {
    ...row,
    selectionRules: selectionRulesSchema.parse(JSON.parse(row.selectionRules)),
    layout: storedLayoutSchema.parse(JSON.parse(row.layout)),
  };
}

export class JobRepository {
  private readonly database: Database;

  constructor(database: Database) {
    this.database = database;
  }

  createJob(job: ConversionJob): Promise<void> {
    return insertRow(this.database, 'conversionJobs', {
      ...job,
      selectionRules: JSON.stringify(job.selectionRules),
      layout: JSON.stringify(job.layout),
    });
  }

  async getJob(id: string): Promise<ConversionJob | null> {
    const sql = 'SELECT * FROM conversionJobs WHERE id = ?';
    const [row] = await this.database.selectRows<JobRow>(sql, [id]);
    return row ? toJob(row) : null;
  }

  updateJob(id: string, changes: Partial<Omit<ConversionJob, 'id'>>): Promise<void> {
    return updateRow(this.database, 'conversionJobs', id, {
      ...changes,
      selectionRules: changes.selectionRules && JSON.stringify(changes.selectionRules),
      layout: changes.layout && JSON.stringify(changes.layout),
    });
  }

  deleteJob(id: string): Promise<void> {
    return this.database.runStatement('DELETE FROM conversionJobs WHERE id = ?', [id]);
  }

  deleteAllJobs(): Promise<void> {
    return this.database.runStatement('DELETE FROM conversionJobs');
  }

  /** Returns the newest jobs first. */
  async listJobs(limit = NO_LIMIT): Promise<JobListItem[]> {
    const rows = await this.database.selectRows<JobRow>(
      'SELECT * FROM conversionJobs ORDER BY createdAt DESC, rowid DESC LIMIT ?',
      [limit],
    );
    const documentIds = rows.flatMap(({ documentId }) => documentId ?? []);
    const documents = await selectDocuments(this.database, documentIds);
    const documentsById = new Map<string | null, LibraryDocument>(
      documents.map((document) => [document.id, document]),
    );
    return rows.map((row) => ({
      ...toJob(row),
      document: documentsById.get(row.documentId) ?? null,
    }));
  }

  async countJobs(): Promise<number> {
    const sql = 'SELECT count(*) AS jobCount FROM conversionJobs';
    const [row] = await this.database.selectRows<{ jobCount: number }>(sql);
    return row?.jobCount ?? 0;
  }

  /** Returns the ids of the jobs that are not done, and so still need their source. */
  async listIncompleteJobIds(): Promise<string[]> {
    const rows = await this.database.selectRows<{ id: string }>(
      "SELECT id FROM conversionJobs WHERE state IN ('pending', 'loading', 'rendering', 'failed')",
    );
    return rows.map(({ id }) => id);
  }

  failActiveJobs(error: AppError): Promise<void> {
    return this.database.runStatement(
      `UPDATE conversionJobs SET state = 'failed', error = ?, errorCode = ?
       WHERE state IN ('pending', 'loading', 'rendering')`,
      [getUserMessage(error), error.code],
    );
  }
}
