paths:
  /posts/{postId}/matches:
    get:
      operationId: getTravelMatches
      tags: [travel]
      description: The matches of the viewer's own travel plan, within 25 km of its place.
      parameters:
        - $ref: '#/components/parameters/PostId'
      responses:
        '200':
          description: The matches.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TravelMatches' }
        default: { $ref: '#/components/responses/Failure' }
  /posts/{postId}/offer:
    get:
      operationId: getOfferState
      tags: [travel]
      description: What the viewer can offer, and has offered, for another member's travel plan.
      parameters:
        - $ref: '#/components/parameters/PostId'
      responses:
        '200':
          description: The viewer's matching listings and offer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OfferState' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: saveOffer
      tags: [travel]
      description: |
        Creates or replaces the viewer's offer, and notifies the traveller of a new one. An offer
        reserves nothing: the traveller answers it with an ordinary stay request.
      parameters:
        - $ref: '#/components/parameters/PostId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OfferInput' }
      responses:
        '204':
          description: The offer is saved.
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteOffer
      tags: [travel]
      parameters:
        - $ref: '#/components/parameters/PostId'
      responses:
        '204':
          description: The viewer has no offer for this plan.
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ErrorCode:
      enum: [listing_not_offerable]
    OfferInput:
      type: object
      additionalProperties: false
      required: [listingId, note]
      properties:
        listingId: { type: string, format: uuid }
        note: { type: string, maxLength: 1000 }
    OfferState:
      type: object
      required: [listings]
      properties:
        listings:
          type: array
          description: The viewer's listings that are near the plan's place and available on its dates.
          items: { $ref: '#/components/schemas/ListingSummary' }
        offer: { $ref: '#/components/schemas/OfferInput' }
    HostOffer:
      type: object
      required: [id, listing, note, available, createdAt]
      properties:
        id: { type: string, format: uuid }
        listing: { $ref: '#/components/schemas/ListingSummary' }
        note: { type: string }
        available:
          { type: boolean, description: Whether the listing can still be requested for the plan's dates. }
        requestId:
          type: string
          format: uuid
          description: The traveller's pending or accepted request for the listing during the plan.
        createdAt: { type: string, format: date-time }
    OverlappingPlan:
      type: object
      required: [postId, author, travelFrom, travelTo]
      properties:
        postId: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/MemberSummary' }
        travelFrom: { type: string, format: date }
        travelTo: { type: string, format: date }
    TravelMatches:
      type: object
      required: [offers, listings, overlappingPlans, nearbyMembers, nearbyMemberCount]
      properties:
        offers: { type: array, items: { $ref: '#/components/schemas/HostOffer' } }
        listings:
          type: array
          description: Up to 20 listings that are available on the plan's dates, without the offered ones.
          items: { $ref: '#/components/schemas/ListingSummary' }
        overlappingPlans:
          type: array
          description: Other members' plans that share a day with this one, by arrival.
          items: { $ref: '#/components/schemas/OverlappingPlan' }
        nearbyMembers:
          type: array
          description: Up to 20 members of the directory who show a city near the place.
          items: { $ref: '#/components/schemas/MemberSummary' }
        nearbyMemberCount: { type: integer }
