import { afterAll, beforeAll, expect, test } from 'vitest';
import { startGeminiStandIn } from '../src';
import { signIn } from './support/client';
import { spawnServer } from './support/serverProcess';

const SECRET = 'my private thought';
const moment = { alias: 'a1', text: SECRET };
const REQUESTS = {
  dimensions: { name: SECRET },
  analyse: { items: [moment] },
  coach: { moments: [moment], messages: [{ role: 'user', text: SECRET }] },
  patterns: { earlier: [moment], later: [moment] },
  scenes: { moments: [moment] },
  'smaller-step': { card: { title: SECRET, mentalLoop: SECRET, newPath: SECRET }, checkIns: [], moments: [] },
};

let gemini, server, url;
beforeAll(async () => {
  gemini = await startGeminiStandIn();
  const env = { GEMINI_API_KEY: 'key', GEMINI_BASE_URL: gemini.url, GEMINI_TIMEOUT_MS: '3000' };
  server = spawnServer({ DATA_DIR: 'memory://', LOG_LEVEL: 'info', ...env });
  url = await server.url;
});
afterAll(() => server.stop().then(gemini.close));

const KEYWORDS = /^(type|title|enum|items|minimum|maximum|anyOf|properties|additionalProperties|required)$/;
function keywordsOf({ properties = {}, items, anyOf = [], ...rest }) {
  return [
    ...Object.keys(rest),
    ...[...Object.values(properties), ...anyOf, ...(items ? [items] : [])].flatMap(keywordsOf),
  ];
}

test.each(Object.entries(REQUESTS))(
  '/ai/%s asks Gemini as its docs require, and is not marked as demo',
  async (route, body) => {
    const { status, headers } = await (await signIn(url)).send('POST', `/ai/${route}`, body);
    expect([status, headers.has('x-demo-output')]).toEqual([200, false]);
    const { model, body: sent } = gemini.requests.at(-1);
    expect(model).toBe(['dimensions', 'analyse'].includes(route) ? 'gemini-3.5-flash-lite' : 'gemini-3.8-flash');
    expect(sent).toMatchObject({
      store: false,
      contents: [{ role: 'user' }],
      generationConfig: { thinkingConfig: { thinkingLevel: 'LOW' } },
    });
    expect(sent.generationConfig).not.toHaveProperty('temperature');
    expect(JSON.stringify(sent.systemInstruction)).not.toContain(SECRET);
    expect(keywordsOf(sent.generationConfig.responseJsonSchema).filter((keyword) => !KEYWORDS.test(keyword))).toEqual(
      [],
    );
  },
);

test('a timeout or an unreadable answer fails plainly, with no journal text in the reply or the log', async () => {
  const user = await signIn(url);
  const unreadable = { candidates: [{ content: { parts: [{ text: SECRET }] }, finishReason: 'STOP' }] };
  for (const script of [() => ({ response: unreadable }), () => new Promise(() => {})]) {
    gemini.scripts.scenes = script;
    expect(await user.send('POST', '/ai/scenes', REQUESTS.scenes)).toMatchObject({
      status: 502,
      body: { code: 'ai_failed' },
    });
  }
  expect(server.output()).toContain('A Gemini call failed');
  expect(server.output()).not.toContain('private');
});

test('an oversized batch is refused by name, and a flood is limited with a code of its own', async () => {
  const user = await signIn(url);
  const { status, body } = await user.send('POST', '/ai/analyse', { items: Array(11).fill(moment) });
  expect([status, body.message]).toEqual([400, expect.stringContaining('items')]);
  const replies = [];
  for (let call = 0; call < 11; call++) replies.push(await user.send('POST', '/ai/dimensions', { name: 'Focus' }));
  expect(replies.slice(-2)).toMatchObject([{ status: 200 }, { status: 429, body: { code: 'rate_limited' } }]);
});
