paths:
  /threads:
    get:
      operationId: listThreads
      tags: [chat]
      description: Lists the viewer's threads that have a message or a stay request, most recently active first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of the inbox.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ThreadPage' }
        default: { $ref: '#/components/responses/Failure' }
  /members/{memberId}/thread:
    get:
      operationId: getThread
      tags: [chat]
      description: |
        Returns the viewer's one thread with a member. It exists for every member whom the viewer
        may message, and stays readable for good once it has a message or a stay request.
      parameters:
        - $ref: '#/components/parameters/MemberId'
      responses:
        '200':
          description: The thread with its latest messages.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Thread' }
        default: { $ref: '#/components/responses/Failure' }
  /threads/{threadId}/messages:
    get:
      operationId: listMessages
      tags: [chat]
      description: |
        Lists the messages that directly follow `afterSequence` or directly precede `beforeSequence`,
        or with neither, the latest ones.
      parameters:
        - $ref: '#/components/parameters/ThreadId'
        - { name: afterSequence, in: query, schema: { $ref: '#/components/schemas/MessageSequence' } }
        - { name: beforeSequence, in: query, schema: { $ref: '#/components/schemas/MessageSequence' } }
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The messages, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/Failure' }
  /threads/{threadId}/read-marker:
    put:
      operationId: markThreadRead
      tags: [chat]
      description: Marks the messages up to a sequence number as read. The marker never moves back.
      parameters:
        - $ref: '#/components/parameters/ThreadId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReadMarkerInput' }
      responses:
        '204':
          description: The messages are read.
        default: { $ref: '#/components/responses/Failure' }
components:
  parameters:
    ThreadId: { name: threadId, in: path, required: true, schema: { type: string, format: uuid } }
  schemas:
    ErrorCode:
      enum: [thread_read_only]
    MessageSequence:
      type: integer
      description: A thread's messages are numbered from 1, without gaps. 0 precedes them all.
      minimum: 0
      maximum: 2147483647
    Message:
      type: object
      required: [id, threadId, sequence, senderId, clientId, text, sentAt, removed]
      properties:
        id: { type: string, format: uuid }
        threadId: { type: string, format: uuid }
        sequence: { $ref: '#/components/schemas/MessageSequence' }
        senderId: { type: string, format: uuid }
        clientId: { type: string }
        text: { type: string, description: Empty if an admin removed the message. }
        sentAt: { type: string, format: date-time }
        readAt: { type: string, format: date-time }
        removed: { type: boolean }
    MessagePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
    ReadOnlyReason:
      type: string
      description: |
        Why a thread accepts no messages. `member_unavailable` does not disclose whether the other
        member is suspended or has blocked the viewer.
      enum: [member_deleted, member_blocked, member_unavailable]
    ThreadSummary:
      type: object
      required: [id, member, lastMessageAt, unreadCount]
      properties:
        id: { type: string, format: uuid }
        member: { $ref: '#/components/schemas/MemberSummary' }
        readOnlyReason: { $ref: '#/components/schemas/ReadOnlyReason' }
        requestId: { type: string, format: uuid, description: The latest stay request between the two. }
        lastMessage: { $ref: '#/components/schemas/Message' }
        lastMessageAt:
          { type: string, format: date-time, description: Of the latest message or stay request. }
        unreadCount: { type: integer }
    ThreadPage:
      type: object
      required: [items, unreadCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ThreadSummary' } }
        nextCursor: { type: string }
        unreadCount: { type: integer, description: The sum over all of the viewer's threads. }
    Thread:
      type: object
      required: [id, member, requests, messages, readSequence, otherReadSequence]
      properties:
        id: { type: string, format: uuid }
        member: { $ref: '#/components/schemas/MemberSummary' }
        readOnlyReason: { $ref: '#/components/schemas/ReadOnlyReason' }
        requestId: { type: string, format: uuid, description: The latest stay request between the two. }
        requests:
          type: array
          description: The stay requests between the two, open ones first.
          items: { $ref: '#/components/schemas/StayRequestSummary' }
        messages:
          type: array
          description: The latest 30, oldest first.
          items: { $ref: '#/components/schemas/Message' }
        readSequence: { type: integer, description: The viewer's read marker. }
        otherReadSequence: { type: integer, description: The other member's read marker. }
    ReadMarkerInput:
      type: object
      additionalProperties: false
      required: [sequence]
      properties:
        sequence: { $ref: '#/components/schemas/MessageSequence' }
