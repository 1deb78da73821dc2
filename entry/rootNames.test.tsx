import { readdirSync, readFileSync } from 'node:fs';
import { rootProviders } from '../test/nativeModules/mountRoot';

const SOURCE_DIRECTORY = 'android/app/src';
const ROOT_NAME_PATTERN =
  /(?<=(?:getMainComponentName\(\): String|COMPONENT_NAME) = ")\w+/g;

test('index.js registers exactly the roots that Kotlin starts', () => {
  const kotlinRootNames = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(path => path.endsWith('.kt'))
    .map(path => readFileSync(`${SOURCE_DIRECTORY}/${path}`, 'utf8'))
    .flatMap(source => source.match(ROOT_NAME_PATTERN) ?? []);

  expect([...rootProviders.keys()].sort()).toEqual(kotlinRootNames.sort());
});
