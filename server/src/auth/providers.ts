import type { AuthProvider } from '../account/accountSchemas.js';

interface ProviderProtocol {
  authorizeUrl: string;
  authorizeParameters: Record<string, string>;
  issuers: string[];
}

/** OIDC discovery is not used: Apple's document has listed an issuer that did not match `iss`. */
export const PROVIDER_PROTOCOLS: Record<AuthProvider, ProviderProtocol> = {
  apple: {
    authorizeUrl: 'https://appleid.apple.com/auth/authorize',
    authorizeParameters: { response_type: 'code id_token', scope: 'email' },
    issuers: ['https://appleid.apple.com'],
  },
  google: {
    authorizeUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
    // Without `prompt`, Google reuses the browser's account and a user cannot switch to another.
    authorizeParameters: {
      response_type: 'id_token',
      scope: 'openid email',
      prompt: 'select_account',
    },
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
  },
};

/** The provider URLs that the server requests, as opposed to the browser. */
export interface ProviderEndpoints {
  jwksUrls: Record<AuthProvider, string>;
  appleTokenUrl: string;
  appleRevokeUrl: string;
}

export const PROVIDER_ENDPOINTS: ProviderEndpoints = {
  jwksUrls: {
    apple: 'https://appleid.apple.com/auth/keys',
    google: 'https://www.googleapis.com/oauth2/v3/certs',
  },
  appleTokenUrl: 'https://appleid.apple.com/auth/token',
  appleRevokeUrl: 'https://appleid.apple.com/auth/revoke',
};

/** The redirect URI that is registered with the provider. */
export function buildCallbackUrl(publicUrl: string, provider: AuthProvider): string {
  return `${publicUrl}/auth/${provider}/callback`;
}
