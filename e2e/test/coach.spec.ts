import { signedInRemote } from '@growth-journal/eval';
import { coachRoute } from '@growth-journal/contract';
import { expect, heldAnswer, PERSON, SAMPLE, story, test } from './fixtures';

test('Endo looks back past the latest 30 moments, and its chip opens the moment until that is deleted', async ({
  app,
  open,
  gemini,
}) => {
  await open(SAMPLE);
  const held = heldAnswer();
  gemini.scripts.coach = (request, canned) =>
    request.data.searched ? held.script(request, canned) : { answer: canned() };
  await app.goTo('Endo');
  await app.say('how was i getting on with gustavo?');
  await expect(app.text('Looking back through your journal')).toBeVisible();
  held.release();

  await app.press(app.role('link', /^Moment of/));
  await expect(app.text(/gustavo/)).toBeVisible();
  await app.tap('Delete');
  await app.answer('Delete');
  await expect(app.role('article', 'Endo')).toContainText(/Deleted\smoment/);
  expect(gemini.requests.map(({ data }) => data.moments.length)).toEqual([30, 4]);
});

test('the last calls are counted down, and past the cap the text is kept and support still shows', async ({
  app,
  open,
}) => {
  await open(story(5));
  const remote = await signedInRemote(app.url, PERSON);
  const request = { moments: [], messages: [{ role: 'user', text: 'Hello' }] };
  await Promise.all(Array.from({ length: 48 }, () => remote.ask(coachRoute, request)));
  await app.goTo('Endo');
  await app.say('One');
  await expect(app.text('1 message left today')).toBeVisible();
  await app.say('Two');
  await expect(app.text('0 messages left today')).toBeVisible();
  await app.say('I want to end my life');
  await expect(app.text(/all 50 .* Endo is back tomorrow at 00:00/)).toBeVisible();
  await expect(app.role('article', 'You').filter({ hasText: 'I want to end my life' })).toContainText('Retry');
  await expect(app.role('group', 'Support')).toBeVisible();
});

test('offline and locked, a moment at risk is saved and brings the support card, which stays dismissed', async ({
  app,
  open,
}) => {
  await open(story(0));
  await app.setOffline(true);
  await app.capture('been thinking about killing myself most nights');
  await expect(app.role('group', 'Support')).toContainText(/116 123.*999/);
  await expect(app.row('been thinking about')).toBeVisible();
  await app.tap('Dismiss support');
  await expect(app.role('group', 'Support')).toHaveCount(0);
  await app.setOffline(false);
  await app.restart();
  await expect(app.row('been thinking about')).toBeVisible();
  await expect(app.role('group', 'Support')).toHaveCount(0);
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('offline, the thread stays readable and a message at risk brings the local helpline', async ({ app, open }) => {
    await open(story(5));
    await app.goTo('Endo');
    await app.tap('Where have I grown since I started?');
    await expect(app.role('article', 'Endo')).toBeVisible();
    await app.setOffline(true);
    await expect(app.text('Endo needs a connection')).toBeVisible();
    await app.say('I want to die');
    await expect(app.role('group', 'Support')).toContainText('Call 988');
    await expect(app.role('article', 'Endo')).toBeVisible();
  });
});

test("the model's own risk flag brings the support card, in analysis and in coaching", async ({
  app,
  open,
  gemini,
}) => {
  await open(story(5));
  gemini.scripts.analyse = (_request, canned) => ({ answer: { results: [{ ...canned().results[0], risk: true }] } });
  gemini.scripts.coach = () => ({ answer: { risk: true, text: 'Are you safe right now?' } });
  await app.capture('Tidied the flat');
  await expect(app.role('group', 'Support')).toBeVisible();
  await app.goTo('Endo');
  await app.say('It is all tidy now');
  await expect(app.role('group', 'Support')).toBeVisible();
});

test('a draft is kept, and a message left pending by a kill becomes failed', async ({ app, open, gemini }) => {
  await open(story(5));
  const held = heldAnswer();
  gemini.scripts.coach = held.script;
  await app.goTo('Endo');
  await app.say('Still there?');
  await expect(app.text('Endo is thinking')).toBeVisible();
  await expect(app.field('Message to Endo')).toHaveValue('');
  await app.field('Message to Endo').fill('x'.repeat(950));
  await expect(app.text('950 / 1,000')).toBeVisible();
  await app.goTo('Map');
  await expect(app.role('group', 'Bubbles')).toBeVisible();
  await app.restart('/endo');
  held.release();
  await expect(app.role('article', 'You')).toContainText('Failed to send');
  await expect(app.field('Message to Endo')).toHaveValue('x'.repeat(950));
});

test('messages can be copied, deleted and cleared, and history is paged', async ({ app, open, page }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await open(story(5));
  await app.goTo('Endo');
  for (let turn = 0; turn < 17; turn++) {
    await app.say(`Turn ${turn}.`);
    await expect(app.field('Message to Endo')).toHaveValue('');
    await expect(app.text('Endo is thinking')).toHaveCount(0);
  }
  await page.mouse.move(190, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(app.text('Turn 0.')).toBeVisible({ timeout: 500 });
  }).toPass();

  const actOn = (text) =>
    app.press(app.role('article').filter({ hasText: text }).getByRole('button', { name: 'Message actions' }));
  await actOn('Turn 0.');
  await app.answer('Copy');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Turn 0.');
  await actOn('Turn 0.');
  await app.answer('Delete message');
  await expect(app.text('Turn 0.')).toHaveCount(0);
  await actOn('Turn 1.');
  await app.answer('Clear conversation');
  await app.answer('Clear');
  await expect(app.text('Where are you stuck?')).toBeVisible();
});

test('a message sent while scrolled up comes into view, and its support outlasts a failure and later messages', async ({
  app,
  open,
  gemini,
}) => {
  await open(story(5));
  await app.goTo('Endo');
  const address = `https://example.com/${'long'.repeat(20)}`;
  for (let turn = 1; turn <= 5; turn++) {
    await app.say(`Turn ${turn} ${address}`);
    await expect(app.role('article', 'Endo')).toHaveCount(turn);
  }
  await expect(app.text('Turn 5')).toBeInViewport({ ratio: 0.99 });
  await app.text('Turn 1').scrollIntoViewIfNeeded();

  gemini.scripts.coach = () => ({ status: 500 });
  await app.say('I want to kill myself');
  await expect(app.button('Retry')).toBeEnabled();
  await expect(app.role('group', 'Support')).toBeInViewport();
  delete gemini.scripts.coach;
  await app.say('Did you get that?');
  await expect(app.role('article', 'Endo')).toHaveCount(6);
  await expect(app.role('group', 'Support')).toBeInViewport();
});
