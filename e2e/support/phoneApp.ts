import type { Page } from '@playwright/test';
import type { ParseKeys } from 'i18next';
import { createTranslator } from './translator';

export type PhoneApp = Awaited<ReturnType<typeof createPhoneApp>>;

/** Operates the preview's phone by string keys, so that it works in every interface language. */
export async function createPhoneApp(page: Page) {
  const t = await createTranslator(page);
  const phone = page.getByTestId('phone');
  const watch = page.getByTestId('watch');

  function getText(key: ParseKeys) {
    return phone
      .getByText(t(key), { exact: true })
      .filter({ visible: true })
      .last();
  }

  function pressText(key: ParseKeys) {
    return getText(key).click();
  }

  function pressButton(key: ParseKeys, values: Record<string, string> = {}) {
    return phone
      .getByRole('button', { name: t(key, { replace: values }), exact: true })
      .click();
  }

  function fillField(labelKey: ParseKeys, text: string) {
    return phone
      .getByRole('textbox', { name: t(labelKey), exact: true })
      .fill(text);
  }

  async function pickFile(buttonKey: ParseKeys, name: string, buffer: Buffer) {
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(buttonKey);
    await (
      await fileChooser
    ).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
  }

  /** Requires the watch to show its Pairing screen. */
  async function readPairingCode() {
    const text = await watch.getByTestId('pairing-code').innerText();
    return text.replace(/\D/g, '');
  }

  /** Starts and ends on the phone's Home, while the watch shows its code. */
  async function pairWithWatch() {
    await pressButton('phone.pair.title');
    await fillField('phone.pair.codeLabel', await readPairingCode());
    await pressButton('phone.pair.submit');
    await pressButton('common.done');
  }

  return {
    getText,
    pressText,
    pressButton,
    fillField,
    pickFile,
    readPairingCode,
    pairWithWatch,
  };
}
