import { hash } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { devSettings } from '../../dev/devSettings.js';
import { createApiClient, createTestUser } from '../support/apiClient.js';
import { configureApp } from '../support/testServer.js';

describe('an API response', () => {
  it('is not cacheable', async () => {
    const user = await createTestUser();

    const { headers } = await user.api.get('/me');

    expect(headers['cache-control']).toBe('no-store');
    expect(headers.etag).toBeUndefined();
  });

  it('is a 404 error body for an unknown route', async () => {
    const { body } = await createApiClient().get('/unknown').expect(404);

    expect(body.error).toEqual({
      code: 'notFound',
      message: 'No route matches GET /unknown',
      requestId: expect.any(String),
    });
  });

  it('does not reveal the message of an unexpected error', async () => {
    configureApp({ pool: { query: () => Promise.reject(new Error('secret')) } });

    const { text } = await createApiClient().get('/health').expect(500);

    expect(text).not.toContain('secret');
  });
});

describe.each(['/privacy', '/terms', '/support', '/delete-account'])('GET %s', (path) => {
  it("shows the operator's name and address as text", async () => {
    const operator = { name: 'Hare & <b>Fox</b>', supportEmail: "o'neil@example.com" };
    configureApp({ settings: { ...devSettings, operator } });

    const { text } = await createApiClient().get(path).expect('Content-Type', /html/);

    expect(text).toContain('Hare &amp; &lt;b&gt;Fox&lt;/b&gt;');
    expect(text).toContain('href="mailto:o&#39;neil@example.com"');
  });

  it('allows its own stylesheet in the Content-Security-Policy', async () => {
    const { text, headers } = await createApiClient().get(path);

    const [, stylesheet] = text.match(/<style>(.*)<\/style>/s);
    expect(headers['content-security-policy']).toContain(hash('sha256', stylesheet, 'base64'));
  });
});
