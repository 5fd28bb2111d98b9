import { AuthRequest, ResponseType, type AuthSessionResult } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Linking, Platform } from 'react-native';
import type { IdentityProvider } from './identityProvider';

/** Where the server's callback route sends the browser. */
const RETURN_URL = 'relayfive://sign-in';

/** AuthRequest requires a client id. The server sends its own to the provider. */
const CLIENT_ID = 'relay-five';

/** The server reports either provider's cancellation with this OAuth error code. */
const CANCELLATION_ERROR_CODE = 'access_denied';

const RETURN_LINK_DELAY_MS = 1000;

/**
 * On Android, promptAsync resolves `dismiss` as soon as the app is in the foreground, which can be
 * before the return link of a successful sign-in is delivered.
 */
async function promptForSignIn(
  request: AuthRequest,
  authorizationEndpoint: string,
): Promise<AuthSessionResult> {
  let returnLink: string | undefined;
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (url.startsWith(RETURN_URL)) {
      returnLink = url;
    }
  });
  try {
    const result = await request.promptAsync({ authorizationEndpoint });
    if (result.type !== 'dismiss') {
      return result;
    }
    await new Promise((resolve) => setTimeout(resolve, RETURN_LINK_DELAY_MS));
    return returnLink ? request.parseReturnUrl(returnLink) : result;
  } finally {
    subscription.remove();
  }
}

export function createAuthSessionIdentityProvider(apiBaseUrl: string): IdentityProvider {
  return {
    async requestIdentity(provider) {
      // Only the digest passes through the browser, so an intercepted token cannot be redeemed.
      const nonce = randomUUID();
      const nonceDigest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
      const request = new AuthRequest({
        clientId: CLIENT_ID,
        redirectUri: RETURN_URL,
        responseType: ResponseType.IdToken,
        usePKCE: false,
        extraParams: { nonce: nonceDigest, platform: Platform.OS },
      });

      const result = await promptForSignIn(request, `${apiBaseUrl}/auth/${provider}/authorize`);

      if (result.type === 'error' && result.error?.code !== CANCELLATION_ERROR_CODE) {
        throw new Error(`Sign-in with ${provider} failed with error code ${result.error?.code}`);
      }
      if (result.type !== 'success') {
        return null;
      }
      const { id_token: identityToken, code: authorizationCode } = result.params;
      if (!identityToken) {
        throw new Error(`The return link of the sign-in with ${provider} has no id_token`);
      }
      return { provider, identityToken, nonce, authorizationCode };
    },
  };
}
