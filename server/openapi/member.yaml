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
  /me/profile:
    put:
      operationId: updateProfile
      tags: [member]
      description: Replaces the caller's profile. An absent optional field is cleared.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfileInput' }
      responses:
        '200':
          description: The caller's own record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Viewer' }
        default: { $ref: '#/components/responses/Failure' }
  /me/privacy:
    patch:
      operationId: updatePrivacySettings
      tags: [member]
      description: Changes the given settings only, so a device with stale values cannot undo another's change.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PrivacyInput' }
      responses:
        '200':
          description: The caller's own record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Viewer' }
        default: { $ref: '#/components/responses/Failure' }
  /members:
    get:
      operationId: listMembers
      tags: [member]
      description: The directory, in name order.
      parameters:
        - name: q
          in: query
          description: |
            Each word must begin a word of the name, organization, city or country, ignoring case and
            accents. A hidden field never matches.
          schema: { $ref: '#/components/schemas/MemberSearchText' }
        - name: hosting
          in: query
          description: If true, only members who are hosting.
          schema: { type: boolean }
        - { name: cohort, in: query, schema: { type: string, maxLength: 200 } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of members.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DirectoryPage' }
        default: { $ref: '#/components/responses/Failure' }
  /members/{memberId}:
    get:
      operationId: getMemberProfile
      tags: [member]
      parameters:
        - $ref: '#/components/parameters/MemberId'
      responses:
        '200':
          description: The profile with its listings and newest reviews.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberProfile' }
        default: { $ref: '#/components/responses/Failure' }
  /directory-summary:
    get:
      operationId: getDirectorySummary
      tags: [member]
      description: Counts the whole directory, so it is separate from the pages and searches.
      responses:
        '200':
          description: The directory's totals and cohorts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DirectorySummary' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ProfileInput:
      type: object
      additionalProperties: false
      required: [name, bio, organization, showLocation, showOrganization, directoryVisible]
      properties:
        name: { $ref: '#/components/schemas/MemberName' }
        photoKey: { $ref: '#/components/schemas/MediaKey' }
        bio: { type: string, maxLength: 500 }
        organization: { type: string, maxLength: 120 }
        placeId: { $ref: '#/components/schemas/PlaceId' }
        linkedinUrl:
          type: string
          description: A page on linkedin.com, with or without a scheme, subdomain and query. Stored in canonical form.
          maxLength: 500
        showLocation: { type: boolean }
        showOrganization: { type: boolean }
        directoryVisible: { type: boolean }
    PrivacyInput:
      type: object
      additionalProperties: false
      properties:
        showLocation: { type: boolean }
        showOrganization: { type: boolean }
        directoryVisible: { type: boolean }
    MemberSearchText: { type: string, maxLength: 200 }
    DirectoryEntry:
      type: object
      required: [id, member, hosting]
      properties:
        id: { type: string, format: uuid, description: The member's ID. }
        member: { $ref: '#/components/schemas/MemberSummary' }
        hosting: { type: boolean, description: The member accepts guests and has a published listing. }
    DirectoryPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DirectoryEntry' } }
        nextCursor: { type: string }
    DirectorySummary:
      type: object
      required: [memberCount, cityCount, cohorts]
      properties:
        memberCount: { type: integer }
        cityCount: { type: integer, description: Hidden cities are not counted. }
        cohorts: { type: array, items: { type: string }, description: In descending order. }
    MemberProfile:
      type: object
      required: [member, hosting, bio, staysHosted, createdAt, listings, reviews]
      properties:
        member: { $ref: '#/components/schemas/MemberSummary' }
        hosting: { type: boolean }
        bio: { type: string }
        cohort: { type: string }
        linkedinUrl: { type: string }
        staysHosted: { type: integer }
        rating: { $ref: '#/components/schemas/Rating' }
        createdAt: { type: string, format: date-time }
        listings: { type: array, items: { $ref: '#/components/schemas/ListingSummary' } }
        reviews: { type: array, items: { $ref: '#/components/schemas/Review' } }
