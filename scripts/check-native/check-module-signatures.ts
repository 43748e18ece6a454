import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { basename } from 'node:path';

import { codegenConfig } from '../../package.json';
import {
  ANDROID_SOURCE_DIRECTORY,
  assertIncludesAll,
  findCaptures,
  IOS_SOURCE_DIRECTORY,
  listPaths,
  readText,
} from './project-files';

const CODEGEN_DIRECTORY = 'build/check-native';
const IOS_CODEGEN_DIRECTORY = `${CODEGEN_DIRECTORY}/build/generated/ios`;
const KOTLIN_TYPES: Record<string, string> = { boolean: 'Boolean', double: 'Double' };

function runCodegen(): void {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  execFileSync(process.execPath, [
    'node_modules/react-native/cli.js',
    'codegen',
    '--platform=all',
    '--source=app',
    `--outputPath=${CODEGEN_DIRECTORY}`,
  ]);
}

function readSource(directory: string, name: string, extension: string): string {
  const sourcePath = listPaths(directory, extension).find(
    path => basename(path, extension) === name,
  );
  assert(sourcePath, `${directory} does not contain ${name}${extension}`);
  return readText(sourcePath);
}

/** Removes the whitespace and trailing commas that line wrapping adds. */
function normalizeCode(code: string): string {
  return code.replace(/\s+/g, ' ').replaceAll('( ', '(').replaceAll(', )', ')');
}

/** Converts `getPrice(String productId)` to `override fun getPrice(productId: String)`. */
function convertToKotlinOverride(javaSignature: string): string {
  const kotlinSignature = javaSignature.replace(
    /(\w+) (\w+)/g,
    (_parameter, type: string, name: string) => `${name}: ${KOTLIN_TYPES[type] ?? type}`,
  );
  return `override fun ${kotlinSignature}`;
}

function assertSameEvents(source: string, javaSpec: string, fileName: string): void {
  const emittedEvents = findCaptures(source, /(emitOn\w+)/g);
  const declaredEvents = findCaptures(javaSpec, /(emitOn\w+)/g);
  assertIncludesAll(emittedEvents, declaredEvents, fileName);
  assertIncludesAll(declaredEvents, emittedEvents, `the spec of ${fileName}`);
}

function checkAndroidModule(className: string, specName: string, javaSpec: string): void {
  const source = normalizeCode(readSource(ANDROID_SOURCE_DIRECTORY, className, '.kt'));
  const overrides = findCaptures(javaSpec, /abstract \w+ (\w+\(.*\));/g).map(
    convertToKotlinOverride,
  );
  assertIncludesAll(source, [`: ${specName}(reactContext)`, ...overrides], `${className}.kt`);
  assertSameEvents(source, javaSpec, `${className}.kt`);

  const packageSource = readSource(ANDROID_SOURCE_DIRECTORY, 'HangokPackage', '.kt');
  assertIncludesAll(packageSource, [`${specName}.NAME to ::${className}`], 'HangokPackage.kt');
}

function checkIosModule(className: string, specName: string, javaSpec: string): void {
  const source = normalizeCode(readSource(IOS_SOURCE_DIRECTORY, className, '.mm'));
  const header = normalizeCode(readSource(IOS_CODEGEN_DIRECTORY, codegenConfig.name, '.h'));
  const [protocol] = findCaptures(header, new RegExp(`@protocol ${specName} (.*?)@end`, 'g'));
  assert(protocol, `${codegenConfig.name}.h does not declare ${specName}`);
  const [moduleName] = findCaptures(javaSpec, /NAME = "(\w+)"/g);

  const declarations = [
    `@interface ${className} : ${specName}Base <${specName}`,
    `return @"${moduleName}";`,
    `std::make_shared<${specName}JSI>`,
    ...findCaptures(protocol, /(- \(.*?);/g).map(signature => `${signature} {`),
  ];
  assertIncludesAll(source, declarations, `${className}.mm`);
  assertSameEvents(source, javaSpec, `${className}.mm`);

  const providers = readSource(IOS_CODEGEN_DIRECTORY, 'RCTModuleProviders', '.mm');
  assertIncludesAll(providers, [`@"${moduleName}": @"${className}"`], 'ios.modulesProvider');
}

/** Checks that Swift exports each selector that an Objective-C++ module sends to `_controller`. */
function checkSwiftSelectors(): void {
  const readSources = (extension: string): string =>
    listPaths(IOS_SOURCE_DIRECTORY, extension).map(readText).join('\n');
  const exportedSelectors = findCaptures(readSources('.swift'), /@objc\(([\w:]+)\)/g);
  const sentSelectors = findCaptures(readSources('.mm'), /\[_controller ([^\]]+)\]/g).map(message =>
    message.replace(/:\w+\s*/g, ':'),
  );
  assertIncludesAll(exportedSelectors, sentSelectors, 'the @objc selectors');
}

/** The spec `Native<Name>.ts` is implemented by the class `<Name>Module` on both platforms. */
export function checkModuleSignatures(): void {
  runCodegen();
  for (const specPath of listPaths(codegenConfig.jsSrcsDir, '.ts')) {
    const name = basename(specPath, '.ts').replace(/^Native/, '');
    const specName = `Native${name}Spec`;
    const javaSpec = readSource(CODEGEN_DIRECTORY, specName, '.java');
    checkAndroidModule(`${name}Module`, specName, javaSpec);
    checkIosModule(`${name}Module`, specName, javaSpec);
  }
  checkSwiftSelectors();
}
