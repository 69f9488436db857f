paths:
  /reports:
    post:
      operationId: createReport
      tags: [moderation]
      description: |
        Reports something that the caller can see, or could see but for a block. Repeating an open
        report word for word adds nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportInput' }
      responses:
        '204':
          description: The report is in the queue.
        default: { $ref: '#/components/responses/Failure' }
  /blocks:
    get:
      operationId: listBlocks
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The members whom the caller has blocked, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BlockPage' }
        default: { $ref: '#/components/responses/Failure' }
  /blocks/{memberId}:
    put:
      operationId: blockMember
      tags: [moderation]
      description: |
        Hides the two members from each other, removes their connection, and cancels their pending
        requests and upcoming stays. A stay in progress continues.
      parameters:
        - $ref: '#/components/parameters/MemberId'
      responses:
        '204':
          description: The member is blocked.
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: unblockMember
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/MemberId'
      responses:
        '204':
          description: The caller no longer blocks the member.
        default: { $ref: '#/components/responses/Failure' }
  /blocks/{memberId}/preview:
    get:
      operationId: getBlockPreview
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/MemberId'
      responses:
        '200':
          description: What a block would affect.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BlockPreview' }
        default: { $ref: '#/components/responses/Failure' }
  /admin/reports:
    get:
      operationId: listReportGroups
      tags: [moderation]
      description: No operation shows an admin the reports about that admin.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The open reports by target, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportGroupPage' }
        default: { $ref: '#/components/responses/Failure' }
  /admin/reports/{reportId}/dismiss:
    post:
      operationId: dismissReport
      tags: [moderation]
      description: Dismisses the report and the earlier ones of its target. A later report stays open.
      parameters:
        - $ref: '#/components/parameters/ReportId'
      responses:
        '204':
          description: The reports are dismissed.
        default: { $ref: '#/components/responses/Failure' }
  /admin/reports/{reportId}/removal-preview:
    get:
      operationId: getRemovalPreview
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/ReportId'
      responses:
        '200':
          description: What removing the target would cancel.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CancellationPreview' }
        default: { $ref: '#/components/responses/Failure' }
  /admin/reports/{reportId}/remove:
    post:
      operationId: removeReportTarget
      tags: [moderation]
      description: Removes the target, or suspends it if it is a member, and resolves all its open reports.
      parameters:
        - $ref: '#/components/parameters/ReportId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RemovalInput' }
      responses:
        '204':
          description: The target is removed.
        default: { $ref: '#/components/responses/Failure' }
  /admin/members:
    get:
      operationId: listManagedMembers
      tags: [moderation]
      description: |
        Lists members in every status, regardless of blocks. Each word of `q` must begin a word of the name or
        the email address. Text before an `@` must be the address's whole local part.
      parameters:
        - { name: q, in: query, schema: { $ref: '#/components/schemas/MemberSearchText' } }
        - { name: status, in: query, schema: { $ref: '#/components/schemas/MemberStatus' } }
        - { name: role, in: query, schema: { $ref: '#/components/schemas/MemberRole' } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The members in name order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ManagedMemberPage' }
        default: { $ref: '#/components/responses/Failure' }
  /admin/members/{memberId}/suspension-preview:
    get:
      operationId: getSuspensionPreview
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/MemberId'
      responses:
        '200':
          description: What a suspension would affect.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SuspensionPreview' }
        default: { $ref: '#/components/responses/Failure' }
  /admin/members/{memberId}/suspend:
    post:
      operationId: suspendMember
      tags: [moderation]
      description: |
        Hides the member and their content, cancels their requests and stays, revokes their
        sessions and takes away the admin role.
      parameters:
        - $ref: '#/components/parameters/MemberId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SuspensionInput' }
      responses:
        '204':
          description: The member is suspended.
        default: { $ref: '#/components/responses/Failure' }
  /admin/members/{memberId}/reinstate:
    post:
      operationId: reinstateMember
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/MemberId'
      responses:
        '204':
          description: The member is approved again.
        default: { $ref: '#/components/responses/Failure' }
  /admin/members/{memberId}/role:
    put:
      operationId: setMemberRole
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/MemberId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RoleInput' }
      responses:
        '204':
          description: The member has the role.
        default: { $ref: '#/components/responses/Failure' }
  /admin/audit-log:
    get:
      operationId: listAuditEntries
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The admins' actions, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditEntryPage' }
        default: { $ref: '#/components/responses/Failure' }
  /admin/community:
    put:
      operationId: updateCommunity
      tags: [moderation]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CommunityInput' }
      responses:
        '200':
          description: The saved settings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Community' }
        default: { $ref: '#/components/responses/Failure' }
