import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runExpoExport } from './expo-export';

const OUTPUT_DIRECTORY = 'dist';
const MAX_EXPORT_BYTES = 16_600_000;

interface PlatformExport {
  bundle: string;
  assets: { path: string }[];
}

function readOutputJson<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8')) as Content;
}

function checkModules(bundle: string): void {
  if (!bundle.endsWith('.hbc')) throw new Error(`${bundle} is not Hermes bytecode`);
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  // Without this check, a change of the path format would make the next one pass vacuously.
  if (!sources.includes('/index.tsx')) throw new Error(`${bundle}.map does not list /index.tsx`);
  const devModules = sources.filter((source) => source.startsWith('/dev/'));
  if (devModules.length > 0) throw new Error(`${bundle} contains ${devModules.join(', ')}`);
}

function checkSize(platform: string, { bundle, assets }: PlatformExport): void {
  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const byteCount = [...filePaths].reduce(
    (total, filePath) => total + statSync(path.join(OUTPUT_DIRECTORY, filePath)).size,
    0,
  );
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(1)} MB with assets`);
  if (byteCount > MAX_EXPORT_BYTES) {
    throw new Error(`the ${platform} export has ${byteCount} bytes, above ${MAX_EXPORT_BYTES}`);
  }
}

runExpoExport('--source-maps', '--output-dir', OUTPUT_DIRECTORY);
const { fileMetadata } = readOutputJson<{ fileMetadata: Record<string, PlatformExport> }>(
  'metadata.json',
);
for (const [platform, platformExport] of Object.entries(fileMetadata)) {
  checkModules(platformExport.bundle);
  checkSize(platform, platformExport);
}
