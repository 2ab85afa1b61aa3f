// Checks the output of `expo export --source-maps`, whose directory is the only argument.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\/|^\/src\/.*\.test\.tsx?$/;

const platformSchema = z.object({
  bundle: z.string(),
  assets: z.array(z.object({ ext: z.string() })),
});
const metadataSchema = z.object({
  fileMetadata: z.object({ android: platformSchema, ios: platformSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

const exportDirectory = process.argv[2] ?? 'dist';

function readJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(exportDirectory, relativePath), 'utf8'));
}

const { fileMetadata } = metadataSchema.parse(readJson('metadata.json'));
for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = sourceMapSchema.parse(readJson(`${bundle}.map`));
  assert(sources.includes('/src/App.tsx'), `the ${platform} source map does not list /src/App.tsx`);
  assert(
    assets.some((asset) => asset.ext === 'html'),
    `the ${platform} export lacks the engine asset`,
  );

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert(
    developmentSources.length === 0,
    `the ${platform} bundle contains ${developmentSources.join(', ')}`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
