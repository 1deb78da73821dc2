import { createPhoneApp, type PhoneApp } from '../../e2e/support/phoneApp';
import type { Scene, SceneContext } from './scene';

/** Creates a scene that starts on the phone's Home, while a watch with sample data shows its code. */
export function createPhoneScene(
  name: string,
  run: (phone: PhoneApp, context: SceneContext) => Promise<void>,
): Scene {
  return {
    name,
    device: 'phone',
    options: { surface: 'app', data: 'sample' },
    async run(context) {
      await context.page.getByTestId('home-pairing').click();
      await run(await createPhoneApp(context.page), context);
    },
  };
}
