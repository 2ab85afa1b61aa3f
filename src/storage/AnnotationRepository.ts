import { z } from 'zod';

import type { Annotation } from '@/domain/annotation';

import type { Database } from './Database';

type AnnotationRow = Omit<Annotation, 'points'> & { points: string };

const pointsSchema = z.array(z.tuple([z.number(), z.number()]));

/** Annotations are inserted with their document, and deleted with it. */
export class AnnotationRepository {
  private readonly database: Database;

  constructor(database: Database) {
    this.database = database;
  }

  async listAnnotations(documentId: string): Promise<Annotation[]> {
    const rows = await this.database.selectRows<AnnotationRow>(
      `SELECT id, page, kind, points, color, text, strokeWidth FROM annotations
       WHERE documentId = ? ORDER BY rowid`,
      [documentId],
    );
    return rows.map((row) => ({ ...row, points: pointsSchema.parse(JSON.parse(row.points)) }));
  }
}
