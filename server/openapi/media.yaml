paths:
  /media:
    post:
      operationId: uploadMedia
      tags: [media]
      description: |
        Stores a JPEG or PNG of at most 10 MB and 25 megapixels, upright and without its metadata.
        Only the uploader sees it until a record lists its key, and it is deleted if none does
        within 24 hours.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: The photo is stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UploadedMedia' }
        default: { $ref: '#/components/responses/Failure' }
  /media/{key}:
    get:
      operationId: getMedia
      tags: [media]
      description: Every call, a conditional one too, applies the visibility rule of the photo's record.
      parameters:
        - { name: key, in: path, required: true, schema: { $ref: '#/components/schemas/MediaKey' } }
        - { name: size, in: query, schema: { $ref: '#/components/schemas/MediaSize' } }
        - { name: If-None-Match, in: header, schema: { type: string } }
      responses:
        '200':
          description: The photo.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
            ETag: { required: true, schema: { type: string } }
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        '304':
          description: The client's copy is current.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
            ETag: { required: true, schema: { type: string } }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ErrorCode:
      enum: [image_too_large, unsupported_image_format, photo_not_attachable, blob_store_unavailable]
    MediaKey: { type: string, minLength: 1, maxLength: 64 }
    MediaSize:
      type: string
      description: The long edge is at most 320, 960 or 2048 pixels. The default is large.
      enum: [small, medium, large]
    UploadedMedia:
      type: object
      required: [key]
      properties:
        key: { $ref: '#/components/schemas/MediaKey' }
