paths:
  /me/application:
    put:
      operationId: submitApplication
      tags: [admission]
      description: Submits or edits the application of a pending member.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApplicationInput' }
      responses:
        '200':
          description: The caller's record with the application.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Viewer' }
        default: { $ref: '#/components/responses/Failure' }
  /admin/members/{memberId}/approve:
    post:
      operationId: approveMember
      tags: [admission]
      parameters:
        - $ref: '#/components/parameters/MemberId'
      responses:
        '204':
          description: The applicant is approved.
        default: { $ref: '#/components/responses/Failure' }
  /admin/members/{memberId}/reject:
    post:
      operationId: rejectMember
      tags: [admission]
      parameters:
        - $ref: '#/components/parameters/MemberId'
      responses:
        '204':
          description: The applicant is rejected.
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ErrorCode:
      enum: [application_already_decided]
    ApplicationInput:
      type: object
      additionalProperties: false
      required: [name, organization, reason, acceptsRules]
      properties:
        name: { $ref: '#/components/schemas/MemberName' }
        organization: { type: string, minLength: 1, maxLength: 120 }
        reason: { type: string, minLength: 1, maxLength: 1000 }
        acceptsRules: { type: boolean }
