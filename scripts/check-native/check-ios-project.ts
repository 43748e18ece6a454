import { basename, dirname, join } from 'node:path';
import { parse as parsePlist, parseOpenStep } from 'plist';
import { z } from 'zod';

import { FONT_FILE_NAMES } from './font-files';
import {
  assertIncludesAll,
  assertPathExists,
  findCaptures,
  IOS_SOURCE_DIRECTORY,
  listPaths,
  readText,
} from './project-files';
import { readBuildPhasePaths, type BuildPhaseType } from './xcode-project';

const INFO_PLIST_PATH = join(IOS_SOURCE_DIRECTORY, 'Info.plist');
const PRIVACY_MANIFEST_PATH = join(IOS_SOURCE_DIRECTORY, 'PrivacyInfo.xcprivacy');
// React Native uses the first three. AsyncStorage's SQLite calls statfs without declaring it.
const REQUIRED_REASON_APIS = ['FileTimestamp', 'UserDefaults', 'SystemBootTime', 'DiskSpace'];
const infoPlistSchema = z.looseObject({ UIAppFonts: z.array(z.string()) });
const stringsFileSchema = z.record(z.string(), z.string().min(1));

function checkBuildPhase(phaseType: BuildPhaseType, extensions: string[]): void {
  const registeredPaths = readBuildPhasePaths(phaseType);
  assertIncludesAll(registeredPaths, listPaths(IOS_SOURCE_DIRECTORY, ...extensions), phaseType);
  registeredPaths.forEach(path => assertPathExists(path, phaseType));
}

function checkFonts(declaredFileNames: string[]): void {
  const resourceNames = readBuildPhasePaths('PBXResourcesBuildPhase').map(path => basename(path));
  assertIncludesAll(resourceNames, FONT_FILE_NAMES, 'PBXResourcesBuildPhase');
  assertIncludesAll(declaredFileNames, FONT_FILE_NAMES, 'UIAppFonts');
}

function checkTranslations(infoPlistKeys: string[]): void {
  const localizedKeys = infoPlistKeys.filter(key => /(DisplayName|UsageDescription)$/.test(key));
  for (const path of listPaths(IOS_SOURCE_DIRECTORY, '.strings')) {
    const translations = stringsFileSchema.parse(parseOpenStep(readText(path)));
    assertIncludesAll(Object.keys(translations), localizedKeys, path);
  }
}

function checkAssetCatalog(): void {
  for (const path of listPaths(IOS_SOURCE_DIRECTORY, '.json')) {
    for (const fileName of findCaptures(readText(path), /"filename" ?: "(.+)"/g)) {
      assertPathExists(join(dirname(path), fileName), path);
    }
  }
}

function checkPrivacyManifest(): void {
  const manifest = readText(PRIVACY_MANIFEST_PATH);
  const declaredApis = findCaptures(manifest, />NSPrivacyAccessedAPICategory(\w+)</g);
  assertIncludesAll(declaredApis, REQUIRED_REASON_APIS, PRIVACY_MANIFEST_PATH);
}

export function checkIosProject(): void {
  const infoPlist = infoPlistSchema.parse(parsePlist(readText(INFO_PLIST_PATH)));
  checkBuildPhase('PBXSourcesBuildPhase', ['.mm', '.swift']);
  checkBuildPhase('PBXResourcesBuildPhase', ['.storyboard', '.strings', '.xcassets', '.xcprivacy']);
  checkFonts(infoPlist.UIAppFonts);
  checkTranslations(Object.keys(infoPlist));
  checkAssetCatalog();
  checkPrivacyManifest();
}
