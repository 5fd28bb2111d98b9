// Apple and Google accept only an HTTPS redirect URI, so /authorize redirects the phone's browser
// to the provider and /callback redirects it to the app. Neither route verifies the values that it
// forwards: the app checks `state`, and POST /auth/session checks the identity token.
import { stringify as encodeQuery } from 'node:querystring';
import express, { Router } from 'express';
import { z } from 'zod';
import { authProviderSchema } from '../account/accountSchemas.js';
import { parseRequestPart } from '../http/route.js';
import { renderReturnToAppPage } from '../pages/returnToAppPage.js';
import type { Settings } from '../settings.js';
import { buildCallbackUrl, PROVIDER_PROTOCOLS } from './providers.js';

const APP_SCHEME = 'relayfive';
const APP_RETURN_HOST = 'sign-in';

const providerParamsSchema = z.object({ provider: authProviderSchema });

const authorizeQuerySchema = z.object({
  platform: z.enum(['ios', 'android']),
  state: z.string().regex(/^[\w-]{1,128}$/),
  nonce: z.hash('sha256'),
});

const callbackBodySchema = z.object({
  state: z.string().regex(/^(ios|android)\.[\w-]{1,128}$/),
  id_token: z.string().optional(),
  code: z.string().optional(),
  // Maps Apple's cancellation code to the OAuth code, which is the only one that the app handles.
  error: z
    .string()
    .transform((code) => (code === 'user_cancelled_authorize' ? 'access_denied' : code))
    .optional(),
});

export function createBrowserSignInRouter(settings: Settings): Router {
  const router = Router();

  router.get('/auth/:provider/authorize', (request, response) => {
    const { provider } = parseRequestPart(request, 'params', providerParamsSchema);
    const { platform, state, nonce } = parseRequestPart(request, 'query', authorizeQuerySchema);
    const { authorizeUrl, authorizeParameters } = PROVIDER_PROTOCOLS[provider];
    // Apple requires a space as %20, where URLSearchParams would write a plus sign.
    const query = encodeQuery({
      ...authorizeParameters,
      client_id: settings.signInClientIds[provider],
      redirect_uri: buildCallbackUrl(settings.publicUrl, provider),
      response_mode: 'form_post',
      state: `${platform}.${state}`,
      nonce,
    });
    response.redirect(`${authorizeUrl}?${query}`);
  });

  router.post(
    '/auth/:provider/callback',
    express.urlencoded({ limit: '8kb' }),
    (request, response) => {
      parseRequestPart(request, 'params', providerParamsSchema);
      const body = parseRequestPart(request, 'body', callbackBodySchema);
      const [platform, state] = body.state.split('.');
      const target = `${APP_RETURN_HOST}?${encodeQuery({ ...body, state })}`;
      if (platform === 'ios') {
        response.redirect(303, `${APP_SCHEME}://${target}`);
        return;
      }
      // An intent link opens only the named package. Chrome can block it unless the user taps it.
      const intent = `Intent;scheme=${APP_SCHEME};package=${settings.applicationId};end`;
      response.send(renderReturnToAppPage(`intent://${target}#${intent}`));
    },
  );

  return router;
}
