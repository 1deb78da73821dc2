import { findEndpointErrors } from './endpoint';

const VALID_INPUT = { url: 'https://chat.test/v1', key: 'abc', model: 'small' };

test.each([
  { url: ' https://chat.test ', key: ' abc\n' },
  { url: 'https://chat.test:8443/v1/speech:recognize' },
])('accepts %j', changes => {
  expect(
    findEndpointErrors('correction', { ...VALID_INPUT, ...changes }),
  ).toEqual([]);
});

test.each([
  ['url', 'http://chat.test', 'invalidUrl'],
  ['url', 'chat.test/v1', 'invalidUrl'],
  ['url', 'https://', 'invalidUrl'],
  ['url', 'https://user:secret@chat.test', 'invalidUrl'],
  ['url', 'https://chat.test/v1?key=abc', 'urlHasQuery'],
  ['key', '', 'invalidKey'],
  ['key', 'abc\r\nHost: other', 'invalidKey'],
  ['key', 'abc…', 'invalidKey'],
  ['model', ' ', 'invalidModel'],
])('reports the %s %j as %s', (field, value, code) => {
  const input = { ...VALID_INPUT, [field]: value };

  expect(findEndpointErrors('correction', input)).toEqual([{ field, code }]);
});

test('requires no model for translation', () => {
  expect(
    findEndpointErrors('translation', { ...VALID_INPUT, model: '' }),
  ).toEqual([]);
});
