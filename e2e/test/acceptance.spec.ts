import { expect, PERSON, story, test } from './fixtures';

test('acceptance 1: a fresh account starts empty, at Onboarding', async ({ app }) => {
  await app.signIn(PERSON);
  await expect(app.role('heading', 'What would you like to grow?')).toBeVisible();
  await expect(app.role('tab')).toHaveCount(0);
  await app.startQuality();
  await expect(app.text('Capture your first moment')).toBeVisible();
  await expect(app.text('5 more moments to unlock Endo')).toBeVisible();
  await expect(app.role('radio')).toHaveCount(1);
});

test('acceptance 2: Quick Capture works offline', async ({ app, open }) => {
  await open(story(0));
  await app.setOffline(true);
  await app.capture('Spoke up in standup');
  await expect(app.row('Spoke up in standup')).toContainText('Analysis pending');
  await expect(app.row('Spoke up in standup')).toContainText('Local only');
  await expect(app.role('group', 'Today: 1')).toBeVisible();
});

test('acceptance 3: Reflect refuses empty text, and resistance stays within 1 to 10', async ({ app, open, page }) => {
  await open(story(0));
  await app.tap('Reflect');
  await app.field('What happened?').fill('  \n ');
  await app.tap('Save');
  await expect(app.role('alert')).toHaveText('The text is required.');

  const slider = app.role('slider', 'Resistance');
  await expect(slider).toHaveAttribute('aria-valuenow', '5');
  for (let press = 0; press < 8; press++) await slider.press('ArrowLeft');
  await expect(slider).toHaveAttribute('aria-valuenow', '1');
  const { x, y, height } = await slider.boundingBox();
  await page.mouse.move(x + 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(389, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await slider.press('ArrowRight');
  await expect(slider).toHaveAttribute('aria-valuenow', '10');

  await app.field('What happened?').fill('Asked for the raise');
  await app.press(app.role('radio', 'Habit slip'));
  await app.field('Tags').fill('work,  Work, #work #money');
  await app.tap('Save');
  await expect(app.text('Resistance 10 of 10')).toBeVisible();
  await expect(app.text('Habit slip')).toBeVisible();
  await expect(app.text(/^#(work|money)$/)).toHaveText(['#work', '#money']);
});

test('acceptance 4: pending moments are analysed after reconnecting', async ({ app, open }) => {
  await open(story(0));
  await app.setOffline(true);
  await app.capture('Proud of that presentation');
  await app.capture('Scared of the dentist');
  await expect(app.text('Analysis pending')).toHaveCount(2);
  await app.setOffline(false);
  await expect(app.row('Proud of')).toContainText(/Positive.*#presentation/);
  await expect(app.row('Scared of')).toContainText(/Negative.*#dentist/);
});

test('acceptance 5: the coach unlocks with the fifth analysed moment', async ({ app, open }) => {
  await open(story(4));
  await app.goTo('Endo');
  await expect(app.text('1 more moment to unlock Endo')).toBeVisible();
  await expect(app.field('Message to Endo')).toHaveCount(0);
  await app.goTo('Home');
  await app.capture('The fifth one');
  await app.goTo('Endo');
  await expect(app.field('Message to Endo')).toBeEditable();
  await app.goTo('Scenes');
  await expect(app.text('3 more moments to unlock Scenes')).toBeVisible();
  await app.goTo('Language Patterns');
  await expect(app.text('5 more moments to unlock Language Patterns')).toBeVisible();
});

test('acceptance 6: the AI gets placeholders for an email address and a phone number', async ({
  app,
  open,
  gemini,
}) => {
  await open(story(0));
  await app.capture('Wrote to sam.reed@example.com and rang 4155550123');
  await expect(app.row('Wrote to')).toContainText('Neutral');
  expect(gemini.requests.map(({ data }) => data.items[0].text)).toEqual(['Wrote to [EMAIL1] and rang [PHONE1]']);
  expect(JSON.stringify(gemini.requests)).not.toMatch(/sam\.reed|4155550123/);
});

test('acceptance 7: a Scene Card shows its loop and path, and trying it survives a restart', async ({ app, open }) => {
  await open(story(8));
  await app.goTo('Endo', 'Scenes');
  await app.tap('Find scenes');
  await expect(app.role('article')).toContainText(
    /Mental Loop.+familiar way out.+New PathIf I notice.+Seen in 5 moments/,
  );
  await app.tap('Try this path');
  await app.answer('Start trying');
  await expect(app.button('Took the new path')).toBeVisible();
  await app.restart();
  await app.goTo('Endo', 'Scenes');
  await expect(app.role('article')).toContainText('Trying');
});

test('acceptance 8: a Dimension quiet for 15 days is outlined, and opens its charts', async ({ app, open }) => {
  await open(
    story([
      { daysAgo: 15, sentimentScore: 0.5, resistance: 3 },
      { daysAgo: 13, dimension: 'worth', sentimentScore: 0.5 },
    ]),
  );
  await app.goTo('Map');
  const bubble = (name) => app.role('group', 'Bubbles').getByRole('button', { name });
  await expect(bubble('Speaking Up')).toHaveAccessibleName(/72 strength, 1 moment. Needs attention/);
  await expect(bubble('Speaking Up').locator('circle[stroke]')).toHaveCount(1);
  await expect(bubble('Owning My Work').locator('circle[stroke]')).toHaveCount(0);
  await app.press(bubble('Speaking Up'));
  await expect(app.role('img', 'Strength by week: from 72 to 72')).toBeVisible();
  await expect(app.role('img', 'Resistance by week: from 3 to 3')).toBeVisible();
  await expect(app.row('meeting number 0')).toBeVisible();
});

test('acceptance 9: a deleted moment does not return after a reinstall', async ({ app, open, otherDevice }) => {
  await open(story(2));
  await app.goTo('Moments');
  await app.tapRow('number 0');
  await app.tap('Delete');
  await app.answer('Delete');
  await expect(app.row('Kept quiet')).toHaveText([/number 1/]);
  await app.sync();
  await expect((await otherDevice()).row('Kept quiet')).toHaveText([/number 1/]);
});

test('acceptance 10: an edit on one device shows on the other', async ({ app, open, otherDevice }) => {
  await open(story(1));
  const other = await otherDevice();
  await app.tapRow('Kept quiet');
  await app.tap('Edit');
  await app.field('What happened?').fill('Spoke up after all');
  const pushed = app.page.waitForResponse('**/sync/push');
  await app.tap('Save');
  await pushed;
  await other.restart();
  await expect(other.row('Spoke up after all')).toBeVisible();
});

test('acceptance 11: a failed coach message shows Retry, and retrying does not double it', async ({
  app,
  open,
  gemini,
}) => {
  await open(story(5));
  gemini.scripts.coach = () => ({ status: 503 });
  await app.goTo('Endo');
  await app.say('What keeps me quiet?');
  await expect(app.role('article', 'You')).toContainText('Failed to send');
  delete gemini.scripts.coach;
  await app.tap('Retry');
  await expect(app.role('article', 'Endo')).toHaveCount(1);
  await expect(app.role('article', 'You')).toHaveText([/^What keeps me quiet\?\W*$/]);
});
