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
  /** The result of a sign-in page during which Android ended the app. It is returned once. */
  recoverAuthorization(): Promise<AuthorizationGrant | null>;
}
