import { renderAsync } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

// A root is required inside the test, so Babel's first run over the app counts towards the timeout.
jest.setTimeout(120_000);

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');

/** The component providers that index.js registers, by root name. */
export const rootProviders = new Map(registerComponent.mock.calls);

/** Renders a root as Android does when it starts a surface. */
export function mountRoot(rootName: string) {
  const Root = rootProviders.get(rootName)();
  return renderAsync(<Root />);
}
