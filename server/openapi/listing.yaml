components:
  schemas:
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
