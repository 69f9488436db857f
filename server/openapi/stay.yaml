paths:
  /requests:
    get:
      operationId: listStayRequests
      tags: [stay]
      description: |
        The viewer's requests in one role: those that await the viewer's answer, then the other open
        ones, both soonest first, and then the closed ones, latest first.
      parameters:
        - { name: role, in: query, required: true, schema: { $ref: '#/components/schemas/StayRole' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of requests.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StayRequestPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createStayRequest
      tags: [stay]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StayRequestInput' }
      responses:
        '201':
          description: The pending request, or the one that an earlier call with this `clientId` created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StayRequest' }
        default: { $ref: '#/components/responses/Failure' }
  /requests/{requestId}:
    get:
      operationId: getStayRequest
      tags: [stay]
      description: Both parties can always read their request, and nobody else can.
      parameters:
        - $ref: '#/components/parameters/RequestId'
      responses:
        '200':
          description: The request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StayRequest' }
        default: { $ref: '#/components/responses/Failure' }
  /requests/{requestId}/accept:
    post:
      operationId: acceptStayRequest
      tags: [stay]
      description: The host accepts a pending request. Every rule except notice is checked again.
      parameters:
        - $ref: '#/components/parameters/RequestId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StayNoteInput' }
      responses:
        '200':
          description: The request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StayRequest' }
        default: { $ref: '#/components/responses/Failure' }
  /requests/{requestId}/decline:
    post:
      operationId: declineStayRequest
      tags: [stay]
      description: The host declines a pending request.
      parameters:
        - $ref: '#/components/parameters/RequestId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StayNoteInput' }
      responses:
        '200':
          description: The request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StayRequest' }
        default: { $ref: '#/components/responses/Failure' }
  /requests/{requestId}/cancel:
    post:
      operationId: cancelStayRequest
      tags: [stay]
      description: The guest cancels a pending request, or either party an accepted one before check-in.
      parameters:
        - $ref: '#/components/parameters/RequestId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StayNoteInput' }
      responses:
        '200':
          description: The request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StayRequest' }
        default: { $ref: '#/components/responses/Failure' }
  /requests/{requestId}/availability:
    get:
      operationId: getStayAvailability
      tags: [stay]
      parameters:
        - $ref: '#/components/parameters/RequestId'
      responses:
        '200':
          description: The nights that a date proposal may cover, the request's own among them.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StayAvailability' }
        default: { $ref: '#/components/responses/Failure' }
  /requests/{requestId}/proposal:
    post:
      operationId: proposeStayDates
      tags: [stay]
      description: Either party proposes new dates before the stay starts. The current dates stand meanwhile.
      parameters:
        - $ref: '#/components/parameters/RequestId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StayDates' }
      responses:
        '200':
          description: The request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StayRequest' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: withdrawStayDates
      tags: [stay]
      description: The proposer withdraws the proposal.
      parameters:
        - $ref: '#/components/parameters/RequestId'
      responses:
        '200':
          description: The request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StayRequest' }
        default: { $ref: '#/components/responses/Failure' }
  /requests/{requestId}/proposal/accept:
    post:
      operationId: acceptStayDates
      tags: [stay]
      description: The body repeats the proposed dates, so that a replaced proposal is never accepted unseen.
      parameters:
        - $ref: '#/components/parameters/RequestId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StayDates' }
      responses:
        '200':
          description: The request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StayRequest' }
        default: { $ref: '#/components/responses/Failure' }
  /requests/{requestId}/proposal/decline:
    post:
      operationId: declineStayDates
      tags: [stay]
      description: The other party declines the proposal.
      parameters:
        - $ref: '#/components/parameters/RequestId'
      responses:
        '200':
          description: The request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StayRequest' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ErrorCode:
      enum:
        - check_out_not_after_check_in
        - own_listing
        - listing_not_published
        - host_not_accepting_guests
        - too_many_guests
        - too_many_nights
        - notice_too_short
        - dates_not_available
        - dates_no_longer_available
        - dates_unchanged
        - request_expired
        - request_action_not_allowed
    StayListing:
      type: object
      description: Absent from a request whose listing is deleted or hidden from the viewer.
      required: [id, title]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        photoKey: { type: string }
    StayTask:
      type: string
      description: What the request needs from the viewer.
      enum: [answer_request, answer_dates, review]
    StayRequestSummary:
      type: object
      description: A request as cards show it to one of its two parties.
      required:
        [id, status, role, otherMember, city, checkIn, checkOut, guests, inProgress, hasConflict, createdAt]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/RequestStatus' }
        role: { $ref: '#/components/schemas/StayRole' }
        otherMember: { $ref: '#/components/schemas/MemberSummary' }
        listing: { $ref: '#/components/schemas/StayListing' }
        city: { type: string }
        checkIn: { type: string, format: date }
        checkOut: { type: string, format: date }
        guests: { type: integer }
        inProgress:
          { type: boolean, description: The stay is accepted and today is from check-in to check-out. }
        hasConflict:
          { type: boolean, description: The request is pending and its nights are no longer available. }
        task: { $ref: '#/components/schemas/StayTask' }
        createdAt: { type: string, format: date-time }
    StayRequestPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/StayRequestSummary' } }
        nextCursor: { type: string }
    StayAction:
      type: string
      enum: [accept, decline, cancel, propose_dates, accept_dates, decline_dates, withdraw_dates, review]
    StayEventType:
      type: string
      enum:
        - created
        - accepted
        - declined
        - cancelled
        - expired
        - completed
        - dates_proposed
        - dates_accepted
        - dates_declined
        - dates_withdrawn
    StayEvent:
      type: object
      required: [type, createdAt]
      properties:
        type: { $ref: '#/components/schemas/StayEventType' }
        actor: { $ref: '#/components/schemas/StayRole' }
        note: { type: string }
        dates: { $ref: '#/components/schemas/StayDates' }
        createdAt: { type: string, format: date-time }
      description: A timeline row. It has no actor when the system acted, and dates when it concerns a proposal.
    StayRequest:
      allOf:
        - $ref: '#/components/schemas/StayRequestSummary'
        - type: object
          required: [guestId, hostId, message, timeZone, timeline, actions]
          properties:
            guestId: { type: string, format: uuid }
            hostId: { type: string, format: uuid }
            message: { type: string, description: Empty once the guest has deleted their account. }
            timeZone: { type: string }
            timeline: { type: array, items: { $ref: '#/components/schemas/StayEvent' } }
            actions: { type: array, items: { $ref: '#/components/schemas/StayAction' } }
            decidedAt: { type: string, format: date-time }
            expiresAt: { type: string, format: date-time, description: Present while the request is pending. }
            proposedDates: { $ref: '#/components/schemas/StayDates' }
            exactLocation: { $ref: '#/components/schemas/ExactLocation' }
            lastReviewDate: { type: string, format: date, description: Present once the stay is completed. }
            ownReview: { $ref: '#/components/schemas/Review' }
    StayAvailability:
      type: object
      required: [availableNights, maxNights]
      properties:
        availableNights: { type: array, items: { $ref: '#/components/schemas/NightRange' } }
        maxNights: { type: integer }
    StayRequestInput:
      type: object
      additionalProperties: false
      required: [clientId, listingId, checkIn, checkOut, guests, message]
      properties:
        clientId: { $ref: '#/components/schemas/ClientId' }
        listingId: { type: string, format: uuid }
        checkIn: { type: string, format: date }
        checkOut: { type: string, format: date }
        guests: { type: integer, minimum: 1, maximum: 16 }
        message: { type: string, minLength: 20, maxLength: 1000 }
    StayDates:
      type: object
      additionalProperties: false
      required: [checkIn, checkOut]
      properties:
        checkIn: { type: string, format: date }
        checkOut: { type: string, format: date }
    StayNoteInput:
      type: object
      additionalProperties: false
      properties:
        note: { type: string, maxLength: 1000 }
