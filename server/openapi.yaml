# Generated from openapi/*.yaml by `npm run generate`. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Porchlight API
  version: 1.0.0
  description: |
    Every operation requires an approved member unless its description says otherwise, and every
    path under `/admin/` requires an admin. A record that the viewer may not see is a 404.

    The server trims each string in a JSON body before validating it, and lengths count Unicode
    code points. Lists are keyset pages: pass a page's `nextCursor` as `cursor` to get the next.
security:
  - sessionToken: []
paths:
  /healthz:
    get:
      operationId: getLiveness
      tags: [health]
      description: Succeeds while the process serves requests. Needs no token.
      security: []
      responses:
        '200':
          description: The process is alive.
        default:
          $ref: '#/components/responses/Failure'
  /readyz:
    get:
      operationId: getReadiness
      tags: [health]
      description: Succeeds while the database answers. Needs no token.
      security: []
      responses:
        '200':
          description: The replica can take traffic.
        default:
          $ref: '#/components/responses/Failure'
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
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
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
              schema:
                $ref: '#/components/schemas/DeletionPreview'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: deleteAccount
      tags: [account]
      description: Open to a member in any status.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeletionInput'
      responses:
        '204':
          description: The account is erased and its sessions are revoked.
        default:
          $ref: '#/components/responses/Failure'
  /me/application:
    put:
      operationId: submitApplication
      tags: [admission]
      description: Submits or edits the application of a pending member.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApplicationInput'
      responses:
        '200':
          description: The caller's record with the application.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Viewer'
        default:
          $ref: '#/components/responses/Failure'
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
              schema:
                $ref: '#/components/schemas/ApplicantPage'
        default:
          $ref: '#/components/responses/Failure'
  /admin/applicants/approve-verified:
    post:
      operationId: approveVerifiedApplicants
      tags: [admission]
      responses:
        '200':
          description: Every verified applicant is approved.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BulkApproval'
        default:
          $ref: '#/components/responses/Failure'
  /admin/members/{memberId}/approve:
    post:
      operationId: approveMember
      tags: [admission]
      parameters:
        - $ref: '#/components/parameters/MemberId'
      responses:
        '204':
          description: The applicant is approved.
        default:
          $ref: '#/components/responses/Failure'
  /admin/members/{memberId}/reject:
    post:
      operationId: rejectMember
      tags: [admission]
      parameters:
        - $ref: '#/components/parameters/MemberId'
      responses:
        '204':
          description: The applicant is rejected.
        default:
          $ref: '#/components/responses/Failure'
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
        default:
          $ref: '#/components/responses/Failure'
  /admin/roster:
    get:
      operationId: listRosterEntries
      tags: [admission]
      parameters:
        - {name: q, in: query, schema: {type: string, maxLength: 254}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The entries whose name, address, organization or cohort matches `q`, ordered by address.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RosterPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: importRoster
      tags: [admission]
      description: Adds the rows that `previewRosterImport` lists as added. Existing entries stay as they are.
      requestBody:
        required: true
        content:
          text/csv:
            schema:
              $ref: '#/components/schemas/RosterFile'
      responses:
        '200':
          description: What was added and skipped.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RosterImportReport'
        default:
          $ref: '#/components/responses/Failure'
  /admin/roster/preview:
    post:
      operationId: previewRosterImport
      tags: [admission]
      description: Stores nothing. An error in the file has the field `rows.N`, where N is the row's number.
      requestBody:
        required: true
        content:
          text/csv:
            schema:
              $ref: '#/components/schemas/RosterFile'
      responses:
        '200':
          description: What an import would add and skip.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RosterImportReport'
        default:
          $ref: '#/components/responses/Failure'
  /admin/roster/{entryId}:
    delete:
      operationId: removeRosterEntry
      tags: [admission]
      description: A member who claimed the entry keeps their status and loses its cohort.
      parameters:
        - {name: entryId, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204':
          description: The entry is removed.
        default:
          $ref: '#/components/responses/Failure'
  /auth/codes:
    post:
      operationId: sendSignInCode
      tags: [auth]
      description: Emails a one-time code. Known and unknown addresses get the same response. Needs no token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailInput'
      responses:
        '204':
          description: The code was sent.
        default:
          $ref: '#/components/responses/Failure'
  /auth/sessions:
    post:
      operationId: createSession
      tags: [auth]
      description: Exchanges a code for a session token. A new address becomes a pending member. Needs no token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SessionInput'
      responses:
        '201':
          description: The new session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewSession'
        default:
          $ref: '#/components/responses/Failure'
  /auth/sessions/current:
    delete:
      operationId: deleteCurrentSession
      tags: [auth]
      description: Signs out. Open to a member in any status.
      responses:
        '204':
          description: The token is revoked.
        default:
          $ref: '#/components/responses/Failure'
  /auth/passkey-challenges:
    post:
      operationId: createPasskeyChallenge
      tags: [auth]
      description: Starts a passkey sign-in. The challenge works once, for 5 minutes. Needs no token.
      security: []
      responses:
        '201':
          description: PublicKeyCredentialRequestOptions.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PasskeyChallenge'
        default:
          $ref: '#/components/responses/Failure'
  /auth/passkey-sessions:
    post:
      operationId: createPasskeySession
      tags: [auth]
      description: Exchanges a signed challenge for a session token. Needs no token.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasskeyCredentialInput'
      responses:
        '201':
          description: The new session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewSession'
        default:
          $ref: '#/components/responses/Failure'
  /me/security:
    get:
      operationId: getSecurityOverview
      tags: [auth]
      responses:
        '200':
          description: The caller's passkeys and active sessions.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SecurityOverview'
        default:
          $ref: '#/components/responses/Failure'
  /me/passkey-challenges:
    post:
      operationId: createRegistrationChallenge
      tags: [auth]
      description: Starts adding a passkey. The challenge works once, for 5 minutes.
      responses:
        '201':
          description: PublicKeyCredentialCreationOptions.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PasskeyChallenge'
        default:
          $ref: '#/components/responses/Failure'
  /me/passkeys:
    post:
      operationId: createPasskey
      tags: [auth]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasskeyCredentialInput'
      responses:
        '201':
          description: The new passkey.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Passkey'
        default:
          $ref: '#/components/responses/Failure'
  /me/passkeys/{passkeyId}:
    delete:
      operationId: deletePasskey
      tags: [auth]
      parameters:
        - {name: passkeyId, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204':
          description: The passkey no longer signs in.
        default:
          $ref: '#/components/responses/Failure'
  /me/other-sessions:
    delete:
      operationId: deleteOtherSessions
      tags: [auth]
      responses:
        '204':
          description: Every session but the caller's is revoked.
        default:
          $ref: '#/components/responses/Failure'
  /me/sessions/{sessionId}:
    delete:
      operationId: deleteSession
      tags: [auth]
      parameters:
        - {name: sessionId, in: path, required: true, schema: {type: string, format: uuid}}
      responses:
        '204':
          description: The session is revoked.
        default:
          $ref: '#/components/responses/Failure'
  /me/email-codes:
    post:
      operationId: sendEmailChangeCode
      tags: [auth]
      description: Emails a one-time code to a new address. Used and unused addresses get the same response.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailInput'
      responses:
        '204':
          description: The code was sent.
        default:
          $ref: '#/components/responses/Failure'
  /me/email:
    put:
      operationId: changeEmail
      tags: [auth]
      description: Replaces the caller's address, and announces the change to the previous one.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailChangeInput'
      responses:
        '200':
          description: The caller's record with the new address.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Viewer'
        default:
          $ref: '#/components/responses/Failure'
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAppSiteAssociation
      tags: [auth]
      description: Lets the iOS app use this host's passkeys. Needs no token.
      security: []
      responses:
        '200':
          description: The association file.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AppleAppSiteAssociation'
        default:
          $ref: '#/components/responses/Failure'
  /.well-known/assetlinks.json:
    get:
      operationId: getAssetLinks
      tags: [auth]
      description: Lets the Android app use this host's passkeys. Needs no token.
      security: []
      responses:
        '200':
          description: The Digital Asset Links statements.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AssetLink'
        default:
          $ref: '#/components/responses/Failure'
  /threads:
    get:
      operationId: listThreads
      tags: [chat]
      description: Lists the viewer's threads that have a message or a stay request, most recently active first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of the inbox.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThreadPage'
        default:
          $ref: '#/components/responses/Failure'
  /members/{memberId}/thread:
    get:
      operationId: getThread
      tags: [chat]
      description: |
        Returns the viewer's one thread with a member. It exists for every member whom the viewer
        may message, and stays readable for good once it has a message or a stay request.
      parameters:
        - $ref: '#/components/parameters/MemberId'
      responses:
        '200':
          description: The thread with its latest messages.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Thread'
        default:
          $ref: '#/components/responses/Failure'
  /threads/{threadId}/messages:
    get:
      operationId: listMessages
      tags: [chat]
      description: |
        Lists the messages that directly follow `afterSequence` or directly precede `beforeSequence`,
        or with neither, the latest ones.
      parameters:
        - $ref: '#/components/parameters/ThreadId'
        - {name: afterSequence, in: query, schema: {$ref: '#/components/schemas/MessageSequence'}}
        - {name: beforeSequence, in: query, schema: {$ref: '#/components/schemas/MessageSequence'}}
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The messages, oldest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
        default:
          $ref: '#/components/responses/Failure'
  /threads/{threadId}/read-marker:
    put:
      operationId: markThreadRead
      tags: [chat]
      description: Marks the messages up to a sequence number as read. The marker never moves back.
      parameters:
        - $ref: '#/components/parameters/ThreadId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadMarkerInput'
      responses:
        '204':
          description: The messages are read.
        default:
          $ref: '#/components/responses/Failure'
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
        - {name: approxLat, in: query, schema: {$ref: '#/components/schemas/Latitude'}}
        - {name: approxLng, in: query, schema: {$ref: '#/components/schemas/Longitude'}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of listings.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ListingPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createListing
      tags: [listing]
      description: A retry with the same `clientId` saves over the listing that the first call created.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ListingInput'
      responses:
        '201':
          description: The saved listing.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnListing'
        default:
          $ref: '#/components/responses/Failure'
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
              schema:
                $ref: '#/components/schemas/ListingDetail'
        default:
          $ref: '#/components/responses/Failure'
    put:
      operationId: updateListing
      tags: [listing]
      description: Replaces every field. It never cancels a stay, and a new address notifies accepted guests.
      parameters:
        - $ref: '#/components/parameters/ListingId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ListingInput'
      responses:
        '200':
          description: The saved listing.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnListing'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deleteListing
      tags: [listing]
      description: Cancels the listing's pending requests and upcoming stays. It is refused during a stay.
      parameters:
        - $ref: '#/components/parameters/ListingId'
      responses:
        '204':
          description: The listing and its photos are deleted.
        default:
          $ref: '#/components/responses/Failure'
  /map/markers:
    get:
      operationId: listMapMarkers
      tags: [explore]
      description: |
        Clusters the listings that pass the filters and whose approximate point is inside the bounds.
        `west` exceeds `east` when the bounds cross the antimeridian.
      parameters:
        - {name: south, in: query, required: true, schema: {$ref: '#/components/schemas/Latitude'}}
        - {name: west, in: query, required: true, schema: {$ref: '#/components/schemas/Longitude'}}
        - {name: north, in: query, required: true, schema: {$ref: '#/components/schemas/Latitude'}}
        - {name: east, in: query, required: true, schema: {$ref: '#/components/schemas/Longitude'}}
        - $ref: '#/components/parameters/SearchPlaceId'
        - $ref: '#/components/parameters/SearchCheckIn'
        - $ref: '#/components/parameters/SearchCheckOut'
        - $ref: '#/components/parameters/SearchGuests'
      responses:
        '200':
          description: The markers. No two overlap on a phone, which bounds their number.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/MapMarker'
        default:
          $ref: '#/components/responses/Failure'
  /map/bounds:
    get:
      operationId: getMapBounds
      tags: [explore]
      responses:
        '200':
          description: The bounds of every listing in Explore, or of the world if there is none.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Bounds'
        default:
          $ref: '#/components/responses/Failure'
  /listings/{listingId}/deletion-preview:
    get:
      operationId: getListingDeletionPreview
      tags: [listing]
      parameters:
        - $ref: '#/components/parameters/ListingId'
      responses:
        '200':
          description: The effect of deleting the listing now.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ListingDeletionPreview'
        default:
          $ref: '#/components/responses/Failure'
  /listings/{listingId}/publish:
    post:
      operationId: publishListing
      tags: [listing]
      description: Publishes a complete draft or resumes a paused listing.
      parameters:
        - $ref: '#/components/parameters/ListingId'
      responses:
        '204':
          description: The listing is published.
        default:
          $ref: '#/components/responses/Failure'
  /listings/{listingId}/pause:
    post:
      operationId: pauseListing
      tags: [listing]
      description: Hides a published listing and keeps its requests.
      parameters:
        - $ref: '#/components/parameters/ListingId'
      responses:
        '204':
          description: The listing is paused.
        default:
          $ref: '#/components/responses/Failure'
  /me/listings:
    get:
      operationId: listOwnListings
      tags: [listing]
      description: The caller's listings in every status, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnListingPage'
        default:
          $ref: '#/components/responses/Failure'
  /me/listings/{listingId}:
    get:
      operationId: getOwnListing
      tags: [listing]
      parameters:
        - $ref: '#/components/parameters/ListingId'
      responses:
        '200':
          description: The listing as its host edits it.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnListing'
        default:
          $ref: '#/components/responses/Failure'
  /me/hosting-preferences:
    get:
      operationId: getHostingPreferences
      tags: [listing]
      responses:
        '200':
          description: The caller's preferences.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HostingPreferences'
        default:
          $ref: '#/components/responses/Failure'
    put:
      operationId: updateHostingPreferences
      tags: [listing]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HostingPreferences'
      responses:
        '200':
          description: The saved preferences.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HostingPreferences'
        default:
          $ref: '#/components/responses/Failure'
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
                file:
                  type: string
                  format: binary
      responses:
        '201':
          description: The photo is stored.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadedMedia'
        default:
          $ref: '#/components/responses/Failure'
  /media/{key}:
    get:
      operationId: getMedia
      tags: [media]
      description: Every call, a conditional one too, applies the visibility rule of the photo's record.
      parameters:
        - {name: key, in: path, required: true, schema: {$ref: '#/components/schemas/MediaKey'}}
        - {name: size, in: query, schema: {$ref: '#/components/schemas/MediaSize'}}
        - {name: If-None-Match, in: header, schema: {type: string}}
      responses:
        '200':
          description: The photo.
          headers:
            Cache-Control:
              required: true
              schema:
                type: string
            ETag:
              required: true
              schema:
                type: string
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
        '304':
          description: The client's copy is current.
          headers:
            Cache-Control:
              required: true
              schema:
                type: string
            ETag:
              required: true
              schema:
                type: string
        default:
          $ref: '#/components/responses/Failure'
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
              schema:
                $ref: '#/components/schemas/Viewer'
        default:
          $ref: '#/components/responses/Failure'
  /me/profile:
    put:
      operationId: updateProfile
      tags: [member]
      description: Replaces the caller's profile. An absent optional field is cleared.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileInput'
      responses:
        '200':
          description: The caller's own record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Viewer'
        default:
          $ref: '#/components/responses/Failure'
  /me/privacy:
    patch:
      operationId: updatePrivacySettings
      tags: [member]
      description: Changes the given settings only, so a device with stale values cannot undo another's change.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PrivacyInput'
      responses:
        '200':
          description: The caller's own record.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Viewer'
        default:
          $ref: '#/components/responses/Failure'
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
          schema: {$ref: '#/components/schemas/MemberSearchText'}
        - name: hosting
          in: query
          description: If true, only members who are hosting.
          schema: {type: boolean}
        - {name: cohort, in: query, schema: {type: string, maxLength: 200}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of members.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DirectoryPage'
        default:
          $ref: '#/components/responses/Failure'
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
              schema:
                $ref: '#/components/schemas/MemberProfile'
        default:
          $ref: '#/components/responses/Failure'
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
              schema:
                $ref: '#/components/schemas/DirectorySummary'
        default:
          $ref: '#/components/responses/Failure'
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
            schema:
              $ref: '#/components/schemas/ReportInput'
      responses:
        '204':
          description: The report is in the queue.
        default:
          $ref: '#/components/responses/Failure'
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
              schema:
                $ref: '#/components/schemas/BlockPage'
        default:
          $ref: '#/components/responses/Failure'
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
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: unblockMember
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/MemberId'
      responses:
        '204':
          description: The caller no longer blocks the member.
        default:
          $ref: '#/components/responses/Failure'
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
              schema:
                $ref: '#/components/schemas/BlockPreview'
        default:
          $ref: '#/components/responses/Failure'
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
              schema:
                $ref: '#/components/schemas/ReportGroupPage'
        default:
          $ref: '#/components/responses/Failure'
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
        default:
          $ref: '#/components/responses/Failure'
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
              schema:
                $ref: '#/components/schemas/CancellationPreview'
        default:
          $ref: '#/components/responses/Failure'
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
            schema:
              $ref: '#/components/schemas/RemovalInput'
      responses:
        '204':
          description: The target is removed.
        default:
          $ref: '#/components/responses/Failure'
  /admin/members:
    get:
      operationId: listManagedMembers
      tags: [moderation]
      description: |
        Lists members in every status, regardless of blocks. Each word of `q` must begin a word of the name or
        the email address. Text before an `@` must be the address's whole local part.
      parameters:
        - {name: q, in: query, schema: {$ref: '#/components/schemas/MemberSearchText'}}
        - {name: status, in: query, schema: {$ref: '#/components/schemas/MemberStatus'}}
        - {name: role, in: query, schema: {$ref: '#/components/schemas/MemberRole'}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The members in name order.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ManagedMemberPage'
        default:
          $ref: '#/components/responses/Failure'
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
              schema:
                $ref: '#/components/schemas/SuspensionPreview'
        default:
          $ref: '#/components/responses/Failure'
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
            schema:
              $ref: '#/components/schemas/SuspensionInput'
      responses:
        '204':
          description: The member is suspended.
        default:
          $ref: '#/components/responses/Failure'
  /admin/members/{memberId}/reinstate:
    post:
      operationId: reinstateMember
      tags: [moderation]
      parameters:
        - $ref: '#/components/parameters/MemberId'
      responses:
        '204':
          description: The member is approved again.
        default:
          $ref: '#/components/responses/Failure'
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
            schema:
              $ref: '#/components/schemas/RoleInput'
      responses:
        '204':
          description: The member has the role.
        default:
          $ref: '#/components/responses/Failure'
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
              schema:
                $ref: '#/components/schemas/AuditEntryPage'
        default:
          $ref: '#/components/responses/Failure'
  /admin/community:
    put:
      operationId: updateCommunity
      tags: [moderation]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommunityInput'
      responses:
        '200':
          description: The saved settings.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Community'
        default:
          $ref: '#/components/responses/Failure'
  /notifications:
    get:
      operationId: listNotifications
      tags: [notification]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The viewer's notifications, newest first. Chat messages are not among them.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPage'
        default:
          $ref: '#/components/responses/Failure'
  /notifications/read:
    post:
      operationId: markNotificationsRead
      tags: [notification]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationReadInput'
      responses:
        '204':
          description: The notifications are read.
        default:
          $ref: '#/components/responses/Failure'
  /me/badges:
    get:
      operationId: getBadgeCounts
      tags: [notification]
      responses:
        '200':
          description: What awaits the viewer. Notification preferences do not affect it.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BadgeCounts'
        default:
          $ref: '#/components/responses/Failure'
  /me/notification-preferences:
    get:
      operationId: getNotificationPreferences
      tags: [notification]
      responses:
        '200':
          description: The viewer's preferences.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPreferences'
        default:
          $ref: '#/components/responses/Failure'
    put:
      operationId: updateNotificationPreferences
      tags: [notification]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationPreferences'
      responses:
        '204':
          description: The preferences are saved.
        default:
          $ref: '#/components/responses/Failure'
  /me/push-token:
    put:
      operationId: registerPushToken
      tags: [notification]
      description: Directs the viewer's pushes to this device until the session ends.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenInput'
      responses:
        '204':
          description: The token is registered.
        default:
          $ref: '#/components/responses/Failure'
  /places:
    get:
      operationId: searchPlaces
      tags: [place]
      description: |
        Searches the gazetteer's cities, towns and districts. The query may name a region, a country
        or a street beside the town, and its last word may be incomplete.
      parameters:
        - {name: q, in: query, required: true, allowEmptyValue: true, schema: {type: string, maxLength: 300}}
      responses:
        '200':
          description: At most 8 entries, most relevant first.
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Place'
        default:
          $ref: '#/components/responses/Failure'
  /places/{placeId}:
    get:
      operationId: getPlace
      tags: [place]
      parameters:
        - {name: placeId, in: path, required: true, schema: {$ref: '#/components/schemas/PlaceId'}}
      responses:
        '200':
          description: The gazetteer entry.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Place'
        default:
          $ref: '#/components/responses/Failure'
  /posts:
    get:
      operationId: listPosts
      tags: [post]
      description: The feed, newest first.
      parameters:
        - {name: kind, in: query, schema: {$ref: '#/components/schemas/PostKind'}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of posts.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createPost
      tags: [post]
      description: Publishes a post. Requires `clientId`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PostInput'
      responses:
        '201':
          description: The post.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
        default:
          $ref: '#/components/responses/Failure'
  /posts/{postId}:
    get:
      operationId: getPost
      tags: [post]
      parameters:
        - $ref: '#/components/parameters/PostId'
      responses:
        '200':
          description: The post with its first replies and attendees.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostDetail'
        default:
          $ref: '#/components/responses/Failure'
    put:
      operationId: updatePost
      tags: [post]
      description: |
        Replaces the viewer's post. An event or a travel plan keeps its kind, and `visibility` cannot
        widen once another member has replied. Attendees are notified of a new time or place.
      parameters:
        - $ref: '#/components/parameters/PostId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PostInput'
      responses:
        '200':
          description: The post.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deletePost
      tags: [post]
      description: |
        Deletes the viewer's post with its photos and replies. The attendees of an event that has not
        ended are notified, and they alone can still read its title, time and place.
      parameters:
        - $ref: '#/components/parameters/PostId'
      responses:
        '204':
          description: The post is deleted.
        default:
          $ref: '#/components/responses/Failure'
  /posts/{postId}/replies:
    get:
      operationId: listReplies
      tags: [post]
      description: The post's replies, oldest first.
      parameters:
        - $ref: '#/components/parameters/PostId'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of replies.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReplyPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createReply
      tags: [post]
      description: Notifies the post's author and the earlier repliers who can see the reply.
      parameters:
        - $ref: '#/components/parameters/PostId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewReplyInput'
      responses:
        '201':
          description: The reply.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reply'
        default:
          $ref: '#/components/responses/Failure'
  /replies/{replyId}:
    put:
      operationId: updateReply
      tags: [post]
      parameters:
        - $ref: '#/components/parameters/ReplyId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReplyInput'
      responses:
        '200':
          description: The reply.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Reply'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deleteReply
      tags: [post]
      parameters:
        - $ref: '#/components/parameters/ReplyId'
      responses:
        '204':
          description: The reply is deleted.
        default:
          $ref: '#/components/responses/Failure'
  /posts/{postId}/attendees:
    get:
      operationId: listAttendees
      tags: [post]
      description: The members who are going to an event, in the order in which they said so.
      parameters:
        - $ref: '#/components/parameters/PostId'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of attendees.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AttendeePage'
        default:
          $ref: '#/components/responses/Failure'
  /posts/{postId}/attendance:
    put:
      operationId: setAttendance
      tags: [post]
      description: Sets whether the viewer is going to an event that has not ended.
      parameters:
        - $ref: '#/components/parameters/PostId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AttendanceInput'
      responses:
        '200':
          description: The event.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
        default:
          $ref: '#/components/responses/Failure'
  /requests/{requestId}/reviews:
    post:
      operationId: createReview
      tags: [review]
      description: Reviews the other party of a completed request, once and within 30 days of its completion.
      parameters:
        - $ref: '#/components/parameters/RequestId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReviewInput'
      responses:
        '201':
          description: The review.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Review'
        default:
          $ref: '#/components/responses/Failure'
  /listings/{listingId}/reviews:
    get:
      operationId: listListingReviews
      tags: [review]
      description: The reviews by the listing's guests, newest first.
      parameters:
        - $ref: '#/components/parameters/ListingId'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of reviews.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewPage'
        default:
          $ref: '#/components/responses/Failure'
  /members/{memberId}/reviews:
    get:
      operationId: listMemberReviews
      tags: [review]
      description: The reviews by the member's guests and hosts, newest first.
      parameters:
        - $ref: '#/components/parameters/MemberId'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of reviews.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReviewPage'
        default:
          $ref: '#/components/responses/Failure'
  /requests:
    get:
      operationId: listStayRequests
      tags: [stay]
      description: |
        The viewer's requests in one role: those that await the viewer's answer, then the other open
        ones, both soonest first, and then the closed ones, latest first.
      parameters:
        - {name: role, in: query, required: true, schema: {$ref: '#/components/schemas/StayRole'}}
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of requests.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StayRequestPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createStayRequest
      tags: [stay]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StayRequestInput'
      responses:
        '201':
          description: The pending request, or the one that an earlier call with this `clientId` created.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StayRequest'
        default:
          $ref: '#/components/responses/Failure'
  /requests/{requestId}:
    get:
      operationId: getStayRequest
      tags: [stay]
      description: Both parties can always read their request, and nobody else can.
      parameters:
        - $ref: '#/components/parameters/RequestId'
      responses:
        '200':
          description: The request.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StayRequest'
        default:
          $ref: '#/components/responses/Failure'
  /requests/{requestId}/accept:
    post:
      operationId: acceptStayRequest
      tags: [stay]
      description: The host accepts a pending request. Every rule except notice is checked again.
      parameters:
        - $ref: '#/components/parameters/RequestId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StayNoteInput'
      responses:
        '200':
          description: The request.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StayRequest'
        default:
          $ref: '#/components/responses/Failure'
  /requests/{requestId}/decline:
    post:
      operationId: declineStayRequest
      tags: [stay]
      description: The host declines a pending request.
      parameters:
        - $ref: '#/components/parameters/RequestId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StayNoteInput'
      responses:
        '200':
          description: The request.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StayRequest'
        default:
          $ref: '#/components/responses/Failure'
  /requests/{requestId}/cancel:
    post:
      operationId: cancelStayRequest
      tags: [stay]
      description: The guest cancels a pending request, or either party an accepted one before check-in.
      parameters:
        - $ref: '#/components/parameters/RequestId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StayNoteInput'
      responses:
        '200':
          description: The request.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StayRequest'
        default:
          $ref: '#/components/responses/Failure'
  /requests/{requestId}/availability:
    get:
      operationId: getStayAvailability
      tags: [stay]
      parameters:
        - $ref: '#/components/parameters/RequestId'
      responses:
        '200':
          description: The nights that a date proposal may cover, the request's own among them.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StayAvailability'
        default:
          $ref: '#/components/responses/Failure'
  /requests/{requestId}/proposal:
    post:
      operationId: proposeStayDates
      tags: [stay]
      description: Either party proposes new dates before the stay starts. The current dates stand meanwhile.
      parameters:
        - $ref: '#/components/parameters/RequestId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StayDates'
      responses:
        '200':
          description: The request.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StayRequest'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: withdrawStayDates
      tags: [stay]
      description: The proposer withdraws the proposal.
      parameters:
        - $ref: '#/components/parameters/RequestId'
      responses:
        '200':
          description: The request.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StayRequest'
        default:
          $ref: '#/components/responses/Failure'
  /requests/{requestId}/proposal/accept:
    post:
      operationId: acceptStayDates
      tags: [stay]
      description: The body repeats the proposed dates, so that a replaced proposal is never accepted unseen.
      parameters:
        - $ref: '#/components/parameters/RequestId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StayDates'
      responses:
        '200':
          description: The request.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StayRequest'
        default:
          $ref: '#/components/responses/Failure'
  /requests/{requestId}/proposal/decline:
    post:
      operationId: declineStayDates
      tags: [stay]
      description: The other party declines the proposal.
      parameters:
        - $ref: '#/components/parameters/RequestId'
      responses:
        '200':
          description: The request.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StayRequest'
        default:
          $ref: '#/components/responses/Failure'
  /posts/{postId}/matches:
    get:
      operationId: getTravelMatches
      tags: [travel]
      description: The matches of the viewer's own travel plan, within 25 km of its place.
      parameters:
        - $ref: '#/components/parameters/PostId'
      responses:
        '200':
          description: The matches.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TravelMatches'
        default:
          $ref: '#/components/responses/Failure'
  /posts/{postId}/offer:
    get:
      operationId: getOfferState
      tags: [travel]
      description: What the viewer can offer, and has offered, for another member's travel plan.
      parameters:
        - $ref: '#/components/parameters/PostId'
      responses:
        '200':
          description: The viewer's matching listings and offer.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfferState'
        default:
          $ref: '#/components/responses/Failure'
    put:
      operationId: saveOffer
      tags: [travel]
      description: |
        Creates or replaces the viewer's offer, and notifies the traveller of a new one. An offer
        reserves nothing: the traveller answers it with an ordinary stay request.
      parameters:
        - $ref: '#/components/parameters/PostId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OfferInput'
      responses:
        '204':
          description: The offer is saved.
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deleteOffer
      tags: [travel]
      parameters:
        - $ref: '#/components/parameters/PostId'
      responses:
        '204':
          description: The viewer has no offer for this plan.
        default:
          $ref: '#/components/responses/Failure'
components:
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
  parameters:
    Cursor:
      name: cursor
      in: query
      schema:
        type: string
        maxLength: 1000
    Limit:
      name: limit
      in: query
      schema:
        type: integer
        minimum: 1
        maximum: 50
    MemberId:
      name: memberId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    ListingId:
      name: listingId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    RequestId:
      name: requestId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    PostId:
      name: postId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    ThreadId:
      name: threadId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    SearchPlaceId:
      name: placeId
      in: query
      description: Selects the listings within 25 km of this gazetteer entry.
      schema:
        $ref: '#/components/schemas/PlaceId'
    SearchCheckIn:
      name: checkIn
      in: query
      description: With `checkOut`, selects the listings that can be requested for these dates.
      schema:
        type: string
        format: date
    SearchCheckOut:
      name: checkOut
      in: query
      schema:
        type: string
        format: date
    SearchGuests:
      name: guests
      in: query
      schema:
        type: integer
        minimum: 1
        maximum: 16
    ReportId:
      name: reportId
      in: path
      required: true
      schema:
        type: string
        format: uuid
    ReplyId:
      name: replyId
      in: path
      required: true
      schema:
        type: string
        format: uuid
  responses:
    Failure:
      description: The operation failed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorBody'
  schemas:
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: Technical English. The app chooses its words by `code`.
        fields:
          type: object
          description: The reason for each invalid field, by its dotted path.
          additionalProperties:
            type: string
    ErrorCode:
      type: string
      enum:
        - invalid_input
        - unauthenticated
        - access_not_granted
        - admin_required
        - not_found
        - payload_too_large
        - rate_limited
        - service_unavailable
        - internal_error
        - application_already_decided
        - roster_not_text
        - roster_header_missing
        - roster_column_repeated
        - roster_quote_misplaced
        - roster_too_large
        - wrong_code
        - resend_too_soon
        - email_sign_in_locked
        - email_not_sent
        - email_in_use
        - email_unchanged
        - passkey_rejected
        - unknown_passkey
        - too_many_passkeys
        - passkeys_unavailable
        - thread_read_only
        - listing_incomplete
        - listing_is_draft
        - listing_removed
        - listing_has_stay_in_progress
        - image_too_large
        - unsupported_image_format
        - photo_not_attachable
        - blob_store_unavailable
        - own_report_target
        - report_already_resolved
        - member_already_changed
        - last_admin
        - stay_in_progress
        - post_visibility_locked
        - post_ended
        - event_time_skipped
        - event_cancelled
        - stay_not_completed
        - review_window_closed
        - already_reviewed
        - check_out_not_after_check_in
        - own_listing
        - listing_not_published
        - host_not_accepting_guests
        - too_many_guests
        - too_many_nights
        - notice_too_short
        - dates_not_available
        - dates_no_longer_available
        - dates_unchanged
        - request_expired
        - request_action_not_allowed
        - listing_not_offerable
    ClientId:
      type: string
      description: Chosen by the client and unique per author. A retry with the same value creates no second record.
      minLength: 1
      maxLength: 64
    EmailAddress:
      type: string
      maxLength: 254
      pattern: '^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$'
    MemberName:
      type: string
      minLength: 1
      maxLength: 80
    MemberStatus:
      type: string
      enum: [pending, approved, rejected, suspended]
    MemberRole:
      type: string
      enum: [member, admin]
    MemberSummary:
      type: object
      description: A member as the viewer may see them. Hidden and empty fields are absent.
      required: [id, name, deleted]
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        deleted:
          type: boolean
        photoKey:
          type: string
        organization:
          type: string
        city:
          type: string
        country:
          type: string
    Viewer:
      type: object
      description: The caller's own record.
      required: [id, email, status, role, name, bio, organization, showLocation, showOrganization, directoryVisible, createdAt, community]
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        status:
          $ref: '#/components/schemas/MemberStatus'
        role:
          $ref: '#/components/schemas/MemberRole'
        name:
          type: string
        photoKey:
          type: string
        bio:
          type: string
        organization:
          type: string
        place:
          $ref: '#/components/schemas/Place'
        linkedinUrl:
          type: string
        showLocation:
          type: boolean
        showOrganization:
          type: boolean
        directoryVisible:
          type: boolean
        applicationReason:
          type: string
        appliedAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
        community:
          $ref: '#/components/schemas/Community'
    Community:
      type: object
      required: [name, rules]
      properties:
        name:
          type: string
        rules:
          type: string
          description: One rule a line.
        contactEmail:
          type: string
    PlaceId:
      type: integer
      minimum: 1
      maximum: 2147483647
    Place:
      type: object
      description: A gazetteer entry.
      required: [id, label, lat, lng, city, country, countryCode, timeZone]
      properties:
        id:
          $ref: '#/components/schemas/PlaceId'
        label:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        city:
          type: string
        country:
          type: string
        countryCode:
          type: string
        timeZone:
          type: string
    PlaceType:
      type: string
      enum: [room, entire_home, couch]
    NightRange:
      type: object
      required: [start, end]
      properties:
        start:
          type: string
          format: date
        end:
          type: string
          format: date
          description: The last night.
    Rating:
      type: object
      description: Absent from a record that has no reviews.
      required: [mean, count]
      properties:
        mean:
          type: number
          format: double
          description: Rounded half up to one decimal place.
        count:
          type: integer
    ListingSummary:
      type: object
      description: A published listing as cards show it.
      required: [id, title, photoKey, placeType, capacity, city, country, approxLat, approxLng, host]
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        photoKey:
          type: string
        placeType:
          $ref: '#/components/schemas/PlaceType'
        capacity:
          type: integer
        city:
          type: string
        country:
          type: string
        approxLat:
          type: number
          format: double
        approxLng:
          type: number
          format: double
        host:
          $ref: '#/components/schemas/MemberSummary'
        rating:
          $ref: '#/components/schemas/Rating'
        nextAvailable:
          $ref: '#/components/schemas/NightRange'
    StayRole:
      type: string
      enum: [guest, host]
    RequestStatus:
      type: string
      enum: [pending, accepted, declined, cancelled, expired, completed]
    Review:
      type: object
      required: [id, author, authorRole, rating, text, createdAt]
      properties:
        id:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/MemberSummary'
        authorRole:
          $ref: '#/components/schemas/StayRole'
        rating:
          type: integer
        text:
          type: string
        createdAt:
          type: string
          format: date-time
    DeletionInput:
      type: object
      additionalProperties: false
      required: [confirmation]
      properties:
        confirmation:
          type: string
          pattern: '^DELETE$'
    DeletionPreview:
      type: object
      required: [requests, listingCount, postCount, photoCount, messageCount, reviewCount, needsSuccessor, keepsAddressHmac]
      properties:
        requests:
          type: array
          description: The requests and stays that deletion cancels.
          items:
            $ref: '#/components/schemas/StayRequestSummary'
        listingCount:
          type: integer
        postCount:
          type: integer
        photoCount:
          type: integer
        messageCount:
          type: integer
        reviewCount:
          type: integer
        needsSuccessor:
          type: boolean
          description: Deletion fails until there is another admin.
        keepsAddressHmac:
          type: boolean
          description: An HMAC of the address remains to flag a new application.
    ApplicationInput:
      type: object
      additionalProperties: false
      required: [name, organization, reason, acceptsRules]
      properties:
        name:
          $ref: '#/components/schemas/MemberName'
        organization:
          type: string
          minLength: 1
          maxLength: 120
        reason:
          type: string
          minLength: 1
          maxLength: 1000
        acceptsRules:
          type: boolean
    Applicant:
      type: object
      required: [id, name, email, organization, reason, appliedAt, verified, previouslySuspended]
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
        organization:
          type: string
        reason:
          type: string
        appliedAt:
          type: string
          format: date-time
        verified:
          type: boolean
          description: The address has an unclaimed roster entry, and `previouslySuspended` is false.
        previouslySuspended:
          type: boolean
          description: An account with this address was deleted during a suspension.
        rosterName:
          type: string
        rosterCohort:
          type: string
    ApplicantPage:
      type: object
      required: [items, totalCount, verifiedCount]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Applicant'
        nextCursor:
          type: string
        totalCount:
          type: integer
        verifiedCount:
          type: integer
    BulkApproval:
      type: object
      required: [approvedCount]
      properties:
        approvedCount:
          type: integer
    RosterEntry:
      type: object
      required: [id, email, name, organization, cohort, claimed]
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        name:
          type: string
        organization:
          type: string
        cohort:
          type: string
        claimed:
          type: boolean
    RosterPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/RosterEntry'
        nextCursor:
          type: string
        totals:
          $ref: '#/components/schemas/RosterTotals'
    RosterTotals:
      type: object
      description: Present on the first page of the unfiltered list.
      required: [entryCount, claimedCount]
      properties:
        entryCount:
          type: integer
        claimedCount:
          type: integer
    RosterFile:
      description: |
        The bytes of a CSV file of at most 10 MB and 50,000 rows, in UTF-8 or with a byte order mark.
        Its header names an email column, and optionally name, organization and cohort columns.
    RosterRow:
      type: object
      required: [rowNumber, email, name, organization, cohort]
      properties:
        rowNumber:
          type: integer
          description: As a spreadsheet shows it.
        email:
          type: string
        name:
          type: string
        organization:
          type: string
        cohort:
          type: string
    RosterSkipReason:
      type: string
      enum: [extra_values, missing_email, invalid_email, value_too_long, repeated_email, already_listed]
    RosterRows:
      type: object
      required: [count, firstRows]
      properties:
        count:
          type: integer
        firstRows:
          type: array
          items:
            $ref: '#/components/schemas/RosterRow'
    SkippedRosterRows:
      type: object
      required: [reason, rows]
      properties:
        reason:
          $ref: '#/components/schemas/RosterSkipReason'
        rows:
          $ref: '#/components/schemas/RosterRows'
    RosterImportReport:
      type: object
      required: [added, skipped, ignoredColumns]
      properties:
        added:
          $ref: '#/components/schemas/RosterRows'
        skipped:
          type: array
          items:
            $ref: '#/components/schemas/SkippedRosterRows'
        ignoredColumns:
          type: array
          items:
            type: string
    EmailCode:
      type: string
      description: Six digits, which may be separated by spaces.
      maxLength: 20
      pattern: '^([0-9]\s*){6}$'
    EmailInput:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email:
          $ref: '#/components/schemas/EmailAddress'
    SessionInput:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email:
          $ref: '#/components/schemas/EmailAddress'
        code:
          $ref: '#/components/schemas/EmailCode'
        deviceName:
          $ref: '#/components/schemas/DeviceName'
    NewSession:
      type: object
      required: [token, viewer]
      properties:
        token:
          type: string
        viewer:
          $ref: '#/components/schemas/Viewer'
    DeviceName:
      type: string
      maxLength: 120
    EmailChangeInput:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email:
          $ref: '#/components/schemas/EmailAddress'
        code:
          $ref: '#/components/schemas/EmailCode'
    WebAuthnDocument:
      type: object
      description: Options or a credential in the JSON form of the Web Authentication standard.
      additionalProperties: true
      x-go-type: json.RawMessage
    PasskeyCredentialInput:
      type: object
      additionalProperties: false
      required: [credential]
      properties:
        credential:
          $ref: '#/components/schemas/WebAuthnDocument'
        deviceName:
          $ref: '#/components/schemas/DeviceName'
    PasskeyChallenge:
      type: object
      required: [options]
      properties:
        options:
          $ref: '#/components/schemas/WebAuthnDocument'
    Passkey:
      type: object
      required: [id, deviceName, createdAt]
      properties:
        id:
          type: string
          format: uuid
        deviceName:
          type: string
          description: The device that created it.
        createdAt:
          type: string
          format: date-time
        lastUsedAt:
          type: string
          format: date-time
    Session:
      type: object
      required: [id, deviceName, current, createdAt, lastUsedAt]
      properties:
        id:
          type: string
          format: uuid
        deviceName:
          type: string
        current:
          type: boolean
          description: Whether this is the caller's session.
        createdAt:
          type: string
          format: date-time
        lastUsedAt:
          type: string
          format: date-time
          description: Accurate to one hour.
    SecurityOverview:
      type: object
      required: [passkeys, sessions]
      properties:
        passkeys:
          type: array
          items:
            $ref: '#/components/schemas/Passkey'
        sessions:
          type: array
          description: The caller's session, then the most recently used, up to 50.
          items:
            $ref: '#/components/schemas/Session'
    AppleAppSiteAssociation:
      type: object
      required: [webcredentials]
      properties:
        webcredentials:
          type: object
          required: [apps]
          properties:
            apps:
              type: array
              items:
                type: string
    AssetLink:
      type: object
      required: [relation, target]
      properties:
        relation:
          type: array
          items:
            type: string
        target:
          $ref: '#/components/schemas/AssetLinkTarget'
    AssetLinkTarget:
      type: object
      required: [namespace, package_name, sha256_cert_fingerprints]
      properties:
        namespace:
          type: string
        package_name:
          type: string
        sha256_cert_fingerprints:
          type: array
          items:
            type: string
    MessageSequence:
      type: integer
      description: A thread's messages are numbered from 1, without gaps. 0 precedes them all.
      minimum: 0
      maximum: 2147483647
    Message:
      type: object
      required: [id, threadId, sequence, senderId, clientId, text, sentAt, removed]
      properties:
        id:
          type: string
          format: uuid
        threadId:
          type: string
          format: uuid
        sequence:
          $ref: '#/components/schemas/MessageSequence'
        senderId:
          type: string
          format: uuid
        clientId:
          type: string
        text:
          type: string
          description: Empty if an admin removed the message.
        sentAt:
          type: string
          format: date-time
        readAt:
          type: string
          format: date-time
        removed:
          type: boolean
    MessagePage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Message'
    ReadOnlyReason:
      type: string
      description: |
        Why a thread accepts no messages. `member_unavailable` does not disclose whether the other
        member is suspended or has blocked the viewer.
      enum: [member_deleted, member_blocked, member_unavailable]
    ThreadSummary:
      type: object
      required: [id, member, lastMessageAt, unreadCount]
      properties:
        id:
          type: string
          format: uuid
        member:
          $ref: '#/components/schemas/MemberSummary'
        readOnlyReason:
          $ref: '#/components/schemas/ReadOnlyReason'
        requestId:
          type: string
          format: uuid
          description: The latest stay request between the two.
        lastMessage:
          $ref: '#/components/schemas/Message'
        lastMessageAt:
          type: string
          format: date-time
          description: Of the latest message or stay request.
        unreadCount:
          type: integer
    ThreadPage:
      type: object
      required: [items, unreadCount]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ThreadSummary'
        nextCursor:
          type: string
        unreadCount:
          type: integer
          description: The sum over all of the viewer's threads.
    Thread:
      type: object
      required: [id, member, requests, messages, readSequence, otherReadSequence]
      properties:
        id:
          type: string
          format: uuid
        member:
          $ref: '#/components/schemas/MemberSummary'
        readOnlyReason:
          $ref: '#/components/schemas/ReadOnlyReason'
        requestId:
          type: string
          format: uuid
          description: The latest stay request between the two.
        requests:
          type: array
          description: The stay requests between the two, open ones first.
          items:
            $ref: '#/components/schemas/StayRequestSummary'
        messages:
          type: array
          description: The latest 30, oldest first.
          items:
            $ref: '#/components/schemas/Message'
        readSequence:
          type: integer
          description: The viewer's read marker.
        otherReadSequence:
          type: integer
          description: The other member's read marker.
    ReadMarkerInput:
      type: object
      additionalProperties: false
      required: [sequence]
      properties:
        sequence:
          $ref: '#/components/schemas/MessageSequence'
    Latitude:
      type: number
      format: double
      minimum: -90
      maximum: 90
    Longitude:
      type: number
      format: double
      minimum: -180
      maximum: 180
    Bounds:
      type: object
      description: '`west` exceeds `east` when the bounds cross the antimeridian.'
      required: [south, west, north, east]
      properties:
        south:
          $ref: '#/components/schemas/Latitude'
        west:
          $ref: '#/components/schemas/Longitude'
        north:
          $ref: '#/components/schemas/Latitude'
        east:
          $ref: '#/components/schemas/Longitude'
    MapMarker:
      type: object
      description: |
        One listing or a cluster. `listing` is present when `count` is 1. `bounds` is absent when the
        listings share one approximate point, so that no zoom level separates them.
      required: [lat, lng, count]
      properties:
        lat:
          $ref: '#/components/schemas/Latitude'
        lng:
          $ref: '#/components/schemas/Longitude'
        count:
          type: integer
        bounds:
          $ref: '#/components/schemas/Bounds'
        listing:
          $ref: '#/components/schemas/ListingSummary'
    ListingPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ListingSummary'
        nextCursor:
          type: string
        nearbyMemberCount:
          type: integer
          description: When a search with `placeId` finds nothing, the other listed members who live there.
    ListingDetail:
      allOf:
        - $ref: '#/components/schemas/ListingSummary'
        - type: object
          required: [photoKeys, description, rules, availableNights, earliestCheckIn, maxNights, hostNote, staysHosted, reviews]
          properties:
            photoKeys: {type: array, items: {type: string}}
            description: {type: string}
            rules: {type: string}
            availableNights:
              type: array
              description: The nights that a request may cover, in order. No two ranges are adjacent.
              items: {$ref: '#/components/schemas/NightRange'}
            earliestCheckIn: {type: string, format: date}
            maxNights: {type: integer}
            hostNote: {type: string}
            staysHosted: {type: integer, description: The host's completed stays at any listing.}
            reviews:
              type: array
              description: The three newest. `rating.count` is the total.
              items: {$ref: '#/components/schemas/Review'}
            unavailableReason: {$ref: '#/components/schemas/UnavailableReason'}
            openRequest: {$ref: '#/components/schemas/OpenRequest'}
            exactLocation: {$ref: '#/components/schemas/ExactLocation'}
    UnavailableReason:
      type: string
      description: Why the viewer cannot request a stay on any dates.
      enum: [own_listing, paused, not_accepting_guests, no_available_nights]
    OpenRequest:
      type: object
      description: The viewer's earliest pending or accepted request for a listing.
      required: [id, status, checkIn, checkOut]
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/RequestStatus'
        checkIn:
          type: string
          format: date
        checkOut:
          type: string
          format: date
    ListingStatus:
      type: string
      description: An admin sets `removed`, after which the host can only delete the listing.
      enum: [draft, published, paused, removed]
    AvailabilityKind:
      type: string
      enum: [open, blocked]
    AvailabilityRange:
      type: object
      description: Ranges may overlap. A blocked night is unavailable even if it is also open.
      additionalProperties: false
      required: [start, end, kind]
      properties:
        start:
          type: string
          format: date
        end:
          type: string
          format: date
          description: The last night.
        kind:
          $ref: '#/components/schemas/AvailabilityKind'
    ListingInput:
      type: object
      description: |
        A draft needs only a title. Any other listing also needs a photo, `description`, `rules`,
        `address` and a location. `placeId`, `lat` and `lng` are given together, and the nearest
        town replaces `placeId` if the point is more than 30 km from it.
      additionalProperties: false
      required: [title]
      properties:
        clientId:
          $ref: '#/components/schemas/ClientId'
        publish:
          type: boolean
          description: Publishes the listing. Otherwise its status stays as it is.
        title:
          type: string
          minLength: 1
          maxLength: 120
        description:
          type: string
          maxLength: 5000
        placeType:
          $ref: '#/components/schemas/PlaceType'
        capacity:
          type: integer
          minimum: 1
          maximum: 16
        rules:
          type: string
          maxLength: 2000
        photoKeys:
          type: array
          maxItems: 10
          uniqueItems: true
          items:
            $ref: '#/components/schemas/MediaKey'
        placeId:
          $ref: '#/components/schemas/PlaceId'
        lat:
          $ref: '#/components/schemas/Latitude'
        lng:
          $ref: '#/components/schemas/Longitude'
        address:
          type: string
          maxLength: 300
        arrivalInstructions:
          type: string
          maxLength: 2000
        checkInTime:
          $ref: '#/components/schemas/CheckInTime'
        availability:
          type: array
          maxItems: 500
          items:
            $ref: '#/components/schemas/AvailabilityRange'
    OwnListing:
      type: object
      description: It includes the exact location, so the app never persists it.
      required:
        - id
        - status
        - title
        - description
        - placeType
        - capacity
        - rules
        - photoKeys
        - address
        - arrivalInstructions
        - availability
        - bookedNights
        - updatedAt
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/ListingStatus'
        title:
          type: string
        description:
          type: string
        placeType:
          $ref: '#/components/schemas/PlaceType'
        capacity:
          type: integer
        rules:
          type: string
        photoKeys:
          type: array
          items:
            type: string
        place:
          $ref: '#/components/schemas/Place'
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        address:
          type: string
        arrivalInstructions:
          type: string
        checkInTime:
          $ref: '#/components/schemas/CheckInTime'
        availability:
          type: array
          items:
            $ref: '#/components/schemas/AvailabilityRange'
        bookedNights:
          type: array
          description: The nights of each accepted stay, in chronological order.
          items:
            $ref: '#/components/schemas/NightRange'
        updatedAt:
          type: string
          format: date-time
    OwnListingSummary:
      type: object
      required: [id, status, title, placeType, capacity, pendingRequestCount]
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/ListingStatus'
        title:
          type: string
        photoKey:
          type: string
        placeType:
          $ref: '#/components/schemas/PlaceType'
        capacity:
          type: integer
        city:
          type: string
        rating:
          $ref: '#/components/schemas/Rating'
        nextAvailable:
          $ref: '#/components/schemas/NightRange'
        pendingRequestCount:
          type: integer
    OwnListingPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/OwnListingSummary'
        nextCursor:
          type: string
    ListingDeletionPreview:
      type: object
      required: [requests]
      properties:
        requests:
          type: array
          description: Deletion cancels these, or is refused if one is `inProgress`.
          items:
            $ref: '#/components/schemas/StayRequestSummary'
    HostingPreferences:
      type: object
      description: They apply to all of a host's listings.
      additionalProperties: false
      required: [acceptingGuests, maxNights, minNoticeDays, note]
      properties:
        acceptingGuests:
          type: boolean
        maxNights:
          type: integer
          minimum: 1
          maximum: 90
        minNoticeDays:
          type: integer
          minimum: 0
          maximum: 60
        note:
          type: string
          maxLength: 1000
    ExactLocation:
      type: object
      description: Present only for the host and for a guest whose request is currently accepted.
      required: [address, lat, lng]
      properties:
        address:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        arrivalInstructions:
          type: string
        checkInTime:
          $ref: '#/components/schemas/CheckInTime'
    CheckInTime:
      type: string
      description: HH:MM in the listing's time zone.
      pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
    MediaKey:
      type: string
      minLength: 1
      maxLength: 64
    MediaSize:
      type: string
      description: The long edge is at most 320, 960 or 2048 pixels. The default is large.
      enum: [small, medium, large]
    UploadedMedia:
      type: object
      required: [key]
      properties:
        key:
          $ref: '#/components/schemas/MediaKey'
    ProfileInput:
      type: object
      additionalProperties: false
      required: [name, bio, organization, showLocation, showOrganization, directoryVisible]
      properties:
        name:
          $ref: '#/components/schemas/MemberName'
        photoKey:
          $ref: '#/components/schemas/MediaKey'
        bio:
          type: string
          maxLength: 500
        organization:
          type: string
          maxLength: 120
        placeId:
          $ref: '#/components/schemas/PlaceId'
        linkedinUrl:
          type: string
          description: A page on linkedin.com, with or without a scheme, subdomain and query. Stored in canonical form.
          maxLength: 500
        showLocation:
          type: boolean
        showOrganization:
          type: boolean
        directoryVisible:
          type: boolean
    PrivacyInput:
      type: object
      additionalProperties: false
      properties:
        showLocation:
          type: boolean
        showOrganization:
          type: boolean
        directoryVisible:
          type: boolean
    MemberSearchText:
      type: string
      maxLength: 200
    DirectoryEntry:
      type: object
      required: [id, member, hosting]
      properties:
        id:
          type: string
          format: uuid
          description: The member's ID.
        member:
          $ref: '#/components/schemas/MemberSummary'
        hosting:
          type: boolean
          description: The member accepts guests and has a published listing.
    DirectoryPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/DirectoryEntry'
        nextCursor:
          type: string
    DirectorySummary:
      type: object
      required: [memberCount, cityCount, cohorts]
      properties:
        memberCount:
          type: integer
        cityCount:
          type: integer
          description: Hidden cities are not counted.
        cohorts:
          type: array
          items:
            type: string
          description: In descending order.
    MemberProfile:
      type: object
      required: [member, hosting, bio, staysHosted, createdAt, listings, reviews]
      properties:
        member:
          $ref: '#/components/schemas/MemberSummary'
        hosting:
          type: boolean
        bio:
          type: string
        cohort:
          type: string
        linkedinUrl:
          type: string
        staysHosted:
          type: integer
        rating:
          $ref: '#/components/schemas/Rating'
        createdAt:
          type: string
          format: date-time
        listings:
          type: array
          items:
            $ref: '#/components/schemas/ListingSummary'
        reviews:
          type: array
          items:
            $ref: '#/components/schemas/Review'
    ReportTargetType:
      type: string
      enum: [member, post, reply, listing, message, review]
    ModerationReason:
      type: string
      minLength: 1
      maxLength: 1000
    ReportInput:
      type: object
      additionalProperties: false
      required: [targetType, targetId, reason]
      properties:
        targetType:
          $ref: '#/components/schemas/ReportTargetType'
        targetId:
          type: string
          format: uuid
        reason:
          $ref: '#/components/schemas/ModerationReason'
        details:
          type: string
          maxLength: 1000
    ReportSnapshot:
      type: object
      description: The target as it was reported. A photo that its owner has deleted since is only counted.
      required: [title, text, photoKeys, deletedPhotoCount]
      properties:
        title:
          type: string
        text:
          type: string
        photoKeys:
          type: array
          items:
            type: string
        deletedPhotoCount:
          type: integer
    Report:
      type: object
      required: [id, reporter, reason, details, createdAt]
      properties:
        id:
          type: string
          format: uuid
        reporter:
          $ref: '#/components/schemas/MemberSummary'
        reason:
          type: string
        details:
          type: string
        snapshot:
          $ref: '#/components/schemas/ReportSnapshot'
        createdAt:
          type: string
          format: date-time
    ReportGroup:
      type: object
      required: [id, targetType, targetId, member, removable, reports]
      properties:
        id:
          type: string
          format: uuid
          description: The ID of the last of `reports`.
        targetType:
          $ref: '#/components/schemas/ReportTargetType'
        targetId:
          type: string
          format: uuid
        member:
          $ref: '#/components/schemas/MemberSummary'
        removable:
          type: boolean
          description: False once the target is deleted or suspended.
        reports:
          type: array
          description: The oldest 50, in order. A snapshot that equals the previous one is absent.
          items:
            $ref: '#/components/schemas/Report'
    ReportGroupPage:
      type: object
      required: [items, totalCount]
      properties:
        totalCount:
          type: integer
        items:
          type: array
          items:
            $ref: '#/components/schemas/ReportGroup'
        nextCursor:
          type: string
    CancellationPreview:
      type: object
      description: The requests that an admin's action cancels. It names no other party and no place.
      required: [pendingCount, upcomingCount, staysInProgress]
      properties:
        pendingCount:
          type: integer
        upcomingCount:
          type: integer
        staysInProgress:
          type: array
          items:
            $ref: '#/components/schemas/StayInProgress'
    StayInProgress:
      type: object
      required: [role, checkOut]
      properties:
        role:
          $ref: '#/components/schemas/StayRole'
        checkOut:
          type: string
          format: date
    CancelsStaysInProgress:
      type: boolean
      description: Unless it is true, an action that would cancel a stay in progress fails with `stay_in_progress`.
    RemovalInput:
      type: object
      description: '`reason` is required if the target is a member.'
      additionalProperties: false
      properties:
        reason:
          $ref: '#/components/schemas/ModerationReason'
        cancelsStaysInProgress:
          $ref: '#/components/schemas/CancelsStaysInProgress'
    SuspensionInput:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason:
          $ref: '#/components/schemas/ModerationReason'
        cancelsStaysInProgress:
          $ref: '#/components/schemas/CancelsStaysInProgress'
    SuspensionPreview:
      type: object
      required: [name, role, cancellations]
      properties:
        name:
          type: string
        role:
          $ref: '#/components/schemas/MemberRole'
        cancellations:
          $ref: '#/components/schemas/CancellationPreview'
    RoleInput:
      type: object
      additionalProperties: false
      required: [role]
      properties:
        role:
          $ref: '#/components/schemas/MemberRole'
    ManagedMember:
      type: object
      description: A member as admins see them.
      required: [id, name, email, status, role, createdAt]
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        email:
          type: string
        photoKey:
          type: string
        status:
          $ref: '#/components/schemas/MemberStatus'
        role:
          $ref: '#/components/schemas/MemberRole'
        suspensionReason:
          type: string
        createdAt:
          type: string
          format: date-time
    ManagedMemberPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ManagedMember'
        nextCursor:
          type: string
    Block:
      type: object
      required: [id, name, createdAt]
      properties:
        id:
          type: string
          format: uuid
          description: The blocked member's ID.
        name:
          type: string
        createdAt:
          type: string
          format: date-time
    BlockPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Block'
        nextCursor:
          type: string
    BlockPreview:
      type: object
      required: [member, cancelledRequests, hasStayInProgress]
      properties:
        member:
          $ref: '#/components/schemas/MemberSummary'
        cancelledRequests:
          type: array
          items:
            $ref: '#/components/schemas/StayRequestSummary'
        hasStayInProgress:
          type: boolean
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
        id:
          type: string
          format: uuid
        action:
          $ref: '#/components/schemas/AuditAction'
        admin:
          $ref: '#/components/schemas/MemberSummary'
        member:
          $ref: '#/components/schemas/MemberSummary'
        targetType:
          $ref: '#/components/schemas/ReportTargetType'
        targetId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
    AuditEntryPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/AuditEntry'
        nextCursor:
          type: string
    CommunityInput:
      type: object
      additionalProperties: false
      required: [name, rules]
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        rules:
          type: string
          minLength: 1
          maxLength: 2000
          description: One rule a line.
        contactEmail:
          $ref: '#/components/schemas/EmailAddress'
    NotificationType:
      type: string
      enum:
        - request_created
        - request_accepted
        - request_declined
        - request_cancelled
        - request_expired
        - request_reminder
        - stay_cancelled
        - stay_address_changed
        - stay_reminder
        - dates_proposed
        - dates_accepted
        - dates_declined
        - review_prompt
        - review_received
        - post_reply
        - event_changed
        - event_cancelled
        - travel_match
        - host_offer
        - application_submitted
    Notification:
      type: object
      required: [id, type, title, body, path, read, createdAt]
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/NotificationType'
        title:
          type: string
        body:
          type: string
        path:
          type: string
          description: The deep link that a tap opens.
        member:
          $ref: '#/components/schemas/MemberSummary'
        read:
          type: boolean
        createdAt:
          type: string
          format: date-time
    NotificationPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        nextCursor:
          type: string
    NotificationReadInput:
      type: object
      additionalProperties: false
      properties:
        subjectId:
          type: string
          format: uuid
          description: The ID of one notification, or of the request or post that they concern. Without it, all are read.
    BadgeCounts:
      type: object
      required: [unreadMessages, unreadNotifications, unansweredRequests, adminTasks]
      properties:
        unreadMessages:
          type: integer
        unreadNotifications:
          type: integer
        unansweredRequests:
          type: integer
        adminTasks:
          type: integer
          description: Waiting applicants and reported items. Zero for other members.
    NotificationPreferences:
      type: object
      description: The categories that are pushed and emailed.
      additionalProperties: false
      required: [requests, messages, community, reviews]
      properties:
        requests:
          type: boolean
        messages:
          type: boolean
        community:
          type: boolean
        reviews:
          type: boolean
    PushTokenInput:
      type: object
      additionalProperties: false
      required: [token]
      properties:
        token:
          type: string
          minLength: 16
          maxLength: 200
    PostKind:
      type: string
      enum: [post, question, opportunity, event, travel]
    PostVisibility:
      type: string
      enum: [members, connections]
    LocalDateTime:
      type: string
      description: A wall-clock time at the event's place, as `YYYY-MM-DDTHH:mm`.
      pattern: '^2\d{3}-\d{2}-\d{2}T\d{2}:\d{2}$'
    PostInput:
      type: object
      description: |
        An event requires `placeId` and `eventStartLocal`. A travel plan requires `placeId`,
        `travelFrom` and `travelTo`. The fields of other kinds are ignored.
      additionalProperties: false
      required: [kind, title, body, photoKeys, visibility]
      properties:
        clientId:
          $ref: '#/components/schemas/ClientId'
        kind:
          $ref: '#/components/schemas/PostKind'
        title:
          type: string
          minLength: 1
          maxLength: 120
        body:
          type: string
          maxLength: 5000
        photoKeys:
          type: array
          maxItems: 6
          uniqueItems: true
          items:
            $ref: '#/components/schemas/MediaKey'
        visibility:
          $ref: '#/components/schemas/PostVisibility'
        placeId:
          $ref: '#/components/schemas/PlaceId'
        eventStartLocal:
          $ref: '#/components/schemas/LocalDateTime'
        eventEndLocal:
          $ref: '#/components/schemas/LocalDateTime'
        travelFrom:
          type: string
          format: date
        travelTo:
          type: string
          format: date
          description: The day of departure.
    Post:
      type: object
      description: The counts leave out members who are hidden from the viewer.
      required:
        - id
        - author
        - kind
        - title
        - body
        - photoKeys
        - visibility
        - ended
        - cancelled
        - replyCount
        - attendeeCount
        - attending
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/MemberSummary'
        kind:
          $ref: '#/components/schemas/PostKind'
        title:
          type: string
        body:
          type: string
        photoKeys:
          type: array
          items:
            type: string
        visibility:
          $ref: '#/components/schemas/PostVisibility'
        place:
          $ref: '#/components/schemas/Place'
        eventStart:
          type: string
          format: date-time
        eventEnd:
          type: string
          format: date-time
        eventStartLocal:
          $ref: '#/components/schemas/LocalDateTime'
        eventEndLocal:
          $ref: '#/components/schemas/LocalDateTime'
        travelCity:
          type: string
        travelFrom:
          type: string
          format: date
        travelTo:
          type: string
          format: date
        ended:
          type: boolean
          description: Whether the event or the travel plan is over.
        cancelled:
          type: boolean
          description: Whether this is what remains of a deleted event.
        replyCount:
          type: integer
        attendeeCount:
          type: integer
        attending:
          type: boolean
        createdAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
    PostPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Post'
        nextCursor:
          type: string
    PostDetail:
      type: object
      required: [post, replies, attendees, visibilityLocked]
      properties:
        post:
          $ref: '#/components/schemas/Post'
        replies:
          $ref: '#/components/schemas/ReplyPage'
        attendees:
          type: array
          description: The first few attendees.
          items:
            $ref: '#/components/schemas/MemberSummary'
        visibilityLocked:
          type: boolean
          description: Whether the viewer is the author and can no longer widen `visibility`.
    ReplyText:
      type: string
      minLength: 1
      maxLength: 2000
    NewReplyInput:
      type: object
      additionalProperties: false
      required: [clientId, text]
      properties:
        clientId:
          $ref: '#/components/schemas/ClientId'
        text:
          $ref: '#/components/schemas/ReplyText'
    ReplyInput:
      type: object
      additionalProperties: false
      required: [text]
      properties:
        text:
          $ref: '#/components/schemas/ReplyText'
    Reply:
      type: object
      required: [id, author, text, createdAt]
      properties:
        id:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/MemberSummary'
        text:
          type: string
        createdAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
    ReplyPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Reply'
        nextCursor:
          type: string
    AttendanceInput:
      type: object
      additionalProperties: false
      required: [attending]
      properties:
        attending:
          type: boolean
    AttendeePage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/MemberSummary'
        nextCursor:
          type: string
    ClientFrame:
      description: |
        A JSON text frame that a client sends on the WebSocket at `GET /socket`, of at most 32 KB.

        The first frame is `authenticate`, within 10 seconds, and the server answers `ready`. Events
        are not replayed, so after `ready` a client fetches what it missed. A later frame that fails
        gets an `error` frame, and the socket stays open.

        | Close code | Meaning | The client |
        | --- | --- | --- |
        | 4401 | The session is invalid or was revoked | Signs out |
        | 4403 | The member is not approved | Reloads the member's status |
        | 1008 | The first frame was not `authenticate` | Has a bug |
        | 1009 | A frame was too large | Has a bug |
        | 1013 | The replica is stopping or lost its database, the client read too slowly, or the member has 16 newer sockets on the replica | Reconnects |
      oneOf:
        - $ref: '#/components/schemas/AuthenticateFrame'
        - $ref: '#/components/schemas/PingFrame'
        - $ref: '#/components/schemas/MessageSendFrame'
    AuthenticateFrame:
      type: object
      additionalProperties: false
      required: [type, token]
      properties:
        type:
          type: string
          enum: [authenticate]
        token:
          type: string
          maxLength: 200
    PingFrame:
      type: object
      description: Answered by `pong`, for clients that cannot send a protocol-level ping.
      additionalProperties: false
      required: [type]
      properties:
        type:
          type: string
          enum: [ping]
    MessageSendFrame:
      type: object
      description: Answered by `message:ack` or `error`, with the same `clientId`.
      additionalProperties: false
      required: [type, threadId, text, clientId]
      properties:
        type:
          type: string
          enum: ['message:send']
        threadId:
          type: string
          format: uuid
        text:
          $ref: '#/components/schemas/MessageText'
        clientId:
          $ref: '#/components/schemas/ClientId'
    MessageText:
      type: string
      minLength: 1
      maxLength: 2000
    ServerFrame:
      description: A JSON text frame that the server sends. A client ignores types that it does not know.
      oneOf:
        - $ref: '#/components/schemas/ReadyFrame'
        - $ref: '#/components/schemas/PongFrame'
        - $ref: '#/components/schemas/ErrorFrame'
        - $ref: '#/components/schemas/MessageAckFrame'
        - $ref: '#/components/schemas/MessageNewFrame'
        - $ref: '#/components/schemas/MessageReadFrame'
        - $ref: '#/components/schemas/MessageRemovedFrame'
        - $ref: '#/components/schemas/ThreadsChangedFrame'
        - $ref: '#/components/schemas/RequestUpdateFrame'
        - $ref: '#/components/schemas/BadgesChangedFrame'
        - $ref: '#/components/schemas/PushFrame'
    ReadyFrame:
      type: object
      description: The socket receives every event that is committed from now until it closes.
      required: [type]
      properties:
        type:
          type: string
          enum: [ready]
    PongFrame:
      type: object
      required: [type]
      properties:
        type:
          type: string
          enum: [pong]
    ErrorFrame:
      type: object
      required: [type, error]
      properties:
        type:
          type: string
          enum: [error]
        clientId:
          type: string
          description: Present if the failed frame had one.
        error:
          $ref: '#/components/schemas/ErrorBody'
    MessageAckFrame:
      type: object
      description: The message is committed. A retry gets the same ack.
      required: [type, clientId, id, sentAt, sequence]
      properties:
        type:
          type: string
          enum: ['message:ack']
        clientId:
          type: string
        id:
          type: string
          format: uuid
        sentAt:
          type: string
          format: date-time
        sequence:
          type: integer
    MessageNewFrame:
      type: object
      description: Sent to both members. The sender can receive it before or after the ack.
      required: [type, message]
      properties:
        type:
          type: string
          enum: ['message:new']
        message:
          $ref: '#/components/schemas/Message'
    MessageReadFrame:
      type: object
      description: Sent to both members when one has read the thread up to `sequence`.
      required: [type, threadId, readerId, sequence, readAt]
      properties:
        type:
          type: string
          enum: ['message:read']
        threadId:
          type: string
          format: uuid
        readerId:
          type: string
          format: uuid
        sequence:
          type: integer
        readAt:
          type: string
          format: date-time
    MessageRemovedFrame:
      type: object
      description: An admin removed the message.
      required: [type, threadId, id]
      properties:
        type:
          type: string
          enum: ['message:removed']
        threadId:
          type: string
          format: uuid
        id:
          type: string
          format: uuid
    ThreadsChangedFrame:
      type: object
      description: One of the member's threads became read-only.
      required: [type]
      properties:
        type:
          type: string
          enum: ['threads:changed']
    RequestUpdateFrame:
      type: object
      description: A stay request was created or changed.
      required: [type, requestId]
      properties:
        type:
          type: string
          enum: ['request:update']
        requestId:
          type: string
          format: uuid
    BadgesChangedFrame:
      type: object
      description: One of the member's badge counts changed. `message:new` implies the same for its recipient.
      required: [type]
      properties:
        type:
          type: string
          enum: ['badges:changed']
    PushFrame:
      type: object
      description: A notification for the device to display.
      required: [type, id, title, body, path]
      properties:
        type:
          type: string
          enum: [push]
        id:
          type: string
          description: A repeated delivery has the same value.
        title:
          type: string
        body:
          type: string
        path:
          type: string
          description: The deep link that a tap opens.
        threadId:
          type: string
          format: uuid
          description: Present for a chat message.
    ReviewInput:
      type: object
      additionalProperties: false
      required: [rating, text]
      properties:
        rating:
          type: integer
          minimum: 1
          maximum: 5
        text:
          type: string
          minLength: 10
          maxLength: 1000
    ReviewPage:
      type: object
      required: [subjectName, items]
      properties:
        subjectName:
          type: string
          description: The listing's title or the member's name.
        rating:
          $ref: '#/components/schemas/Rating'
        items:
          type: array
          items:
            $ref: '#/components/schemas/Review'
        nextCursor:
          type: string
    StayListing:
      type: object
      description: Absent from a request whose listing is deleted or hidden from the viewer.
      required: [id, title]
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        photoKey:
          type: string
    StayTask:
      type: string
      description: What the request needs from the viewer.
      enum: [answer_request, answer_dates, review]
    StayRequestSummary:
      type: object
      description: A request as cards show it to one of its two parties.
      required: [id, status, role, otherMember, city, checkIn, checkOut, guests, inProgress, hasConflict, createdAt]
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/RequestStatus'
        role:
          $ref: '#/components/schemas/StayRole'
        otherMember:
          $ref: '#/components/schemas/MemberSummary'
        listing:
          $ref: '#/components/schemas/StayListing'
        city:
          type: string
        checkIn:
          type: string
          format: date
        checkOut:
          type: string
          format: date
        guests:
          type: integer
        inProgress:
          type: boolean
          description: The stay is accepted and today is from check-in to check-out.
        hasConflict:
          type: boolean
          description: The request is pending and its nights are no longer available.
        task:
          $ref: '#/components/schemas/StayTask'
        createdAt:
          type: string
          format: date-time
    StayRequestPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/StayRequestSummary'
        nextCursor:
          type: string
    StayAction:
      type: string
      enum: [accept, decline, cancel, propose_dates, accept_dates, decline_dates, withdraw_dates, review]
    StayEventType:
      type: string
      enum:
        - created
        - accepted
        - declined
        - cancelled
        - expired
        - completed
        - dates_proposed
        - dates_accepted
        - dates_declined
        - dates_withdrawn
    StayEvent:
      type: object
      required: [type, createdAt]
      properties:
        type:
          $ref: '#/components/schemas/StayEventType'
        actor:
          $ref: '#/components/schemas/StayRole'
        note:
          type: string
        dates:
          $ref: '#/components/schemas/StayDates'
        createdAt:
          type: string
          format: date-time
      description: A timeline row. It has no actor when the system acted, and dates when it concerns a proposal.
    StayRequest:
      allOf:
        - $ref: '#/components/schemas/StayRequestSummary'
        - type: object
          required: [guestId, hostId, message, timeZone, timeline, actions]
          properties:
            guestId: {type: string, format: uuid}
            hostId: {type: string, format: uuid}
            message: {type: string, description: Empty once the guest has deleted their account.}
            timeZone: {type: string}
            timeline: {type: array, items: {$ref: '#/components/schemas/StayEvent'}}
            actions: {type: array, items: {$ref: '#/components/schemas/StayAction'}}
            decidedAt: {type: string, format: date-time}
            expiresAt: {type: string, format: date-time, description: Present while the request is pending.}
            proposedDates: {$ref: '#/components/schemas/StayDates'}
            exactLocation: {$ref: '#/components/schemas/ExactLocation'}
            lastReviewDate: {type: string, format: date, description: Present once the stay is completed.}
            ownReview: {$ref: '#/components/schemas/Review'}
    StayAvailability:
      type: object
      required: [availableNights, maxNights]
      properties:
        availableNights:
          type: array
          items:
            $ref: '#/components/schemas/NightRange'
        maxNights:
          type: integer
    StayRequestInput:
      type: object
      additionalProperties: false
      required: [clientId, listingId, checkIn, checkOut, guests, message]
      properties:
        clientId:
          $ref: '#/components/schemas/ClientId'
        listingId:
          type: string
          format: uuid
        checkIn:
          type: string
          format: date
        checkOut:
          type: string
          format: date
        guests:
          type: integer
          minimum: 1
          maximum: 16
        message:
          type: string
          minLength: 20
          maxLength: 1000
    StayDates:
      type: object
      additionalProperties: false
      required: [checkIn, checkOut]
      properties:
        checkIn:
          type: string
          format: date
        checkOut:
          type: string
          format: date
    StayNoteInput:
      type: object
      additionalProperties: false
      properties:
        note:
          type: string
          maxLength: 1000
    OfferInput:
      type: object
      additionalProperties: false
      required: [listingId, note]
      properties:
        listingId:
          type: string
          format: uuid
        note:
          type: string
          maxLength: 1000
    OfferState:
      type: object
      required: [listings]
      properties:
        listings:
          type: array
          description: The viewer's listings that are near the plan's place and available on its dates.
          items:
            $ref: '#/components/schemas/ListingSummary'
        offer:
          $ref: '#/components/schemas/OfferInput'
    HostOffer:
      type: object
      required: [id, listing, note, available, createdAt]
      properties:
        id:
          type: string
          format: uuid
        listing:
          $ref: '#/components/schemas/ListingSummary'
        note:
          type: string
        available:
          type: boolean
          description: Whether the listing can still be requested for the plan's dates.
        requestId:
          type: string
          format: uuid
          description: The traveller's pending or accepted request for the listing during the plan.
        createdAt:
          type: string
          format: date-time
    OverlappingPlan:
      type: object
      required: [postId, author, travelFrom, travelTo]
      properties:
        postId:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/MemberSummary'
        travelFrom:
          type: string
          format: date
        travelTo:
          type: string
          format: date
    TravelMatches:
      type: object
      required: [offers, listings, overlappingPlans, nearbyMembers, nearbyMemberCount]
      properties:
        offers:
          type: array
          items:
            $ref: '#/components/schemas/HostOffer'
        listings:
          type: array
          description: Up to 20 listings that are available on the plan's dates, without the offered ones.
          items:
            $ref: '#/components/schemas/ListingSummary'
        overlappingPlans:
          type: array
          description: Other members' plans that share a day with this one, by arrival.
          items:
            $ref: '#/components/schemas/OverlappingPlan'
        nearbyMembers:
          type: array
          description: Up to 20 members of the directory who show a city near the place.
          items:
            $ref: '#/components/schemas/MemberSummary'
        nearbyMemberCount:
          type: integer
