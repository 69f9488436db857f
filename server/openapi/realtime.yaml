components:
  schemas:
    ClientFrame:
      description: |
        A JSON text frame that a client sends on the WebSocket at `GET /socket`, of at most 32 KB.

        The first frame is `authenticate`, within 10 seconds, and the server answers `ready`. Events
        are not replayed, so after `ready` a client fetches what it missed. A later frame that fails
        gets an `error` frame, and the socket stays open.

        | Close code | Meaning | The client |
        | --- | --- | --- |
        | 4401 | The session is invalid or was revoked | Signs out |
        | 4403 | The member is not approved | Reloads the member's status |
        | 1008 | The first frame was not `authenticate` | Has a bug |
        | 1009 | A frame was too large | Has a bug |
        | 1013 | The replica is stopping or lost its database, the client read too slowly, or the member has 16 newer sockets on the replica | Reconnects |
      oneOf:
        - $ref: '#/components/schemas/AuthenticateFrame'
        - $ref: '#/components/schemas/PingFrame'
        - $ref: '#/components/schemas/MessageSendFrame'
    AuthenticateFrame:
      type: object
      additionalProperties: false
      required: [type, token]
      properties:
        type: { type: string, enum: [authenticate] }
        token: { type: string, maxLength: 200 }
    PingFrame:
      type: object
      description: Answered by `pong`, for clients that cannot send a protocol-level ping.
      additionalProperties: false
      required: [type]
      properties:
        type: { type: string, enum: [ping] }
    MessageSendFrame:
      type: object
      description: Answered by `message:ack` or `error`, with the same `clientId`.
      additionalProperties: false
      required: [type, threadId, text, clientId]
      properties:
        type: { type: string, enum: ['message:send'] }
        threadId: { type: string, format: uuid }
        text: { $ref: '#/components/schemas/MessageText' }
        clientId: { $ref: '#/components/schemas/ClientId' }
    MessageText: { type: string, minLength: 1, maxLength: 2000 }
    ServerFrame:
      description: A JSON text frame that the server sends. A client ignores types that it does not know.
      oneOf:
        - $ref: '#/components/schemas/ReadyFrame'
        - $ref: '#/components/schemas/PongFrame'
        - $ref: '#/components/schemas/ErrorFrame'
        - $ref: '#/components/schemas/MessageAckFrame'
        - $ref: '#/components/schemas/MessageNewFrame'
        - $ref: '#/components/schemas/MessageReadFrame'
        - $ref: '#/components/schemas/MessageRemovedFrame'
        - $ref: '#/components/schemas/ThreadsChangedFrame'
        - $ref: '#/components/schemas/RequestUpdateFrame'
        - $ref: '#/components/schemas/BadgesChangedFrame'
        - $ref: '#/components/schemas/PushFrame'
    ReadyFrame:
      type: object
      description: The socket receives every event that is committed from now until it closes.
      required: [type]
      properties:
        type: { type: string, enum: [ready] }
    PongFrame:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [pong] }
    ErrorFrame:
      type: object
      required: [type, error]
      properties:
        type: { type: string, enum: [error] }
        clientId: { type: string, description: Present if the failed frame had one. }
        error: { $ref: '#/components/schemas/ErrorBody' }
    MessageAckFrame:
      type: object
      description: The message is committed. A retry gets the same ack.
      required: [type, clientId, id, sentAt, sequence]
      properties:
        type: { type: string, enum: ['message:ack'] }
        clientId: { type: string }
        id: { type: string, format: uuid }
        sentAt: { type: string, format: date-time }
        sequence: { type: integer }
    MessageNewFrame:
      type: object
      description: Sent to both members. The sender can receive it before or after the ack.
      required: [type, message]
      properties:
        type: { type: string, enum: ['message:new'] }
        message: { $ref: '#/components/schemas/Message' }
    MessageReadFrame:
      type: object
      description: Sent to both members when one has read the thread up to `sequence`.
      required: [type, threadId, readerId, sequence, readAt]
      properties:
        type: { type: string, enum: ['message:read'] }
        threadId: { type: string, format: uuid }
        readerId: { type: string, format: uuid }
        sequence: { type: integer }
        readAt: { type: string, format: date-time }
    MessageRemovedFrame:
      type: object
      description: An admin removed the message.
      required: [type, threadId, id]
      properties:
        type: { type: string, enum: ['message:removed'] }
        threadId: { type: string, format: uuid }
        id: { type: string, format: uuid }
    ThreadsChangedFrame:
      type: object
      description: One of the member's threads became read-only.
      required: [type]
      properties:
        type: { type: string, enum: ['threads:changed'] }
    RequestUpdateFrame:
      type: object
      description: A stay request was created or changed.
      required: [type, requestId]
      properties:
        type: { type: string, enum: ['request:update'] }
        requestId: { type: string, format: uuid }
    BadgesChangedFrame:
      type: object
      description: One of the member's badge counts changed. `message:new` implies the same for its recipient.
      required: [type]
      properties:
        type: { type: string, enum: ['badges:changed'] }
    PushFrame:
      type: object
      description: A notification for the device to display.
      required: [type, id, title, body, path]
      properties:
        type: { type: string, enum: [push] }
        id: { type: string, description: A repeated delivery has the same value. }
        title: { type: string }
        body: { type: string }
        path: { type: string, description: The deep link that a tap opens. }
        threadId: { type: string, format: uuid, description: Present for a chat message. }
