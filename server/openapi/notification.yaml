paths:
  /notifications:
    get:
      operationId: listNotifications
      tags: [notification]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The viewer's notifications, newest first. Chat messages are not among them.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/Failure' }
  /notifications/read:
    post:
      operationId: markNotificationsRead
      tags: [notification]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationReadInput' }
      responses:
        '204':
          description: The notifications are read.
        default: { $ref: '#/components/responses/Failure' }
  /me/badges:
    get:
      operationId: getBadgeCounts
      tags: [notification]
      responses:
        '200':
          description: What awaits the viewer. Notification preferences do not affect it.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BadgeCounts' }
        default: { $ref: '#/components/responses/Failure' }
  /me/notification-preferences:
    get:
      operationId: getNotificationPreferences
      tags: [notification]
      responses:
        '200':
          description: The viewer's preferences.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPreferences' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updateNotificationPreferences
      tags: [notification]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationPreferences' }
      responses:
        '204':
          description: The preferences are saved.
        default: { $ref: '#/components/responses/Failure' }
  /me/push-token:
    put:
      operationId: registerPushToken
      tags: [notification]
      description: Directs the viewer's pushes to this device until the session ends.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushTokenInput' }
      responses:
        '204':
          description: The token is registered.
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    NotificationType:
      type: string
      enum:
        - request_created
        - request_accepted
        - request_declined
        - request_cancelled
        - request_expired
        - request_reminder
        - stay_cancelled
        - stay_address_changed
        - stay_reminder
        - dates_proposed
        - dates_accepted
        - dates_declined
        - review_prompt
        - review_received
        - post_reply
        - event_changed
        - event_cancelled
        - travel_match
        - host_offer
        - application_submitted
    Notification:
      type: object
      required: [id, type, title, body, path, read, createdAt]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/NotificationType' }
        title: { type: string }
        body: { type: string }
        path: { type: string, description: The deep link that a tap opens. }
        member: { $ref: '#/components/schemas/MemberSummary' }
        read: { type: boolean }
        createdAt: { type: string, format: date-time }
    NotificationPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string }
    NotificationReadInput:
      type: object
      additionalProperties: false
      properties:
        subjectId:
          type: string
          format: uuid
          description: The ID of one notification, or of the request or post that they concern. Without it, all are read.
    BadgeCounts:
      type: object
      required: [unreadMessages, unreadNotifications, unansweredRequests, adminTasks]
      properties:
        unreadMessages: { type: integer }
        unreadNotifications: { type: integer }
        unansweredRequests: { type: integer }
        adminTasks:
          { type: integer, description: Waiting applicants and reported items. Zero for other members. }
    NotificationPreferences:
      type: object
      description: The categories that are pushed and emailed.
      additionalProperties: false
      required: [requests, messages, community, reviews]
      properties:
        requests: { type: boolean }
        messages: { type: boolean }
        community: { type: boolean }
        reviews: { type: boolean }
    PushTokenInput:
      type: object
      additionalProperties: false
      required: [token]
      properties:
        token: { type: string, minLength: 16, maxLength: 200 }
