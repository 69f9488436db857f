paths:
  /places:
    get:
      operationId: searchPlaces
      tags: [place]
      description: |
        Searches the gazetteer's cities, towns and districts. The query may name a region, a country
        or a street beside the town, and its last word may be incomplete.
      parameters:
        - {
            name: q,
            in: query,
            required: true,
            allowEmptyValue: true,
            schema: { type: string, maxLength: 300 },
          }
      responses:
        '200':
          description: At most 8 entries, most relevant first.
          content:
            application/json:
              schema: { type: array, items: { $ref: '#/components/schemas/Place' } }
        default: { $ref: '#/components/responses/Failure' }
  /places/{placeId}:
    get:
      operationId: getPlace
      tags: [place]
      parameters:
        - { name: placeId, in: path, required: true, schema: { $ref: '#/components/schemas/PlaceId' } }
      responses:
        '200':
          description: The gazetteer entry.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Place' }
        default: { $ref: '#/components/responses/Failure' }
