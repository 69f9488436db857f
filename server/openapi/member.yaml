paths:
  /me:
    get:
      operationId: getViewer
      tags: [member]
      description: Open to a member in any status.
      responses:
        '200':
          description: The caller's own record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Viewer' }
        default: { $ref: '#/components/responses/Failure' }
