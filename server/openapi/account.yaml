paths:
  /me/export:
    get:
      operationId: exportAccount
      tags: [account]
      description: |
        Open to a member in any status. The archive is streamed, and a failure after its first byte
        aborts the connection.
      responses:
        '200':
          description: A ZIP archive of the caller's own records and photos.
          content:
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /me/deletion:
    get:
      operationId: getDeletionPreview
      tags: [account]
      description: Open to a member in any status.
      responses:
        '200':
          description: What deleting the account would cancel, erase and keep.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionPreview' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: deleteAccount
      tags: [account]
      description: Open to a member in any status.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeletionInput' }
      responses:
        '204':
          description: The account is erased and its sessions are revoked.
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    DeletionInput:
      type: object
      additionalProperties: false
      required: [confirmation]
      properties:
        confirmation: { type: string, pattern: '^DELETE$' }
    DeletionPreview:
      type: object
      required:
        [
          requests,
          listingCount,
          postCount,
          photoCount,
          messageCount,
          reviewCount,
          needsSuccessor,
          keepsAddressHmac,
        ]
      properties:
        requests:
          type: array
          description: The requests and stays that deletion cancels.
          items: { $ref: '#/components/schemas/StayRequestSummary' }
        listingCount: { type: integer }
        postCount: { type: integer }
        photoCount: { type: integer }
        messageCount: { type: integer }
        reviewCount: { type: integer }
        needsSuccessor: { type: boolean, description: Deletion fails until there is another admin. }
        keepsAddressHmac:
          { type: boolean, description: An HMAC of the address remains to flag a new application. }
