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
  /admin/applicants:
    get:
      operationId: listApplicants
      tags: [admission]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The submitted applications that await a decision, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ApplicantPage' }
        default: { $ref: '#/components/responses/Failure' }
  /admin/applicants/approve-verified:
    post:
      operationId: approveVerifiedApplicants
      tags: [admission]
      responses:
        '200':
          description: Every verified applicant is approved.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BulkApproval' }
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
  /admin/members/{memberId}/approve-rejected:
    post:
      operationId: approveRejectedMember
      tags: [admission]
      description: Reverses a rejection. It is separate from `approveMember`, so that an outdated queue reverses none.
      parameters:
        - $ref: '#/components/parameters/MemberId'
      responses:
        '204':
          description: The rejected applicant is approved.
        default: { $ref: '#/components/responses/Failure' }
  /admin/roster:
    get:
      operationId: listRosterEntries
      tags: [admission]
      parameters:
        - { name: q, in: query, schema: { type: string, maxLength: 254 } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The entries whose name, address, organization or cohort matches `q`, ordered by address.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RosterPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: importRoster
      tags: [admission]
      description: Adds the rows that `previewRosterImport` lists as added. Existing entries stay as they are.
      requestBody:
        required: true
        content:
          text/csv:
            schema: { $ref: '#/components/schemas/RosterFile' }
      responses:
        '200':
          description: What was added and skipped.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RosterImportReport' }
        default: { $ref: '#/components/responses/Failure' }
  /admin/roster/preview:
    post:
      operationId: previewRosterImport
      tags: [admission]
      description: Stores nothing. An error in the file has the field `rows.N`, where N is the row's number.
      requestBody:
        required: true
        content:
          text/csv:
            schema: { $ref: '#/components/schemas/RosterFile' }
      responses:
        '200':
          description: What an import would add and skip.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RosterImportReport' }
        default: { $ref: '#/components/responses/Failure' }
  /admin/roster/{entryId}:
    delete:
      operationId: removeRosterEntry
      tags: [admission]
      description: A member who claimed the entry keeps their status and loses its cohort.
      parameters:
        - { name: entryId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '204':
          description: The entry is removed.
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ErrorCode:
      enum:
        - application_already_decided
        - roster_not_text
        - roster_header_missing
        - roster_column_repeated
        - roster_quote_misplaced
        - roster_too_large
    ApplicationInput:
      type: object
      additionalProperties: false
      required: [name, organization, reason, acceptsRules]
      properties:
        name: { $ref: '#/components/schemas/MemberName' }
        organization: { type: string, minLength: 1, maxLength: 120 }
        reason: { type: string, minLength: 1, maxLength: 1000 }
        acceptsRules: { type: boolean }
    Applicant:
      type: object
      required: [id, name, email, organization, reason, appliedAt, verified, previouslySuspended]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        email: { type: string }
        organization: { type: string }
        reason: { type: string }
        appliedAt: { type: string, format: date-time }
        verified:
          type: boolean
          description: The address has an unclaimed roster entry, and `previouslySuspended` is false.
        previouslySuspended:
          type: boolean
          description: An account with this address was deleted during a suspension.
        rosterName: { type: string }
        rosterCohort: { type: string }
    ApplicantPage:
      type: object
      required: [items, totalCount, verifiedCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Applicant' } }
        nextCursor: { type: string }
        totalCount: { type: integer }
        verifiedCount: { type: integer }
    BulkApproval:
      type: object
      required: [approvedCount]
      properties:
        approvedCount: { type: integer }
    RosterEntry:
      type: object
      required: [id, email, name, organization, cohort, claimed]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        name: { type: string }
        organization: { type: string }
        cohort: { type: string }
        claimed: { type: boolean }
    RosterPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RosterEntry' } }
        nextCursor: { type: string }
        totals: { $ref: '#/components/schemas/RosterTotals' }
    RosterTotals:
      type: object
      description: Present on the first page of the unfiltered list.
      required: [entryCount, claimedCount]
      properties:
        entryCount: { type: integer }
        claimedCount: { type: integer }
    RosterFile:
      description: |
        The bytes of a CSV file of at most 10 MB and 50,000 rows, in UTF-8 or with a byte order mark.
        Its header names an email column, and optionally name, organization and cohort columns.
    RosterRow:
      type: object
      required: [rowNumber, email, name, organization, cohort]
      properties:
        rowNumber: { type: integer, description: As a spreadsheet shows it. }
        email: { type: string }
        name: { type: string }
        organization: { type: string }
        cohort: { type: string }
    RosterSkipReason:
      type: string
      enum: [extra_values, missing_email, invalid_email, value_too_long, repeated_email, already_listed]
    RosterRows:
      type: object
      required: [count, firstRows]
      properties:
        count: { type: integer }
        firstRows: { type: array, items: { $ref: '#/components/schemas/RosterRow' } }
    SkippedRosterRows:
      type: object
      required: [reason, rows]
      properties:
        reason: { $ref: '#/components/schemas/RosterSkipReason' }
        rows: { $ref: '#/components/schemas/RosterRows' }
    RosterImportReport:
      type: object
      required: [added, skipped, ignoredColumns]
      properties:
        added: { $ref: '#/components/schemas/RosterRows' }
        skipped: { type: array, items: { $ref: '#/components/schemas/SkippedRosterRows' } }
        ignoredColumns: { type: array, items: { type: string } }