components:
  parameters:
    ReportId: { name: reportId, in: path, required: true, schema: { type: string, format: uuid } }
  schemas:
    ErrorCode:
      enum: [own_report_target, report_already_resolved, member_already_changed, last_admin, stay_in_progress]
    ReportTargetType: { type: string, enum: [member, post, reply, listing, message, review] }
    ModerationReason: { type: string, minLength: 1, maxLength: 1000 }
    ReportInput:
      type: object
      additionalProperties: false
      required: [targetType, targetId, reason]
      properties:
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/ModerationReason' }
        details: { type: string, maxLength: 1000 }
    ReportSnapshot:
      type: object
      description: The target as it was reported. A photo that its owner has deleted since is only counted.
      required: [title, text, photoKeys, deletedPhotoCount]
      properties:
        title: { type: string }
        text: { type: string }
        photoKeys: { type: array, items: { type: string } }
        deletedPhotoCount: { type: integer }
    Report:
      type: object
      required: [id, reporter, reason, details, createdAt]
      properties:
        id: { type: string, format: uuid }
        reporter: { $ref: '#/components/schemas/MemberSummary' }
        reason: { type: string }
        details: { type: string }
        snapshot: { $ref: '#/components/schemas/ReportSnapshot' }
        createdAt: { type: string, format: date-time }
    ReportGroup:
      type: object
      required: [id, targetType, targetId, member, removable, reports]
      properties:
        id: { type: string, format: uuid, description: The ID of the last of `reports`. }
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        member: { $ref: '#/components/schemas/MemberSummary' }
        removable: { type: boolean, description: False once the target is deleted or suspended. }
        reports:
          type: array
          description: The oldest 50, in order. A snapshot that equals the previous one is absent.
          items: { $ref: '#/components/schemas/Report' }
    ReportGroupPage:
      type: object
      required: [items, totalCount]
      properties:
        totalCount: { type: integer }
        items: { type: array, items: { $ref: '#/components/schemas/ReportGroup' } }
        nextCursor: { type: string }
    CancellationPreview:
      type: object
      description: The requests that an admin's action cancels. It names no other party and no place.
      required: [pendingCount, upcomingCount, staysInProgress]
      properties:
        pendingCount: { type: integer }
        upcomingCount: { type: integer }
        staysInProgress: { type: array, items: { $ref: '#/components/schemas/StayInProgress' } }
    StayInProgress:
      type: object
      required: [role, checkOut]
      properties:
        role: { $ref: '#/components/schemas/StayRole' }
        checkOut: { type: string, format: date }
    CancelsStaysInProgress:
      type: boolean
      description: Unless it is true, an action that would cancel a stay in progress fails with `stay_in_progress`.
    RemovalInput:
      type: object
      description: '`reason` is required if the target is a member.'
      additionalProperties: false
      properties:
        reason: { $ref: '#/components/schemas/ModerationReason' }
        cancelsStaysInProgress: { $ref: '#/components/schemas/CancelsStaysInProgress' }
    SuspensionInput:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/ModerationReason' }
        cancelsStaysInProgress: { $ref: '#/components/schemas/CancelsStaysInProgress' }
    SuspensionPreview:
      type: object
      required: [name, role, cancellations]
      properties:
        name: { type: string }
        role: { $ref: '#/components/schemas/MemberRole' }
        cancellations: { $ref: '#/components/schemas/CancellationPreview' }
    RoleInput:
      type: object
      additionalProperties: false
      required: [role]
      properties:
        role: { $ref: '#/components/schemas/MemberRole' }
    ManagedMember:
      type: object
      description: A member as admins see them.
      required: [id, name, email, status, role, createdAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        email: { type: string }
        photoKey: { type: string }
        status: { $ref: '#/components/schemas/MemberStatus' }
        role: { $ref: '#/components/schemas/MemberRole' }
        suspensionReason: { type: string }
        createdAt: { type: string, format: date-time }
    ManagedMemberPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ManagedMember' } }
        nextCursor: { type: string }
    Block:
      type: object
      required: [id, name, createdAt]
      properties:
        id: { type: string, format: uuid, description: The blocked member's ID. }
        name: { type: string }
        createdAt: { type: string, format: date-time }
    BlockPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Block' } }
        nextCursor: { type: string }
    BlockPreview:
      type: object
      required: [member, cancelledRequests, hasStayInProgress]
      properties:
        member: { $ref: '#/components/schemas/MemberSummary' }
        cancelledRequests: { type: array, items: { $ref: '#/components/schemas/StayRequestSummary' } }
        hasStayInProgress: { type: boolean }
    AuditAction:
      type: string
      enum:
        - approve_member
        - reject_member
        - suspend_member
        - reinstate_member
        - grant_admin
        - revoke_admin
        - remove_content
        - dismiss_report
        - update_community
        - import_roster
        - remove_roster_entry
    AuditEntry:
      type: object
      description: '`admin` is absent for the grant-admin command.'
      required: [id, action, createdAt]
      properties:
        id: { type: string, format: uuid }
        action: { $ref: '#/components/schemas/AuditAction' }
        admin: { $ref: '#/components/schemas/MemberSummary' }
        member: { $ref: '#/components/schemas/MemberSummary' }
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
    AuditEntryPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AuditEntry' } }
        nextCursor: { type: string }
    CommunityInput:
      type: object
      additionalProperties: false
      required: [name, rules]
      properties:
        name: { type: string, minLength: 1, maxLength: 80 }
        rules: { type: string, minLength: 1, maxLength: 2000, description: One rule a line. }
        contactEmail: { $ref: '#/components/schemas/EmailAddress' }
