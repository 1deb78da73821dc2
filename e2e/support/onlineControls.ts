import type { Page } from '@playwright/test';
import type { ServiceFault } from '../../dev/fakes/serviceFaults';

export async function selectServiceFault(page: Page, fault: ServiceFault) {
  await page.getByLabel('Service fault').selectOption(fault);
}

export async function removeWatchKeys(page: Page) {
  await page.getByRole('button', { name: 'Remove keys' }).click();
}
