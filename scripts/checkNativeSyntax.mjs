// Parses the native projects' files, which nothing here can compile.
import kotlin from '@ast-grep/lang-kotlin';
import ruby from '@ast-grep/lang-ruby';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import xcode from '@bacons/xcode/json';
import { XMLValidator } from 'fast-xml-parser';
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

const PROJECT = 'ios/Hisaab.xcodeproj/project.pbxproj';
const BUILT = /^(build|Pods|node_modules|xcuserdata|\..*)$/;

registerDynamicLanguage({ kotlin, ruby, swift });

const read = path => readFileSync(path, 'utf8');

const filesIn = folder =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !BUILT.test(name))
    .flatMap(entry => {
      const path = `${folder}/${entry.name}`;
      return entry.isDirectory() ? filesIn(path) : path;
    });

// The parser marks what it skipped as an error, and makes up what is missing
// as a node with no text.
function firstFault(node) {
  const isMadeUp = node.isLeaf() && node.text() === '';
  return node.kind() === 'ERROR' || isMadeUp
    ? node
    : node.children().map(firstFault).find(Boolean);
}

const checkCode = language => text => {
  const fault = firstFault(parse(language, text).root());
  assert(!fault, `line ${fault?.range().start.line + 1} is not ${language}`);
};

function checkXml(text) {
  const { err } = XMLValidator.validate(text);
  assert(!err, `line ${err?.line}: ${err?.msg}`);
}

const CHECKS = [
  [/\.kt$/, checkCode('kotlin')],
  [/\.swift$/, checkCode('swift')],
  [/(Podfile|Gemfile|\.podspec)$/, checkCode('ruby')],
  [/\.(xml|plist|xcprivacy|storyboard|xcscheme)$/, checkXml],
  [/\.json$/, JSON.parse],
  [/\.pbxproj$/, xcode.parse],
];

const files = ['Gemfile', ...['android', 'ios', 'modules'].flatMap(filesIn)];
let parsed = 0;
for (const [pattern, check] of CHECKS) {
  for (const path of files.filter(each => pattern.test(each))) {
    try {
      check(read(path));
      parsed++;
    } catch (error) {
      throw new Error(`${path}: ${error.message}`);
    }
  }
}

// Xcode compiles only what the project lists, and iOS finds the scene's class by name.
const { objects } = xcode.parse(read(PROJECT));
const compiled = Object.values(objects)
  .filter(({ isa }) => isa === 'PBXSourcesBuildPhase')
  .flatMap(phase => phase.files)
  .map(id => `ios/${objects[objects[id].fileRef].path}`);
assert.deepEqual(
  compiled.sort(),
  files.filter(path => /^ios\/.*\.swift$/.test(path)).sort(),
);
const [, sceneClass] =
  /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/.exec(read('ios/Hisaab/Info.plist')) ?? [];
assert(
  compiled.some(path => read(path).includes(`class ${sceneClass}:`)),
  'Info.plist names no scene delegate that the project compiles',
);

console.log(`${parsed} native files parsed`);
