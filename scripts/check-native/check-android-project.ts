import { basename, dirname, join, parse, relative, sep } from 'node:path';

import { FONT_FILE_NAMES } from './font-files';
import {
  ANDROID_SOURCE_DIRECTORY,
  assertIncludesAll,
  assertPathExists,
  findCaptures,
  listPaths,
  readText,
} from './project-files';

const BUILD_SCRIPT_PATH = 'android/app/build.gradle';
const SHRINKING_OPTIONS = ['minifyEnabled true', 'shrinkResources true'];
const MANIFEST_PATH = join(ANDROID_SOURCE_DIRECTORY, 'AndroidManifest.xml');
const KOTLIN_DIRECTORY = join(ANDROID_SOURCE_DIRECTORY, 'java');
const RESOURCE_DIRECTORY = join(ANDROID_SOURCE_DIRECTORY, 'res');

/** Returns the resources that the file at `path` defines, such as `@color/primary`. */
function readResourceIds(path: string): string[] {
  const [resourceType] = basename(dirname(path)).split('-');
  if (resourceType !== 'values') {
    return [`@${resourceType}/${parse(path).name}`];
  }
  const definitions = readText(path).matchAll(/<(\w+) name="([\w.]+)"/g);
  return Array.from(definitions, ([, tagName, name]) => `@${tagName}/${name}`);
}

function checkResourceReferences(): void {
  const definedIds = listPaths(RESOURCE_DIRECTORY, '.xml', '.png').flatMap(readResourceIds);
  const referencedIds = listPaths(ANDROID_SOURCE_DIRECTORY, '.xml').flatMap(path =>
    findCaptures(readText(path), /(@\w+\/[\w.]+)/g),
  );
  assertIncludesAll(definedIds, referencedIds, RESOURCE_DIRECTORY);
}

function checkPackageNames(): void {
  for (const path of listPaths(KOTLIN_DIRECTORY, '.kt')) {
    const packageName = relative(KOTLIN_DIRECTORY, dirname(path)).replaceAll(sep, '.');
    assertIncludesAll(readText(path).split(/\r?\n/), [`package ${packageName}`], path);
  }
}

function checkManifestClasses(): void {
  for (const className of findCaptures(readText(MANIFEST_PATH), /android:name="\.(\w+)"/g)) {
    assertPathExists(join(KOTLIN_DIRECTORY, 'app/hangok', `${className}.kt`), MANIFEST_PATH);
  }
}

export function checkAndroidProject(): void {
  checkResourceReferences();
  checkPackageNames();
  checkManifestClasses();
  assertIncludesAll(readText(BUILD_SCRIPT_PATH), FONT_FILE_NAMES, BUILD_SCRIPT_PATH);
  assertIncludesAll(readText(BUILD_SCRIPT_PATH), SHRINKING_OPTIONS, BUILD_SCRIPT_PATH);
}
