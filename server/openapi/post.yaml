paths:
  /posts:
    get:
      operationId: listPosts
      tags: [post]
      description: The feed, newest first.
      parameters:
        - { name: kind, in: query, schema: { $ref: '#/components/schemas/PostKind' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of posts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PostPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createPost
      tags: [post]
      description: Publishes a post. Requires `clientId`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PostInput' }
      responses:
        '201':
          description: The post.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
        default: { $ref: '#/components/responses/Failure' }
  /posts/{postId}:
    get:
      operationId: getPost
      tags: [post]
      parameters:
        - $ref: '#/components/parameters/PostId'
      responses:
        '200':
          description: The post with its first replies and attendees.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PostDetail' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updatePost
      tags: [post]
      description: |
        Replaces the viewer's post. An event or a travel plan keeps its kind, and `visibility` cannot
        widen once another member has replied. Attendees are notified of a new time or place.
      parameters:
        - $ref: '#/components/parameters/PostId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PostInput' }
      responses:
        '200':
          description: The post.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deletePost
      tags: [post]
      description: |
        Deletes the viewer's post with its photos and replies. The attendees of an event that has not
        ended are notified, and they alone can still read its title, time and place.
      parameters:
        - $ref: '#/components/parameters/PostId'
      responses:
        '204':
          description: The post is deleted.
        default: { $ref: '#/components/responses/Failure' }
  /posts/{postId}/replies:
    get:
      operationId: listReplies
      tags: [post]
      description: The post's replies, oldest first.
      parameters:
        - $ref: '#/components/parameters/PostId'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of replies.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReplyPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createReply
      tags: [post]
      description: Notifies the post's author and the earlier repliers who can see the reply.
      parameters:
        - $ref: '#/components/parameters/PostId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewReplyInput' }
      responses:
        '201':
          description: The reply.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reply' }
        default: { $ref: '#/components/responses/Failure' }
  /replies/{replyId}:
    put:
      operationId: updateReply
      tags: [post]
      parameters:
        - $ref: '#/components/parameters/ReplyId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReplyInput' }
      responses:
        '200':
          description: The reply.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reply' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteReply
      tags: [post]
      parameters:
        - $ref: '#/components/parameters/ReplyId'
      responses:
        '204':
          description: The reply is deleted.
        default: { $ref: '#/components/responses/Failure' }
  /posts/{postId}/attendees:
    get:
      operationId: listAttendees
      tags: [post]
      description: The members who are going to an event, in the order in which they said so.
      parameters:
        - $ref: '#/components/parameters/PostId'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of attendees.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AttendeePage' }
        default: { $ref: '#/components/responses/Failure' }
  /posts/{postId}/attendance:
    put:
      operationId: setAttendance
      tags: [post]
      description: Sets whether the viewer is going to an event that has not ended.
      parameters:
        - $ref: '#/components/parameters/PostId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AttendanceInput' }
      responses:
        '200':
          description: The event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Post' }
        default: { $ref: '#/components/responses/Failure' }
components:
  parameters:
    ReplyId: { name: replyId, in: path, required: true, schema: { type: string, format: uuid } }
  schemas:
    ErrorCode:
      enum: [post_visibility_locked, post_ended, event_time_skipped, event_cancelled]
    PostKind: { type: string, enum: [post, question, opportunity, event, travel] }
    PostVisibility: { type: string, enum: [members, connections] }
    LocalDateTime:
      type: string
      description: A wall-clock time at the event's place, as `YYYY-MM-DDTHH:mm`.
      pattern: '^2\d{3}-\d{2}-\d{2}T\d{2}:\d{2}$'
    PostInput:
      type: object
      description: |
        An event requires `placeId` and `eventStartLocal`. A travel plan requires `placeId`,
        `travelFrom` and `travelTo`. The fields of other kinds are ignored.
      additionalProperties: false
      required: [kind, title, body, photoKeys, visibility]
      properties:
        clientId: { $ref: '#/components/schemas/ClientId' }
        kind: { $ref: '#/components/schemas/PostKind' }
        title: { type: string, minLength: 1, maxLength: 120 }
        body: { type: string, maxLength: 5000 }
        photoKeys:
          type: array
          maxItems: 6
          uniqueItems: true
          items: { $ref: '#/components/schemas/MediaKey' }
        visibility: { $ref: '#/components/schemas/PostVisibility' }
        placeId: { $ref: '#/components/schemas/PlaceId' }
        eventStartLocal: { $ref: '#/components/schemas/LocalDateTime' }
        eventEndLocal: { $ref: '#/components/schemas/LocalDateTime' }
        travelFrom: { type: string, format: date }
        travelTo: { type: string, format: date, description: The day of departure. }
    Post:
      type: object
      description: The counts leave out members who are hidden from the viewer.
      required:
        - id
        - author
        - kind
        - title
        - body
        - photoKeys
        - visibility
        - ended
        - cancelled
        - replyCount
        - attendeeCount
        - attending
        - createdAt
      properties:
        id: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/MemberSummary' }
        kind: { $ref: '#/components/schemas/PostKind' }
        title: { type: string }
        body: { type: string }
        photoKeys: { type: array, items: { type: string } }
        visibility: { $ref: '#/components/schemas/PostVisibility' }
        place: { $ref: '#/components/schemas/Place' }
        eventStart: { type: string, format: date-time }
        eventEnd: { type: string, format: date-time }
        eventStartLocal: { $ref: '#/components/schemas/LocalDateTime' }
        eventEndLocal: { $ref: '#/components/schemas/LocalDateTime' }
        travelCity: { type: string }
        travelFrom: { type: string, format: date }
        travelTo: { type: string, format: date }
        ended: { type: boolean, description: Whether the event or the travel plan is over. }
        cancelled: { type: boolean, description: Whether this is what remains of a deleted event. }
        replyCount: { type: integer }
        attendeeCount: { type: integer }
        attending: { type: boolean }
        createdAt: { type: string, format: date-time }
        editedAt: { type: string, format: date-time }
    PostPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Post' } }
        nextCursor: { type: string }
    PostDetail:
      type: object
      required: [post, replies, attendees, visibilityLocked]
      properties:
        post: { $ref: '#/components/schemas/Post' }
        replies: { $ref: '#/components/schemas/ReplyPage' }
        attendees:
          type: array
          description: The first few attendees.
          items: { $ref: '#/components/schemas/MemberSummary' }
        visibilityLocked:
          type: boolean
          description: Whether the viewer is the author and can no longer widen `visibility`.
    ReplyText: { type: string, minLength: 1, maxLength: 2000 }
    NewReplyInput:
      type: object
      additionalProperties: false
      required: [clientId, text]
      properties:
        clientId: { $ref: '#/components/schemas/ClientId' }
        text: { $ref: '#/components/schemas/ReplyText' }
    ReplyInput:
      type: object
      additionalProperties: false
      required: [text]
      properties:
        text: { $ref: '#/components/schemas/ReplyText' }
    Reply:
      type: object
      required: [id, author, text, createdAt]
      properties:
        id: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/MemberSummary' }
        text: { type: string }
        createdAt: { type: string, format: date-time }
        editedAt: { type: string, format: date-time }
    ReplyPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Reply' } }
        nextCursor: { type: string }
    AttendanceInput:
      type: object
      additionalProperties: false
      required: [attending]
      properties:
        attending: { type: boolean }
    AttendeePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MemberSummary' } }
        nextCursor: { type: string }
