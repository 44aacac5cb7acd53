import { expect, test } from '../support/fixtures';

test.use({ hasSignInAccessory: true });

test('the demo button signs in to a filled closet', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('button', { name: 'Sign in as demo' }).click();

  await expect(page.getByRole('tab', { name: 'Closet' })).toBeVisible({ timeout: 60_000 });
});
