import fs from 'node:fs';
import path from 'node:path';

import { en } from './en';
import { es } from './es';

const SOURCE_DIRECTORY = path.resolve(__dirname, '..');
const KEY_LITERAL = new RegExp(`['"]((?:${Object.keys(en).join('|')})(?:\\.\\w+)+)['"]`, 'g');
const PLURAL_SUFFIX = /\.(one|other)$/;

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

function mapTexts(translations, convertText) {
  return Object.fromEntries(
    flattenTexts(translations).map(([key, text]) => [key, convertText(text)]),
  );
}

function getPlaceholders(text) {
  return (text.match(/%\{\w+\}/g) ?? []).sort();
}

function findReferencedKeys() {
  const sources = fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js') && !fileName.endsWith('.test.js'))
    .map((fileName) => fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'));
  return new Set(
    sources.flatMap((source) => [...source.matchAll(KEY_LITERAL)].map(([, key]) => key)),
  );
}

const definedKeys = new Set(flattenTexts(en).map(([key]) => key.replace(PLURAL_SUFFIX, '')));
const referencedKeys = findReferencedKeys();

test('Spanish has the keys and the placeholders of English', () => {
  expect(mapTexts(es, getPlaceholders)).toEqual(mapTexts(en, getPlaceholders));
});

test('every key in the source is defined', () => {
  expect([...referencedKeys].filter((key) => !definedKeys.has(key))).toEqual([]);
});

test('every defined key is in the source', () => {
  expect([...definedKeys].filter((key) => !referencedKeys.has(key))).toEqual([]);
});

test('every plural has both forms', () => {
  const keys = flattenTexts(en).map(([key]) => key);
  const getStems = (suffix) =>
    keys.filter((key) => key.endsWith(suffix)).map((key) => key.replace(PLURAL_SUFFIX, ''));

  expect(getStems('.one')).toEqual(getStems('.other'));
});
