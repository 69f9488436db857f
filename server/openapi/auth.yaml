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
components:
  schemas:
    ErrorCode:
      enum: [wrong_code, resend_too_soon, email_sign_in_locked, email_not_sent]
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
        deviceName: { type: string, maxLength: 120 }
    NewSession:
      type: object
      required: [token, viewer]
      properties:
        token: { type: string }
        viewer: { $ref: '#/components/schemas/Viewer' }
