import fs from 'node:fs';

import ts from 'typescript';

import {
  FolderMark,
  ENGINE_ERROR_CODES,
  GARBLED_NAME_MARK,
} from '@/modules/storage-bridge/src/types';
import { filesUnder, projectPath } from '@/scripts/lib/project';

// The two languages' compilers each check their own side. This compares the sides.

const read = file => fs.readFileSync(projectPath('modules/storage-bridge', file), 'utf8');
const glue = read('android/src/main/java/app/storagecleaner/bridge/StorageBridgeModule.kt');
const engine = filesUnder('modules/storage-bridge/engine')
  .map(file => fs.readFileSync(file, 'utf8'))
  .join('\n');

const KOTLIN_TO_TYPESCRIPT = {
  String: 'string',
  Int: 'number',
  Double: 'number',
  Boolean: 'boolean',
  'List<String>': 'string[]',
  'List<List<String>>': 'string[][]',
  ByteArray: 'Uint8Array',
};

function declaredInKotlin() {
  const definitions = glue.matchAll(
    /(Async)?Function(?:<.*>)?\("(\w+)"\)(?: Coroutine)?\s+\{(?:([^{}\n]*)->)?/g
  );
  return [...definitions].map(([, isAsync, name, parameters = '']) => {
    const types = [...parameters.matchAll(/\w+: ([\w<>]+)/g)].map(
      ([, type]) => KOTLIN_TO_TYPESCRIPT[type]
    );
    return `${isAsync ? 'async ' : ''}${name}(${types})`;
  });
}

function declaredInTypeScript() {
  const source = ts.createSourceFile(
    'types.ts',
    read('src/types.ts'),
    ts.ScriptTarget.Latest,
    true
  );
  return source.statements
    .filter(({ name }) => ['StorageEngine', 'AndroidGlue'].includes(name?.text))
    .flatMap(({ members }) => [...members])
    .map(
      ({ name, parameters, type }) =>
        `${type.getText().startsWith('Promise') ? 'async ' : ''}${name.text}(${parameters.map(p => p.type.getText())})`
    );
}

test('the Kotlin module has the functions and arguments that TypeScript declares', () => {
  expect(declaredInKotlin()).toContain('async writeAt(string,number,Uint8Array)');
  expect(declaredInKotlin().sort()).toEqual(declaredInTypeScript().sort());
  expect(read('src/index.ts')).toContain(`'${/Name\("(\w+)"\)/.exec(glue)[1]}'`);
});

test('both sides have the same error codes, marks and garbled-name mark', () => {
  const codes = [...engine.matchAll(/(?:Exception\(|-> |to |\?: )"([A-Z_]+)"/g)].map(
    ([, code]) => code
  );
  expect([...new Set(codes)].sort()).toEqual([...ENGINE_ERROR_CODES].sort());
  const marks = [...read('engine/Slice.kt').matchAll(/^ {2}const val (\w+) = (\d+)/gm)];
  const camelCase = name =>
    name.toLowerCase().replace(/_(.)/g, (_, letter) => letter.toUpperCase());
  expect(
    Object.fromEntries(marks.map(([, name, value]) => [camelCase(name), Number(value)]))
  ).toEqual(FolderMark);
  expect(JSON.parse(/GARBLED_MARK = (".*")/.exec(engine)[1])).toBe(GARBLED_NAME_MARK);
});
