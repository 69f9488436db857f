paths:
  /requests/{requestId}/reviews:
    post:
      operationId: createReview
      tags: [review]
      description: Reviews the other party of a completed request, once and within 30 days of its completion.
      parameters:
        - $ref: '#/components/parameters/RequestId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReviewInput' }
      responses:
        '201':
          description: The review.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Review' }
        default: { $ref: '#/components/responses/Failure' }
  /listings/{listingId}/reviews:
    get:
      operationId: listListingReviews
      tags: [review]
      description: The reviews by the listing's guests, newest first.
      parameters:
        - $ref: '#/components/parameters/ListingId'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of reviews.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReviewPage' }
        default: { $ref: '#/components/responses/Failure' }
  /members/{memberId}/reviews:
    get:
      operationId: listMemberReviews
      tags: [review]
      description: The reviews by the member's guests and hosts, newest first.
      parameters:
        - $ref: '#/components/parameters/MemberId'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of reviews.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReviewPage' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ErrorCode:
      enum: [stay_not_completed, review_window_closed, already_reviewed]
    ReviewInput:
      type: object
      additionalProperties: false
      required: [rating, text]
      properties:
        rating: { type: integer, minimum: 1, maximum: 5 }
        text: { type: string, minLength: 10, maxLength: 1000 }
    ReviewPage:
      type: object
      required: [subjectName, items]
      properties:
        subjectName: { type: string, description: The listing's title or the member's name. }
        rating: { $ref: '#/components/schemas/Rating' }
        items: { type: array, items: { $ref: '#/components/schemas/Review' } }
        nextCursor: { type: string }
