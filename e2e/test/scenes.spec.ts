import { expect, heldAnswer, SAMPLE, story, test } from './fixtures';

async function findCard(app) {
  await app.goTo('Endo', 'Scenes');
  await app.tap('Find scenes');
  await expect(app.text('Found 1 new scene')).toBeVisible();
}

test('find, read the evidence, try, check in offline, restart, shrink the step, archive, find again', async ({
  app,
  open,
  gemini,
}) => {
  await open(SAMPLE);
  await findCard(app);
  await expect(app.text('Endo read all 90 moments')).toBeVisible();

  await app.tapRow('Mental Loop');
  await expect(app.text('What I tell myself')).toBeVisible();
  await app.tapRow('“bronwen rang needing someone');
  await expect(app.text('i slammed every cupboard after')).toBeVisible();
  await app.tap('Back');

  await app.tap('Try this path');
  await app.field('My plan').fill('If someone asks a favour, then I say let me check');
  await app.answer('Start trying');
  await app.tap('Back');

  await app.goTo('Home');
  await app.page.evaluate(() => navigator.serviceWorker.ready);
  await app.setOffline(true);
  await app.tap('Took the new path');
  await app.tap('Undo');
  await app.tap('Old loop');
  await app.tap('Old loop');
  await app.tap('Quick Capture');
  await app.field('What just happened?').fill('said yes to the bake sale');
  await app.press(app.role('radio', 'Old loop'));
  await app.answer('Save');
  await expect(app.button('Make the step smaller')).toBeDisabled();

  await app.restart();
  await app.tapRow('then I say let me check');
  await expect(app.text('New path 0 of 3 times')).toBeVisible();
  await app.setOffline(false);
  await app.tap('Make the step smaller');
  await app.tap('Use this step');
  await expect(app.button('Keep mine')).toHaveCount(0);
  const { data } = gemini.requests.find(({ job }) => job === 'smallerStep');
  expect(data.moments.find(({ alias }) => alias === data.checkIns.at(-1).momentAlias).text).toBe(
    'said yes to the bake sale',
  );

  await app.tap(/^Archive/);
  await app.goTo('Endo', 'Scenes');
  await app.tap('Find scenes');
  await expect(app.text('No new loop this time')).toBeVisible();
  await expect(app.role('article')).toHaveCount(0);
  await app.tap('Show archived (1)');
  await expect(app.role('article')).toContainText('count to three');
  await app.tap('Restore');
  await expect(app.button('Try this path')).toBeVisible();
});

test('a search shows progress, can be cancelled, and survives leaving the tab', async ({ app, open, gemini }) => {
  await open(story(8));
  const held = heldAnswer();
  gemini.scripts.scenes = held.script;
  await app.goTo('Endo', 'Scenes');
  await app.tap('Find scenes');
  await expect(app.text('Reading all 8 moments')).toBeVisible();
  await app.tap('Cancel');
  await app.tap('Find scenes');
  await app.goTo('Coach', 'Map');
  held.release();
  await app.goTo('Endo', 'Scenes');
  await expect(app.text('Found 1 new scene')).toBeVisible();
  await expect(app.role('article')).toHaveCount(1);
});

test('no cards and a failed call are told apart', async ({ app, open, gemini }) => {
  await open(story(8));
  gemini.scripts.scenes = () => ({ status: 500 });
  await app.goTo('Endo', 'Scenes');
  await app.tap('Find scenes');
  await expect(app.role('alert')).toContainText('Endo could not answer');
  await expect(app.text('No clear loop yet')).toHaveCount(0);
  gemini.scripts.scenes = () => ({ answer: { cards: [] } });
  await app.tap('Retry');
  await expect(app.text('No clear loop yet — keep capturing')).toBeVisible();
});

test('a reply in the bare shape shows, and a second path gets a gentle word', async ({ app, open, page }) => {
  await open(story(8));
  await page.route('**/ai/scenes', (route) => {
    const aliases = route
      .request()
      .postDataJSON()
      .moments.map(({ alias }) => alias);
    const card = (title, sourceAliases) => ({
      title,
      mentalLoop: 'You wait.',
      newPath: 'If so, then I speak.',
      dimensionAlias: null,
      sourceAliases,
    });
    return route.fulfill({
      json: { cards: [card('Waiting', aliases.slice(0, 3)), card('Shrinking', aliases.slice(3))] },
    });
  });
  await app.goTo('Endo', 'Scenes');
  await app.tap('Find scenes');
  await expect(app.role('article')).toHaveText([/Waiting.*Seen in 3 moments/, /Shrinking.*Seen in 5 moments/]);
  await app.press(app.button('Try this path').first());
  await app.answer('Start trying');
  await expect(app.button('Try this path')).toHaveCount(1);
  await app.tap('Try this path');
  await expect(app.role('dialog')).toContainText('already trying “Waiting”. One at a time works best');
});

test('a card can be edited, talked through, rejected with a reason and deleted', async ({ app, open, gemini }) => {
  await open(story(8));
  await findCard(app);
  await app.tapRow('Mental Loop');
  await app.tap('Edit card');
  await app.field('Title').fill('Going quiet');
  await app.tap('Save');
  await expect(app.role('heading', 'Going quiet')).toBeVisible();

  await app.tap('Talk it through');
  await expect(app.role('article', 'Endo')).toBeVisible();
  expect(gemini.requests.at(-1).data.focus).toMatchObject({ title: 'Going quiet', sourceAliases: { length: 5 } });

  await app.goTo('Scenes');
  await app.tapRow('Mental Loop');
  await app.tap(/^Not me/);
  await app.field('In your words').fill('I choose to listen');
  await app.answer('Archive card');
  await app.tap('Find scenes');
  await expect(app.text('No new loop this time')).toBeVisible();
  expect(gemini.requests.at(-1).data.knownCards).toMatchObject([
    { status: 'archived', notMeReason: 'I choose to listen' },
  ]);

  await app.tap('Show archived (1)');
  await app.tapRow('Mental Loop');
  await app.tap('Delete card');
  await app.answer('Delete');
  await expect(app.text('What do you keep doing?')).toBeVisible();
});
