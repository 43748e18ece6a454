import assert from 'node:assert/strict';
import { join } from 'node:path';
import { parseOpenStep } from 'plist';
import { z } from 'zod';

import { readText } from './project-files';

const PROJECT_PATH = 'ios/Hangok.xcodeproj/project.pbxproj';

const objectSchema = z.object({
  isa: z.string(),
  path: z.string().default(''),
  children: z.array(z.string()).default([]),
  files: z.array(z.string()).default([]),
  fileRef: z.string().default(''),
});
const projectSchema = z.object({ objects: z.record(z.string(), objectSchema) });

type ProjectObject = z.infer<typeof objectSchema>;
type ProjectObjects = Record<string, ProjectObject>;
export type BuildPhaseType = 'PBXSourcesBuildPhase' | 'PBXResourcesBuildPhase';

function getObject(objects: ProjectObjects, id: string): ProjectObject {
  const object = objects[id];
  assert(object, `${PROJECT_PATH} has no object with id=${id}`);
  return object;
}

function resolvePath(objects: ProjectObjects, id: string): string {
  const groupId = Object.keys(objects).find(key => objects[key]?.children.includes(id));
  const groupPath = groupId === undefined ? 'ios' : resolvePath(objects, groupId);
  return join(groupPath, getObject(objects, id).path);
}

/** Returns the files of a build phase, with one path per language for a localized file. */
export function readBuildPhasePaths(phaseType: BuildPhaseType): string[] {
  const { objects } = projectSchema.parse(parseOpenStep(readText(PROJECT_PATH)));
  return Object.values(objects)
    .filter(object => object.isa === phaseType)
    .flatMap(phase => phase.files)
    .map(buildFileId => getObject(objects, buildFileId).fileRef)
    .flatMap(fileId => {
      const file = getObject(objects, fileId);
      return file.isa === 'PBXVariantGroup' ? file.children : [fileId];
    })
    .map(fileId => resolvePath(objects, fileId));
}
