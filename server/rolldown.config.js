import { readdirSync } from 'node:fs';
import path from 'node:path';
import { defineConfig } from 'rolldown';

const sourceDirectory = path.join(import.meta.dirname, 'src');

/** Migrations and child processes are loaded by path, so every module is an entry. */
const sourceFiles = readdirSync(sourceDirectory, { recursive: true })
  .filter(file => file.endsWith('.ts') && !/\.(test|d)\.ts$/.test(file))
  .map(file => path.join(sourceDirectory, file));

export default defineConfig({
  input: sourceFiles,
  platform: 'node',
  external: id => !id.startsWith('.') && !path.isAbsolute(id) && !id.startsWith('@treuva/'),
  output: {
    dir: path.join(import.meta.dirname, 'dist'),
    cleanDir: true,
    preserveModules: true,
    preserveModulesRoot: sourceDirectory,
  },
});
