import assert from 'node:assert/strict';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import {
  APP_DIRECTORY,
  OUTPUT_DIRECTORY,
  PLATFORMS,
  runReactNative,
  type Platform,
} from './reactNativeCli';

interface NativeLibrary {
  name: string;
  root: string;
  platforms: Record<Platform, object | null>;
}

interface AutolinkingConfig {
  project: Record<Platform, object | null>;
  dependencies: Record<string, NativeLibrary>;
}

function readJson<Content>(directory: string, fileName: string): Content {
  return JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')) as Content;
}

function checkCodegen(platform: Platform, libraries: NativeLibrary[]): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, 'codegen', platform);
  rmSync(outputPath, { recursive: true, force: true });
  runReactNative('codegen', { platform, outputPath });

  const generatedPaths = readdirSync(outputPath, { recursive: true, encoding: 'utf8' });
  for (const { name, root } of libraries) {
    const { codegenConfig } = readJson<{ codegenConfig?: { name: string } }>(root, 'package.json');
    if (!codegenConfig) continue;
    const isGenerated = generatedPaths.some(filePath => filePath.includes(codegenConfig.name));
    assert(isGenerated, `Codegen generated nothing for ${name} on ${platform}`);
  }
}

const { serverUrl } = readJson<{ serverUrl: string }>(APP_DIRECTORY, 'app.json');
assert(
  /^(https:\/\/\S*[^/])?$/.test(serverUrl),
  `serverUrl in app.json must be empty or an HTTPS URL without a trailing slash, not "${serverUrl}"`,
);

const config = JSON.parse(runReactNative('config')) as AutolinkingConfig;
const libraries = Object.values(config.dependencies);
assert(libraries.length > 0, 'Autolinking found no native library');

for (const platform of PLATFORMS) {
  assert(config.project[platform], `Autolinking found no ${platform} project`);
  for (const { name, platforms } of libraries) {
    assert(platforms[platform], `${name} is not linked on ${platform}`);
  }
  checkCodegen(platform, libraries);
  console.log(`${platform}: ${libraries.length} libraries are linked, and codegen succeeded`);
}
