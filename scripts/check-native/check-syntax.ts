import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse as parseSource, registerDynamicLanguage } from '@ast-grep/napi';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { parse as parsePlist, parseOpenStep } from 'plist';

import {
  ANDROID_SOURCE_DIRECTORY,
  IOS_SOURCE_DIRECTORY,
  listPaths,
  readText,
} from './project-files';

const DIRECTORIES = [ANDROID_SOURCE_DIRECTORY, IOS_SOURCE_DIRECTORY, 'ios/Hangok.xcodeproj'];

const PARSERS_BY_EXTENSION: Record<string, (text: string) => unknown> = {
  '.json': JSON.parse,
  '.kt': text => parseCode('kotlin', text),
  '.pbxproj': parseOpenStep,
  '.plist': parsePlist,
  '.storyboard': parseXml,
  '.strings': parseOpenStep,
  '.swift': text => parseCode('swift', text),
  '.xcprivacy': parsePlist,
  '.xcscheme': parseXml,
  '.xml': parseXml,
};

function parseCode(language: string, text: string): void {
  // tree-sitter recovers from an error with an ERROR node or with a zero-width missing token.
  const errorNode = parseSource(language, text)
    .root()
    .find({ rule: { any: [{ kind: 'ERROR' }, { regex: '\\A\\z' }] } });
  if (errorNode) {
    throw new Error(`Unexpected or missing token at line ${errorNode.range().start.line + 1}`);
  }
}

function parseXml(text: string): void {
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(text, 'text/xml');
}

export function checkSyntax(): void {
  registerDynamicLanguage({ kotlin, swift });
  for (const [extension, parseText] of Object.entries(PARSERS_BY_EXTENSION)) {
    for (const path of DIRECTORIES.flatMap(directory => listPaths(directory, extension))) {
      try {
        parseText(readText(path));
      } catch (error) {
        throw new Error(`Syntax error in ${path}`, { cause: error });
      }
    }
  }
}
