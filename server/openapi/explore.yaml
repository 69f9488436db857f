paths:
  /listings:
    get:
      operationId: listListings
      tags: [explore]
      description: |
        Lists the published listings that pass the filters: nearest first with `placeId`, and otherwise
        newest first. `approxLat` and `approxLng` together select the listings at one approximate point.
      parameters:
        - $ref: '#/components/parameters/SearchPlaceId'
        - $ref: '#/components/parameters/SearchCheckIn'
        - $ref: '#/components/parameters/SearchCheckOut'
        - $ref: '#/components/parameters/SearchGuests'
        - { name: approxLat, in: query, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: approxLng, in: query, schema: { $ref: '#/components/schemas/Longitude' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of listings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ListingPage' }
        default: { $ref: '#/components/responses/Failure' }
  /listings/{listingId}:
    get:
      operationId: getListing
      tags: [explore]
      parameters:
        - $ref: '#/components/parameters/ListingId'
      responses:
        '200':
          description: A published or paused listing.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ListingDetail' }
        default: { $ref: '#/components/responses/Failure' }
  /map/markers:
    get:
      operationId: listMapMarkers
      tags: [explore]
      description: |
        Clusters the listings that pass the filters and whose approximate point is inside the bounds.
        `west` exceeds `east` when the bounds cross the antimeridian.
      parameters:
        - { name: south, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: west, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
        - { name: north, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: east, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
        - $ref: '#/components/parameters/SearchPlaceId'
        - $ref: '#/components/parameters/SearchCheckIn'
        - $ref: '#/components/parameters/SearchCheckOut'
        - $ref: '#/components/parameters/SearchGuests'
      responses:
        '200':
          description: The markers. No two overlap on a phone, which bounds their number.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/MapMarker' } }
        default: { $ref: '#/components/responses/Failure' }
  /map/bounds:
    get:
      operationId: getMapBounds
      tags: [explore]
      responses:
        '200':
          description: The bounds of every listing in Explore, or of the world if there is none.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Bounds' }
        default: { $ref: '#/components/responses/Failure' }
components:
  parameters:
    SearchPlaceId:
      name: placeId
      in: query
      description: Selects the listings within 25 km of this gazetteer entry.
      schema: { $ref: '#/components/schemas/PlaceId' }
    SearchCheckIn:
      name: checkIn
      in: query
      description: With `checkOut`, selects the listings that can be requested for these dates.
      schema: { type: string, format: date }
    SearchCheckOut: { name: checkOut, in: query, schema: { type: string, format: date } }
    SearchGuests: { name: guests, in: query, schema: { type: integer, minimum: 1, maximum: 16 } }
  schemas:
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    Bounds:
      type: object
      description: '`west` exceeds `east` when the bounds cross the antimeridian.'
      required: [south, west, north, east]
      properties:
        south: { $ref: '#/components/schemas/Latitude' }
        west: { $ref: '#/components/schemas/Longitude' }
        north: { $ref: '#/components/schemas/Latitude' }
        east: { $ref: '#/components/schemas/Longitude' }
    MapMarker:
      type: object
      description: |
        One listing or a cluster. `listing` is present when `count` is 1. `bounds` is absent when the
        listings share one approximate point, so that no zoom level separates them.
      required: [lat, lng, count]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        count: { type: integer }
        bounds: { $ref: '#/components/schemas/Bounds' }
        listing: { $ref: '#/components/schemas/ListingSummary' }
    ListingPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ListingSummary' } }
        nextCursor: { type: string }
        nearbyMemberCount:
          type: integer
          description: When a search with `placeId` finds nothing, the other listed members who live there.
    ListingDetail:
      allOf:
        - $ref: '#/components/schemas/ListingSummary'
        - type: object
          required:
            [
              photoKeys,
              description,
              rules,
              availableNights,
              earliestCheckIn,
              maxNights,
              hostNote,
              staysHosted,
              reviews,
            ]
          properties:
            photoKeys: { type: array, items: { type: string } }
            description: { type: string }
            rules: { type: string }
            availableNights:
              type: array
              description: The nights that a request may cover, in order. No two ranges are adjacent.
              items: { $ref: '#/components/schemas/NightRange' }
            earliestCheckIn: { type: string, format: date }
            maxNights: { type: integer }
            hostNote: { type: string }
            staysHosted: { type: integer, description: The host's completed stays at any listing. }
            reviews:
              type: array
              description: The three newest. `rating.count` is the total.
              items: { $ref: '#/components/schemas/Review' }
            unavailableReason: { $ref: '#/components/schemas/UnavailableReason' }
            openRequest: { $ref: '#/components/schemas/OpenRequest' }
            exactLocation: { $ref: '#/components/schemas/ExactLocation' }
    UnavailableReason:
      type: string
      description: Why the viewer cannot request a stay on any dates.
      enum: [own_listing, paused, not_accepting_guests, no_available_nights]
    OpenRequest:
      type: object
      description: The viewer's earliest pending or accepted request for a listing.
      required: [id, status, checkIn, checkOut]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/RequestStatus' }
        checkIn: { type: string, format: date }
        checkOut: { type: string, format: date }
