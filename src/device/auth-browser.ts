export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

export interface AuthBrowser {
  /** Opens the hosted sign-in page. Resolves to null when the user closes it. */
  requestAuthorization(options: {
    authorizationEndpoint: string;
    clientId: string;
    loginHint?: string;
  }): Promise<AuthorizationGrant | null>;
}
