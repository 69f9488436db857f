paths:
  /listings:
    post:
      operationId: createListing
      tags: [listing]
      description: A retry with the same `clientId` saves over the listing that the first call created.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ListingInput' }
      responses:
        '201':
          description: The saved listing.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnListing' }
        default: { $ref: '#/components/responses/Failure' }
  /listings/{listingId}:
    put:
      operationId: updateListing
      tags: [listing]
      description: Replaces every field. It never cancels a stay, and a new address notifies accepted guests.
      parameters:
        - $ref: '#/components/parameters/ListingId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ListingInput' }
      responses:
        '200':
          description: The saved listing.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnListing' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteListing
      tags: [listing]
      description: Cancels the listing's pending requests and upcoming stays. It is refused during a stay.
      parameters:
        - $ref: '#/components/parameters/ListingId'
      responses:
        '204':
          description: The listing and its photos are deleted.
        default: { $ref: '#/components/responses/Failure' }
  /listings/{listingId}/deletion-preview:
    get:
      operationId: getListingDeletionPreview
      tags: [listing]
      parameters:
        - $ref: '#/components/parameters/ListingId'
      responses:
        '200':
          description: The effect of deleting the listing now.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ListingDeletionPreview' }
        default: { $ref: '#/components/responses/Failure' }
  /listings/{listingId}/publish:
    post:
      operationId: publishListing
      tags: [listing]
      description: Publishes a complete draft or resumes a paused listing.
      parameters:
        - $ref: '#/components/parameters/ListingId'
      responses:
        '204':
          description: The listing is published.
        default: { $ref: '#/components/responses/Failure' }
  /listings/{listingId}/pause:
    post:
      operationId: pauseListing
      tags: [listing]
      description: Hides a published listing and keeps its requests.
      parameters:
        - $ref: '#/components/parameters/ListingId'
      responses:
        '204':
          description: The listing is paused.
        default: { $ref: '#/components/responses/Failure' }
  /me/listings:
    get:
      operationId: listOwnListings
      tags: [listing]
      description: The caller's listings in every status, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnListingPage' }
        default: { $ref: '#/components/responses/Failure' }
  /me/listings/{listingId}:
    get:
      operationId: getOwnListing
      tags: [listing]
      parameters:
        - $ref: '#/components/parameters/ListingId'
      responses:
        '200':
          description: The listing as its host edits it.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnListing' }
        default: { $ref: '#/components/responses/Failure' }
  /me/hosting-preferences:
    get:
      operationId: getHostingPreferences
      tags: [listing]
      responses:
        '200':
          description: The caller's preferences.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HostingPreferences' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updateHostingPreferences
      tags: [listing]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HostingPreferences' }
      responses:
        '200':
          description: The saved preferences.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HostingPreferences' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ErrorCode:
      enum: [listing_incomplete, listing_is_draft, listing_removed, listing_has_stay_in_progress]
    ListingStatus:
      type: string
      description: An admin sets `removed`, after which the host can only delete the listing.
      enum: [draft, published, paused, removed]
    AvailabilityKind: { type: string, enum: [open, blocked] }
    AvailabilityRange:
      type: object
      description: Ranges may overlap. A blocked night is unavailable even if it is also open.
      additionalProperties: false
      required: [start, end, kind]
      properties:
        start: { type: string, format: date }
        end: { type: string, format: date, description: The last night. }
        kind: { $ref: '#/components/schemas/AvailabilityKind' }
    ListingInput:
      type: object
      description: |
        A draft needs only a title. Any other listing also needs a photo, `description`, `rules`,
        `address` and a location. `placeId`, `lat` and `lng` are given together, and the nearest
        town replaces `placeId` if the point is more than 30 km from it.
      additionalProperties: false
      required: [title]
      properties:
        clientId: { $ref: '#/components/schemas/ClientId' }
        publish: { type: boolean, description: Publishes the listing. Otherwise its status stays as it is. }
        title: { type: string, minLength: 1, maxLength: 120 }
        description: { type: string, maxLength: 5000 }
        placeType: { $ref: '#/components/schemas/PlaceType' }
        capacity: { type: integer, minimum: 1, maximum: 16 }
        rules: { type: string, maxLength: 2000 }
        photoKeys:
          type: array
          maxItems: 10
          uniqueItems: true
          items: { $ref: '#/components/schemas/MediaKey' }
        placeId: { $ref: '#/components/schemas/PlaceId' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        address: { type: string, maxLength: 300 }
        arrivalInstructions: { type: string, maxLength: 2000 }
        checkInTime: { $ref: '#/components/schemas/CheckInTime' }
        availability:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/AvailabilityRange' }
    OwnListing:
      type: object
      description: It includes the exact location, so the app never persists it.
      required:
        - id
        - status
        - title
        - description
        - placeType
        - capacity
        - rules
        - photoKeys
        - address
        - arrivalInstructions
        - availability
        - bookedNights
        - updatedAt
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/ListingStatus' }
        title: { type: string }
        description: { type: string }
        placeType: { $ref: '#/components/schemas/PlaceType' }
        capacity: { type: integer }
        rules: { type: string }
        photoKeys: { type: array, items: { type: string } }
        place: { $ref: '#/components/schemas/Place' }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        address: { type: string }
        arrivalInstructions: { type: string }
        checkInTime: { $ref: '#/components/schemas/CheckInTime' }
        availability: { type: array, items: { $ref: '#/components/schemas/AvailabilityRange' } }
        bookedNights:
          type: array
          description: The nights of each accepted stay, in chronological order.
          items: { $ref: '#/components/schemas/NightRange' }
        updatedAt: { type: string, format: date-time }
    OwnListingSummary:
      type: object
      required: [id, status, title, placeType, capacity, pendingRequestCount]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/ListingStatus' }
        title: { type: string }
        photoKey: { type: string }
        placeType: { $ref: '#/components/schemas/PlaceType' }
        capacity: { type: integer }
        city: { type: string }
        rating: { $ref: '#/components/schemas/Rating' }
        nextAvailable: { $ref: '#/components/schemas/NightRange' }
        pendingRequestCount: { type: integer }
    OwnListingPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OwnListingSummary' } }
        nextCursor: { type: string }
    ListingDeletionPreview:
      type: object
      required: [requests]
      properties:
        requests:
          type: array
          description: Deletion cancels these, or is refused if one is `inProgress`.
          items: { $ref: '#/components/schemas/StayRequestSummary' }
    HostingPreferences:
      type: object
      description: They apply to all of a host's listings.
      additionalProperties: false
      required: [acceptingGuests, maxNights, minNoticeDays, note]
      properties:
        acceptingGuests: { type: boolean }
        maxNights: { type: integer, minimum: 1, maximum: 90 }
        minNoticeDays: { type: integer, minimum: 0, maximum: 60 }
        note: { type: string, maxLength: 1000 }
    ExactLocation:
      type: object
      description: Present only for the host and for a guest whose request is currently accepted.
      required: [address, lat, lng]
      properties:
        address: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        arrivalInstructions: { type: string }
        checkInTime: { $ref: '#/components/schemas/CheckInTime' }
    CheckInTime:
      type: string
      description: HH:MM in the listing's time zone.
      pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
