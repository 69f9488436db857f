import type { Page } from '@playwright/test';

/** Opens the file picker of the import screen, and picks a CSV file with these lines. */
export async function pickRosterFile(page: Page, lines: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a CSV file' }).click();
  const file = { name: 'fellows.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) };
  await (await fileChooser).setFiles(file);
}
