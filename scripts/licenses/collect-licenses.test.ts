import { REPOSITORY_ROOT } from '../repository-root';
import { collectLicenses } from './collect-licenses';

const { fonts, libraries } = collectLicenses([REPOSITORY_ROOT]);

function findLibrary(name) {
  return libraries.find((library) => library.name === name);
}

test.each(['Figtree', 'Fraunces'])('lists %s with the Open Font License', (name) => {
  expect(fonts.find((font) => font.name === name).text).toContain('SIL OPEN FONT LICENSE');
});

test('lists a direct dependency with the text of its licence file', () => {
  expect(findLibrary('valtio').text).toContain('Permission is hereby granted');
});

test('lists a transitive dependency', () => {
  expect(findLibrary('proxy-compare').license).toBe('MIT');
});

test.each(['@expo/cli', 'metro', '@babel/core', 'jest'])('omits the build tool %s', (name) => {
  expect(findLibrary(name)).toBeUndefined();
});

test('credits the author of a package that publishes no licence file', () => {
  expect(findLibrary('react-native-audio-api').text).toContain('Software Mansion');
});

test('extracts the notice of vendored C++ code without its comment markers', () => {
  expect(findLibrary('concurrentqueue').text).toMatch(/^Copyright .*\nAll rights reserved\./);
});
