paths:
  /auth/codes:
    post:
      operationId: sendSignInCode
      tags: [auth]
      description: Emails a one-time code. Known and unknown addresses get the same response. Needs no token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailInput' }
      responses:
        '204':
          description: The code was sent.
        default: { $ref: '#/components/responses/Failure' }
  /auth/sessions:
    post:
      operationId: createSession
      tags: [auth]
      description: Exchanges a code for a session token. A new address becomes a pending member. Needs no token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SessionInput' }
      responses:
        '201':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NewSession' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/sessions/current:
    delete:
      operationId: deleteCurrentSession
      tags: [auth]
      description: Signs out. Open to a member in any status.
      responses:
        '204':
          description: The token is revoked.
        default: { $ref: '#/components/responses/Failure' }
  /auth/passkey-challenges:
    post:
      operationId: createPasskeyChallenge
      tags: [auth]
      description: Starts a passkey sign-in. The challenge works once, for 5 minutes. Needs no token.
      security: []
      responses:
        '201':
          description: PublicKeyCredentialRequestOptions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PasskeyChallenge' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/passkey-sessions:
    post:
      operationId: createPasskeySession
      tags: [auth]
      description: Exchanges a signed challenge for a session token. Needs no token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasskeyCredentialInput' }
      responses:
        '201':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NewSession' }
        default: { $ref: '#/components/responses/Failure' }
  /me/security:
    get:
      operationId: getSecurityOverview
      tags: [auth]
      responses:
        '200':
          description: The caller's passkeys and active sessions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SecurityOverview' }
        default: { $ref: '#/components/responses/Failure' }
  /me/passkey-challenges:
    post:
      operationId: createRegistrationChallenge
      tags: [auth]
      description: Starts adding a passkey. The challenge works once, for 5 minutes.
      responses:
        '201':
          description: PublicKeyCredentialCreationOptions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PasskeyChallenge' }
        default: { $ref: '#/components/responses/Failure' }
  /me/passkeys:
    post:
      operationId: createPasskey
      tags: [auth]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasskeyCredentialInput' }
      responses:
        '201':
          description: The new passkey.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Passkey' }
        default: { $ref: '#/components/responses/Failure' }
  /me/passkeys/{passkeyId}:
    delete:
      operationId: deletePasskey
      tags: [auth]
      parameters:
        - { name: passkeyId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204':
          description: The passkey no longer signs in.
        default: { $ref: '#/components/responses/Failure' }
  /me/other-sessions:
    delete:
      operationId: deleteOtherSessions
      tags: [auth]
      responses:
        '204':
          description: Every session but the caller's is revoked.
        default: { $ref: '#/components/responses/Failure' }
  /me/sessions/{sessionId}:
    delete:
      operationId: deleteSession
      tags: [auth]
      parameters:
        - { name: sessionId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204':
          description: The session is revoked.
        default: { $ref: '#/components/responses/Failure' }
  /me/email-codes:
    post:
      operationId: sendEmailChangeCode
      tags: [auth]
      description: Emails a one-time code to a new address. Used and unused addresses get the same response.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailInput' }
      responses:
        '204':
          description: The code was sent.
        default: { $ref: '#/components/responses/Failure' }
  /me/email:
    put:
      operationId: changeEmail
      tags: [auth]
      description: Replaces the caller's address, and announces the change to the previous one.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailChangeInput' }
      responses:
        '200':
          description: The caller's record with the new address.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Viewer' }
        default: { $ref: '#/components/responses/Failure' }
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAppSiteAssociation
      tags: [auth]
      description: Lets the iOS app use this host's passkeys. Needs no token.
      security: []
      responses:
        '200':
          description: The association file.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AppleAppSiteAssociation' }
        default: { $ref: '#/components/responses/Failure' }
  /.well-known/assetlinks.json:
    get:
      operationId: getAssetLinks
      tags: [auth]
      description: Lets the Android app use this host's passkeys. Needs no token.
      security: []
      responses:
        '200':
          description: The Digital Asset Links statements.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/AssetLink' } }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ErrorCode:
      enum:
        - wrong_code
        - resend_too_soon
        - email_sign_in_locked
        - email_not_sent
        - email_in_use
        - email_unchanged
        - passkey_rejected
        - unknown_passkey
        - too_many_passkeys
        - passkeys_unavailable
    EmailCode:
      type: string
      description: Six digits, which may be separated by spaces.
      maxLength: 20
      pattern: '^([0-9]\s*){6}$'
    EmailInput:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
    SessionInput:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        code: { $ref: '#/components/schemas/EmailCode' }
        deviceName: { $ref: '#/components/schemas/DeviceName' }
    NewSession:
      type: object
      required: [token, viewer]
      properties:
        token: { type: string }
        viewer: { $ref: '#/components/schemas/Viewer' }
    DeviceName: { type: string, maxLength: 120 }
    EmailChangeInput:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        code: { $ref: '#/components/schemas/EmailCode' }
    WebAuthnDocument:
      type: object
      description: Options or a credential in the JSON form of the Web Authentication standard.
      additionalProperties: true
      x-go-type: json.RawMessage
    PasskeyCredentialInput:
      type: object
      additionalProperties: false
      required: [credential]
      properties:
        credential: { $ref: '#/components/schemas/WebAuthnDocument' }
        deviceName: { $ref: '#/components/schemas/DeviceName' }
    PasskeyChallenge:
      type: object
      required: [options]
      properties:
        options: { $ref: '#/components/schemas/WebAuthnDocument' }
    Passkey:
      type: object
      required: [id, deviceName, createdAt]
      properties:
        id: { type: string, format: uuid }
        deviceName: { type: string, description: The device that created it. }
        createdAt: { type: string, format: date-time }
        lastUsedAt: { type: string, format: date-time }
    Session:
      type: object
      required: [id, deviceName, current, createdAt, lastUsedAt]
      properties:
        id: { type: string, format: uuid }
        deviceName: { type: string }
        current: { type: boolean, description: Whether this is the caller's session. }
        createdAt: { type: string, format: date-time }
        lastUsedAt: { type: string, format: date-time, description: Accurate to one hour. }
    SecurityOverview:
      type: object
      required: [passkeys, sessions]
      properties:
        passkeys: { type: array, items: { $ref: '#/components/schemas/Passkey' } }
        sessions:
          type: array
          description: The caller's session, then the most recently used, up to 50.
          items: { $ref: '#/components/schemas/Session' }
    AppleAppSiteAssociation:
      type: object
      required: [webcredentials]
      properties:
        webcredentials:
          type: object
          required: [apps]
          properties:
            apps: { type: array, items: { type: string } }
    AssetLink:
      type: object
      required: [relation, target]
      properties:
        relation: { type: array, items: { type: string } }
        target: { $ref: '#/components/schemas/AssetLinkTarget' }
    AssetLinkTarget:
      type: object
      required: [namespace, package_name, sha256_cert_fingerprints]
      properties:
        namespace: { type: string }
        package_name: { type: string }
        sha256_cert_fingerprints: { type: array, items: { type: string } }
